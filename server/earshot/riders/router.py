from dataclasses import asdict

from fastapi import APIRouter

from earshot.accounts.dependencies import CurrentUser
from earshot.core.pagination import Page
from earshot.riders.catalogue import load_gear_catalogue
from earshot.riders.parsing import parse_gear_text
from earshot.riders.schemas import (
    GearCatalogue,
    GearEntryResponse,
    GearItemResponse,
    GearListRequest,
)
from earshot.riders.starters import list_starter_riders

router = APIRouter(tags=["riders"])


@router.get("/gear")
async def get_gear_catalogue() -> GearCatalogue:
    items = [GearItemResponse.model_validate(item) for item in load_gear_catalogue().values()]
    return GearCatalogue(items=items, starter_riders=list_starter_riders())


@router.post("/gear/parse")
async def parse_gear_list(body: GearListRequest, user: CurrentUser) -> Page[GearEntryResponse]:
    """Split pasted text into entries and resolve each against the catalogue. Stores nothing."""
    items = [GearEntryResponse(text=text, **asdict(parse_gear_text(text))) for text in body.gear]
    return Page(items=items, next_cursor=None)
