import pytest
from sqlalchemy import select

from earshot.accounts.models import User
from earshot.core.clock import get_current_time
from earshot.core.errors import InvalidInputError
from earshot.core.pagination import PageRequest, encode_cursor, fetch_page, restrict_to_ids
from tests.support.accounts import create_user


async def fetch_user_page(session, cursor, descending=False):
    return await fetch_page(
        session,
        select(User),
        PageRequest(cursor, limit=2),
        sort_columns=[User.created_at, User.id],
        descending=descending,
    )


@pytest.mark.parametrize("descending", [False, True])
async def test_pages_return_tied_rows_once_in_order(session, descending):
    created_at = get_current_time()
    user_ids = [(await create_user(session, created_at=created_at)).id for _ in range(4)]

    first_rows, cursor = await fetch_user_page(session, None, descending)
    last_rows, last_cursor = await fetch_user_page(session, cursor, descending)

    assert [row.User.id for row in first_rows + last_rows] == sorted(user_ids, reverse=descending)
    assert last_cursor is None


@pytest.mark.parametrize("cursor", ["%%%", "é", encode_cursor([1]), encode_cursor(["a", "b"])])
async def test_malformed_cursor_is_refused(session, cursor):
    with pytest.raises(InvalidInputError):
        await fetch_user_page(session, cursor)


async def test_restrict_to_ids_returns_those_rows_in_the_given_order(session):
    user_ids = [(await create_user(session)).id for _ in range(4)]
    expected_ids = [user_ids[2], user_ids[0], user_ids[3]]

    rows = await session.scalars(restrict_to_ids(select(User.id), User.id), {"ids": expected_ids})

    assert rows.all() == expected_ids
