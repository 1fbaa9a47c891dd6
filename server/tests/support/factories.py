"""Inserts bands, venues and gigs in Austin directly, without the API."""

from datetime import timedelta
from decimal import Decimal

from earshot.bands.models import Band
from earshot.core.clock import get_current_time
from earshot.core.geography import Point
from earshot.gigs.models import Gig, GigSource
from earshot.venues.models import Venue
from tests.support.rows import save_row

AUSTIN = Point(30.2672, -97.7431)
AUSTIN_LOCATION = {"lat": AUSTIN.lat, "lng": AUSTIN.lng, "time_zone": "America/Chicago"}


async def create_band(session, owner, **overrides):
    owner.roles = sorted({*owner.roles, "band"})
    defaults = {
        "owner_id": owner.id,
        "name": "Paper Lanterns",
        "town": "Austin",
        "styles": ["indie", "rock"],
        "home_lat": AUSTIN.lat,
        "home_lng": AUSTIN.lng,
        "radius_km": 50,
        "min_fee": Decimal("300.00"),
        "currency": "USD",
    }
    return await save_row(session, Band(**defaults | overrides))


async def create_venue(session, creator, **overrides):
    creator.roles = sorted({*creator.roles, "venue"})
    defaults = {
        **AUSTIN_LOCATION,
        "created_by": creator.id,
        "name": "The Copper Heron",
        "town": "Austin",
        "address": "410 Alder St",
        "capacity": 180,
        "currency": "USD",
    }
    return await save_row(session, Venue(**defaults | overrides))


async def create_verified_venue(session, owner, **overrides):
    return await create_venue(session, owner, claimed_by=owner.id, verified=True, **overrides)


async def create_gig(session, band, **overrides):
    defaults = {
        **AUSTIN_LOCATION,
        "band_id": band.id,
        "place_name": "Lantern Yard",
        "starts_at": get_current_time() + timedelta(days=3),
        "style": band.styles[0],
        "source": GigSource.BAND,
    }
    return await save_row(session, Gig(**defaults | overrides))
