from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from earshot.accounts.dependencies import CurrentUser
from earshot.core.database import DatabaseSession
from earshot.core.pagination import Page
from earshot.places.dependencies import OriginQuery
from earshot.radio import service
from earshot.radio.schemas import RadioTrack

MAX_RECENT_TRACK_COUNT = 50

RecentTrackIds = Annotated[
    list[UUID],
    Query(alias="recentTrackId", max_length=MAX_RECENT_TRACK_COUNT, default_factory=list),
]

router = APIRouter(tags=["radio"])


@router.get("/radio/queue")
async def get_radio_queue(
    user: CurrentUser,
    session: DatabaseSession,
    recent_track_ids: RecentTrackIds,
    origin: OriginQuery,
) -> Page[RadioTrack]:
    """Return a newly shuffled queue. To continue, send the played track ids, oldest first."""
    tracks = await service.list_radio_tracks(session, user, origin, recent_track_ids)
    return Page(items=tracks, next_cursor=None)
