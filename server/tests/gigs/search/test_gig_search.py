from datetime import timedelta

import pytest

from earshot.core.clock import get_current_time
from earshot.core.geography import calculate_latitude_delta
from earshot.gigs.models import GigState
from tests.support.gigs import create_gig
from tests.support.places import AUSTIN

DALLAS = {"lat": 32.7831, "lng": -96.8067}
CHICAGO = {"lat": 41.85, "lng": -87.65}


async def create_gigs(session, band, gig_count, distance_km=0, **overrides):
    lat = AUSTIN.lat + calculate_latitude_delta(distance_km)
    return [await create_gig(session, band, lat=lat, **overrides) for _ in range(gig_count)]


async def get_nearest_town(client, **params):
    params = {"lat": AUSTIN.lat, "lng": AUSTIN.lng} | params
    return (await client.get("/gigs/nearest-town", params=params)).json()["town"]


@pytest.mark.parametrize(
    ("distance_km", "expected_radius_km"), [(9, 10), (20, 25), (40, 50), (90, 100)]
)
async def test_search_widens_until_it_finds_five_gigs(
    search_gigs, session, band, distance_km, expected_radius_km
):
    await create_gigs(session, band, 4)
    await create_gigs(session, band, 1, distance_km)

    page = await search_gigs()

    assert (page["radiusKm"], page["totalCount"]) == (expected_radius_km, 5)


async def test_empty_search_stops_at_100_km(search_gigs, session, band):
    await create_gigs(session, band, 1, distance_km=101)

    assert await search_gigs() == {
        "items": [],
        "nextCursor": None,
        "styleCounts": {},
        "totalCount": 0,
        "radiusKm": 100,
    }


async def test_widening_counts_gigs_after_the_style_filter(search_gigs, session, band):
    await create_gigs(session, band, 5, style="rock")
    await create_gigs(session, band, 5, distance_km=20, style="jazz")

    assert (await search_gigs(style="jazz"))["radiusKm"] == 25


async def test_explicit_radius_does_not_widen(search_gigs, session, band):
    await create_gigs(session, band, 1, distance_km=4)

    page = await search_gigs(radius=3)

    assert (page["radiusKm"], page["items"]) == (3, [])


async def test_selected_styles_combine_with_or(search_gigs, session, band):
    for style in ("rock", "jazz", "folk"):
        await create_gig(session, band, style=style)

    page = await search_gigs(style=["rock", "folk", "rock"])

    assert ([gig["style"] for gig in page["items"]], page["totalCount"]) == (["rock", "folk"], 2)


async def test_style_counts_ignore_the_selected_styles(search_gigs, session, band):
    await create_gigs(session, band, 5, style="rock")
    await create_gigs(session, band, 3, style="folk")

    assert (await search_gigs(style="jazz"))["styleCounts"] == {"rock": 5, "folk": 3}


async def test_search_omits_cancelled_gigs(search_gigs, session, band):
    await create_gig(session, band, state=GigState.CANCELLED)

    assert (await search_gigs())["totalCount"] == 0


async def test_pages_hold_every_gig_once_in_start_order(search_gigs, session, band):
    tomorrow = get_current_time() + timedelta(days=1)
    gigs = await create_gigs(session, band, 2) + await create_gigs(
        session, band, 4, starts_at=tomorrow
    )

    pages = [await search_gigs(limit=3)]
    pages.append(await search_gigs(limit=3, cursor=pages[0]["nextCursor"]))

    expected_ids = [str(gig.id) for gig in sorted(gigs, key=lambda gig: (gig.starts_at, gig.id))]
    assert [gig["id"] for page in pages for gig in page["items"]] == expected_ids
    assert (pages[1]["totalCount"], pages[1]["nextCursor"]) == (6, None)


async def test_page_is_ordered_across_degrees_of_latitude(search_gigs, session, band):
    gigs = [
        await create_gig(session, band, lat=lat, starts_at=get_current_time() + timedelta(days=day))
        for day, lat in enumerate([30.1, 29.9, 31.1, 29.9, 29.9, 29.9, 30.1], start=1)
    ]

    page = await search_gigs(radius=100, limit=3)

    assert [gig["id"] for gig in page["items"]] == [str(gig.id) for gig in gigs[:3]]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("lat", "nan"),
        ("lng", 181),
        ("radius", 501),
        ("limit", 201),
        ("cursor", "not-a-cursor"),
        ("from", "soon"),
        ("day", "9999-12-31"),
    ],
)
async def test_invalid_parameter_is_named(client, name, value):
    response = await client.get("/gigs", params={"lat": 0, "lng": 0, name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [name])


async def test_nearest_town_is_that_of_the_nearest_gig(client, session, band):
    await create_gig(session, band, **CHICAGO)
    await create_gig(session, band, **DALLAS)

    assert (await get_nearest_town(client))["name"] == "Dallas"


async def test_nearest_town_ignores_the_corners_of_the_bounding_box(client, session, band):
    await create_gig(session, band, lat=AUSTIN.lat + 1.7, lng=AUSTIN.lng + 2)
    [nearest_gig] = await create_gigs(session, band, 1, distance_km=210)

    assert (await get_nearest_town(client))["lat"] == nearest_gig.lat


async def test_nearest_town_respects_the_filters(client, session, band):
    await create_gig(session, band, style="jazz", **CHICAGO)
    await create_gig(session, band, style="rock", **DALLAS)

    assert (await get_nearest_town(client, style="jazz"))["name"] == "Chicago"


async def test_nearest_town_is_null_without_gigs(client):
    assert await get_nearest_town(client) is None
