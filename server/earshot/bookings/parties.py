"""Maps the user ids on an application to its two parties."""

from uuid import UUID

from sqlalchemy import ColumnElement, or_

from earshot.accounts.models import UserState
from earshot.bookings.models import Application
from earshot.bookings.negotiation_models import Party


def get_party(application: Application, user_id: UUID) -> Party:
    return Party.BAND if user_id == application.band_user_id else Party.VENUE


def get_other_user_id(application: Application, user_id: UUID) -> UUID:
    is_band = user_id == application.band_user_id
    return application.venue_user_id if is_band else application.band_user_id


def list_unavailable_parties(application: Application) -> list[Party]:
    """List the parties that were deleted, suspended or taken down, or lost their verification."""
    venue = application.slot.venue
    conditions = {
        Party.BAND: not application.band.is_hidden,
        Party.VENUE: venue.is_owned_by(application.venue_user_id)
        and venue.owner_state == UserState.ACTIVE,
    }
    return [party for party, is_available in conditions.items() if not is_available]


def build_party_condition(user_id: UUID) -> ColumnElement[bool]:
    """Return a condition that holds for the applications to which `user_id` is a party."""
    return or_(Application.band_user_id == user_id, Application.venue_user_id == user_id)
