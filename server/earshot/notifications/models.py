from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from earshot.core.models import Base, CreationTime, UuidPrimaryKey


class NotificationType(StrEnum):
    MATCHING_OFFER = "matching_offer"
    NEW_APPLICATION = "new_application"
    APPLICATION_DECISION = "application_decision"
    MESSAGE = "message"
    PROPOSAL = "proposal"
    SIGNATURE = "signature"
    AGREEMENT_ACTIVE = "agreement_active"
    AGREEMENT_CANCELLED = "agreement_cancelled"
    PARTY_UNAVAILABLE = "party_unavailable"
    SLOT_CHANGED = "slot_changed"
    SLOT_REOPENED = "slot_reopened"
    CLAIM_SUBMITTED = "claim_submitted"
    CLAIM_DECISION = "claim_decision"
    GIG_LISTED_AT_VENUE = "gig_listed_at_venue"
    GIG_CHANGED = "gig_changed"
    GIG_CANCELLED = "gig_cancelled"
    FOLLOWED_BAND_GIG = "followed_band_gig"
    REPORT_SUBMITTED = "report_submitted"
    CONTENT_REMOVED = "content_removed"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "gig_id", postgresql_where=text("gig_id IS NOT NULL")),
        Index(None, "application_id", postgresql_where=text("application_id IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Shared by the rows of one notify_users call, so that a push refers to all of them by one id.
    batch_id: Mapped[UUID] = mapped_column(default=uuid4, index=True)
    type: Mapped[NotificationType]
    title: Mapped[str]
    body: Mapped[str]
    # Navigation targets. They have no foreign keys, which a bulk insert would check for each row.
    gig_id: Mapped[UUID | None]
    band_id: Mapped[UUID | None]
    venue_id: Mapped[UUID | None]
    slot_id: Mapped[UUID | None]
    application_id: Mapped[UUID | None]
    agreement_id: Mapped[UUID | None]
    claim_id: Mapped[UUID | None]
    created_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]


class EmailDelivery(Base):
    """A pending email. The row is deleted once the mail server has accepted the email."""

    __tablename__ = "email_deliveries"

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
