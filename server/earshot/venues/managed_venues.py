"""Venues as one user sees them: with that user's latest claim and permissions."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, or_, select, true, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from earshot.core.clock import get_current_time
from earshot.core.errors import NotFoundError
from earshot.core.pagination import Page, PageRequest, fetch_page
from earshot.venues.models import ClaimState, Venue, VenueClaim
from earshot.venues.schemas import ClaimStatus, ManagedVenue, VenueAction
from earshot.venues.service import build_pending_claim_condition, build_venue_response

# A venue stays in a claimant's list for this long after a rejection.
REJECTED_CLAIM_VISIBILITY = timedelta(days=30)


async def list_managed_venues(
    session: AsyncSession, user_id: UUID, page: PageRequest
) -> Page[ManagedVenue]:
    """List the venues that the user owns, can edit or is claiming, by name."""
    decided_after = get_current_time() - REJECTED_CLAIM_VISIBILITY
    venue_ids = union(
        select(Venue.id).where(Venue.claimed_by == user_id, Venue.verified),
        select(Venue.id).where(Venue.created_by == user_id, ~Venue.verified),
        select(VenueClaim.venue_id).where(
            VenueClaim.user_id == user_id,
            or_(VenueClaim.state == ClaimState.PENDING, VenueClaim.decided_at > decided_after),
        ),
    )
    statement = _select_managed_venues(user_id).where(Venue.id.in_(venue_ids))
    rows, next_cursor = await fetch_page(
        session, statement, page, sort_columns=(Venue.search_name, Venue.id)
    )
    items = [await _build_managed_venue(row, user_id) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_managed_venue(session: AsyncSession, venue_id: UUID, user_id: UUID) -> ManagedVenue:
    result = await session.execute(_select_managed_venues(user_id).where(Venue.id == venue_id))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("venue")
    return await _build_managed_venue(row, user_id)


def _select_managed_venues(user_id: UUID) -> Select[*tuple[Any, ...]]:
    latest_claim = aliased(
        VenueClaim,
        select(VenueClaim)
        .where(VenueClaim.venue_id == Venue.id, VenueClaim.user_id == user_id)
        .order_by(VenueClaim.created_at.desc())
        .limit(1)
        .lateral(),
        name="claim",
    )
    return (
        select(Venue, latest_claim, build_pending_claim_condition().label("is_frozen"))
        .outerjoin_from(Venue, latest_claim, true())
        .where(Venue.removed_at.is_(None))
    )


async def _build_managed_venue(row: Row[*tuple[Any, ...]], user_id: UUID) -> ManagedVenue:
    venue: Venue = row.Venue
    claim_status = _get_claim_status(venue, row.claim, user_id)
    permissions = {
        VenueAction.EDIT: venue.is_editable_by(user_id),
        VenueAction.EDIT_IDENTITY: venue.is_editable_by(user_id) and not row.is_frozen,
        VenueAction.CLAIM: claim_status in (ClaimStatus.UNCLAIMED, ClaimStatus.REJECTED),
        VenueAction.PUBLISH_SLOT: claim_status == ClaimStatus.VERIFIED,
        VenueAction.DELETE: venue.is_editable_by(user_id) and not (venue.verified or row.is_frozen),
    }
    return ManagedVenue(
        **vars(await build_venue_response(venue)),
        claim=row.claim,
        claim_status=claim_status,
        allowed_actions=[action for action, is_allowed in permissions.items() if is_allowed],
    )


def _get_claim_status(venue: Venue, claim: VenueClaim | None, user_id: UUID) -> ClaimStatus:
    if venue.verified:
        return ClaimStatus.VERIFIED if venue.is_owned_by(user_id) else ClaimStatus.OWNED_BY_OTHER
    # An approved claim on an unverified venue means that the verification was revoked.
    if claim is None or claim.state == ClaimState.APPROVED:
        return ClaimStatus.UNCLAIMED
    return ClaimStatus(claim.state)
