import math

from earshot.core.geography import EARTH_RADIUS_KM


async def post_check_in(client, gig, distance_meters=0):
    """Check in from `distance_meters` due north of the gig."""
    lat = gig.lat + math.degrees(distance_meters / 1000 / EARTH_RADIUS_KM)
    body = {"gigId": str(gig.id), "lat": lat, "lng": gig.lng}
    return await client.post("/checkins", json=body)
