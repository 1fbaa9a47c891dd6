"""Bulk writes to the place and postcode tables."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

from sqlalchemy import delete, func, literal, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY, TEXT
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.core.models import Base
from earshot.places.models import Postcode


class PostcodeRow(NamedTuple):
    """The columns of Postcode, in table order."""

    search_key: str
    country_code: str
    code: str
    place_name: str
    region: str
    lat: float
    lng: float


async def copy_rows(
    session: AsyncSession, model: type[Base], rows: Iterable[tuple[object, ...]]
) -> None:
    """Insert rows, in the model's column order, with COPY.

    COPY bypasses SQLAlchemy, so an earlier statement must have begun the session's transaction.
    """
    connection = await (await session.connection()).get_raw_connection()
    assert connection.driver_connection is not None
    await connection.driver_connection.copy_records_to_table(
        model.__tablename__, columns=model.__table__.columns.keys(), records=rows
    )


async def save_postcodes(session: AsyncSession, rows: Sequence[PostcodeRow]) -> None:
    """Insert postcodes, replacing those that exist."""
    new_keys = select(
        func.unnest(literal([row.search_key for row in rows], ARRAY(TEXT))),
        func.unnest(literal([row.country_code for row in rows], ARRAY(TEXT))),
    )
    await session.execute(
        delete(Postcode).where(tuple_(Postcode.search_key, Postcode.country_code).in_(new_keys)),
        execution_options={"synchronize_session": False},
    )
    await copy_rows(session, Postcode, rows)
