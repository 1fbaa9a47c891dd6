from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User
from earshot.bands.errors import TrackLimitError
from earshot.bands.models import Band, Track
from earshot.bands.schemas import MAX_TRACKS_PER_BAND, TrackForm
from earshot.bands.service import lock_owned_band
from earshot.core.errors import NotFoundError
from earshot.core.file_storage import FileStorage
from earshot.media.audio import save_audio


async def check_track_limit(session: AsyncSession, band: Band) -> None:
    result = await session.execute(select(func.count()).where(Track.band_id == band.id))
    if result.scalar_one() >= MAX_TRACKS_PER_BAND:
        raise TrackLimitError(MAX_TRACKS_PER_BAND)


async def add_track(
    session: AsyncSession, storage: FileStorage, user: User, band_id: UUID, form: TrackForm
) -> Track:
    # The file is copied first so that the lock is brief. A refusal below rolls the file back.
    audio = await save_audio(session, storage, form.audio)
    band = await lock_owned_band(session, user, band_id)
    await check_track_limit(session, band)
    track = Track(
        band_id=band.id,
        title=form.title,
        style=form.style,
        audio_key=audio.file_key,
        duration_sec=audio.duration_sec,
    )
    session.add(track)
    await session.flush()
    return track


async def get_band_track(session: AsyncSession, band: Band, track_id: UUID) -> Track:
    track = await session.get(Track, track_id)
    if track is None or track.band_id != band.id:
        raise NotFoundError("track")
    return track


async def delete_track(session: AsyncSession, storage: FileStorage, track: Track) -> None:
    storage.delete_file(session, track.audio_key)
    await session.delete(track)
