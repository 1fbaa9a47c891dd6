from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from earshot.bands.models import Band
from earshot.core.models import Base, CreationTime, UuidPrimaryKey
from earshot.venues.models import Venue

# A gig is "On now" for this long after its start.
GIG_DURATION = timedelta(hours=4)


class GigSource(StrEnum):
    AGREEMENT = "agreement"
    BAND = "band"


class GigState(StrEnum):
    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"
    DONE = "done"


class Gig(Base):
    __tablename__ = "gigs"
    __table_args__ = (
        # search_area.py explains this index.
        Index(
            "ix_gigs_search",
            text("floor(lat)"),
            "starts_at",
            "id",
            "lng",
            "lat",
            postgresql_include=["style"],
            postgresql_where=text("state = 'scheduled'"),
        ),
        Index(None, "starts_at", postgresql_where=text("state = 'scheduled'")),
        Index(None, "band_id", "starts_at"),
        Index(None, "venue_id", "starts_at"),
    )

    id: Mapped[UuidPrimaryKey]
    band_id: Mapped[UUID] = mapped_column(ForeignKey("bands.id"))
    venue_id: Mapped[UUID | None] = mapped_column(ForeignKey("venues.id"))
    # At a venue, place_name, lat, lng and time_zone are copies of the venue's values.
    place_name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    time_zone: Mapped[str]
    starts_at: Mapped[datetime]
    style: Mapped[str] = mapped_column(ForeignKey("styles.id"))
    price_note: Mapped[str] = mapped_column(default="")
    source: Mapped[GigSource]
    agreement_id: Mapped[UUID | None] = mapped_column(ForeignKey("agreements.id"), unique=True)
    state: Mapped[GigState] = mapped_column(default=GigState.SCHEDULED)
    created_at: Mapped[CreationTime]
    # Set by a takedown, which also cancels the gig. Public routes treat the row as absent.
    removed_at: Mapped[datetime | None]

    band: Mapped[Band] = relationship(lazy="raise")
    venue: Mapped[Venue | None] = relationship(lazy="raise")


# The state is a SQL literal, so that prepared plans can use the partial indexes.
IS_GIG_SCHEDULED = Gig.state == literal_column("'scheduled'")


class Plan(Base):
    """Defined beside Gig because a change to a gig notifies the users who planned it."""

    __tablename__ = "plans"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    gig_id: Mapped[UUID] = mapped_column(ForeignKey("gigs.id"), primary_key=True, index=True)
    calendar_event_id: Mapped[str | None]
    created_at: Mapped[CreationTime]
