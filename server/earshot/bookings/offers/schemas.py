from earshot.bookings.slots.schemas import SlotResponse
from earshot.core.pagination import Page
from earshot.core.schemas import ApiModel, StartTimeModel
from earshot.riders.schemas import RiderMatch
from earshot.styles.models import StyleId


class SameDayGig(StartTimeModel):
    place_name: str


class Offer(ApiModel):
    slot: SlotResponse
    distance_km: float
    rider_match: RiderMatch
    shared_style: StyleId
    is_other_currency: bool
    is_own_venue: bool
    same_day_gig: SameDayGig | None


class OfferPage(Page[Offer]):
    """`total_count` leaves out other currencies and the venues of the band's owner."""

    total_count: int
