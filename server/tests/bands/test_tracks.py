import asyncio

import pytest

from tests.support.bands import create_band, create_track
from tests.support.media_files import (
    build_mp3,
    build_mp4,
    build_photo,
    build_wav,
    list_stored_files,
)

WAV_CONTENT = build_wav()
EMPTY_ID3_TAG = b"ID3\x04\x00\x00\x00\x00\x00\x00"


@pytest.fixture
def post_track(band, band_client):
    return lambda content=WAV_CONTENT, title="Harbour Static": band_client.post(
        f"/bands/{band.id}/tracks",
        data={"title": title, "style": "indie"},
        files={"audio": ("song.mp3", content, "audio/mpeg")},
    )


@pytest.mark.parametrize("build_audio", [build_wav, build_mp3, build_mp4])
async def test_duration_is_read_from_the_file(post_track, build_audio):
    response = await post_track(build_audio(duration_sec=12))

    assert (response.status_code, response.json()["durationSec"]) == (201, 12)


async def test_truncated_wav_has_the_duration_that_plays(post_track):
    content = build_wav(duration_sec=12)

    assert (await post_track(content[: len(content) // 2])).json()["durationSec"] == 6


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        (WAV_CONTENT, "audio/wav"),
        (EMPTY_ID3_TAG + build_mp3(), "audio/mpeg"),
        (build_mp3().replace(b"\xff\xfb", b"\xff\xfa"), "audio/mpeg"),
        (build_mp4(brand=b"mp42"), "audio/mp4"),
    ],
    ids=["WAV", "tagged MP3", "MP3 with CRC", "audio-only MP4"],
)
async def test_track_is_served_with_the_type_of_its_content(
    client, post_track, content, expected_type
):
    response = await client.get((await post_track(content)).json()["audioUrl"])

    assert (response.headers["content-type"], response.content) == (expected_type, content)


async def test_range_request_returns_part_of_the_track(client, post_track):
    audio_url = (await post_track()).json()["audioUrl"]

    response = await client.get(audio_url, headers={"Range": "bytes=100-199"})

    assert (response.status_code, response.content) == (206, WAV_CONTENT[100:200])


async def test_tracks_appear_on_the_profile_in_upload_order(client, band, post_track):
    tracks = [(await post_track(title=title)).json() for title in ("Tide", "Anchor", "Mast")]

    assert (await client.get(f"/bands/{band.id}")).json()["tracks"] == tracks


@pytest.mark.parametrize(
    ("content", "expected_problem"),
    [
        (build_photo("PNG"), "PNG files aren't supported."),
        (b"fLaC" + bytes(100), "FLAC files aren't supported."),
        (b"", "We can't read that file."),
        (EMPTY_ID3_TAG + b"<html>" * 100, "That audio file is damaged or incomplete."),
        (build_wav(duration_sec=0), "That file has no playable audio."),
        (build_mp4(brand=b"mp42", handler_types=(b"soun", b"vide")), "Videos aren't supported."),
    ],
    ids=["image", "FLAC", "empty", "tag without audio", "no samples", "video"],
)
async def test_refused_track_names_the_cause_and_leaves_no_file(
    post_track, settings, content, expected_problem
):
    response = await post_track(content)

    assert response.json()["fields"] == {"audio": f"{expected_problem} Use MP3, M4A or WAV."}
    assert list_stored_files(settings) == []


async def test_track_with_excessive_chunk_count_is_refused(post_track):
    content = build_mp4() + b"\x00\x00\x00\x08free" * 100_000

    assert (await post_track(content)).status_code == 422


async def test_track_limit_holds_under_parallel_uploads(session, band, post_track, settings):
    for _ in range(19):
        await create_track(session, band)

    responses = await asyncio.gather(*(post_track() for _ in range(6)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5
    assert len(list_stored_files(settings)) == 1


async def test_deleted_track_is_no_longer_served(client, band, band_client, post_track):
    track = (await post_track()).json()

    await band_client.delete(f"/bands/{band.id}/tracks/{track['id']}")

    assert (await client.get(track["audioUrl"])).status_code == 404


async def test_track_cannot_be_deleted_through_another_band(user, user_client, session, post_track):
    track = (await post_track()).json()
    other_band = await create_band(session, user)

    response = await user_client.delete(f"/bands/{other_band.id}/tracks/{track['id']}")

    assert response.status_code == 404
