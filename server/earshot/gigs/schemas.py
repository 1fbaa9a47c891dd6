from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field, computed_field

from earshot.bands.schemas import BandSummary
from earshot.core.field_types import MAX_RADIUS_KM, Latitude, Longitude
from earshot.core.pagination import Page
from earshot.core.schemas import ApiModel, StartTimeModel
from earshot.gigs.check_in_terms import CheckInTerms, build_check_in_terms
from earshot.gigs.models import GigSource, GigState
from earshot.places.schemas import PlaceResponse
from earshot.styles.models import StyleId
from earshot.styles.schemas import StyleIds
from earshot.venues.schemas import VenueSummary

MAX_GIG_PAGE_SIZE = 200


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
    """`band` and `venue` are null when the profile has no public page."""

    band: BandSummary | None
    venue: VenueSummary | None

    @computed_field
    def check_in(self) -> CheckInTerms:
        return build_check_in_terms(self.starts_at, self.time_zone)


class WhenFilter(StrEnum):
    UPCOMING = "upcoming"
    TODAY = "today"
    WEEKEND = "weekend"


class GigFilters(ApiModel):
    lat: Latitude
    lng: Longitude
    style: StyleIds = Field(default=[], description="A gig may have any of these styles.")
    when: WhenFilter = WhenFilter.UPCOMING
    day: date | None = Field(
        default=None, lt=date.max, description="A date at the search point. Replaces `when`."
    )
    starts_from: datetime | None = Field(
        default=None,
        alias="from",
        description="Inclusive. Without an offset, wall-clock time at the search point.",
    )
    starts_before: datetime | None = Field(
        default=None,
        alias="to",
        description="Exclusive. Without an offset, wall-clock time at the search point.",
    )


class GigSearch(GigFilters):
    radius: float | None = Field(
        default=None, gt=0, le=MAX_RADIUS_KM, description="In km. Omit it to widen from 10 km."
    )
    cursor: str | None = None
    limit: int = Field(default=MAX_GIG_PAGE_SIZE, ge=1, le=MAX_GIG_PAGE_SIZE)


class GigSearchPage(Page[GigSummary]):
    style_counts: dict[str, int] = Field(description="By style id, ignoring the selected styles.")
    total_count: int
    radius_km: float = Field(gt=0, examples=[10])


class NearestGigTown(ApiModel):
    town: PlaceResponse | None = Field(description="Its point is that of the nearest gig.")
