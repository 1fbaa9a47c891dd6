from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User
from earshot.core.pagination import Page, PageRequest, fetch_page
from earshot.moderation.claims.schemas import ClaimWithClaimant, ModerationClaim
from earshot.venues.models import ClaimState, Venue, VenueClaim
from earshot.venues.schemas import ClaimResponse

MAX_LISTED_RIVALS = 5


async def list_claims(
    session: AsyncSession, state: ClaimState, moderator_id: UUID, page: PageRequest
) -> Page[ModerationClaim]:
    """List pending claims oldest first, or decided claims newest first."""
    statement = (
        _select_claims(state)
        .add_columns(Venue)
        .join(VenueClaim.venue)
        .where(Venue.removed_at.is_(None))
    )
    rows, next_cursor = await fetch_page(
        session,
        statement,
        page,
        sort_columns=(VenueClaim.created_at, VenueClaim.id),
        descending=state != ClaimState.PENDING,
    )
    pending_claims = await _group_pending_claims(session, {row.Venue.id for row in rows})
    items = [
        _build_moderation_claim(row, pending_claims[row.Venue.id], moderator_id) for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


def _select_claims(state: ClaimState) -> Select[*tuple[Any, ...]]:
    return (
        select(VenueClaim, User)
        .join(User, User.id == VenueClaim.user_id)
        .where(VenueClaim.state == state)
    )


async def _group_pending_claims(
    session: AsyncSession, venue_ids: set[UUID]
) -> defaultdict[UUID, list[ClaimWithClaimant]]:
    rows = await session.execute(
        _select_claims(ClaimState.PENDING)
        .where(VenueClaim.venue_id.in_(venue_ids))
        .order_by(VenueClaim.created_at)
    )
    claims_by_venue_id = defaultdict(list)
    for row in rows:
        claims_by_venue_id[row.VenueClaim.venue_id].append(_build_claim(row))
    return claims_by_venue_id


def _build_claim(row: Row[*tuple[Any, ...]]) -> ClaimWithClaimant:
    claim = ClaimResponse.model_validate(row.VenueClaim)
    return ClaimWithClaimant(**vars(claim), claimant=row.User)


def _build_moderation_claim(
    row: Row[*tuple[Any, ...]], pending_claims: list[ClaimWithClaimant], moderator_id: UUID
) -> ModerationClaim:
    claim = _build_claim(row)
    rivals = [rival for rival in pending_claims if rival.user_id != claim.user_id]
    return ModerationClaim(
        **vars(claim),
        venue=row.Venue,
        rival_count=len(rivals),
        rivals=rivals[:MAX_LISTED_RIVALS],
        can_decide=claim.state == ClaimState.PENDING and claim.user_id != moderator_id,
    )
