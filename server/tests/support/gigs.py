from datetime import timedelta

from earshot.core.clock import get_current_time
from earshot.gigs.models import Gig, GigSource, Plan
from tests.support.accounts import create_user
from tests.support.database import save_row
from tests.support.places import AUSTIN_LOCATION

MADRID_GIG = {
    "placeName": "Plaza del Mirlo",
    "lat": 40.4168,
    "lng": -3.7038,
    "startsAtLocal": "2027-07-17T21:00:00",
    "style": "indie",
    "priceNote": "Free",
}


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


async def create_started_gig(session, band, **overrides):
    return await create_gig(session, band, starts_at=get_current_time(), **overrides)


async def create_planner(session, gig):
    user = await create_user(session)
    await save_row(session, Plan(user_id=user.id, gig_id=gig.id))
    return user
