from datetime import datetime
from uuid import UUID

from pydantic import computed_field

from earshot.bands.schemas import BandSummary
from earshot.core.schemas import StartTimeModel
from earshot.gigs.check_in_terms import CheckInTerms, build_check_in_terms
from earshot.gigs.models import GigSource, GigState
from earshot.styles.models import StyleId
from earshot.venues.schemas import VenueSummary


class GigSummary(StartTimeModel):
    """Everything that a pin, a card or a list row shows."""

    id: UUID
    band_id: UUID
    band_name: str
    band_photo_url: str | None
    venue_id: UUID | None
    place_name: str
    venue_verified: bool
    lat: float
    lng: float
    style: StyleId
    price_note: str
    source: GigSource
    state: GigState


class GigDetail(GigSummary):
    """`band` and `venue` are null when the profile has been removed."""

    band: BandSummary | None
    venue: VenueSummary | None

    @computed_field
    def check_in(self) -> CheckInTerms:
        return build_check_in_terms(self.starts_at, self.time_zone)
