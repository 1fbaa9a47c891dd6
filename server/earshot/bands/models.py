from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from earshot.accounts.models import UserState, build_user_state_property
from earshot.core.file_storage import build_media_url
from earshot.core.models import Base, CreationTime, UuidPrimaryKey
from earshot.core.public_profile import PublicProfileMixin
from earshot.riders.categories import GearCategory


class RiderItem(Base):
    __tablename__ = "rider_items"

    id: Mapped[UuidPrimaryKey]
    band_id: Mapped[UUID] = mapped_column(ForeignKey("bands.id"), index=True)
    category: Mapped[GearCategory]
    name: Mapped[str]
    required: Mapped[bool]
    quantity: Mapped[int] = mapped_column(default=1)
    sort_index: Mapped[int]


class Band(PublicProfileMixin, Base):
    """The home point, radius and minimum fee are private to the owner."""

    __tablename__ = "bands"
    __table_args__ = (
        Index(
            "ix_bands_matching",
            "home_lat",
            "home_lng",
            # The other columns that offer matching reads.
            postgresql_include=["owner_id", "radius_km", "styles", "min_fee", "currency"],
            postgresql_where=text("removed_at IS NULL"),
        ),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    styles: Mapped[list[str]]
    biography: Mapped[str] = mapped_column(default="")
    home_lat: Mapped[float]
    home_lng: Mapped[float]
    radius_km: Mapped[int]
    min_fee: Mapped[Decimal]
    currency: Mapped[str]
    follower_count: Mapped[int] = mapped_column(default=0)

    owner_state: Mapped[UserState | None] = build_user_state_property(owner_id)
    rider_items: Mapped[list[RiderItem]] = relationship(
        lazy="raise", cascade="all, delete-orphan", order_by=RiderItem.sort_index
    )
    tracks: Mapped[list["Track"]] = relationship(
        lazy="raise", viewonly=True, order_by="(Track.created_at, Track.id)"
    )

    @property
    def is_hidden(self) -> bool:
        return self.removed_at is not None or self.owner_state != UserState.ACTIVE


class Track(Base):
    __tablename__ = "tracks"
    # The radio samples a style by seeking to a random id.
    __table_args__ = (Index(None, "style", "id"),)

    id: Mapped[UuidPrimaryKey]
    band_id: Mapped[UUID] = mapped_column(ForeignKey("bands.id"), index=True)
    title: Mapped[str]
    style: Mapped[str] = mapped_column(ForeignKey("styles.id"))
    audio_key: Mapped[str]
    duration_sec: Mapped[int]
    created_at: Mapped[CreationTime]

    @property
    def audio_url(self) -> str:
        return build_media_url(self.audio_key)


class Follow(Base):
    __tablename__ = "follows"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    band_id: Mapped[UUID] = mapped_column(ForeignKey("bands.id"), primary_key=True, index=True)
    created_at: Mapped[CreationTime]
