import asyncio
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bands.models import Band
from earshot.bands.schemas import BandSummary, RiderDocument, RiderDocumentItem
from earshot.core.errors import NotFoundError
from earshot.riders.matching import RiderMatcher
from earshot.venues.models import Venue


async def build_rider_document(
    session: AsyncSession, band: Band, venue_id: UUID | None
) -> RiderDocument:
    """Return the band's rider, checked item by item against the gear of `venue_id` if given."""
    await session.refresh(band, ["rider_items"])
    items = [RiderDocumentItem.model_validate(item) for item in band.rider_items]
    document = RiderDocument(band=BandSummary.model_validate(band), items=items)
    if venue_id is None:
        return document

    venue = await session.get(Venue, venue_id)
    if venue is None or venue.removed_at:
        raise NotFoundError("venue")
    document.venue_name = venue.name
    matcher = await asyncio.to_thread(RiderMatcher, items)
    document.rider_match = await asyncio.to_thread(matcher.calculate_match, venue.gear)
    coverages = await asyncio.to_thread(matcher.calculate_item_coverage, venue.gear)
    for item, coverage in zip(items, coverages, strict=True):
        item.coverage = coverage
    return document
