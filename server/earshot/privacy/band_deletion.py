from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User
from earshot.bands.service import get_owned_band
from earshot.bookings.account_locking import lock_accounts
from earshot.bookings.negotiation_models import Agreement, AgreementState
from earshot.core.clock import get_current_time
from earshot.core.errors import ConflictError
from earshot.core.file_storage import FileStorage
from earshot.gigs.models import GIG_DURATION
from earshot.moderation.band_removal import remove_band


class BandBookedError(ConflictError):
    code = "band_booked"
    message = "This band has a signed agreement. Play or cancel it before you delete the band."


async def delete_band(
    session: AsyncSession, storage: FileStorage, owner: User, band_id: UUID
) -> None:
    await lock_accounts(session, [owner.id])
    band = await get_owned_band(session, owner, band_id)
    has_active_agreement = exists().where(
        Agreement.band_id == band.id,
        Agreement.state == AgreementState.ACTIVE,
        Agreement.starts_at >= get_current_time() - GIG_DURATION,
    )
    if await session.scalar(select(has_active_agreement)):
        raise BandBookedError
    await remove_band(session, storage, band, cancel_reason="")
