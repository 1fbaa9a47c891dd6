from dev.databases import build_database_url
from earshot.main import create_app
from tests.support.clients import create_guest_client
from tests.support.responses import get_refusal


async def test_unknown_route_uses_the_error_format(client):
    assert get_refusal(await client.get("/unknown")) == (404, "not_found")


async def test_malformed_id_in_a_path_is_not_found(client):
    assert get_refusal(await client.get("/gigs/not-a-uuid")) == (404, "not_found")


async def test_malformed_json_uses_the_error_format(client):
    response = await client.post(
        "/auth/code", content="{", headers={"Content-Type": "application/json"}
    )

    assert get_refusal(response) == (422, "invalid_input")


async def test_oversized_json_body_names_the_limit(client):
    response = await client.post("/auth/code", json={"email": "x" * 300_000})

    assert get_refusal(response) == (413, "too_large")
    assert "256 KB" in response.json()["message"]


async def test_health_returns_503_without_a_database(settings):
    settings.database_url = build_database_url("earshot_absent_database")
    client = create_guest_client(create_app(settings))

    assert get_refusal(await client.get("/health")) == (503, "database_unavailable")
