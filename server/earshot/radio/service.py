from collections.abc import Sequence
from random import Random
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User
from earshot.bands.models import Band, Track
from earshot.bands.schemas import TrackResponse
from earshot.checkins.models import CheckIn
from earshot.core.geography import Point
from earshot.gigs.models import Gig
from earshot.gigs.queries import build_gig_summary, select_gig_summaries
from earshot.gigs.schemas import GigSummary
from earshot.gigs.timing import build_upcoming_gig_condition
from earshot.radio.candidates import sample_candidates
from earshot.radio.ranking import Candidate, ListenerProfile, build_queue, describe_reason
from earshot.radio.schemas import RadioTrack


async def list_radio_tracks(
    session: AsyncSession, user: User, origin: Point | None, recent_track_ids: Sequence[UUID]
) -> list[RadioTrack]:
    profile = await _load_listener_profile(session, user)
    previous_band_id = await session.scalar(
        select(Track.band_id).where(Track.id.in_(recent_track_ids[-1:]))
    )
    queue = build_queue(
        await sample_candidates(session, user.id, profile, origin),
        profile,
        recent_track_ids=recent_track_ids,
        previous_band_id=previous_band_id,
        random=Random(),
    )
    return await _load_radio_tracks(session, queue, profile)


async def _load_listener_profile(session: AsyncSession, user: User) -> ListenerProfile:
    rows = await session.execute(
        select(Gig.style, func.count())
        .join(CheckIn, CheckIn.gig_id == Gig.id)
        .where(CheckIn.user_id == user.id)
        .group_by(Gig.style)
    )
    return ListenerProfile(user.preferred_styles, dict(rows.all()))


async def _load_radio_tracks(
    session: AsyncSession, queue: Sequence[Candidate], profile: ListenerProfile
) -> list[RadioTrack]:
    reasons = {item.track_id: describe_reason(item, profile) for item in queue}
    track_ids = [item.track_id for item in queue]
    next_gigs = await _load_next_gigs(session, [item.band_id for item in queue])
    rows = await session.execute(
        select(Track, Band).join(Band, Band.id == Track.band_id).where(Track.id.in_(track_ids))
    )
    radio_tracks = [
        RadioTrack(
            **dict(TrackResponse.model_validate(track)),
            band_name=band.name,
            band_photo_url=band.photo_url,
            reason=reasons[track.id],
            next_gig=next_gigs.get(band.id),
        )
        for track, band in rows
    ]
    return sorted(radio_tracks, key=lambda track: track_ids.index(track.id))


async def _load_next_gigs(session: AsyncSession, band_ids: list[UUID]) -> dict[UUID, GigSummary]:
    next_gig_id = (
        select(Gig.id)
        .where(Gig.band_id == Band.id, build_upcoming_gig_condition())
        .order_by(Gig.starts_at)
        .limit(1)
        .correlate(Band)
        .scalar_subquery()
    )
    gig_ids = select(next_gig_id).where(Band.id.in_(band_ids)).correlate(None)
    rows = await session.execute(select_gig_summaries().where(Gig.id.in_(gig_ids)))
    return {row.band_id: build_gig_summary(row) for row in rows}
