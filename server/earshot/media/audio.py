"""Track audio files, which are stored as uploaded."""

import asyncio
import os
import struct
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from typing import Any, BinaryIO

import filetype
from fastapi import UploadFile
from mutagen.mp3 import MPEGInfo
from mutagen.mp4 import MP4
from mutagen.wave import WaveStreamInfo
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.core.errors import InvalidInputError
from earshot.core.file_storage import FileStorage
from earshot.core.uploads import UploadRule, identify_upload

TRACK_DIRECTORY = "tracks"
# Many recorders write M4A files with the generic MP4 signature.
AUDIO_RULE = UploadRule("audio", 60, frozenset({"mp3", "m4a", "mp4", "wav"}), "MP3, M4A or WAV")
# The MP3 and WAV readers skip the tags, which can hold large pictures.
STREAM_READERS: dict[str, Callable[["HeaderReader"], Any]] = {
    "mp3": MPEGInfo,
    "wav": WaveStreamInfo,
    "m4a": lambda source: MP4(source).info,  # type: ignore[no-untyped-call]
}
MAX_HEADER_READS = 50_000
# No file within the size limit plays for longer, so a larger value comes from a corrupt header.
MAX_DURATION_SECONDS = 24 * 60 * 60
MP4_HANDLER_PATH = (b"moov", b"trak", b"mdia", b"hdlr")


class UntaggedMp3(filetype.Type):  # type: ignore[misc]
    """Matches any Layer III frame header. filetype's own matcher omits CRC and MPEG 2.5 frames."""

    def match(self, header: bytes) -> bool:
        return len(header) > 1 and header[0] == 0xFF and header[1] & 0xE6 == 0xE2


filetype.add_type(UntaggedMp3("audio/mpeg", "mp3"))


@dataclass(frozen=True)
class StoredAudio:
    file_key: str
    duration_sec: int


class HeaderReader:
    """Limits the read count, because mutagen keeps an object for each chunk of a file."""

    def __init__(self, source: BinaryIO) -> None:
        self._source = source
        self._read_count = 0
        self.seek = source.seek
        self.tell = source.tell

    def read(self, size: int = -1) -> bytes:
        self._read_count += 1
        if self._read_count > MAX_HEADER_READS:
            raise ValueError(f"Reading the headers exceeds {MAX_HEADER_READS=}")
        return self._source.read(size)


async def save_audio(
    session: AsyncSession, storage: FileStorage, upload: UploadFile
) -> StoredAudio:
    """Validate and store `upload`. Call this before locking rows."""
    extension = (await identify_upload(upload, AUDIO_RULE)).replace("mp4", "m4a")
    duration_sec = await asyncio.to_thread(_inspect_audio, HeaderReader(upload.file), extension)
    await upload.seek(0)
    file_key = await storage.save_file(
        session, upload, directory_name=TRACK_DIRECTORY, extension=extension
    )
    return StoredAudio(file_key, duration_sec)


def _inspect_audio(source: HeaderReader, extension: str) -> int:
    """Return the duration in seconds, or refuse a video or a file with no playable audio."""
    size_bytes = source.seek(0, os.SEEK_END)
    try:
        is_video = extension == "m4a" and b"vide" in _read_mp4_handler_types(source, 0, size_bytes)
        duration = 0.0 if is_video else _read_duration(source, extension, size_bytes)
    except Exception as error:
        # mutagen also raises built-in exceptions, such as struct.error, for malformed input.
        raise _build_refusal("That audio file is damaged or incomplete.") from error
    if is_video:
        raise _build_refusal("Videos aren't supported.")
    if not 0 < duration <= MAX_DURATION_SECONDS:
        raise _build_refusal("That file has no playable audio.")
    return max(1, round(duration))


def _read_duration(source: HeaderReader, extension: str, size_bytes: int) -> float:
    source.seek(0)
    stream = STREAM_READERS[extension](source)
    if extension == "mp3" and stream.sketchy:
        return 0.0
    if extension == "wav":
        # A streamed or truncated WAV file declares more data than it holds.
        return float(min(stream.length, size_bytes * 8 / stream.bitrate))
    return float(stream.length)


def _read_mp4_handler_types(
    source: HeaderReader, offset: int, end_offset: int, depth: int = 0
) -> Iterator[bytes]:
    """Yield each track's type, such as b"soun" or b"vide", which mutagen does not expose."""
    while offset + 20 <= end_offset:
        source.seek(offset)
        box_size, box_type, large_size, handler_type = struct.unpack(">I4sQ4s", source.read(20))
        box_size = large_size if box_size == 1 else box_size
        if box_size < 8:
            return
        if box_type == MP4_HANDLER_PATH[depth] == b"hdlr":
            yield handler_type
        elif box_type == MP4_HANDLER_PATH[depth]:
            box_end_offset = min(offset + box_size, end_offset)
            yield from _read_mp4_handler_types(source, offset + 8, box_end_offset, depth + 1)
        offset += box_size


def _build_refusal(problem: str) -> InvalidInputError:
    return InvalidInputError({AUDIO_RULE.field_name: f"{problem} Use {AUDIO_RULE.formats_label}."})
