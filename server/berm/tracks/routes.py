from uuid import UUID

from fastapi import APIRouter, Depends, Response

from berm.auth.dependencies import CurrentCaller, SignedSignInId, get_caller
from berm.cursors import CursorParameter
from berm.dependencies import AppResources, ReadSession, WriteSession
from berm.tracks import access, catalog, service, time_zones
from berm.tracks.schemas import CatalogPage, TimeZoneOffsets, TrackCreate, TrackDetail, TrackUpdate

router = APIRouter(tags=["tracks"])


@router.get("/tracks", response_model=CatalogPage)
async def sync_catalog(
    sign_in_id: SignedSignInId, session: ReadSession, cursor: CursorParameter = None
) -> Response:
    """The changes after `cursor`, or everything without one. 410 asks for a full download."""
    page_json = await catalog.read_catalog_page(session, sign_in_id, cursor)
    return Response(page_json, media_type="application/json")


@router.get("/tracks/{track_id}")
async def get_track(
    track_id: UUID, caller: CurrentCaller, resources: AppResources, session: ReadSession
) -> TrackDetail:
    return await service.get_track_detail(session, resources.settings, caller, track_id)


@router.post("/tracks", status_code=201)
async def create_track(
    body: TrackCreate, caller: CurrentCaller, resources: AppResources, session: WriteSession
) -> TrackDetail:
    is_retry = await access.is_track_admin(session, caller.user_id, body.id)
    if not caller.is_platform_admin and not is_retry:
        await resources.rate_limiter.enforce_limit(
            resources.settings.new_track_rate_limit, "new track", caller.user_id
        )
    await service.create_track(session, caller, body)
    return await service.get_track_detail(session, resources.settings, caller, body.id)


@router.put("/tracks/{track_id}")
async def update_track(
    track_id: UUID,
    body: TrackUpdate,
    caller: CurrentCaller,
    resources: AppResources,
    session: WriteSession,
) -> TrackDetail:
    """Replace the editable fields. Saving a rejected track submits it again."""
    await service.update_track(session, caller, track_id, body)
    return await service.get_track_detail(session, resources.settings, caller, track_id)


@router.post("/tracks/{track_id}/confirmation")
async def confirm_track_details(
    track_id: UUID, caller: CurrentCaller, resources: AppResources, session: WriteSession
) -> TrackDetail:
    await service.confirm_track_details(session, caller, track_id)
    return await service.get_track_detail(session, resources.settings, caller, track_id)


@router.put("/tracks/{track_id}/follow", status_code=204)
async def follow_track(track_id: UUID, caller: CurrentCaller, session: WriteSession) -> None:
    await service.follow_track(session, caller, track_id)


@router.delete("/tracks/{track_id}/follow", status_code=204)
async def unfollow_track(track_id: UUID, caller: CurrentCaller, session: WriteSession) -> None:
    await service.unfollow_track(session, caller, track_id)


@router.get("/time-zones", dependencies=[Depends(get_caller)])
async def list_time_zones(session: ReadSession) -> list[TimeZoneOffsets]:
    """The UTC offsets of each zone in use, from a week ago to a year ahead."""
    return await time_zones.list_time_zones(session)
