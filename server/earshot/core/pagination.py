"""Keyset pagination. A cursor is the last row's sort key, as URL-safe base64 JSON."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from functools import cache
from typing import Annotated, Any, Generic, TypeVar, TypeVarTuple
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AfterValidator, AwareDatetime, Field, FiniteFloat, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    Select,
    Uuid,
    any_,
    bindparam,
    func,
    literal,
    literal_column,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from earshot.core.errors import InvalidInputError
from earshot.core.field_types import validate_year
from earshot.core.schemas import ApiModel

MAX_PAGE_SIZE = 50

# Narrows Python types to the values that PostgreSQL accepts as parameters.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    float: FiniteFloat,
    str: Annotated[str, Field(pattern=r"^[^\x00]*$")],
    Decimal: Annotated[Decimal, Field(max_digits=12, decimal_places=2)],
    datetime: Annotated[AwareDatetime, AfterValidator(validate_year)],
}

ItemT = TypeVar("ItemT")
ColumnTs = TypeVarTuple("ColumnTs")
SortColumn = ColumnElement[Any] | QueryableAttribute[Any]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = MAX_PAGE_SIZE


async def _read_page_request(
    cursor: str | None = None, limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(_read_page_request)]


def encode_cursor(sort_values: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(list(sort_values))).decode()


def decode_cursor(cursor: str, value_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return _create_cursor_adapter(value_types).validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError({"cursor": "This list is out of date. Refresh it."}) from error


@cache
def _create_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    item_types = tuple(CURSOR_VALUE_TYPES.get(item, item) for item in value_types)
    return TypeAdapter(tuple[item_types])  # type: ignore[valid-type]


def build_literal_limit(row_count: int) -> ColumnElement[int]:
    """With a bind parameter as its LIMIT, PostgreSQL often plans a statement on each execution."""
    return literal_column(f"{row_count:d}", Integer)


def restrict_to_ids(
    statement: Select[*ColumnTs], id_column: QueryableAttribute[UUID]
) -> Select[*ColumnTs]:
    """Select the rows in the `ids` parameter, in its order.

    A list that no index can sort pages its ids first, so that only one page of rows is joined.
    """
    ids = bindparam("ids", type_=ARRAY(Uuid))
    return statement.where(id_column == any_(ids)).order_by(func.array_position(ids, id_column))


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page: PageRequest,
    *,
    sort_columns: Sequence[SortColumn],
    descending: bool = False,
) -> tuple[Sequence[Any], str | None]:
    """Return one page of rows and the next cursor.

    `sort_columns` must be non-null and unique together. They are appended to each row, so read
    rows by attribute (`row.Band`), not by unpacking.
    """
    if page.cursor:
        values = decode_cursor(page.cursor, tuple(item.type.python_type for item in sort_columns))
        sort_key = tuple_(*sort_columns)
        cursor_key = tuple_(
            *(literal(value, item.type) for value, item in zip(values, sort_columns, strict=True))
        )
        statement = statement.where(sort_key < cursor_key if descending else sort_key > cursor_key)

    result = await session.execute(
        statement.add_columns(*(column.label(None) for column in sort_columns))
        .order_by(*(column.desc() if descending else column for column in sort_columns))
        .limit(build_literal_limit(page.limit + 1))
    )
    rows = result.all()
    if len(rows) <= page.limit:
        return rows, None
    return rows[: page.limit], encode_cursor(rows[page.limit - 1][-len(sort_columns) :])
