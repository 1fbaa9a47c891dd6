"""The `python -m earshot` command line."""

import asyncio
import json
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Annotated, TypeVar

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import Role, UserState
from earshot.accounts.service import enable_role, find_user_by_email
from earshot.api import create_api
from earshot.core.database import Database
from earshot.core.errors import DatabaseUnavailableError
from earshot.migrations.runner import migrate_database
from earshot.places.geonames_file import PostcodeFileError, read_postcode_file
from earshot.places.loading import save_postcodes
from earshot.settings import DatabaseSettings, load_settings

ResultT = TypeVar("ResultT")

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    async def run_operation() -> ResultT:
        database = Database(load_settings(DatabaseSettings).database_url)
        try:
            async with database.begin_transaction() as session:
                return await operation(session)
        finally:
            await database.engine.dispose()

    try:
        return asyncio.run(run_operation())
    except DatabaseUnavailableError as error:
        raise SystemExit(f"Cannot connect to DATABASE_URL: {error.__cause__}") from None


@cli.command("migrate")
def run_migrations() -> None:
    """Apply migrations and load styles, badges, places and postcodes. Idempotent."""
    run_in_transaction(migrate_database)
    typer.echo("The database is up to date.")


@cli.command()
def grant_moderator(email: str) -> None:
    """Give an existing user the moderator role."""

    async def grant_role(session: AsyncSession) -> None:
        user = await find_user_by_email(session, email.strip().lower())
        if user is None or user.state != UserState.ACTIVE:
            raise typer.BadParameter(f"No active user has email={email}.")
        await enable_role(session, user, Role.MODERATOR)

    run_in_transaction(grant_role)
    typer.echo(f"{email} is a moderator.")


@cli.command()
def import_postcodes(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Add or update postcodes from a GeoNames postal code download (.txt or .zip)."""
    try:
        postcodes = read_postcode_file(file)
    except PostcodeFileError as error:
        raise SystemExit(f"{file}: {error} No postcodes were imported.") from None

    run_in_transaction(lambda session: save_postcodes(session, postcodes))
    country_codes = ", ".join(sorted({postcode.country_code for postcode in postcodes}))
    typer.echo(f"Imported {len(postcodes)} postcodes ({country_codes}).")


@cli.command()
def export_openapi(output_file: Path) -> None:
    """Write the OpenAPI document. Needs no settings or database."""
    output_file.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")


if __name__ == "__main__":
    cli()
