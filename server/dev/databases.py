"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

import asyncpg
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/earshot_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_database_url(database_name: str) -> str:
    url = make_url(get_database_url()).set(database=database_name)
    return url.render_as_string(hide_password=False)


async def execute_admin_statement(statement: str) -> None:
    connection = await asyncpg.connect(build_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of a new empty database, and drop the database afterwards."""
    database_name = f"earshot_test_{uuid4().hex}"
    await execute_admin_statement(f"CREATE DATABASE {database_name}")
    try:
        yield build_database_url(database_name)
    finally:
        await execute_admin_statement(f"DROP DATABASE {database_name} WITH (FORCE)")
