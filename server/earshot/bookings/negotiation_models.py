"""The tables of a negotiation and its agreement."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from earshot.core.models import Base, CreationTime, UuidPrimaryKey


class AgreementState(StrEnum):
    PENDING_SIGNATURES = "pending_signatures"
    ACTIVE = "active"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


class Agreement(Base):
    __tablename__ = "agreements"
    __table_args__ = (
        Index(None, "slot_id", unique=True, postgresql_where=text("state = 'active'")),
        Index(None, "band_id", "starts_at"),
        Index(None, "venue_id", "starts_at"),
    )

    id: Mapped[UuidPrimaryKey]
    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id"), unique=True)
    slot_id: Mapped[UUID] = mapped_column(ForeignKey("slots.id"))
    band_id: Mapped[UUID] = mapped_column(ForeignKey("bands.id"))
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"))
    starts_at: Mapped[datetime]
    fee: Mapped[Decimal]
    cancel_notice_days: Mapped[int]
    band_signed_at: Mapped[datetime | None]
    venue_signed_at: Mapped[datetime | None]
    state: Mapped[AgreementState] = mapped_column(default=AgreementState.PENDING_SIGNATURES)
    cancelled_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    cancelled_at: Mapped[datetime | None]
    late_cancel: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
