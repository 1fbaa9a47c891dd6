from decimal import Decimal

from earshot.bands.models import Band, Track
from tests.support.database import save_row
from tests.support.places import AUSTIN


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


async def create_track(session, band, **overrides):
    defaults = {
        "band_id": band.id,
        "title": "Harbour Static",
        "style": band.styles[0],
        "audio_key": "tracks/track.wav",
        "duration_sec": 1,
    }
    return await save_row(session, Track(**defaults | overrides))
