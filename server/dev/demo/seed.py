"""Creates the demo in an empty database."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

import earshot.api  # noqa: F401
from dev.demo.audience import seed_audience
from dev.demo.bookings import seed_bookings
from dev.demo.claims import seed_claims
from dev.demo.gigs import seed_gigs
from dev.demo.live_gig import ensure_live_gig
from dev.demo.profiles import seed_profiles
from dev.demo.tracks import seed_tracks, write_missing_audio_files
from earshot.accounts.models import User
from earshot.core.file_storage import FileStorage


async def seed_demo(session: AsyncSession, file_storage: FileStorage) -> None:
    if not await session.scalar(select(exists().select_from(User))):
        scene = await seed_profiles(session)
        seed_claims(session, scene, file_storage)
        seed_tracks(session, scene)
        seed_gigs(session, scene)
        await seed_audience(session, scene)
        await seed_bookings(session, scene)
    await ensure_live_gig(session)
    await write_missing_audio_files(session, file_storage)
