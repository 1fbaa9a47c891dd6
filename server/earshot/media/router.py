"""Serves public files. Claim proofs are in another directory, which no route here can reach."""

import re

import aiofiles.os
from fastapi import APIRouter
from fastapi.responses import FileResponse

from earshot.core.errors import NotFoundError
from earshot.core.file_storage import AppFileStorage, FileStorage
from earshot.media.audio import TRACK_DIRECTORY
from earshot.media.photos import PHOTO_DIRECTORY

MEDIA_TYPES = {"jpg": "image/jpeg", "mp3": "audio/mpeg", "m4a": "audio/mp4", "wav": "audio/wav"}
FILE_NAME = re.compile(rf"[a-z0-9_-]{{1,100}}\.(?P<extension>{'|'.join(MEDIA_TYPES)})")
# A file's content never changes. The lifetime is one day so that a takedown reaches caches.
RESPONSE_HEADERS = {
    "Cache-Control": "public, max-age=86400, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/media", tags=["media"])


@router.head("/photos/{file_name}", include_in_schema=False)
@router.get("/photos/{file_name}", response_class=FileResponse)
async def get_photo_file(file_name: str, storage: AppFileStorage) -> FileResponse:
    return await _build_file_response(storage, PHOTO_DIRECTORY, file_name)


@router.head("/tracks/{file_name}", include_in_schema=False)
@router.get("/tracks/{file_name}", response_class=FileResponse)
async def get_track_file(file_name: str, storage: AppFileStorage) -> FileResponse:
    """Supports Range requests."""
    return await _build_file_response(storage, TRACK_DIRECTORY, file_name)


async def _build_file_response(
    storage: FileStorage, directory_name: str, file_name: str
) -> FileResponse:
    name_match = FILE_NAME.fullmatch(file_name)
    path = storage.get_path(f"{directory_name}/{file_name}")
    if name_match is None or not await aiofiles.os.path.isfile(path):
        raise NotFoundError("file")
    media_type = MEDIA_TYPES[name_match["extension"]]
    return FileResponse(path, media_type=media_type, headers=RESPONSE_HEADERS)
