"""Builds small photo and audio files in memory."""

import struct
import wave
import zlib
from io import BytesIO

from PIL import Image

HEIC_CONTENT = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(500)
# One silent MPEG-1 Layer III frame of 24 ms, at 128 kbit/s and 48 kHz.
MP3_FRAME = b"\xff\xfb\x94\x00".ljust(384, b"\x00")


def encode_image(image, image_format="JPEG", **options):
    content = BytesIO()
    image.save(content, image_format, **options)
    return content.getvalue()


def build_photo(image_format="JPEG", size=(40, 20), **options):
    return encode_image(Image.new("RGB", size, "teal"), image_format, **options)


def build_png_with_declared_size(width, height):
    """Return a small PNG file whose header declares other dimensions."""
    content = build_photo("PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def build_wav(duration_sec=3):
    content = BytesIO()
    with wave.open(content, "wb") as writer:
        writer.setparams((1, 1, 8000, 0, "NONE", ""))
        writer.writeframes(bytes(index % 251 for index in range(8000 * duration_sec)))
    return content.getvalue()


def build_mp3(duration_sec=3):
    return MP3_FRAME * round(duration_sec / 0.024)


def build_mp4(duration_sec=3, brand=b"M4A ", handler_types=(b"soun",)):
    """Return an MP4 container with one empty track for each of `handler_types`."""
    media_header = _build_box(b"mdhd", struct.pack(">12xII4x", 1000, 1000 * duration_sec))
    handlers = [_build_box(b"hdlr", bytes(8) + name + bytes(13)) for name in handler_types]
    tracks = [_build_box(b"trak", _build_box(b"mdia", media_header + item)) for item in handlers]
    return _build_box(b"ftyp", brand + bytes(4) + brand) + _build_box(b"moov", b"".join(tracks))


def _build_box(box_type, payload):
    return struct.pack(">I4s", len(payload) + 8, box_type) + payload


def list_stored_files(settings):
    return [path for path in settings.upload_directory.rglob("*") if path.is_file()]
