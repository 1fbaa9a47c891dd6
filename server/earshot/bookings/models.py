"""The tables of slots and their applications."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from earshot.bands.models import Band
from earshot.core.models import Base, CreationTime, UuidPrimaryKey
from earshot.venues.models import Venue

DEFAULT_DURATION_MINUTES = 90


class SlotState(StrEnum):
    OPEN = "open"
    NEGOTIATING = "negotiating"
    FILLED = "filled"
    WITHDRAWN = "withdrawn"
    EXPIRED = "expired"


class ApplicationState(StrEnum):
    SENT = "sent"
    SHORTLISTED = "shortlisted"
    NEGOTIATING = "negotiating"
    REJECTED = "rejected"
    ACCEPTED = "accepted"
    WITHDRAWN = "withdrawn"


class Slot(Base):
    __tablename__ = "slots"
    __table_args__ = (Index(None, "venue_id", "starts_at"),)

    id: Mapped[UuidPrimaryKey]
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"))
    # Authorises the slot, so that the venue's next owner inherits no fee or application.
    publisher_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    starts_at: Mapped[datetime]
    time_zone: Mapped[str]
    duration_minutes: Mapped[int] = mapped_column(default=DEFAULT_DURATION_MINUTES)
    styles: Mapped[list[str]]
    fee_offered: Mapped[Decimal]
    currency: Mapped[str]
    cancel_notice_days: Mapped[int]
    apply_by: Mapped[datetime]
    price_note: Mapped[str] = mapped_column(default="")
    note: Mapped[str] = mapped_column(default="")
    state: Mapped[SlotState] = mapped_column(default=SlotState.OPEN)
    created_at: Mapped[CreationTime]

    venue: Mapped[Venue] = relationship(lazy="raise")


class Application(Base):
    __tablename__ = "applications"
    __table_args__ = (Index(None, "band_id", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    slot_id: Mapped[UUID] = mapped_column(ForeignKey("slots.id"), index=True)
    band_id: Mapped[UUID] = mapped_column(ForeignKey("bands.id"))
    # These two ids authorise the application, its thread and its agreement.
    band_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    venue_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    asking_fee: Mapped[Decimal]
    rider_match_pct: Mapped[int]
    note: Mapped[str] = mapped_column(default="")
    state: Mapped[ApplicationState] = mapped_column(default=ApplicationState.SENT)
    created_at: Mapped[CreationTime]

    slot: Mapped[Slot] = relationship(lazy="raise")
    band: Mapped[Band] = relationship(lazy="raise")
