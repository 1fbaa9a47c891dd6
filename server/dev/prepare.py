"""`python -m dev.prepare` creates, migrates and seeds the development database."""

import asyncio
from contextlib import suppress

import asyncpg
import typer
from sqlalchemy import URL, make_url
from sqlalchemy.dialects import postgresql
from sqlalchemy.exc import ArgumentError

from dev.databases import execute_admin_statement, get_database_url
from dev.demo.claims import write_missing_proof_files
from dev.demo.mark import UnmarkedDatabaseError, refuse_unmarked_database
from dev.demo.seed import prepare_demo
from dev.demo.tracks import write_missing_audio_files
from dev.settings import build_development_settings
from earshot.core.database import CONNECT_TIMEOUT_SECONDS, Database
from earshot.core.file_storage import FileStorage

MIN_POSTGRESQL_VERSION = 15
URL_EXAMPLE = "postgresql://USER:PASSWORD@HOST:5432/earshot_dev"

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


async def prepare_database(*, should_reset: bool = False, should_seed: bool = True) -> None:
    """Exit with one line that says what to do when the database cannot be used."""
    url = _parse_database_url()
    await _ensure_database(url)
    database = Database(get_database_url())
    try:
        if should_reset:
            await _recreate_database(database, url)
        async with database.begin_transaction() as session:
            await prepare_demo(session, should_seed=should_seed)
    except UnmarkedDatabaseError:
        raise SystemExit(
            f"The database {url.database} has users that the demo did not create, so it was left "
            "unchanged. Set DATABASE_URL to another database name."
        ) from None
    finally:
        await database.engine.dispose()


def _parse_database_url() -> URL:
    with suppress(ArgumentError, ValueError):
        url = make_url(get_database_url())
        if url.drivername in ("postgres", "postgresql") and url.database:
            return url
    raise SystemExit(f"DATABASE_URL is not valid. Set it in the form {URL_EXAMPLE}")


async def _ensure_database(url: URL) -> None:
    try:
        try:
            await _check_server_version()
        except asyncpg.InvalidCatalogNameError:
            await execute_admin_statement(f"CREATE DATABASE {_quote_database_name(url)}")
            await _check_server_version()
    except OSError:
        raise SystemExit(
            f"PostgreSQL does not answer at {url.host}:{url.port or 5432}. "
            f"Start it, or set DATABASE_URL={URL_EXAMPLE}"
        ) from None
    except asyncpg.ClientConfigurationError as error:
        raise SystemExit(f"DATABASE_URL is not valid: {error}") from None
    except asyncpg.InsufficientPrivilegeError:
        raise SystemExit(
            f"The PostgreSQL user {url.username} cannot create the database. As an administrator, "
            f"run: createdb --owner {url.username} {url.database}"
        ) from None
    except asyncpg.PostgresError as error:
        raise SystemExit(
            f"PostgreSQL refused the connection ({error.message}). Set DATABASE_URL={URL_EXAMPLE}"
        ) from None


async def _check_server_version() -> None:
    connection = await asyncpg.connect(get_database_url(), timeout=CONNECT_TIMEOUT_SECONDS)
    major_version = connection.get_server_version().major
    await connection.close()
    if major_version < MIN_POSTGRESQL_VERSION:
        raise SystemExit(
            f"PostgreSQL {major_version} is too old. Use version {MIN_POSTGRESQL_VERSION} or newer."
        )


async def _recreate_database(database: Database, url: URL) -> None:
    async with database.begin_transaction() as session:
        await refuse_unmarked_database(session)
    await database.engine.dispose()
    await execute_admin_statement(f"DROP DATABASE {_quote_database_name(url)} WITH (FORCE)")
    await _ensure_database(url)


def _quote_database_name(url: URL) -> str:
    return postgresql.dialect().identifier_preparer.quote_identifier(url.database)


@cli.command()
def prepare_development(reset: bool = False, empty: bool = False) -> None:
    """Both options discard the database and all that was entered. --empty also omits the demo."""
    asyncio.run(prepare_database(should_reset=reset or empty, should_seed=not empty))
    file_storage = FileStorage(build_development_settings().upload_directory)
    write_missing_audio_files(file_storage)
    write_missing_proof_files(file_storage)


if __name__ == "__main__":
    cli()
