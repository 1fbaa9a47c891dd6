"""Where a gig takes place: at a venue, or at a named map point."""

from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.core.errors import InvalidInputError
from earshot.core.geography import Point
from earshot.gigs.listings.schemas import GigFields
from earshot.gigs.models import Gig
from earshot.places.service import find_nearest_place
from earshot.venues.models import Venue


@dataclass(frozen=True)
class GigLocation:
    venue_id: UUID | None
    place_name: str
    lat: float
    lng: float
    time_zone: str


def get_gig_location(gig: Gig) -> GigLocation:
    return GigLocation(gig.venue_id, gig.place_name, gig.lat, gig.lng, gig.time_zone)


def set_gig_location(gig: Gig, location: GigLocation) -> None:
    for name, value in asdict(location).items():
        setattr(gig, name, value)


def get_venue_location(venue: Venue) -> GigLocation:
    return GigLocation(venue.id, venue.name, venue.lat, venue.lng, venue.time_zone)


async def resolve_place_location(session: AsyncSession, fields: GigFields) -> GigLocation:
    """Return the location of a request that has no `venue_id`."""
    if fields.place_name is None:
        raise InvalidInputError({"placeName": "Choose a venue, or name the place."})
    if fields.lat is None or fields.lng is None:
        raise InvalidInputError({"lat": "Mark the place on the map."})
    place = await find_nearest_place(session, Point(fields.lat, fields.lng))
    time_zone = fields.time_zone or place.time_zone
    return GigLocation(None, fields.place_name, fields.lat, fields.lng, time_zone)
