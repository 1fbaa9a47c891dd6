from decimal import Decimal
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from earshot.core.field_types import (
    MAX_RADIUS_KM,
    Currency,
    Latitude,
    Longitude,
    LongText,
    Money,
    Name,
)
from earshot.core.public_profile import PublicProfileSummary
from earshot.core.schemas import ApiModel, RowModel
from earshot.riders.schemas import ItemCoverage, RiderItemFields, RiderItemList, RiderMatch
from earshot.styles.models import StyleId
from earshot.styles.schemas import UniqueStyleIds

MAX_BAND_STYLES = 3
MAX_TRACKS_PER_BAND = 20

BandStyles = Annotated[UniqueStyleIds, Field(min_length=1, max_length=MAX_BAND_STYLES)]
BandRadiusKm = Annotated[int, Field(ge=1, le=MAX_RADIUS_KM)]


class BandCreate(ApiModel):
    """A repeated `client_request_id` returns the first band unchanged."""

    name: Name
    styles: BandStyles
    home_lat: Latitude
    home_lng: Longitude
    radius_km: BandRadiusKm
    min_fee: Money
    currency: Currency
    biography: LongText = ""
    rider_items: RiderItemList = Field(default_factory=list)
    client_request_id: UUID | None = None


class BandUpdate(ApiModel):
    """Omitted fields keep their values. `rider_items` replaces the whole rider."""

    name: Name | None = None
    styles: BandStyles | None = None
    home_lat: Latitude | None = None
    home_lng: Longitude | None = None
    radius_km: BandRadiusKm | None = None
    min_fee: Money | None = None
    currency: Currency | None = None
    biography: LongText | None = None
    rider_items: RiderItemList | None = None


class TrackForm(ApiModel):
    audio: UploadFile
    title: Name
    style: StyleId


class BandSummary(PublicProfileSummary):
    """The public fields of a band that other resources embed."""

    styles: list[StyleId]
    follower_count: int


class TrackResponse(RowModel):
    id: UUID
    band_id: UUID
    title: str
    style: StyleId
    audio_url: str
    duration_sec: int


class BandProfile(BandSummary):
    """The public profile."""

    biography: str
    tracks: list[TrackResponse] = Field(json_schema_extra={"maxItems": MAX_TRACKS_PER_BAND})


class OwnedBand(BandProfile):
    """The profile with the fields that only its owner may read."""

    owner_id: UUID
    home_lat: float
    home_lng: float
    radius_km: int
    min_fee: Decimal
    currency: str
    rider_items: list[RiderItemFields]


class RiderDocumentItem(RiderItemFields):
    coverage: ItemCoverage | None = None


class RiderDocument(ApiModel):
    """The content of a rider PDF. Without a venue, the venue and coverage fields are null."""

    band: BandSummary
    items: list[RiderDocumentItem]
    venue_name: str | None = None
    rider_match: RiderMatch | None = None
