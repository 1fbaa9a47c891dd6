"""Samples a few hundred tracks for ranking. Every step is an index seek, never a table scan."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, and_, false, func, literal, select, true, union
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.blocks import build_unblocked_condition
from earshot.accounts.models import User, UserState
from earshot.bands.models import Band, Track
from earshot.core.clock import get_current_time
from earshot.core.geography import Point, build_radius_condition
from earshot.gigs.models import Gig, GigState
from earshot.radio.ranking import Candidate, Taste
from earshot.styles.models import Style

NEARBY_RADIUS_KM = 50
NEARBY_PERIOD = timedelta(days=14)
NEARBY_GIG_SAMPLE_SIZE = 40
TRACKS_PER_NEARBY_BAND = 2

# Tracks per style, on each side of the pivot id.
FAMILIAR_STYLE_SAMPLE_SIZE = 10
OTHER_STYLE_SAMPLE_SIZE = 4


async def sample_candidates(
    session: AsyncSession, user_id: UUID, taste: Taste, origin: Point | None
) -> list[Candidate]:
    samples = _select_style_samples(taste)
    if origin:
        samples.append(_select_nearby_sample(origin))
    sample = union(*samples).subquery()

    rows = await session.execute(
        select(Track.id, Track.band_id, Track.style, _build_nearby_gig_flag(origin))
        .join(sample, sample.c.id == Track.id)
        .join(Band, Band.id == Track.band_id)
        .join(User, User.id == Band.owner_id)
        .where(
            Band.removed_at.is_(None),
            User.state == UserState.ACTIVE,
            build_unblocked_condition(user_id, Band.owner_id),
        )
    )
    return [Candidate(*row) for row in rows]


def _select_style_samples(taste: Taste) -> list[Select[UUID]]:
    """Track ids are random, so the ids on both sides of a random pivot are a random sample."""
    pivot_id = uuid4()
    is_familiar = Style.id.in_([*taste.preferred_styles, *taste.check_in_counts_by_style])
    sample_sizes = (
        (is_familiar, FAMILIAR_STYLE_SAMPLE_SIZE),
        (~is_familiar, OTHER_STYLE_SAMPLE_SIZE),
    )
    style_tracks = select(Track.id).where(Track.style == Style.id)
    sides = (
        style_tracks.where(Track.id >= pivot_id).order_by(Track.id),
        style_tracks.where(Track.id < pivot_id).order_by(Track.id.desc()),
    )
    samples = []
    for style_condition, sample_size in sample_sizes:
        for side in sides:
            tracks = side.limit(sample_size).lateral()
            samples.append(
                select(tracks.c.id).select_from(Style).join(tracks, true()).where(style_condition)
            )
    return samples


def _select_nearby_sample(origin: Point) -> Select[UUID]:
    # The search index holds the gig id but not the band id, so bands are read after the LIMIT.
    gig_ids = (
        select(Gig.id)
        .where(_build_nearby_condition(origin))
        .order_by(func.random())
        .limit(NEARBY_GIG_SAMPLE_SIZE)
        .subquery()
    )
    bands = select(Gig.band_id).join(gig_ids, gig_ids.c.id == Gig.id).distinct().subquery()
    tracks = (
        select(Track.id)
        .where(Track.band_id == bands.c.band_id)
        .order_by(func.random())
        .limit(TRACKS_PER_NEARBY_BAND)
        .lateral()
    )
    return select(tracks.c.id).select_from(bands).join(tracks, true())


def _build_nearby_gig_flag(origin: Point | None) -> ColumnElement[bool]:
    if origin is None:
        return false()
    return select(Gig.id).where(Gig.band_id == Band.id, _build_nearby_condition(origin)).exists()


def _build_nearby_condition(origin: Point) -> ColumnElement[bool]:
    now = get_current_time()
    return and_(
        # A literal, so that a prepared plan can use the partial search index.
        Gig.state == literal(GigState.SCHEDULED.value, literal_execute=True),
        Gig.starts_at.between(now, now + NEARBY_PERIOD),
        build_radius_condition(Gig.lat, Gig.lng, origin, NEARBY_RADIUS_KM),
    )
