import pytest


@pytest.mark.parametrize(
    "url",
    [
        "/media/proofs/licence.jpg",
        "/media/photos/..%2Fproofs%2Flicence.jpg",
        "/media/photos/licence.jpg%00",
        "/media/photos/licence.jpg",
    ],
)
async def test_media_routes_never_serve_a_proof(client, settings, url):
    for directory_name in ("photos", "proofs"):
        (settings.upload_directory / directory_name).mkdir(parents=True)
    (settings.upload_directory / "proofs" / "licence.jpg").write_bytes(b"private")

    assert (await client.get(url)).status_code == 404
