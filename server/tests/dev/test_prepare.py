import socket

import pytest
from sqlalchemy import select

from dev.demo.seed import prepare_demo
from dev.prepare import prepare_database
from earshot.accounts.models import User
from tests.support.accounts import create_user


@pytest.mark.parametrize("should_reset", [False, True])
async def test_prepare_refuses_database_with_users_and_no_mark(
    session, database_url, monkeypatch, should_reset
):
    user = await create_user(session)
    monkeypatch.setenv("DATABASE_URL", database_url)

    with pytest.raises(SystemExit, match="has users that the demo did not create"):
        await prepare_database(should_reset=should_reset)

    assert (await session.scalars(select(User.id))).all() == [user.id]


async def test_later_run_adds_no_demo_to_a_database_that_started_empty(session):
    await prepare_demo(session, should_seed=False)

    await prepare_demo(session)

    assert (await session.scalars(select(User.id))).all() == []


@pytest.mark.parametrize(
    "url", ["localhost", "mysql://localhost/earshot", "postgresql://localhost"]
)
async def test_prepare_names_the_form_of_an_invalid_url(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    with pytest.raises(SystemExit, match="Set it in the form postgresql://"):
        await prepare_database()


async def test_prepare_names_an_invalid_url_parameter(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"{database_url.partition('?')[0]}?sslmode=on")

    with pytest.raises(SystemExit, match="`sslmode` parameter must be one of"):
        await prepare_database()


async def test_prepare_names_the_address_of_an_unreachable_server(monkeypatch):
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        address = f"127.0.0.1:{closed_socket.getsockname()[1]}"
        monkeypatch.setenv("DATABASE_URL", f"postgresql://user:secret@{address}/earshot_dev")

        with pytest.raises(SystemExit, match=f"^PostgreSQL does not answer at {address}"):
            await prepare_database()
