"""Approves and rejects venue claims."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User, UserState
from earshot.core.clock import get_current_time
from earshot.core.database import lock_rows
from earshot.moderation.claims.errors import ClaimantInactiveError, OwnClaimError
from earshot.notifications.models import NotificationType
from earshot.notifications.service import NotificationContent, notify_users
from earshot.venues.claims import get_claim
from earshot.venues.errors import ClaimAlreadyDecidedError
from earshot.venues.models import ClaimState, Venue, VenueClaim
from earshot.venues.service import lock_venue

RIVAL_REJECTION_REASON = "Another claim for this venue was approved."


async def approve_claim(session: AsyncSession, claim_id: UUID, moderator: User) -> VenueClaim:
    """Verify the venue for the claimant, and reject the rival claims."""
    claim, claimant, venue = await _lock_pending_claim(session, claim_id, moderator)
    if claimant.state != UserState.ACTIVE:
        raise ClaimantInactiveError

    # The reliability mark belongs to an owner: a new one starts at zero, a returning one keeps it.
    if await _find_previous_owner_id(session, venue) != claimant.id:
        venue.late_cancel_count = 0
        venue.agreement_count = 0
    venue.claimed_by = claimant.id
    venue.verified = True
    claim.state = ClaimState.APPROVED
    claim.decided_at = get_current_time()

    await notify_users(
        session,
        [claimant.id],
        NotificationContent(
            type=NotificationType.CLAIM_DECISION,
            title=f"{venue.name} is verified",
            body="Your claim was approved. You can now publish open dates for bands to apply to.",
            venue_id=venue.id,
            claim_id=claim.id,
        ),
    )
    await reject_pending_claims(session, venue, VenueClaim.id != claim.id, RIVAL_REJECTION_REASON)
    return claim


async def reject_claim(
    session: AsyncSession, claim_id: UUID, moderator: User, reason: str
) -> VenueClaim:
    claim, _, venue = await _lock_pending_claim(session, claim_id, moderator)
    await reject_pending_claims(session, venue, VenueClaim.id == claim.id, reason)
    return claim


async def _lock_pending_claim(
    session: AsyncSession, claim_id: UUID, moderator: User
) -> tuple[VenueClaim, User, Venue]:
    """Lock the claimant and the venue, and return them with the claim as re-read."""
    claim = await get_claim(session, claim_id, moderator)
    if claim.user_id == moderator.id:
        raise OwnClaimError
    (claimant,) = await lock_rows(session, User, [claim.user_id])
    venue = await lock_venue(session, claim.venue_id)
    claim = await get_claim(session, claim_id, moderator)
    if claim.state != ClaimState.PENDING:
        raise ClaimAlreadyDecidedError(claim.state)
    return claim, claimant, venue


async def _find_previous_owner_id(session: AsyncSession, venue: Venue) -> UUID | None:
    return await session.scalar(
        select(VenueClaim.user_id)
        .where(VenueClaim.venue_id == venue.id, VenueClaim.state == ClaimState.APPROVED)
        .order_by(VenueClaim.decided_at.desc())
        .limit(1)
    )


async def reject_pending_claims(
    session: AsyncSession, venue: Venue, condition: ColumnElement[bool], reason: str
) -> None:
    claimant_ids = await session.scalars(
        update(VenueClaim)
        .where(VenueClaim.venue_id == venue.id, VenueClaim.state == ClaimState.PENDING, condition)
        .values(state=ClaimState.REJECTED, reason=reason, decided_at=get_current_time())
        .returning(VenueClaim.user_id)
    )
    await notify_users(
        session,
        claimant_ids.all(),
        NotificationContent(
            type=NotificationType.CLAIM_DECISION,
            title=f"Your claim for {venue.name} wasn't approved",
            body=reason,
            venue_id=venue.id,
        ),
    )
