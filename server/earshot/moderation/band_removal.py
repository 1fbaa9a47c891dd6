"""Reduces a band to an anonymous row, to which agreements, plans and check-ins still refer."""

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bands.models import Band, Follow, RiderItem, Track
from earshot.bands.tracks import delete_track
from earshot.bookings import withdrawals
from earshot.bookings.models import Application, DeclinedOffer
from earshot.bookings.negotiation_models import Agreement
from earshot.core.clock import get_current_time
from earshot.core.file_storage import FileStorage
from earshot.gigs.models import Gig, GigSource
from earshot.media.photos import set_profile_photo
from earshot.notifications.email_rules import CANCELLATION_TYPES
from earshot.notifications.models import Notification

ERASED_BAND_VALUES = {
    "name": "Deleted band",
    "town": "",
    "biography": "",
    "home_lat": 0,
    "home_lng": 0,
    "radius_km": 0,
    "min_fee": 0,
    "follower_count": 0,
}
ERASED_PLACE_NAME = "Deleted place"


async def remove_band(
    session: AsyncSession, storage: FileStorage, band: Band, cancel_reason: str
) -> None:
    """Erase the band and end its bookings. The caller holds `lock_accounts` for its owner."""
    # Erasure comes first, so that the notifications of the cancellations carry no name.
    await _erase_band(session, storage, band)
    await withdrawals.withdraw_open_applications(session, Application.band_id == band.id)
    await withdrawals.cancel_upcoming_listings(session, Band.id == band.id)
    await withdrawals.cancel_future_agreements(
        session, Application.band_user_id, Agreement.band_id == band.id, cancel_reason
    )


async def _erase_band(session: AsyncSession, storage: FileStorage, band: Band) -> None:
    for name, value in ERASED_BAND_VALUES.items():
        setattr(band, name, value)
    band.removed_at = get_current_time()
    set_profile_photo(session, storage, band, None)

    for track in await session.scalars(select(Track).where(Track.band_id == band.id)):
        await delete_track(session, storage, track)
    for model in (RiderItem, Follow, DeclinedOffer):
        await session.execute(delete(model).where(model.band_id == band.id))
    await session.execute(
        update(Application).where(Application.band_id == band.id).values(note="", missing_items=[])
    )
    await _erase_listings(session, band)
    await _erase_notifications(session, band)


async def _erase_listings(session: AsyncSession, band: Band) -> None:
    listings = update(Gig).where(Gig.band_id == band.id, Gig.source == GigSource.BAND)
    await session.execute(listings.values(price_note=""))
    # A place that the band typed can be a private address, so only its region remains.
    await session.execute(
        listings.where(Gig.venue_id.is_(None)).values(
            place_name=ERASED_PLACE_NAME, lat=func.round(Gig.lat), lng=func.round(Gig.lng)
        )
    )


async def _erase_notifications(session: AsyncSession, band: Band) -> None:
    """Match by id, because the text can hold an earlier name of the band.

    A cancellation is reworded instead of deleted, because its recipient may not have read it.
    """
    for concerns_band in (
        Notification.gig_id.in_(select(Gig.id).where(Gig.band_id == band.id)),
        Notification.application_id.in_(
            select(Application.id).where(Application.band_id == band.id)
        ),
    ):
        await session.execute(
            delete(Notification).where(concerns_band, Notification.type.not_in(CANCELLATION_TYPES))
        )
        await session.execute(
            update(Notification)
            .where(concerns_band)
            .values(title="A gig was cancelled", body="Its band is no longer on Earshot.")
        )
