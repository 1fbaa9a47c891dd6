"""Deletes a venue that its creator added by mistake."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.core.clock import get_current_time
from earshot.core.file_storage import FileStorage
from earshot.gigs.models import Gig
from earshot.media.photos import set_profile_photo
from earshot.venues.errors import VenueInUseError
from earshot.venues.service import has_pending_claim, lock_editable_venue


async def delete_unused_venue(
    session: AsyncSession, storage: FileStorage, venue_id: UUID, user_id: UUID
) -> None:
    """A new claim or listing also locks the venue, so neither can race with the deletion."""
    venue = await lock_editable_venue(session, venue_id, user_id)
    has_gigs = await session.scalar(select(exists().where(Gig.venue_id == venue.id)))
    if venue.verified or has_gigs or await has_pending_claim(session, venue):
        raise VenueInUseError
    venue.removed_at = get_current_time()
    set_profile_photo(session, storage, venue, None)
