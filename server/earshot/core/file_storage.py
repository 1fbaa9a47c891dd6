"""Files in the upload directory. Writes and deletions follow the outcome of a transaction."""

from contextlib import suppress
from pathlib import Path
from typing import Annotated
from uuid import uuid4

import aiofiles
import aiofiles.os
from fastapi import Depends, Request, UploadFile
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.core.database import run_after_commit, run_after_rollback
from earshot.core.errors import ApiError

CHUNK_BYTES = 1024 * 1024


class StorageUnavailableError(ApiError):
    status_code = 503
    code = "storage_unavailable"
    message = "We couldn't save your file. Try again in a moment."


class FileStorage:
    def __init__(self, upload_directory: Path) -> None:
        self._upload_directory = upload_directory

    def get_path(self, file_key: str) -> Path:
        return self._upload_directory / file_key

    async def save_file(
        self, session: AsyncSession, source: UploadFile, *, directory_name: str, extension: str
    ) -> str:
        """Copy `source` to a new file and return its key. A rollback deletes the file."""
        file_key = f"{directory_name}/{uuid4()}.{extension}"
        path = self.get_path(file_key)
        run_after_rollback(session, lambda: self._remove_file(file_key))
        try:
            await aiofiles.os.makedirs(path.parent, exist_ok=True)
            async with aiofiles.open(path, "wb") as destination:
                while chunk := await source.read(CHUNK_BYTES):
                    await destination.write(chunk)
        except OSError as error:
            raise StorageUnavailableError from error
        return file_key

    def delete_file(self, session: AsyncSession, file_key: str) -> None:
        """Delete the file after the transaction commits."""
        run_after_commit(session, lambda: self._remove_file(file_key))

    async def _remove_file(self, file_key: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self.get_path(file_key))


def build_media_url(file_key: str) -> str:
    """Return the URL of a public file (a photo or a track), relative to the API address."""
    return f"/media/{file_key}"


async def _get_file_storage(request: Request) -> FileStorage:
    file_storage: FileStorage = request.app.state.file_storage
    return file_storage


AppFileStorage = Annotated[FileStorage, Depends(_get_file_storage)]
