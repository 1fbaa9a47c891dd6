import asyncio
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bands.models import Band
from earshot.bands.schemas import BandSummary, RiderDocument, RiderDocumentItem
from earshot.bands.service import list_rider_items
from earshot.riders.matching import RiderMatcher
from earshot.venues.service import get_venue


async def build_rider_document(
    session: AsyncSession, band: Band, venue_id: UUID | None
) -> RiderDocument:
    """Return the band's rider, checked item by item against the gear of `venue_id` if given."""
    items = [
        RiderDocumentItem.model_validate(item) for item in await list_rider_items(session, band)
    ]
    document = RiderDocument(band=BandSummary.model_validate(band), items=items)
    if venue_id is None:
        return document

    venue = await get_venue(session, venue_id)
    document.venue_name = venue.name
    matcher = await asyncio.to_thread(RiderMatcher, items)
    document.rider_match = await asyncio.to_thread(matcher.calculate_match, venue.gear)
    coverages = await asyncio.to_thread(matcher.calculate_item_coverage, venue.gear)
    for item, coverage in zip(items, coverages, strict=True):
        item.coverage = coverage
    return document
