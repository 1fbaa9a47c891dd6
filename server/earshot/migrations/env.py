"""Alembic environment. `migrate` passes a connection; the alembic command opens its own."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from earshot.core.database import Database
from earshot.core.models import Base
from earshot.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    # Importing the routes registers every model on Base.metadata, which autogenerate compares.
    import earshot.api  # noqa: F401

    database = Database(load_settings(DatabaseSettings).database_url)
    async with database.engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await database.engine.dispose()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(connect_and_run_migrations())
