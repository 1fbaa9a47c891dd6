from fastapi import APIRouter

from earshot.accounts.dependencies import CurrentUser
from earshot.core.pagination import Page
from earshot.riders.catalogue import load_gear_catalogue
from earshot.riders.schemas import (
    GearCatalogue,
    GearEntryResponse,
    GearItemResponse,
    GearListRequest,
)
from earshot.riders.service import describe_gear_entries, split_gear_entries
from earshot.riders.starters import list_starter_riders

router = APIRouter(tags=["riders"])


@router.get("/gear")
async def get_gear_catalogue() -> GearCatalogue:
    items = [GearItemResponse.model_validate(item) for item in load_gear_catalogue().values()]
    return GearCatalogue(items=items, starter_riders=list_starter_riders())


@router.post("/gear/parse")
async def parse_gear_list(body: GearListRequest, user: CurrentUser) -> Page[GearEntryResponse]:
    """Split pasted text into entries and resolve each against the catalogue. Stores nothing."""
    entries = await split_gear_entries(body.gear)
    return Page(items=await describe_gear_entries(entries), next_cursor=None)
