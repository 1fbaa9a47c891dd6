import asyncio
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.media_files import (
    HEIC_CONTENT,
    build_photo,
    build_png_with_declared_size,
    encode_image,
    list_stored_files,
)

ROTATED_90_DEGREES = 6


@pytest.fixture
def post_photo(band, band_client):
    return lambda content: band_client.post(
        f"/bands/{band.id}/photo", files={"photo": ("licence.jpg", content, "image/jpeg")}
    )


@pytest.fixture
def convert_photo(client, post_photo):
    async def upload_and_download(content):
        photo_url = (await post_photo(content)).json()["photoUrl"]
        return Image.open(BytesIO((await client.get(photo_url)).content))

    return upload_and_download


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_large_photo_becomes_a_smaller_jpeg(convert_photo, image_format):
    photo = await convert_photo(build_photo(image_format, size=(3200, 800)))

    assert (photo.format, photo.size) == ("JPEG", (1600, 400))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_photo_is_rotated_upright(convert_photo, image_format):
    exif = build_exif(ExifTags.Base.Orientation, ROTATED_90_DEGREES)

    photo = await convert_photo(build_photo(image_format, size=(3200, 800), exif=exif))

    assert photo.size == (400, 1600)


async def test_photo_loses_its_metadata(convert_photo):
    exif = build_exif(ExifTags.IFD.GPSInfo, {ExifTags.GPS.GPSLatitude: (30.0, 16.0, 2.0)})

    photo = await convert_photo(build_photo(exif=exif, comment="410 Alder St", xmp=b"<x/>"))

    assert [marker for marker, _ in photo.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("mode", "color", "expected_level"),
    [("RGBA", (0, 0, 0, 0), 255), ("P", (128, 128, 128), 128), ("I;16", 32768, 128), ("1", 0, 0)],
)
async def test_png_color_mode_keeps_its_appearance(convert_photo, mode, color, expected_level):
    photo = await convert_photo(encode_image(Image.new(mode, (8, 8), color), "PNG"))

    assert photo.getpixel((4, 4)) == (expected_level,) * 3


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (HEIC_CONTENT, "HEIC files aren't supported. Use JPEG, PNG or WebP."),
        (b"", "We can't read that file. Use JPEG, PNG or WebP."),
        (
            build_photo(size=(400, 400))[:900],
            "That photo is damaged or incomplete. Choose another.",
        ),
    ],
    ids=["HEIC named jpg", "empty", "truncated"],
)
async def test_refused_photo_names_the_cause(post_photo, content, expected_message):
    assert (await post_photo(content)).json()["fields"] == {"photo": expected_message}


@pytest.mark.parametrize("side_pixels", [6_000, 100_000])
async def test_huge_dimensions_are_refused_from_the_header(post_photo, side_pixels):
    response = await post_photo(build_png_with_declared_size(side_pixels, side_pixels))

    assert response.json()["message"] == "That photo is too large. The limit is 25 megapixels."


async def test_refused_photo_keeps_the_previous_file(post_photo, settings):
    await post_photo(build_photo())
    previous_files = list_stored_files(settings)

    await post_photo(HEIC_CONTENT)

    assert list_stored_files(settings) == previous_files


async def test_parallel_uploads_leave_only_the_current_photo(client, band, post_photo, settings):
    await asyncio.gather(*(post_photo(build_photo()) for _ in range(5)))

    photo_url = (await client.get(f"/bands/{band.id}")).json()["photoUrl"]
    assert [f"/media/photos/{path.name}" for path in list_stored_files(settings)] == [photo_url]


async def test_deleting_the_photo_deletes_its_file(band, band_client, post_photo, settings):
    await post_photo(build_photo())

    response = await band_client.delete(f"/bands/{band.id}/photo")

    assert (response.json()["photoUrl"], list_stored_files(settings)) == (None, [])
