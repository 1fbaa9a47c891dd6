from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import AuthSession, User, UserState
from earshot.core.events import EventType, publish_event


async def deactivate_user(session: AsyncSession, user: User, state: UserState) -> None:
    """Set the state of a locked user, revoke all their tokens and close their sockets."""
    user.state = state
    await session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    await publish_event(session, EventType.SESSION_REVOKED, user.id, [user.id])
