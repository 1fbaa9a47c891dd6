from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import func, select

from dev.databases import build_database_url
from earshot.core.models import Base
from earshot.places.models import Place
from tests.support.accounts import create_user
from tests.support.commands import run_command


async def test_migrations_match_the_models(session):
    connection = await session.connection()

    differences = await connection.run_sync(
        lambda sync_connection: compare_metadata(
            MigrationContext.configure(sync_connection), Base.metadata
        )
    )

    assert differences == []


async def test_migrate_is_idempotent(session, database_url):
    result = await run_command(database_url, "migrate")

    assert result.exit_code == 0
    assert await session.scalar(select(func.count(Place.id))) == 52_595


async def test_grant_moderator_applies_to_an_existing_token(create_client, session, database_url):
    client = await create_client(await create_user(session, email="a@example.com"))

    await run_command(database_url, "grant-moderator", "A@Example.com")

    assert "moderator" in (await client.get("/me")).json()["roles"]


async def test_grant_moderator_names_an_unknown_email(database, database_url):
    result = await run_command(database_url, "grant-moderator", "nobody@example.com")

    assert result.exit_code != 0
    assert "nobody@example.com" in result.output


async def test_command_names_the_setting_of_an_absent_database():
    result = await run_command(build_database_url("earshot_absent_database"), "migrate")

    assert "Cannot connect to DATABASE_URL" in result.output
