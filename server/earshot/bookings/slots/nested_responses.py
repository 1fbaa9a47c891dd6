from functools import cache

from earshot.bands.schemas import BandSummary
from earshot.bookings.slots.schemas import SlotResponse
from earshot.venues.schemas import VenueSummary


class NestedResponseBuilder:
    """Validates once each band, venue and slot that the items of one response share."""

    def __init__(self) -> None:
        self.build_band = cache(BandSummary.model_validate)
        self.build_venue = cache(VenueSummary.model_validate)
        self.build_slot = cache(SlotResponse.model_validate)
