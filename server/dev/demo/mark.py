"""The `demo` schema, which marks a database as seeded and identifies the seed's rows.

A row's fingerprint is its primary key and its timestamps. A row that a developer has created, or
whose dates a developer has changed, therefore matches no stored fingerprint.
"""

from sqlalchemy import (
    Column,
    ColumnElement,
    Date,
    DateTime,
    MetaData,
    Table,
    Text,
    exists,
    func,
    insert,
    literal,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.schema import CreateSchema

from dev.demo.dates import get_local_date
from earshot.accounts.models import User
from earshot.bands.models import Follow
from earshot.core.models import Base

metadata = MetaData(schema="demo")
mark_table = Table("mark", metadata, Column("reference_date", Date, nullable=False))
seeded_rows_table = Table("seeded_rows", metadata, Column("fingerprint", Text, primary_key=True))


class UnmarkedDatabaseError(Exception):
    """The database has users, and the seed did not create it."""


async def refuse_unmarked_database(session: AsyncSession) -> None:
    """Raise UnmarkedDatabaseError unless the database has the mark or no users. It only reads."""
    if await has_table(session, mark_table) or not await has_table(session, User.__table__):
        return
    if await session.scalar(select(exists().select_from(User))):
        raise UnmarkedDatabaseError


async def has_table(session: AsyncSession, table: Table) -> bool:
    return await session.scalar(select(func.to_regclass(table.fullname).is_not(None)))


async def has_seeded_rows(session: AsyncSession) -> bool:
    return await session.scalar(select(exists().select_from(seeded_rows_table)))


async def mark_database(session: AsyncSession) -> None:
    """Create the mark, and record the existing rows of the dated tables as seeded."""
    await session.flush()
    await session.execute(CreateSchema(metadata.schema))
    connection = await session.connection()
    await connection.run_sync(metadata.create_all)
    await session.execute(insert(mark_table).values(reference_date=get_local_date()))
    for table in list_dated_tables():
        fingerprints = select(build_fingerprint(table))
        await session.execute(insert(seeded_rows_table).from_select(["fingerprint"], fingerprints))


def list_dated_tables() -> list[Table]:
    """Omit users and follows: they are most of the rows, and their age does not date the demo."""
    return [
        table
        for table in Base.metadata.tables.values()
        if list_timestamp_columns(table) and table not in (User.__table__, Follow.__table__)
    ]


def list_timestamp_columns(table: Table) -> list[Column]:
    return [column for column in table.columns if isinstance(column.type, DateTime)]


def build_fingerprint(table: Table) -> ColumnElement[str]:
    timestamps = [func.extract("epoch", column) for column in list_timestamp_columns(table)]
    return func.concat_ws(" ", literal(table.name, Text), *table.primary_key.columns, *timestamps)


def build_seeded_condition(table: Table) -> ColumnElement[bool]:
    return build_fingerprint(table).in_(select(seeded_rows_table.c.fingerprint))
