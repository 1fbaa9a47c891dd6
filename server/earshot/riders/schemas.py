from enum import StrEnum
from typing import Annotated

from pydantic import Field

from earshot.core.field_types import Name
from earshot.core.schemas import ApiModel
from earshot.riders.categories import GearCategory
from earshot.riders.gear_lists import GearEntries

MAX_RIDER_ITEMS = 100
MAX_ITEM_QUANTITY = 99


class RiderItemFields(ApiModel):
    category: GearCategory
    name: Name
    required: bool
    quantity: Annotated[int, Field(ge=1, le=MAX_ITEM_QUANTITY)] = 1


RiderItemList = Annotated[list[RiderItemFields], Field(max_length=MAX_RIDER_ITEMS)]


class RiderShortage(ApiModel):
    """A required item of which the venue states fewer than the band needs."""

    name: str
    needed_count: int
    available_count: int


class RiderMatch(ApiModel):
    """Covers required items only. `missing_items` holds labels, such as "2 x Floor monitor"."""

    covered_count: int
    required_count: int
    percent: int
    missing_items: list[str]
    shortages: list[RiderShortage]


class CoverageState(StrEnum):
    COVERED = "covered"
    SHORT = "short"
    MISSING = "missing"


class ItemCoverage(ApiModel):
    """`available_count` is null if the venue lists the item without a count."""

    state: CoverageState
    needed_count: int
    available_count: int | None


class GearItemResponse(ApiModel):
    id: str
    category: GearCategory
    name: str
    aliases: list[str]


class StarterRider(ApiModel):
    id: str
    name: str
    items: list[RiderItemFields]


class GearCatalogue(ApiModel):
    items: list[GearItemResponse]
    starter_riders: list[StarterRider]


class GearListRequest(ApiModel):
    gear: GearEntries


class GearEntryResponse(ApiModel):
    """`name` is `text` without its count. `gear_id` is null for free text."""

    text: str
    name: str
    count: int | None
    gear_id: str | None
