"""The tables of a negotiation and its agreement."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from earshot.bookings.models import Application
from earshot.core.models import Base, CreationTime, UuidPrimaryKey
from earshot.gigs.timing import has_ended


class Party(StrEnum):
    BAND = "band"
    VENUE = "venue"


class AgreementState(StrEnum):
    PENDING_SIGNATURES = "pending_signatures"
    ACTIVE = "active"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


class Agreement(Base):
    """Holds a copy of the latest proposal's terms, and the signature times of that proposal."""

    __tablename__ = "agreements"
    __table_args__ = (
        Index(None, "slot_id", unique=True, postgresql_where=text("state = 'active'")),
        Index(None, "starts_at", postgresql_where=text("state = 'active'")),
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
    # Null on a cancelled agreement means that the negotiation closed without both signatures.
    cancelled_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    cancelled_at: Mapped[datetime | None]
    cancel_reason: Mapped[str] = mapped_column(default="")
    late_cancel: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    application: Mapped[Application] = relationship(lazy="raise_on_sql")

    @property
    def current_state(self) -> AgreementState:
        """`state`, including a completion or expiry that a background job has not stored yet."""
        if self.state == AgreementState.ACTIVE and has_ended(self.starts_at):
            return AgreementState.COMPLETED
        if self.application.current_closure_reason:
            return AgreementState.CANCELLED
        return self.state

    @property
    def is_fully_signed(self) -> bool:
        return self.band_signed_at is not None and self.venue_signed_at is not None

    def is_signed_by(self, party: Party) -> bool:
        return (self.band_signed_at if party == Party.BAND else self.venue_signed_at) is not None


class TimelineEntryMixin:
    """Messages, proposals and signatures share one gapless sequence per application."""

    id: Mapped[UuidPrimaryKey]
    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id"))
    sequence_number: Mapped[int]


class Message(TimelineEntryMixin, Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("application_id", "sequence_number"),
        UniqueConstraint("sender_id", "client_message_id"),
    )

    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_message_id: Mapped[UUID]
    body: Mapped[str]
    sent_at: Mapped[CreationTime]
    # Set by a takedown or an account deletion, which also empties the body.
    removed_at: Mapped[datetime | None]


class Proposal(TimelineEntryMixin, Base):
    __tablename__ = "proposals"
    __table_args__ = (
        UniqueConstraint("application_id", "sequence_number"),
        UniqueConstraint("application_id", "version"),
    )

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    version: Mapped[int]
    previous_proposal_id: Mapped[UUID | None] = mapped_column(ForeignKey("proposals.id"))
    date: Mapped[datetime]
    fee: Mapped[Decimal]
    cancel_notice_days: Mapped[int]
    created_at: Mapped[CreationTime]

    application: Mapped[Application] = relationship(lazy="raise_on_sql")
    previous_proposal: Mapped["Proposal | None"] = relationship(
        lazy="raise", remote_side="Proposal.id"
    )


class Signature(TimelineEntryMixin, Base):
    """Stays on record after a counter-proposal clears the agreement's signature times."""

    __tablename__ = "signatures"
    __table_args__ = (
        UniqueConstraint("application_id", "sequence_number"),
        UniqueConstraint("proposal_id", "party"),
    )

    proposal_id: Mapped[UUID] = mapped_column(ForeignKey("proposals.id"))
    party: Mapped[Party]
    signed_at: Mapped[datetime]

    proposal: Mapped[Proposal] = relationship(lazy="raise")

    @property
    def proposal_version(self) -> int:
        return self.proposal.version


class ReadPosition(Base):
    """The highest sequence number that a user has seen in a thread."""

    __tablename__ = "read_positions"

    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    sequence_number: Mapped[int]
