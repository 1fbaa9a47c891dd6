"""A claimant's actions, and the private proof files. Moderators decide in `moderation.claims`."""

from datetime import timedelta
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import Role, User
from earshot.accounts.service import enable_role
from earshot.core.clock import get_current_time
from earshot.core.database import lock_rows
from earshot.core.errors import NotFoundError
from earshot.core.file_storage import FileStorage
from earshot.core.rate_limits import RateLimit, consume_rate_limit
from earshot.core.uploads import UploadRule, identify_upload
from earshot.notifications.models import NotificationType
from earshot.notifications.service import NotificationContent, notify_users
from earshot.venues.errors import (
    ClaimAlreadyDecidedError,
    ClaimAlreadyPendingError,
    VenueAlreadyVerifiedError,
)
from earshot.venues.models import PROOF_MEDIA_TYPES, ClaimState, Venue, VenueClaim
from earshot.venues.service import lock_venue

PROOF_RULE = UploadRule(
    field_name="proof",
    max_megabytes=15,
    extensions=frozenset(PROOF_MEDIA_TYPES),
    formats_label="a PDF, or a JPEG, PNG or WebP photo",
)
PROOF_RETENTION = timedelta(days=30)
CLAIM_LIMIT = RateLimit("venue_claim", 20, timedelta(days=1), "You can send up to 20 claims a day.")


async def require_claimable_venue(session: AsyncSession, venue: Venue, user_id: UUID) -> None:
    if venue.verified:
        raise VenueAlreadyVerifiedError
    pending_claim_id = await session.scalar(
        select(VenueClaim.id).where(
            VenueClaim.venue_id == venue.id,
            VenueClaim.user_id == user_id,
            VenueClaim.state == ClaimState.PENDING,
        )
    )
    if pending_claim_id:
        raise ClaimAlreadyPendingError


async def submit_claim(
    session: AsyncSession, storage: FileStorage, venue_id: UUID, claimant: User, proof: UploadFile
) -> VenueClaim:
    extension = await identify_upload(proof, PROOF_RULE)
    proof_key = await storage.save_file(
        session, proof, directory_name="proofs", extension=extension
    )

    await enable_role(session, claimant, Role.VENUE)
    venue = await lock_venue(session, venue_id)
    await require_claimable_venue(session, venue, claimant.id)
    await consume_rate_limit(session, CLAIM_LIMIT, claimant.id)

    claim = VenueClaim(venue_id=venue.id, user_id=claimant.id, proof_key=proof_key)
    session.add(claim)
    await session.flush()
    await notify_users(
        session,
        select(User.id).where(User.roles.contains([Role.MODERATOR]), User.id != claimant.id),
        NotificationContent(
            type=NotificationType.CLAIM_SUBMITTED,
            title="A venue claim needs review",
            # The claimant is not named, so that an account deletion has nothing to erase here.
            body=f"Someone claimed {venue.name} in {venue.town}.",
            venue_id=venue.id,
            claim_id=claim.id,
        ),
    )
    return claim


async def get_claim(session: AsyncSession, claim_id: UUID, reader: User) -> VenueClaim:
    """Return the claim, or raise NotFoundError unless `reader` is its claimant or a moderator."""
    claim = await session.get(VenueClaim, claim_id, populate_existing=True)
    if claim is None or (claim.user_id != reader.id and Role.MODERATOR not in reader.roles):
        raise NotFoundError("claim")
    return claim


async def withdraw_claim(
    session: AsyncSession, storage: FileStorage, claim_id: UUID, claimant: User
) -> None:
    """Delete a pending claim and its proof file."""
    claim = await get_claim(session, claim_id, claimant)
    if claim.user_id != claimant.id:
        raise NotFoundError("claim")
    await lock_rows(session, Venue, [claim.venue_id])
    claim = await get_claim(session, claim_id, claimant)
    if claim.state != ClaimState.PENDING:
        raise ClaimAlreadyDecidedError(claim.state)
    delete_proof(session, storage, claim)
    await session.delete(claim)


def delete_proof(session: AsyncSession, storage: FileStorage, claim: VenueClaim) -> None:
    if claim.proof_key:
        storage.delete_file(session, claim.proof_key)
        claim.proof_key = None


async def delete_expired_proofs(session: AsyncSession, storage: FileStorage) -> None:
    claims = await session.scalars(
        select(VenueClaim)
        .where(
            VenueClaim.proof_key.is_not(None),
            VenueClaim.decided_at <= get_current_time() - PROOF_RETENTION,
        )
        .with_for_update(key_share=True, skip_locked=True)
    )
    for claim in claims:
        delete_proof(session, storage, claim)
