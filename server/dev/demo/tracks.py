"""Seeds each band's tracks and writes their audio files."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import build_demo_id, read_records
from dev.demo.scene import Scene, build_instant
from dev.synthesis.composer import calculate_duration_seconds, write_track
from earshot.bands.models import Track
from earshot.core.file_storage import FileStorage


def seed_tracks(session: AsyncSession, scene: Scene) -> None:
    for record in read_records("bands.csv"):
        band = scene.bands[record["name"]]
        for index, title in enumerate(record["tracks"].split("|")):
            track_id = build_demo_id(title)
            session.add(
                Track(
                    id=track_id,
                    band_id=band.id,
                    title=title,
                    style=band.styles[0],
                    audio_key=f"tracks/{track_id}.wav",
                    duration_sec=round(calculate_duration_seconds(band.styles[0])),
                    created_at=build_instant(index - 90),
                )
            )


async def write_missing_audio_files(session: AsyncSession, file_storage: FileStorage) -> None:
    """Synthesise absent files. The database outlives the upload directory of a deleted clone."""
    track_ids = [
        build_demo_id(title)
        for record in read_records("bands.csv")
        for title in record["tracks"].split("|")
    ]
    for track in await session.scalars(select(Track).where(Track.id.in_(track_ids))):
        path = file_storage.get_path(track.audio_key)
        if not path.exists():
            write_track(path, track.style, seed=track.id.int)
