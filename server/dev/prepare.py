"""`python -m dev.prepare` creates and migrates the development database."""

import asyncio
from contextlib import suppress

import asyncpg
from sqlalchemy import make_url

from dev.databases import execute_admin_statement, get_database_url
from dev.demo.seed import seed_demo
from dev.settings import build_development_settings
from earshot.core.database import Database
from earshot.core.file_storage import FileStorage
from earshot.migrations.runner import migrate_database


async def prepare_database() -> None:
    with suppress(asyncpg.DuplicateDatabaseError):
        await execute_admin_statement(f'CREATE DATABASE "{make_url(get_database_url()).database}"')
    database = Database(get_database_url())
    async with database.begin_transaction() as session:
        await migrate_database(session)
        await seed_demo(session, FileStorage(build_development_settings().upload_directory))
    await database.engine.dispose()


if __name__ == "__main__":
    asyncio.run(prepare_database())
