from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from earshot.core.models import Base, CreationTime, UuidPrimaryKey


class ReportTargetType(StrEnum):
    GIG = "gig"
    BAND = "band"
    TRACK = "track"
    VENUE = "venue"
    MESSAGE = "message"


class ReportReason(StrEnum):
    SPAM = "spam"
    MISLEADING = "misleading"
    HARASSMENT = "harassment"
    EXPLICIT = "explicit"
    COPYRIGHT = "copyright"
    OTHER = "other"


class ReportState(StrEnum):
    OPEN = "open"
    UPHELD = "upheld"
    DISMISSED = "dismissed"


class ModerationAction(StrEnum):
    TAKE_DOWN = "take_down"
    REVOKE_VERIFICATION = "revoke_verification"
    SUSPEND = "suspend"


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(
            None, "target_id", "reporter_id", unique=True, postgresql_where=text("state = 'open'")
        ),
        Index(None, "state", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    # Null once the reporter has deleted their account.
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    reason: Mapped[ReportReason]
    note: Mapped[str]
    # The account responsible for the content. Null for a venue that nobody manages.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # The profile under which the content was published. Exactly one is set.
    band_id: Mapped[UUID | None] = mapped_column(ForeignKey("bands.id"))
    venue_id: Mapped[UUID | None] = mapped_column(ForeignKey("venues.id"))
    # A copy of the content as reported, so that a later edit cannot hide it.
    content_title: Mapped[str]
    content_text: Mapped[str]
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    applied_actions: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[CreationTime]
    decided_at: Mapped[datetime | None]


class Suspension(Base):
    """When and why an account was suspended. `User.state` enforces the suspension."""

    __tablename__ = "suspensions"
    __table_args__ = (Index(None, "created_at", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    reason: Mapped[ReportReason]
    created_at: Mapped[CreationTime]
