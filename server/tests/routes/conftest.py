import pytest

from dev.fake_mailer import FakeMailer
from earshot.main import create_app
from tests.routes.scene import create_scene
from tests.routes.scene_client import SceneClient
from tests.support.settings import build_test_settings


@pytest.fixture(scope="module")
async def scene_client(migrated_database, database_url, tmp_path_factory):
    """Every session joins one outer transaction, so a module's tests can share one scene."""
    settings = build_test_settings(database_url, tmp_path_factory.mktemp("uploads"))
    app = create_app(settings, mailer=FakeMailer())
    session_factory = app.state.database.session_factory
    async with migrated_database.engine.connect() as connection:
        transaction = await connection.begin()
        session_factory.configure(bind=connection, join_transaction_mode="create_savepoint")
        async with session_factory() as session:
            scene = await create_scene(app, session)
        yield SceneClient(app, connection, scene)
        await transaction.rollback()
