from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from earshot.core.field_types import Currency, Latitude, Longitude, Name, TextLine, TimeZoneName
from earshot.core.public_profile import PublicProfileSummary
from earshot.core.schemas import ApiModel, RowModel
from earshot.riders.gear_lists import GearEntries
from earshot.riders.schemas import GearEntryResponse
from earshot.venues.models import ClaimState

MAX_CAPACITY = 500_000

Capacity = Annotated[int, Field(ge=1, le=MAX_CAPACITY)]


class VenueAction(StrEnum):
    EDIT = "edit"
    # Change the name, address or map point.
    EDIT_IDENTITY = "edit_identity"
    CLAIM = "claim"
    PUBLISH_SLOT = "publish_slot"
    DELETE = "delete"


class ClaimStatus(StrEnum):
    """The caller's relation to a venue."""

    UNCLAIMED = "unclaimed"
    PENDING = "pending"
    REJECTED = "rejected"
    VERIFIED = "verified"
    OWNED_BY_OTHER = "owned_by_other"


class VenueCreate(ApiModel):
    """A repeated `client_request_id` returns the first venue unchanged."""

    name: Name
    address: TextLine
    lat: Latitude
    lng: Longitude
    time_zone: TimeZoneName | None = None
    capacity: Capacity
    currency: Currency
    gear: GearEntries = Field(default_factory=list)
    client_request_id: UUID | None = None


class VenueUpdate(ApiModel):
    name: Name | None = None
    address: TextLine | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    time_zone: TimeZoneName | None = None
    capacity: Capacity | None = None
    currency: Currency | None = None
    gear: GearEntries | None = None


class VenueSummary(PublicProfileSummary):
    """The public fields of a venue that other resources embed."""

    address: str
    lat: float
    lng: float
    time_zone: str
    verified: bool


class VenueSearchResult(VenueSummary):
    distance_km: float | None


class VenueResponse(VenueSummary):
    """The public profile."""

    capacity: int
    currency: str
    gear: list[str]
    gear_entries: list[GearEntryResponse]


class ClaimForm(ApiModel):
    proof: UploadFile


class ClaimResponse(RowModel):
    id: UUID
    venue_id: UUID
    user_id: UUID
    proof_url: str | None
    proof_media_type: str | None
    state: ClaimState
    reason: str | None
    created_at: datetime
    decided_at: datetime | None


class ManagedVenue(VenueResponse):
    """A venue, with the caller's latest claim and permissions."""

    claim: ClaimResponse | None
    claim_status: ClaimStatus
    allowed_actions: list[VenueAction]
