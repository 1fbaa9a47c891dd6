from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from earshot.accounts.models import UserState, build_user_state_property
from earshot.core.models import Base, CreationTime, UuidPrimaryKey
from earshot.core.public_profile import PublicProfileMixin
from earshot.venues.names import normalize_venue_name

PROOF_MEDIA_TYPES = {
    "jpg": "image/jpeg",
    "png": "image/png",
    "webp": "image/webp",
    "pdf": "application/pdf",
}


class ClaimState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Venue(PublicProfileMixin, Base):
    """A venue's row lock also guards its claims. Take it after user, slot and band locks."""

    __tablename__ = "venues"
    __table_args__ = (
        Index(None, "lat", "lng"),
        Index(
            None,
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
        CheckConstraint("NOT verified OR claimed_by IS NOT NULL", name="verified_has_owner"),
    )

    search_name: Mapped[str]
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

    owner_state: Mapped[UserState | None] = build_user_state_property(claimed_by)

    @validates("name")
    def _update_search_name(self, _attribute_name: str, name: str) -> str:
        self.search_name = normalize_venue_name(name)
        return name

    @property
    def is_hidden(self) -> bool:
        """A venue is a public place, so it stays visible while its owner is suspended."""
        return self.removed_at is not None

    def is_owned_by(self, user_id: UUID) -> bool:
        return self.verified and self.claimed_by == user_id and self.removed_at is None

    @property
    def editor_id(self) -> UUID | None:
        return self.claimed_by if self.verified else self.created_by

    def is_editable_by(self, user_id: UUID) -> bool:
        return user_id == self.editor_id


class VenueClaim(Base):
    __tablename__ = "venue_claims"
    __table_args__ = (
        Index(None, "venue_id", "user_id", unique=True, postgresql_where=text("state = 'pending'")),
        Index(None, "state", "created_at", "id"),
        Index(None, "decided_at", postgresql_where=text("proof_key IS NOT NULL")),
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

    @property
    def proof_url(self) -> str | None:
        return f"/claims/{self.id}/proof" if self.proof_key else None

    @property
    def proof_media_type(self) -> str | None:
        return PROOF_MEDIA_TYPES[self.proof_key.rpartition(".")[2]] if self.proof_key else None
