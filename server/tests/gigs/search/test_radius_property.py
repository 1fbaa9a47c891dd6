"""Compares radius search with a brute-force haversine over seeded random points."""

import math
import random
from datetime import timedelta

import pytest

from earshot.core.clock import get_current_time
from earshot.core.geography import EARTH_RADIUS_KM, Point
from earshot.gigs.models import Gig, GigSource

GIG_COUNT = 200
SEARCH_COUNT = 25
LAT_SPREAD_DEGREES = 4

CENTERS = {
    "north pole": Point(89, 0),
    "south pole": Point(-90, 0),
    "high latitude": Point(82, 20),
    "antimeridian": Point(-17, 180),
    "antimeridian in the arctic": Point(70, -179),
    "equator and prime meridian": Point(0, 0),
    "middle latitude": Point(30, -98),
}


def calculate_haversine_km(first, second):
    lat_term = math.sin(math.radians(second.lat - first.lat) / 2) ** 2
    lng_term = math.sin(math.radians(second.lng - first.lng) / 2) ** 2
    lng_scale = math.cos(math.radians(first.lat)) * math.cos(math.radians(second.lat))
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(lat_term + lng_scale * lng_term))


def generate_point(generator, center):
    lng_spread = min(180, LAT_SPREAD_DEGREES / math.cos(math.radians(center.lat)))
    lat = center.lat + generator.uniform(-LAT_SPREAD_DEGREES, LAT_SPREAD_DEGREES)
    lng = center.lng + generator.uniform(-lng_spread, lng_spread)
    return Point(max(-90, min(90, lat)), (lng + 180) % 360 - 180)


def build_gig(band, point):
    return Gig(
        band_id=band.id,
        place_name="Field Stage",
        lat=point.lat,
        lng=point.lng,
        time_zone="UTC",
        starts_at=get_current_time() + timedelta(days=1),
        style="rock",
        source=GigSource.BAND,
    )


@pytest.mark.parametrize("region_name", CENTERS)
async def test_radius_search_equals_brute_force(search_gigs, session, band, region_name):
    generator = random.Random(region_name)
    center = CENTERS[region_name]
    gigs = [build_gig(band, generate_point(generator, center)) for _ in range(GIG_COUNT)]
    session.add_all(gigs)
    await session.commit()

    for _ in range(SEARCH_COUNT):
        origin = generate_point(generator, center)
        radius_km = generator.uniform(1, 500)

        page = await search_gigs(lat=origin.lat, lng=origin.lng, radius=radius_km)

        expected_gigs = [gig for gig in gigs if calculate_haversine_km(origin, gig) <= radius_km]
        assert {gig["id"] for gig in page["items"]} == {str(gig.id) for gig in expected_gigs}
