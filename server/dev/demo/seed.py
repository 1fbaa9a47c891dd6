"""Creates the demo in an empty database, or brings an earlier demo up to date."""

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.audience import seed_fan, seed_other_followers
from dev.demo.bookings import seed_bookings
from dev.demo.claims import seed_claims
from dev.demo.dates import build_instant
from dev.demo.gigs import seed_gigs
from dev.demo.live_gig import ensure_live_gig
from dev.demo.mark import (
    has_seeded_rows,
    has_table,
    mark_database,
    mark_table,
    refuse_unmarked_database,
)
from dev.demo.profiles import seed_profiles
from dev.demo.redating import redate_demo
from dev.demo.reports import seed_reports
from dev.demo.tracks import seed_tracks
from earshot.core.rate_limits import RateLimitCounter
from earshot.migrations.runner import migrate_database
from earshot.notifications.models import EmailDelivery, Notification


async def prepare_demo(session: AsyncSession, *, should_seed: bool = True) -> None:
    """Migrate and seed in the caller's transaction, so that an interrupted run leaves nothing.

    A new database with `should_seed=False` gets only the mark, so later runs do not seed it either.
    """
    await refuse_unmarked_database(session)
    await migrate_database(session)
    if not await has_table(session, mark_table):
        if should_seed:
            await _seed_demo(session)
        await mark_database(session)
    if await has_seeded_rows(session):
        await redate_demo(session)
        await ensure_live_gig(session)


async def _seed_demo(session: AsyncSession) -> None:
    print("Creating the demo data...")
    profiles = await seed_profiles(session)
    seed_claims(session, profiles)
    seed_tracks(session)
    await seed_fan(session, profiles)
    await seed_bookings(session, profiles)
    await seed_gigs(session, profiles)
    await seed_reports(session, profiles)
    # After the bookings, whose gigs would otherwise notify thousands of followers.
    await seed_other_followers(session, profiles)
    await _clear_side_effects(session)


async def _clear_side_effects(session: AsyncSession) -> None:
    """Delete the replay's emails and rate limit counters, and mark old notifications as read."""
    await session.execute(delete(EmailDelivery))
    await session.execute(delete(RateLimitCounter))
    await session.execute(
        update(Notification)
        .where(Notification.created_at < build_instant(-1, "00:00"))
        .values(read_at=Notification.created_at)
    )
