import pytest
from httpx import ASGITransport, AsyncClient
from hypothesis import settings as hypothesis_settings

from dev.databases import create_temporary_database
from dev.fake_mailer import FakeMailer
from earshot.core.database import Database
from earshot.core.models import Base
from earshot.main import create_app
from earshot.migrations.runner import migrate_database
from tests.support.settings import build_test_settings

REFERENCE_TABLE_PREFIXES = ("styles", "badges", "place", "postcode")

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def migrated_database(database_url):
    database = Database(database_url)
    async with database.begin_transaction() as session:
        await migrate_database(session)
    yield database
    await database.engine.dispose()


@pytest.fixture
async def database(migrated_database):
    """A database that holds only reference data. Tests commit, so rows are deleted afterwards."""
    yield migrated_database
    async with migrated_database.begin_transaction() as session:
        for table in reversed(Base.metadata.sorted_tables):
            if not table.name.startswith(REFERENCE_TABLE_PREFIXES):
                await session.execute(table.delete())


@pytest.fixture
async def session(database):
    """A session for test setup and assertions, separate from the application's sessions."""
    async with database.session_factory() as session:
        yield session


@pytest.fixture
def settings(database_url, tmp_path):
    return build_test_settings(database_url, tmp_path / "uploads")


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
async def app(database, settings, mailer):
    app = create_app(settings, mailer=mailer)
    yield app
    await app.state.database.engine.dispose()


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://testserver") as client:
        yield client
