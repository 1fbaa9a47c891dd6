"""The state changes of a gig from any source, with the notifications that they cause."""

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bands.models import Band, Follow
from earshot.core.database import lock_rows
from earshot.core.local_time import format_local_time
from earshot.core.pagination import build_literal_limit
from earshot.gigs.models import IS_GIG_SCHEDULED, Gig, GigState, Plan
from earshot.gigs.timing import build_ended_condition
from earshot.notifications.models import NotificationType
from earshot.notifications.service import NotificationContent, notify_users

# PostgreSQL overestimates the ended gigs, and without a limit it would scan the whole table.
COMPLETION_BATCH_SIZE = 2000


def describe_gig(gig: Gig) -> str:
    """Return `Fri, May 28 at 9:00 PM, The Copper Heron`."""
    return f"{format_local_time(gig.starts_at, gig.time_zone)}, {gig.place_name}"


async def publish_gig(session: AsyncSession, gig: Gig, band: Band) -> None:
    """Insert the gig and notify the band's followers."""
    session.add(gig)
    await session.flush()
    await notify_users(
        session,
        select(Follow.user_id).where(Follow.band_id == band.id, Follow.user_id != band.owner_id),
        NotificationContent(
            type=NotificationType.FOLLOWED_BAND_GIG,
            title=f"{band.name} has a new gig",
            body=describe_gig(gig),
            gig_id=gig.id,
            band_id=band.id,
        ),
    )


async def cancel_gig(session: AsyncSession, gig: Gig) -> None:
    """Lock and cancel the gig, and notify its planners. Does nothing unless it is scheduled."""
    await lock_rows(session, Gig, [gig.id])
    if gig.state != GigState.SCHEDULED:
        return
    gig.state = GigState.CANCELLED
    band = await session.get_one(Band, gig.band_id)
    await _notify_planners(
        session,
        NotificationContent(
            type=NotificationType.GIG_CANCELLED,
            title=f"Cancelled: {band.name}",
            body=f"A gig in your plans is off: {describe_gig(gig)}.",
            gig_id=gig.id,
        ),
    )


async def notify_gig_changed(session: AsyncSession, gig: Gig, band: Band) -> None:
    await _notify_planners(
        session,
        NotificationContent(
            type=NotificationType.GIG_CHANGED,
            title=f"New time or place: {band.name}",
            body=f"A gig in your plans has moved. It's now {describe_gig(gig)}.",
            gig_id=gig.id,
        ),
    )


async def _notify_planners(session: AsyncSession, content: NotificationContent) -> None:
    """Notify the users who have the gig `content.gig_id` in their plans."""
    await notify_users(session, select(Plan.user_id).where(Plan.gig_id == content.gig_id), content)


async def complete_ended_gigs(session: AsyncSession) -> None:
    # SKIP LOCKED prevents a deadlock with a request. The next run completes a skipped gig.
    ended_gig_ids = (
        select(Gig.id)
        .where(IS_GIG_SCHEDULED, build_ended_condition(Gig.starts_at))
        .order_by(Gig.starts_at)
        .limit(build_literal_limit(COMPLETION_BATCH_SIZE))
        .with_for_update(key_share=True, skip_locked=True)
    )
    await session.execute(
        update(Gig)
        .where(Gig.id.in_(ended_gig_ids))
        .values(state=GigState.DONE)
        .execution_options(synchronize_session=False)
    )
