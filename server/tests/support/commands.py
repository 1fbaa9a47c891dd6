import asyncio

from typer.testing import CliRunner

from earshot.__main__ import cli


async def run_command(database_url, *arguments):
    """Run `python -m earshot` in a thread, because each command starts its own event loop."""
    environment = {"DATABASE_URL": database_url}
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)
