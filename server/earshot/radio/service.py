from collections.abc import Sequence
from random import Random
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from earshot.accounts.models import User
from earshot.bands.models import Band, Track
from earshot.bands.schemas import TrackResponse
from earshot.checkins.models import CheckIn
from earshot.core.geography import Point
from earshot.core.pagination import build_literal_limit, restrict_to_ids
from earshot.gigs.models import Gig
from earshot.gigs.queries import build_gig_summary, select_gig_summaries
from earshot.gigs.timing import build_upcoming_gig_condition
from earshot.radio.candidates import sample_candidates
from earshot.radio.ranking import Candidate, ListenerProfile, build_queue, describe_reason
from earshot.radio.schemas import RadioTrack

SELECT_CHECK_IN_COUNTS = (
    select(Gig.style, func.count())
    .join(CheckIn, CheckIn.gig_id == Gig.id)
    .where(CheckIn.user_id == bindparam("user_id"))
    .group_by(Gig.style)
)
SELECT_TRACKS = restrict_to_ids(
    select(Track, Band)
    .join(Band, Band.id == Track.band_id)
    .options(load_only(Band.name, Band.photo_key, raiseload=True)),
    Track.id,
)
NEXT_GIG_ID = (
    select(Gig.id)
    .where(Gig.band_id == Band.id, build_upcoming_gig_condition())
    .order_by(Gig.starts_at)
    .limit(build_literal_limit(1))
    .correlate(Band)
    .scalar_subquery()
)
SELECT_NEXT_GIGS = select_gig_summaries().where(
    Gig.id.in_(restrict_to_ids(select(NEXT_GIG_ID), Band.id).correlate(None))
)


async def list_radio_tracks(
    session: AsyncSession, user: User, origin: Point | None, recent_track_ids: Sequence[UUID]
) -> list[RadioTrack]:
    profile = await _load_listener_profile(session, user)
    previous_track = await session.get(Track, recent_track_ids[-1]) if recent_track_ids else None
    queue = build_queue(
        await sample_candidates(session, user.id, profile, origin),
        profile,
        recent_track_ids=recent_track_ids,
        previous_band_id=previous_track.band_id if previous_track else None,
        random=Random(),
    )
    return await _load_radio_tracks(session, queue, profile)


async def _load_listener_profile(session: AsyncSession, user: User) -> ListenerProfile:
    rows = await session.execute(SELECT_CHECK_IN_COUNTS, {"user_id": user.id})
    return ListenerProfile(user.preferred_styles, dict(rows.all()))


async def _load_radio_tracks(
    session: AsyncSession, queue: Sequence[Candidate], profile: ListenerProfile
) -> list[RadioTrack]:
    reasons = {item.track_id: describe_reason(item, profile) for item in queue}
    gig_rows = await session.execute(SELECT_NEXT_GIGS, {"ids": [item.band_id for item in queue]})
    next_gigs = {row.band_id: build_gig_summary(row) for row in gig_rows}
    rows = await session.execute(SELECT_TRACKS, {"ids": [item.track_id for item in queue]})
    return [
        RadioTrack(
            **vars(TrackResponse.model_validate(track)),
            band_name=band.name,
            band_photo_url=band.photo_url,
            reason=reasons[track.id],
            next_gig=next_gigs.get(band.id),
        )
        for track, band in rows
    ]
