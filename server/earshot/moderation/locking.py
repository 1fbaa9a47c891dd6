from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User, UserState
from earshot.core.database import lock_rows
from earshot.core.errors import NotFoundError, UnauthenticatedError


async def lock_caller_and_author(
    session: AsyncSession, caller: User, author_id: UUID | None
) -> None:
    """Serialize a report or block with account deletion, which must erase the name it copies."""
    users = await lock_rows(session, User, [caller.id, author_id] if author_id else [caller.id])
    if caller.state != UserState.ACTIVE:
        raise UnauthenticatedError
    if any(user.state == UserState.DELETED for user in users):
        raise NotFoundError("account")
