"""Samples a few hundred tracks for ranking. Every step is an index seek, never a table scan."""

from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Text,
    any_,
    bindparam,
    false,
    func,
    select,
    true,
    union,
)
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.blocks import build_unblocked_condition
from earshot.bands.models import Band, Track
from earshot.bands.service import build_public_band_condition
from earshot.core.clock import get_current_time
from earshot.core.geography import Point
from earshot.core.pagination import build_literal_limit
from earshot.gigs.models import Gig
from earshot.gigs.search_area import (
    IS_IN_BOX_AND_WINDOW,
    IS_IN_CIRCLE,
    IS_IN_STRIPS,
    build_area_parameters,
)
from earshot.gigs.time_windows import TimeWindow
from earshot.radio.ranking import Candidate, ListenerProfile
from earshot.styles.models import Style

NEARBY_RADIUS_KM = 50
NEARBY_PERIOD = timedelta(days=14)
NEARBY_GIG_SAMPLE_SIZE = 40
TRACKS_PER_NEARBY_BAND = 2

# Tracks per style, on each side of the pivot id.
FAMILIAR_STYLE_SAMPLE_SIZE = 10
OTHER_STYLE_SAMPLE_SIZE = 4


async def sample_candidates(
    session: AsyncSession, user_id: UUID, profile: ListenerProfile, origin: Point | None
) -> list[Candidate]:
    parameters: dict[str, Any] = {
        "user_id": user_id,
        "pivot_id": uuid4(),
        "familiar_styles": [*profile.preferred_styles, *profile.check_in_counts_by_style],
    }
    if origin:
        now = get_current_time()
        window = TimeWindow(now, now + NEARBY_PERIOD)
        parameters |= build_area_parameters(origin, window, NEARBY_RADIUS_KM)
    rows = await session.execute(_select_candidates(has_origin=origin is not None), parameters)
    return [Candidate(*row) for row in rows]


@cache
def _select_candidates(*, has_origin: bool) -> Select[*tuple[Any, ...]]:
    samples = _select_style_samples()
    has_nearby_gig: ColumnElement[bool] = false()
    if has_origin:
        samples.append(_select_nearby_sample())
        # A count, because PostgreSQL would answer EXISTS by reading every gig in the area.
        gig_count = select(func.count()).where(
            Gig.band_id == Band.id, IS_IN_BOX_AND_WINDOW, IS_IN_CIRCLE
        )
        has_nearby_gig = gig_count.scalar_subquery() > 0
    sample = union(*samples).subquery()
    return (
        select(Track.id, Track.band_id, Track.style, has_nearby_gig)
        .join(sample, sample.c.id == Track.id)
        .join(Band, Band.id == Track.band_id)
        .where(
            build_public_band_condition(),
            build_unblocked_condition(bindparam("user_id"), Band.owner_id),
        )
    )


def _select_style_samples() -> list[Select[UUID]]:
    """Track ids are random, so the ids on both sides of a random pivot are a random sample."""
    is_familiar = Style.id == any_(bindparam("familiar_styles", type_=ARRAY(Text)))
    sample_sizes = (
        (is_familiar, FAMILIAR_STYLE_SAMPLE_SIZE),
        (~is_familiar, OTHER_STYLE_SAMPLE_SIZE),
    )
    style_tracks = select(Track.id).where(Track.style == Style.id)
    sides = (
        style_tracks.where(Track.id >= bindparam("pivot_id")).order_by(Track.id),
        style_tracks.where(Track.id < bindparam("pivot_id")).order_by(Track.id.desc()),
    )
    samples = []
    for style_condition, sample_size in sample_sizes:
        for side in sides:
            tracks = side.limit(build_literal_limit(sample_size)).lateral()
            samples.append(
                select(tracks.c.id).select_from(Style).join(tracks, true()).where(style_condition)
            )
    return samples


def _select_nearby_sample() -> Select[UUID]:
    # The search index holds the gig id but not the band id, so bands are read after the LIMIT.
    gig_ids = (
        select(Gig.id)
        .where(IS_IN_STRIPS, IS_IN_BOX_AND_WINDOW, IS_IN_CIRCLE)
        .order_by(func.random())
        .limit(build_literal_limit(NEARBY_GIG_SAMPLE_SIZE))
        .subquery()
    )
    bands = select(Gig.band_id).join(gig_ids, gig_ids.c.id == Gig.id).distinct().subquery()
    tracks = (
        select(Track.id)
        .where(Track.band_id == bands.c.band_id)
        .order_by(func.random())
        .limit(build_literal_limit(TRACKS_PER_NEARBY_BAND))
        .lateral()
    )
    return select(tracks.c.id).select_from(bands).join(tracks, true())
