import math

from earshot.core.clock import get_current_time
from earshot.core.geography import EARTH_RADIUS_KM
from tests.support.factories import create_gig


async def create_started_gig(session, band, **overrides):
    return await create_gig(session, band, starts_at=get_current_time(), **overrides)


async def post_check_in(client, headers, gig, distance_meters=0):
    """Check in from `distance_meters` due north of the gig."""
    lat = gig.lat + math.degrees(distance_meters / 1000 / EARTH_RADIUS_KM)
    body = {"gigId": str(gig.id), "lat": lat, "lng": gig.lng}
    return await client.post("/checkins", json=body, headers=headers)
