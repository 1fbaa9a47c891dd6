"""Defines which applications need an answer from a user."""

from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    ScalarSelect,
    and_,
    case,
    exists,
    func,
    or_,
    select,
)

from earshot.bookings.models import Application, ApplicationState, Slot
from earshot.bookings.negotiation_models import Agreement, Message, ReadPosition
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


def build_unread_count(viewer_id: UUID | BindParameter[UUID]) -> ScalarSelect[int]:
    """Return the count of the other party's unread messages, correlated to Application."""
    read_sequence_number = (
        select(ReadPosition.sequence_number)
        .where(ReadPosition.application_id == Application.id, ReadPosition.user_id == viewer_id)
        .correlate(Application)
        .scalar_subquery()
    )
    return (
        select(func.count())
        .select_from(Message)
        .where(
            Message.application_id == Application.id,
            Message.sequence_number > func.coalesce(read_sequence_number, 0),
            Message.sender_id != viewer_id,
            Message.removed_at.is_(None),
        )
        .correlate(Application)
        .scalar_subquery()
    )
