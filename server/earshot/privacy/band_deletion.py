from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User
from earshot.bands.service import get_owned_band
from earshot.bookings.account_locking import lock_accounts
from earshot.bookings.negotiation_models import Agreement, AgreementState
from earshot.core.file_storage import FileStorage
from earshot.gigs.timing import build_ended_condition
from earshot.moderation.band_removal import remove_band
from earshot.privacy.errors import BandBookedError


async def delete_band(
    session: AsyncSession, storage: FileStorage, owner: User, band_id: UUID
) -> None:
    await lock_accounts(session, [owner.id])
    band = await get_owned_band(session, owner, band_id)
    has_active_agreement = exists().where(
        Agreement.band_id == band.id,
        Agreement.state == AgreementState.ACTIVE,
        ~build_ended_condition(Agreement.starts_at),
    )
    if await session.scalar(select(has_active_agreement)):
        raise BandBookedError
    await remove_band(session, storage, band, cancel_reason="")
