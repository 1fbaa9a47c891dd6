"""Creates the demo in an empty database, or brings an earlier demo up to date."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.audience import seed_audience
from dev.demo.bookings import seed_bookings
from dev.demo.claims import seed_claims
from dev.demo.gigs import seed_gigs
from dev.demo.live_gig import ensure_live_gig
from dev.demo.mark import has_table, mark_database, mark_table, refuse_unmarked_database
from dev.demo.profiles import seed_profiles
from dev.demo.redating import redate_demo
from dev.demo.tracks import seed_tracks
from earshot.migrations.runner import migrate_database


async def prepare_demo(session: AsyncSession) -> None:
    """Migrate and seed in the caller's transaction, so that an interrupted run leaves nothing."""
    await refuse_unmarked_database(session)
    await migrate_database(session)
    if await has_table(session, mark_table):
        await redate_demo(session)
    else:
        await _seed_demo(session)
        await mark_database(session)
    await ensure_live_gig(session)


async def _seed_demo(session: AsyncSession) -> None:
    scene = await seed_profiles(session)
    seed_claims(session, scene)
    seed_tracks(session)
    seed_gigs(session, scene)
    await seed_audience(session, scene)
    await seed_bookings(session, scene)
