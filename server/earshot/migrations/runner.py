"""Brings a database to the current schema and reference data, in one transaction."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.badges.service import load_badges
from earshot.places.bundled_data import load_bundled_places
from earshot.styles.service import load_styles

MIGRATION_LOCK_ID = 7_201_001


async def migrate_database(session: AsyncSession) -> None:
    # Serialize hosts that run `migrate` at the same time.
    await session.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
    await upgrade_schema(session, "head")
    await load_styles(session)
    await load_badges(session)
    await load_bundled_places(session)


async def upgrade_schema(session: AsyncSession, revision: str) -> None:
    connection = await session.connection()
    await connection.run_sync(_run_alembic_upgrade, revision)


def _run_alembic_upgrade(connection: Connection, revision: str) -> None:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "earshot:migrations")
    command.upgrade(config, revision)
