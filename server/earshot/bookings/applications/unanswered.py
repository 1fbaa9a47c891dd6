"""Defines which applications need an answer from a user."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, case, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.models import Application, ApplicationState, Slot
from earshot.bookings.negotiation_models import Agreement
from earshot.bookings.negotiations.read_positions import build_unread_count
from earshot.bookings.parties import build_party_condition
from earshot.core.clock import CURRENT_TIME


def build_unanswered_condition(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Return a condition on Application and Slot, for an application of `user_id`.

    It holds for an application that the venue has not decided on, a proposal that the user has not
    signed, and a thread with messages that the user has not read.
    """
    is_venue = Application.venue_user_id == user_id
    signed_at = case((is_venue, Agreement.venue_signed_at), else_=Agreement.band_signed_at)
    is_undecided = and_(is_venue, Application.state == ApplicationState.SENT)
    is_unsigned = and_(
        Application.state == ApplicationState.NEGOTIATING,
        exists().where(Agreement.application_id == Application.id, signed_at.is_(None)),
    )
    is_unread = and_(Application.last_sequence_number > 0, build_unread_count(user_id) > 0)
    return or_(and_(Slot.starts_at > CURRENT_TIME, or_(is_undecided, is_unsigned)), is_unread)


async def count_unanswered_applications(session: AsyncSession, user_id: UUID) -> dict[UUID, int]:
    """Return the counts by the id of the user's band or venue."""
    profile_id = case(
        (Application.band_user_id == user_id, Application.band_id), else_=Slot.venue_id
    ).label("profile_id")
    rows = await session.execute(
        select(profile_id, func.count().label("application_count"))
        .join_from(Application, Slot)
        .where(build_party_condition(user_id), build_unanswered_condition(user_id))
        .group_by(profile_id)
    )
    return {row.profile_id: row.application_count for row in rows}
