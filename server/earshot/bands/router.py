from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from earshot.accounts.dependencies import CurrentUser
from earshot.bands import service, tracks
from earshot.bands.rider_documents import build_rider_document
from earshot.bands.schemas import (
    BandCreate,
    BandProfile,
    BandUpdate,
    OwnedBand,
    RiderDocument,
    TrackForm,
    TrackResponse,
)
from earshot.core.database import DatabaseSession
from earshot.core.file_storage import AppFileStorage
from earshot.core.pagination import Page, PageQuery
from earshot.core.uploads import create_upload_router, describe_upload_form, read_upload_form
from earshot.media.audio import AUDIO_RULE
from earshot.media.photos import PHOTO_RULE, PhotoForm, save_photo, set_profile_photo

router = APIRouter(tags=["bands"])
photo_upload_router = create_upload_router(PHOTO_RULE, "media")
track_upload_router = create_upload_router(AUDIO_RULE, "media")


@router.post("/bands", status_code=201)
async def create_band(body: BandCreate, user: CurrentUser, session: DatabaseSession) -> OwnedBand:
    band = await service.create_band(session, user, body)
    return await service.build_owned_band(session, band)


@router.get("/bands/{band_id}")
async def get_band_profile(band_id: UUID, session: DatabaseSession) -> BandProfile:
    return await service.get_band_profile(session, band_id)


@router.patch("/bands/{band_id}")
async def update_band(
    band_id: UUID, body: BandUpdate, user: CurrentUser, session: DatabaseSession
) -> OwnedBand:
    band = await service.lock_owned_band(session, user, band_id)
    await service.update_band(session, band, body)
    return await service.build_owned_band(session, band)


@router.get("/me/bands")
async def list_owned_bands(
    user: CurrentUser, session: DatabaseSession, page: PageQuery
) -> Page[OwnedBand]:
    return await service.list_owned_bands(session, user, page)


@router.get("/me/bands/{band_id}")
async def get_owned_band(band_id: UUID, user: CurrentUser, session: DatabaseSession) -> OwnedBand:
    band = await service.get_owned_band(session, user, band_id)
    return await service.build_owned_band(session, band)


@router.get("/bands/{band_id}/rider")
async def get_rider_document(
    band_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    venue_id: Annotated[UUID | None, Query(alias="venueId")] = None,
) -> RiderDocument:
    band = await service.get_owned_band(session, user, band_id)
    return await build_rider_document(session, band, venue_id)


@photo_upload_router.post(
    "/bands/{band_id}/photo", openapi_extra=describe_upload_form(PhotoForm, PHOTO_RULE)
)
async def upload_band_photo(
    band_id: UUID,
    request: Request,
    user: CurrentUser,
    session: DatabaseSession,
    storage: AppFileStorage,
) -> OwnedBand:
    await service.get_owned_band(session, user, band_id)
    async with read_upload_form(request, session, PhotoForm) as form:
        photo_key = await save_photo(session, storage, form.photo)
    band = await service.lock_owned_band(session, user, band_id)
    set_profile_photo(session, storage, band, photo_key)
    return await service.build_owned_band(session, band)


@router.delete("/bands/{band_id}/photo")
async def delete_band_photo(
    band_id: UUID, user: CurrentUser, session: DatabaseSession, storage: AppFileStorage
) -> OwnedBand:
    band = await service.lock_owned_band(session, user, band_id)
    set_profile_photo(session, storage, band, None)
    return await service.build_owned_band(session, band)


@track_upload_router.post(
    "/bands/{band_id}/tracks",
    status_code=201,
    openapi_extra=describe_upload_form(TrackForm, AUDIO_RULE),
)
async def upload_track(
    band_id: UUID,
    request: Request,
    user: CurrentUser,
    session: DatabaseSession,
    storage: AppFileStorage,
) -> TrackResponse:
    await tracks.check_track_limit(session, await service.get_owned_band(session, user, band_id))
    async with read_upload_form(request, session, TrackForm) as form:
        track = await tracks.add_track(session, storage, user, band_id, form)
    return TrackResponse.model_validate(track)


@router.delete("/bands/{band_id}/tracks/{track_id}", status_code=204)
async def delete_track(
    band_id: UUID,
    track_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    storage: AppFileStorage,
) -> None:
    band = await service.lock_owned_band(session, user, band_id)
    track = await tracks.get_band_track(session, band, track_id)
    await tracks.delete_track(session, storage, track)


router.include_router(photo_upload_router)
router.include_router(track_upload_router)
