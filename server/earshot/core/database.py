"""The connection pool, transactions and row locks."""

from collections.abc import AsyncIterator, Awaitable, Callable, Iterable, Sequence
from contextlib import asynccontextmanager
from typing import Annotated, TypeVar
from uuid import UUID

import asyncpg
import structlog
from fastapi import Depends
from sqlalchemy import AdaptedConnection, event, inspect, select
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry
from starlette.requests import HTTPConnection

from earshot.core.errors import DatabaseUnavailableError
from earshot.core.models import Base

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10

TransactionCallback = Callable[[], Awaitable[None]]
ModelT = TypeVar("ModelT", bound=Base)

logger = structlog.get_logger()


class Database:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self.engine = create_async_engine(
            "postgresql+asyncpg://",
            async_creator=self.open_connection,
            pool_size=POOL_SIZE,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            # The latest connection is the likeliest to have a statement prepared and planned.
            pool_use_lifo=True,
            hide_parameters=True,
        )
        event.listen(self.engine.sync_engine, "checkout", _ping_connection)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")

    async def open_connection(self) -> asyncpg.Connection:
        """Open an unpooled connection. asyncpg parses the URL, so `sslmode` works as in libpq."""
        try:
            return await asyncpg.connect(self._database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        except (OSError, asyncpg.PostgresError) as error:
            raise DatabaseUnavailableError from error

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits on success and rolls back on an exception."""
        session = self.session_factory()
        try:
            async with session:
                yield session
                await session.commit()
        except BaseException:
            await _run_callbacks(session.info.get("after_rollback", []))
            raise
        await _run_callbacks(session.info.get("after_commit", []))


def _ping_connection(
    connection: AdaptedConnection, pool_entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Replace dead connections. This takes one round trip, where `pool_pre_ping` takes three."""
    try:
        connection.run_async(lambda driver_connection: driver_connection.execute("SELECT"))
    except (
        OSError,
        asyncpg.InterfaceError,
        asyncpg.InternalClientError,
        asyncpg.PostgresError,
    ) as error:
        # The pool would do this too, but it leaks the entry if the task is cancelled meanwhile.
        pool_entry.invalidate(error)
        raise InvalidatePoolError from error


def run_after_commit(session: AsyncSession, callback: TransactionCallback) -> None:
    session.info.setdefault("after_commit", []).append(callback)


def run_after_rollback(session: AsyncSession, callback: TransactionCallback) -> None:
    session.info.setdefault("after_rollback", []).append(callback)


async def _run_callbacks(callbacks: list[TransactionCallback]) -> None:
    for callback in callbacks:
        try:
            await callback()
        except Exception:
            # The transaction has ended, so a callback failure must not change the response.
            logger.exception("transaction_callback_failed")


async def lock_rows(
    session: AsyncSession, model: type[ModelT], row_ids: Iterable[UUID]
) -> Sequence[ModelT]:
    """Lock rows FOR NO KEY UPDATE by ascending id, and refresh their loaded attributes."""
    id_column = inspect(model).primary_key[0]
    rows = await session.scalars(
        select(model)
        .where(id_column.in_(row_ids))
        .order_by(id_column)
        .with_for_update(key_share=True, of=model)
        .execution_options(populate_existing=True)
    )
    return rows.all()


async def _provide_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with connection.app.state.database.begin_transaction() as session:
        yield session


# scope="function" commits before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(_provide_session, scope="function")]


async def _provide_autocommit_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with AsyncSession(connection.app.state.database.autocommit_engine) as session:
        yield session


# Saves the round trips of BEGIN and COMMIT. Only for routes that need no user and write nothing.
AutocommitSession = Annotated[AsyncSession, Depends(_provide_autocommit_session, scope="function")]
