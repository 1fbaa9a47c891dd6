"""The tables of slots and their applications."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, bindparam, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from earshot.bands.models import Band
from earshot.core.clock import get_current_time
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


class ClosureReason(StrEnum):
    """Why an application ended without an agreement."""

    REJECTED_BY_VENUE = "rejected_by_venue"
    WITHDRAWN_BY_BAND = "withdrawn_by_band"
    SLOT_FILLED = "slot_filled"
    SLOT_WITHDRAWN = "slot_withdrawn"
    SLOT_EXPIRED = "slot_expired"


UNFILLED_SLOT_STATES = (SlotState.OPEN, SlotState.NEGOTIATING)
OPEN_APPLICATION_STATES = (
    ApplicationState.SENT,
    ApplicationState.SHORTLISTED,
    ApplicationState.NEGOTIATING,
)
STATE_BY_CLOSURE_REASON = {
    ClosureReason.REJECTED_BY_VENUE: ApplicationState.REJECTED,
    ClosureReason.WITHDRAWN_BY_BAND: ApplicationState.WITHDRAWN,
    ClosureReason.SLOT_FILLED: ApplicationState.REJECTED,
    ClosureReason.SLOT_WITHDRAWN: ApplicationState.WITHDRAWN,
    ClosureReason.SLOT_EXPIRED: ApplicationState.REJECTED,
}


class Slot(Base):
    __tablename__ = "slots"
    __table_args__ = (
        Index(None, "venue_id", "starts_at"),
        Index(None, "starts_at", postgresql_where=text("state IN ('open', 'negotiating')")),
        Index(
            "ix_slots_unfilled",
            "venue_id",
            "apply_by",
            # The other columns that offer matching reads.
            postgresql_include=[
                "id",
                "publisher_id",
                "starts_at",
                "styles",
                "fee_offered",
                "currency",
            ],
            postgresql_where=text("state IN ('open', 'negotiating')"),
        ),
    )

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
    # Never later than starts_at.
    apply_by: Mapped[datetime]
    price_note: Mapped[str] = mapped_column(default="")
    note: Mapped[str] = mapped_column(default="")
    state: Mapped[SlotState] = mapped_column(default=SlotState.OPEN)
    # The copy that was published when this withdrawn slot was reopened.
    reopened_slot_id: Mapped[UUID | None] = mapped_column(ForeignKey("slots.id"), unique=True)
    # Identifies the publish request, so that a retry after a lost response makes no duplicate.
    client_request_id: Mapped[UUID | None]
    created_at: Mapped[CreationTime]

    venue: Mapped[Venue] = relationship(lazy="raise")

    @property
    def current_state(self) -> SlotState:
        """`state`, including an expiry that the background job has not stored yet."""
        if self.state in UNFILLED_SLOT_STATES and self.starts_at <= get_current_time():
            return SlotState.EXPIRED
        return self.state

    @property
    def takes_applications(self) -> bool:
        return self.state in UNFILLED_SLOT_STATES and self.apply_by > get_current_time()

    @property
    def is_reopenable(self) -> bool:
        return (
            self.state == SlotState.WITHDRAWN
            and self.reopened_slot_id is None
            and self.starts_at > get_current_time()
        )

    def get_shared_style(self, band: Band) -> str:
        """Return the band's first style that this slot lists, or else its first style."""
        return next((style for style in band.styles if style in self.styles), band.styles[0])


# The states are SQL literals, so that prepared plans can use the partial index ix_slots_unfilled.
IS_SLOT_UNFILLED = Slot.state.in_(
    bindparam("unfilled_states", UNFILLED_SLOT_STATES, expanding=True, literal_execute=True)
)


class Application(Base):
    __tablename__ = "applications"
    __table_args__ = (UniqueConstraint("slot_id", "band_id"), Index(None, "band_id", "created_at"))

    id: Mapped[UuidPrimaryKey]
    slot_id: Mapped[UUID] = mapped_column(ForeignKey("slots.id"))
    band_id: Mapped[UUID] = mapped_column(ForeignKey("bands.id"))
    # These two ids authorise the application, its thread and its agreement.
    band_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    venue_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    asking_fee: Mapped[Decimal]
    # The rider match at the time of applying.
    rider_match_pct: Mapped[int]
    missing_items: Mapped[list[str]] = mapped_column(default=list)
    note: Mapped[str] = mapped_column(default="")
    state: Mapped[ApplicationState] = mapped_column(default=ApplicationState.SENT)
    closure_reason: Mapped[ClosureReason | None]
    # The thread's latest sequence number, allocated under this row's lock.
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]

    slot: Mapped[Slot] = relationship(lazy="raise")
    band: Mapped[Band] = relationship(lazy="raise")

    @property
    def party_ids(self) -> list[UUID]:
        return [self.band_user_id, self.venue_user_id]

    @property
    def current_closure_reason(self) -> ClosureReason | None:
        """`closure_reason`, including an expiry that the background job has not stored yet."""
        if self.state in OPEN_APPLICATION_STATES and self.slot.current_state == SlotState.EXPIRED:
            return ClosureReason.SLOT_EXPIRED
        return self.closure_reason

    @property
    def current_state(self) -> ApplicationState:
        reason = self.current_closure_reason
        return STATE_BY_CLOSURE_REASON[reason] if reason else self.state


class DeclinedOffer(Base):
    __tablename__ = "declined_offers"

    band_id: Mapped[UUID] = mapped_column(ForeignKey("bands.id"), primary_key=True)
    slot_id: Mapped[UUID] = mapped_column(ForeignKey("slots.id"), primary_key=True)
