"""Reads gigs as the public sees them."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, Text, select, type_coerce
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bands.models import Band
from earshot.core.errors import NotFoundError
from earshot.core.file_storage import build_media_url
from earshot.core.pagination import Page, PageRequest, fetch_page
from earshot.gigs.models import Gig
from earshot.gigs.schemas import GigDetail, GigSummary
from earshot.gigs.timing import build_upcoming_gig_condition
from earshot.venues.models import Venue

GIG_SUMMARY_COLUMNS = (
    Gig.id,
    Gig.band_id,
    Band.name.label("band_name"),
    (build_media_url("") + Band.photo_key).label("band_photo_url"),
    Gig.venue_id,
    Gig.place_name,
    Venue.verified.is_(True).label("venue_verified"),
    Gig.lat,
    Gig.lng,
    Gig.starts_at,
    Gig.time_zone,
    Gig.style,
    Gig.price_note,
    # Read as text, because the schema converts them to enums faster than SQLAlchemy does.
    type_coerce(Gig.source, Text).label("source"),
    type_coerce(Gig.state, Text).label("state"),
)


async def get_gig(session: AsyncSession, gig_id: UUID) -> Gig:
    gig = await session.get(Gig, gig_id)
    if gig is None or gig.removed_at:
        raise NotFoundError("gig")
    return gig


def select_gig_summaries() -> Select[*tuple[Any, ...]]:
    """Select the columns of GigSummary for gigs that are not removed, in any state."""
    return (
        select(*GIG_SUMMARY_COLUMNS)
        .select_from(Gig)
        .join(Band, Band.id == Gig.band_id)
        .outerjoin(Venue, Venue.id == Gig.venue_id)
        .where(Gig.removed_at.is_(None))
    )


def build_gig_summary(row: Row[*tuple[Any, ...]]) -> GigSummary:
    """Validate a row of `select_gig_summaries`. Additional columns are ignored."""
    return GigSummary.model_validate(row._asdict())


def select_gig_details() -> Select[*tuple[Any, ...]]:
    return select_gig_summaries().add_columns(Band, Venue)


def build_gig_detail(row: Row[*tuple[Any, ...]]) -> GigDetail:
    profiles = {"band": _omit_hidden_profile(row.Band), "venue": _omit_hidden_profile(row.Venue)}
    return GigDetail.model_validate(row._asdict() | profiles)


def _omit_hidden_profile(profile: Band | Venue | None) -> Band | Venue | None:
    return None if profile is None or profile.is_hidden else profile


async def get_gig_detail(session: AsyncSession, gig_id: UUID) -> GigDetail:
    row = (await session.execute(select_gig_details().where(Gig.id == gig_id))).one_or_none()
    if row is None:
        raise NotFoundError("gig")
    return build_gig_detail(row)


async def list_upcoming_gigs(
    session: AsyncSession, condition: ColumnElement[bool], page: PageRequest
) -> Page[GigSummary]:
    """List the scheduled gigs that match `condition` and have not ended, by start."""
    statement = select_gig_summaries().where(condition, build_upcoming_gig_condition())
    rows, next_cursor = await fetch_page(
        session, statement, page, sort_columns=(Gig.starts_at, Gig.id)
    )
    return Page(items=[build_gig_summary(row) for row in rows], next_cursor=next_cursor)
