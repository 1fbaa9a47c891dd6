from collections.abc import Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import Select, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User, UserState
from earshot.core.clock import get_current_time
from earshot.notifications.models import Notification, NotificationType


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    type: NotificationType
    title: str
    body: str
    gig_id: UUID | None = None
    band_id: UUID | None = None
    venue_id: UUID | None = None
    slot_id: UUID | None = None
    application_id: UUID | None = None
    agreement_id: UUID | None = None
    claim_id: UUID | None = None


async def notify_users(
    session: AsyncSession, user_ids: Sequence[UUID] | Select[UUID], content: NotificationContent
) -> None:
    """Notify each distinct active user in `user_ids`, with a constant number of queries."""
    values = {**asdict(content), "created_at": get_current_time()}
    columns = Notification.__table__.columns
    rows = select(
        User.id, *(literal(value, columns[name].type) for name, value in values.items())
    ).where(User.id.in_(user_ids), User.state == UserState.ACTIVE)
    await session.execute(
        insert(Notification).from_select(["user_id", *values], rows, include_defaults=False)
    )
