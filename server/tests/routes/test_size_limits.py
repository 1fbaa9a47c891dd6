import threading
import tracemalloc

import pytest

from earshot.riders import parsing
from tests.routes.cases import BAND_FIELDS, get_route_case
from tests.routes.openapi_document import OPERATIONS, get_parameter_schemas

MEGABYTE = 1024 * 1024
GIGABYTE = 1024 * MEGABYTE
UPLOAD_LIMITS = {
    "POST /bands/{band_id}/photo": 15,
    "POST /venues/{venue_id}/photo": 15,
    "POST /venues/{venue_id}/claims": 15,
    "POST /bands/{band_id}/tracks": 60,
}


def build_text(length):
    return "é" * length


parametrize_field_limits = pytest.mark.parametrize(
    ("route", "field_name", "build_value", "limit"),
    [
        ("POST /venues", "name", build_text, 80),
        ("POST /gigs", "priceNote", build_text, 80),
        ("POST /slots", "priceNote", build_text, 80),
        ("POST /slots", "note", build_text, 2000),
        ("POST /applications", "note", build_text, 2000),
        ("POST /bands", "biography", build_text, 2000),
        ("POST /bands", "riderItems", lambda count: BAND_FIELDS["riderItems"] * count, 100),
        ("POST /venues", "gear", lambda count: [f"item{index}" for index in range(count)], 200),
        ("POST /bands", "radiusKm", int, 500),
        ("GET /gigs", "radius", int, 500),
        ("GET /gigs", "limit", int, 200),
        ("GET /plans", "limit", int, 50),
    ],
)


class GigabyteUpload:
    """A multipart body that counts how much of it the server reads."""

    def __init__(self):
        self.read_megabytes = 0

    async def __aiter__(self):
        yield b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        for _ in range(GIGABYTE // MEGABYTE):
            self.read_megabytes += 1
            yield bytes(MEGABYTE)


async def send_field(route_client, route, field_name, value):
    draft = route_client.build_draft(get_route_case(route))
    (draft.body or draft.query)[field_name] = value
    return await route_client.send_draft(draft)


async def upload_gigabyte(route_client, route, caller=None, headers=None):
    """Return the response and the number of megabytes that the server read."""
    draft = route_client.build_draft(get_route_case(route), caller)
    draft.headers |= headers or {}
    draft.content = GigabyteUpload()
    return await route_client.send_draft(draft), draft.content.read_megabytes


@parametrize_field_limits
async def test_value_at_the_limit_is_accepted(route_client, route, field_name, build_value, limit):
    response = await send_field(route_client, route, field_name, build_value(limit))

    assert response.is_success


@parametrize_field_limits
async def test_refusal_names_the_limit(route_client, route, field_name, build_value, limit):
    response = await send_field(route_client, route, field_name, build_value(limit + 1))

    assert f"{limit:,}" in response.json()["fields"][field_name]


def test_gig_search_is_the_only_route_with_pages_over_50():
    limit_schemas = {
        route: get_parameter_schemas(route, "query").get("limit") for route in OPERATIONS
    }

    routes = [route for route, schema in limit_schemas.items() if schema and schema["maximum"] > 50]

    assert routes == ["GET /gigs"]


async def test_long_run_of_combining_marks_is_refused_before_normalization(route_client):
    name = "a" + "\u0315" * 20_000 + "\u0316" * 20_000

    response = await send_field(route_client, "POST /auth/verify", "displayName", name)

    assert response.json()["message"] == "Use at most 30 accents on one letter."


@pytest.mark.parametrize(
    ("route", "field_name"),
    [("POST /bands", "styles"), ("PATCH /me", "roles"), ("GET /gigs", "style")],
)
async def test_list_validation_stops_at_the_first_invalid_item(route_client, route, field_name):
    response = await send_field(route_client, route, field_name, ["x"] * 5000)

    assert list(response.json()["fields"]) == [f"{field_name}.0"]


@pytest.mark.parametrize(
    "route",
    [
        "POST /gear/parse",
        "POST /venues",
        "PATCH /venues/{venue_id}",
        "GET /venues/{venue_id}",
        "GET /me/venues",
        "GET /bands/{band_id}/rider",
        "GET /offers",
        "POST /applications",
    ],
)
async def test_gear_is_parsed_off_the_event_loop(route_client, monkeypatch, route):
    thread_ids = set()
    find_gear_by_alias = parsing.find_gear_by_alias

    def record_thread(phrase):
        thread_ids.add(threading.get_ident())
        return find_gear_by_alias(phrase)

    monkeypatch.setattr(parsing, "find_gear_by_alias", record_thread)
    parsing.parse_gear_text.cache_clear()

    await route_client.send_case(get_route_case(route))

    assert thread_ids
    assert threading.get_ident() not in thread_ids


@pytest.mark.parametrize(("route", "limit"), UPLOAD_LIMITS.items())
async def test_upload_of_declared_excess_size_is_refused_unread(route_client, route, limit):
    headers = {"Content-Length": str(GIGABYTE)}

    response, read_megabytes = await upload_gigabyte(route_client, route, headers=headers)

    assert response.json()["message"] == f"That's too large. The limit is {limit} MB."
    assert read_megabytes == 0


@pytest.mark.parametrize(("route", "limit"), UPLOAD_LIMITS.items())
async def test_chunked_upload_is_read_only_to_the_limit(route_client, route, limit):
    response, read_megabytes = await upload_gigabyte(route_client, route)

    assert (response.status_code, read_megabytes) == (413, limit + 1)


@pytest.mark.parametrize("route", UPLOAD_LIMITS)
async def test_unauthenticated_upload_is_refused_unread(route_client, route):
    response, read_megabytes = await upload_gigabyte(route_client, route, "guest")

    assert (response.status_code, read_megabytes) == (401, 0)


async def test_upload_is_not_held_in_memory(route_client):
    tracemalloc.start()
    try:
        await upload_gigabyte(route_client, "POST /bands/{band_id}/tracks")
        _, peak_bytes = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert peak_bytes < 20 * MEGABYTE
