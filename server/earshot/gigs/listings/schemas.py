from enum import StrEnum
from uuid import UUID

from earshot.core.field_types import (
    Latitude,
    LocalDateTime,
    Longitude,
    Name,
    PriceNote,
    TimeZoneName,
)
from earshot.core.schemas import ApiModel
from earshot.gigs.schemas import GigSummary
from earshot.styles.models import StyleId


class GigAction(StrEnum):
    EDIT = "edit"
    CANCEL = "cancel"
    REMOVE = "remove"


class GigFields(ApiModel):
    """Send `venueId`, or else `placeName`, `lat`, `lng` and optionally `timeZone`."""

    starts_at_local: LocalDateTime
    style: StyleId
    price_note: PriceNote = ""
    venue_id: UUID | None = None
    place_name: Name | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    time_zone: TimeZoneName | None = None


class GigCreate(GigFields):
    band_id: UUID


class ManagedGig(GigSummary):
    allowed_actions: list[GigAction]
