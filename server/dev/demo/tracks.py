"""Seeds each band's tracks and writes their audio files."""

from collections.abc import Iterator

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import build_demo_id, read_records
from dev.demo.dates import build_instant
from dev.synthesis.composer import calculate_duration_seconds, write_track
from earshot.bands.models import Track
from earshot.core.file_storage import FileStorage


def seed_tracks(session: AsyncSession) -> None:
    session.add_all(_build_tracks())


def write_missing_audio_files(file_storage: FileStorage) -> None:
    for track in _build_tracks():
        path = file_storage.get_path(track.audio_key)
        if not path.exists():
            write_track(path, track.style, seed=track.id.int)


def _build_tracks() -> Iterator[Track]:
    for record in read_records("bands.csv"):
        style = record["styles"].split("|")[0]
        for index, title in enumerate(record["tracks"].split("|")):
            track_id = build_demo_id(title)
            yield Track(
                id=track_id,
                band_id=build_demo_id(record["name"]),
                title=title,
                style=style,
                audio_key=f"tracks/{track_id}.wav",
                duration_sec=round(calculate_duration_seconds(style)),
                created_at=build_instant(index - 90),
            )
