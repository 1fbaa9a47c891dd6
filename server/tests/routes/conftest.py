import pytest
from sqlalchemy.ext.asyncio import async_sessionmaker

from dev.fake_mailer import FakeMailer
from earshot.core.file_storage import FileStorage
from tests.routes.dataset import create_dataset
from tests.routes.route_client import RouteClient


@pytest.fixture(scope="module")
async def route_client(migrated_database, shared_app, tmp_path_factory):
    """Every session joins one outer transaction, so a module's tests can share one dataset."""
    shared_app.state.file_storage = FileStorage(tmp_path_factory.mktemp("uploads"))
    shared_app.state.mailer = FakeMailer()
    database = shared_app.state.database
    async with database.engine.connect() as connection:
        transaction = await connection.begin()
        session_factory = async_sessionmaker(**database.session_factory.kw)
        session_factory.configure(bind=connection, join_transaction_mode="create_savepoint")
        with pytest.MonkeyPatch.context() as monkeypatch:
            monkeypatch.setattr(database, "session_factory", session_factory)
            monkeypatch.setattr(database, "autocommit_engine", connection)
            async with session_factory() as session:
                dataset = await create_dataset(shared_app, session)
            yield RouteClient(shared_app, connection, dataset)
        await transaction.rollback()
