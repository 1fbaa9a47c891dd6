from datetime import timedelta
from uuid import UUID

from sqlalchemy import Exists, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import Role, User
from earshot.accounts.service import enable_role
from earshot.core.database import lock_rows
from earshot.core.errors import ForbiddenError, NotFoundError
from earshot.core.geography import Point
from earshot.core.rate_limits import RateLimit, consume_rate_limit
from earshot.places.service import find_nearest_place
from earshot.riders.service import describe_gear_entries, split_gear_entries
from earshot.venues.errors import VenueFrozenError, VenueNotVerifiedError
from earshot.venues.models import ClaimState, Venue, VenueClaim
from earshot.venues.schemas import VenueCreate, VenueResponse, VenueSummary, VenueUpdate

VENUE_CREATION_LIMIT = RateLimit(
    "venue_creation", 20, timedelta(days=1), "You can add up to 20 venues a day."
)
# A moderator compares these with the proof, so they are frozen while a claim is pending.
IDENTITY_FIELDS = frozenset({"name", "address", "lat", "lng"})


async def get_venue(session: AsyncSession, venue_id: UUID) -> Venue:
    venue = await session.get(Venue, venue_id)
    if venue is None or venue.removed_at:
        raise NotFoundError("venue")
    return venue


async def lock_venue(session: AsyncSession, venue_id: UUID) -> Venue:
    """Lock the venue, and return it as re-read under the lock."""
    venues = await lock_rows(session, Venue, [venue_id])
    if not venues or venues[0].removed_at:
        raise NotFoundError("venue")
    return venues[0]


def require_venue_owner(venue: Venue, user_id: UUID) -> None:
    if not venue.verified:
        raise VenueNotVerifiedError
    if not venue.is_owned_by(user_id):
        raise ForbiddenError("Only this venue's owner can do that.")


def require_venue_editor(venue: Venue, user_id: UUID) -> None:
    if not venue.is_editable_by(user_id):
        editor = "its verified owner" if venue.verified else "the person who added it"
        raise ForbiddenError(f"Only {editor} can edit this venue.")


async def get_owned_venue(session: AsyncSession, venue_id: UUID, user_id: UUID) -> Venue:
    """Return the venue, or refuse unless it is verified and `user_id` owns it."""
    venue = await get_venue(session, venue_id)
    require_venue_owner(venue, user_id)
    return venue


async def lock_editable_venue(session: AsyncSession, venue_id: UUID, user_id: UUID) -> Venue:
    venue = await lock_venue(session, venue_id)
    require_venue_editor(venue, user_id)
    return venue


def build_pending_claim_condition() -> Exists:
    """Return a condition that holds for a venue with a pending claim by any user."""
    return exists().where(VenueClaim.venue_id == Venue.id, VenueClaim.state == ClaimState.PENDING)


async def create_venue(session: AsyncSession, creator: User, fields: VenueCreate) -> Venue:
    gear = await split_gear_entries(fields.gear)
    # enable_role locks the creator's row, so parallel repeats serialize.
    await enable_role(session, creator, Role.VENUE)
    if created_venue := await _find_created_venue(session, creator, fields.client_request_id):
        return created_venue

    await consume_rate_limit(session, VENUE_CREATION_LIMIT, creator.id)
    place = await find_nearest_place(session, Point(fields.lat, fields.lng))
    venue = Venue(
        **fields.model_dump(by_alias=False, exclude={"gear", "time_zone"}),
        gear=gear,
        town=place.name,
        time_zone=fields.time_zone or place.time_zone,
        created_by=creator.id,
    )
    session.add(venue)
    await session.flush()
    return venue


async def _find_created_venue(
    session: AsyncSession, creator: User, client_request_id: UUID | None
) -> Venue | None:
    if client_request_id is None:
        return None
    return await session.scalar(
        select(Venue).filter_by(
            created_by=creator.id, client_request_id=client_request_id, removed_at=None
        )
    )


async def update_venue(session: AsyncSession, venue: Venue, update: VenueUpdate) -> set[str]:
    """Apply `update` to a locked venue, and return the names of the attributes that changed."""
    values = update.model_dump(by_alias=False, exclude_none=True)
    if update.gear is not None:
        values["gear"] = await split_gear_entries(update.gear)
    point = Point(values.get("lat", venue.lat), values.get("lng", venue.lng))
    if point != Point(venue.lat, venue.lng):
        place = await find_nearest_place(session, point)
        values = {"town": place.name, "time_zone": place.time_zone} | values

    changed_fields = {name for name, value in values.items() if value != getattr(venue, name)}
    if changed_fields & IDENTITY_FIELDS and await has_pending_claim(session, venue):
        raise VenueFrozenError
    for name in changed_fields:
        setattr(venue, name, values[name])
    return changed_fields


async def build_venue_response(venue: Venue) -> VenueResponse:
    return VenueResponse(
        **vars(VenueSummary.model_validate(venue)),
        capacity=venue.capacity,
        currency=venue.currency,
        gear=venue.gear,
        gear_entries=await describe_gear_entries(venue.gear),
    )


async def has_pending_claim(session: AsyncSession, venue: Venue) -> bool:
    statement = select(Venue.id).where(Venue.id == venue.id, build_pending_claim_condition())
    return await session.scalar(statement) is not None
