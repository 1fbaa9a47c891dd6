"""Sends slot, offer and application requests through a signed-in client."""

from datetime import timedelta

from earshot.core.clock import get_current_time
from tests.support.clients import list_items


def build_local_time(days_ahead, time="20:30"):
    return f"{(get_current_time() + timedelta(days=days_ahead)).date()}T{time}:00"


async def publish_slot(client, venue, **overrides):
    defaults = {
        "venueId": str(venue.id),
        "startsAtLocal": build_local_time(21),
        "styles": ["indie"],
        "feeOffered": "350.00",
        "cancelNoticeDays": 7,
        "applyByLocal": build_local_time(14),
    }
    return await client.post("/slots", json=defaults | overrides)


async def send_application(client, slot, band, **overrides):
    defaults = {"slotId": str(slot.id), "bandId": str(band.id), "askingFee": "400.00"}
    return await client.post("/applications", json=defaults | overrides)


async def post_application_action(client, application, action):
    return await client.post(f"/applications/{application.id}/{action}")


async def list_offers(client, band, **params):
    return await list_items(client, "/offers", bandId=str(band.id), **params)
