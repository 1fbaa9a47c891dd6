"""When a gig has ended. Its slot, its agreement and its plans follow the same rule."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import ColumnElement, SQLColumnExpression, and_

from earshot.core.clock import CURRENT_TIME, get_current_time
from earshot.gigs.models import GIG_DURATION, Gig, GigState


class GigPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


def has_ended(starts_at: datetime) -> bool:
    return starts_at < get_current_time() - GIG_DURATION


def build_ended_condition(starts_at: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
    return starts_at < CURRENT_TIME - GIG_DURATION


def is_gig_upcoming(gig: Gig) -> bool:
    return gig.state == GigState.SCHEDULED and not has_ended(gig.starts_at)


def build_upcoming_gig_condition() -> ColumnElement[bool]:
    return and_(Gig.state == GigState.SCHEDULED, ~build_ended_condition(Gig.starts_at))
