from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from earshot.core.models import Base, CreationTime, UuidPrimaryKey
from earshot.core.public_profile import PublicProfileMixin


class ClaimState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Venue(PublicProfileMixin, Base):
    __tablename__ = "venues"
    __table_args__ = (
        Index(None, "lat", "lng"),
        CheckConstraint("NOT verified OR claimed_by IS NOT NULL", name="verified_has_owner"),
    )

    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    time_zone: Mapped[str]
    capacity: Mapped[int]
    currency: Mapped[str]
    gear: Mapped[list[str]] = mapped_column(default=list)
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    claimed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    verified: Mapped[bool] = mapped_column(default=False)


class VenueClaim(Base):
    __tablename__ = "venue_claims"
    __table_args__ = (
        Index(None, "venue_id", "user_id", unique=True, postgresql_where=text("state = 'pending'")),
        Index(None, "state", "created_at"),
    )

    id: Mapped[UuidPrimaryKey]
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Null once the proof file has been deleted.
    proof_key: Mapped[str | None]
    state: Mapped[ClaimState] = mapped_column(default=ClaimState.PENDING)
    reason: Mapped[str | None]
    created_at: Mapped[CreationTime]
    decided_at: Mapped[datetime | None]

    venue: Mapped[Venue] = relationship(lazy="raise")
