"""Profile photos, which are stored as upright JPEG files with no metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

from fastapi import UploadFile
from PIL import Image, ImageOps
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.core.errors import InvalidInputError
from earshot.core.file_storage import FileStorage
from earshot.core.public_profile import PublicProfileMixin
from earshot.core.schemas import ApiModel
from earshot.core.uploads import UploadRule, identify_upload

PHOTO_DIRECTORY = "photos"
PHOTO_RULE = UploadRule("photo", 15, frozenset({"jpg", "png", "webp"}), "JPEG, PNG or WebP")
MAX_SIDE_PIXELS = 1600
JPEG_QUALITY = 85
# A JPEG file decodes at a reduced scale, so it needs less memory per pixel than the others.
MAX_MEGAPIXELS = {"jpg": 64, "png": 25, "webp": 25}

# One worker bounds the memory of parallel uploads to one decoded image.
_decoder_pool = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo-decoder")


class PhotoForm(ApiModel):
    photo: UploadFile


async def save_photo(session: AsyncSession, storage: FileStorage, upload: UploadFile) -> str:
    """Convert and store `upload`, and return its file key. Call this before locking rows."""
    max_megapixels = MAX_MEGAPIXELS[await identify_upload(upload, PHOTO_RULE)]
    try:
        content = await asyncio.get_running_loop().run_in_executor(
            _decoder_pool, _convert_photo, upload.file, max_megapixels
        )
    except Image.DecompressionBombError as error:
        message = f"That photo is too large. The limit is {max_megapixels} megapixels."
        raise InvalidInputError({PHOTO_RULE.field_name: message}) from error
    except Exception as error:
        # Pillow's decoders have no common exception class for malformed input.
        message = "That photo is damaged or incomplete. Choose another."
        raise InvalidInputError({PHOTO_RULE.field_name: message}) from error
    return await storage.save_file(
        session, UploadFile(content), directory_name=PHOTO_DIRECTORY, extension="jpg"
    )


def set_profile_photo(
    session: AsyncSession, storage: FileStorage, profile: PublicProfileMixin, photo_key: str | None
) -> None:
    """Replace or clear the photo of a locked band or venue, and delete the previous file."""
    if profile.photo_key:
        storage.delete_file(session, profile.photo_key)
    profile.photo_key = photo_key


def _convert_photo(source: BinaryIO, max_megapixels: int) -> BytesIO:
    # Image.open reads only the header, so the size check precedes any pixel allocation.
    with Image.open(source, formats=("JPEG", "PNG", "WEBP")) as original:
        if original.width * original.height > max_megapixels * 1_000_000:
            raise Image.DecompressionBombError(f"size={original.size} exceeds {max_megapixels=}")
        image = _convert_to_resizable_mode(original)
        image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")

    # A new image inherits no EXIF, XMP, ICC profile or comment.
    output_image = Image.new("RGB", upright_image.size, "white")
    output_image.paste(upright_image, mask=upright_image)
    content = BytesIO()
    output_image.save(content, "JPEG", quality=JPEG_QUALITY, optimize=True)
    content.seek(0)
    return content


def _convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    """Pillow resizes palette images without filtering, and clips 16-bit samples to white."""
    if image.mode == "I;16":
        return image.point(lambda sample: sample / 256).convert("L")
    return image.convert("RGBA") if image.mode in ("1", "P") else image
