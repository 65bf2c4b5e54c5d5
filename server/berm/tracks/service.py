"""Reading, creating, editing and following a track."""

from datetime import UTC, datetime, time
from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.sign_ins import Caller
from berm.config import Settings
from berm.errors import ConflictError, ErrorCode
from berm.geocoding.service import find_locality, find_time_zone
from berm.tracks import access
from berm.tracks.catalog import lock_catalog, write_catalog_entries
from berm.tracks.models import Follow, Track, TrackAdmin, TrackHours, TrackService, TrackStatus
from berm.tracks.queries import SELECT_TRACKS, build_detail, load_details
from berm.tracks.schemas import TrackCreate, TrackDetail, TrackFields, TrackUpdate

COLUMN_FIELDS = TrackFields.model_fields.keys() - {"hours", "services"}

SELECT_VISIBLE_TRACK = SELECT_TRACKS.where(Track.id == bindparam("track_id"), access.IS_VISIBLE)


async def get_track_detail(
    session: AsyncSession, settings: Settings, caller: Caller, track_id: UUID
) -> TrackDetail:
    parameters = {"track_id": track_id, **access.build_caller_parameters(caller)}
    row = (await session.execute(SELECT_VISIBLE_TRACK, parameters)).first()
    if row is None:
        raise access.TrackNotFoundError(track_id)
    return build_detail(settings, row)


async def get_published_track(
    session: AsyncSession, settings: Settings, track_id: UUID
) -> TrackDetail:
    tracks = await load_details(
        session, settings, Track.id == track_id, Track.status == TrackStatus.PUBLISHED
    )
    if not tracks:
        raise access.TrackNotFoundError(track_id)
    return tracks[0]


async def save_track_fields(session: AsyncSession, track: Track, fields: TrackFields) -> None:
    """Store `fields` in a new or loaded track, with its derived columns and its catalog entry."""
    track.locality = await find_locality(session, fields.lat, fields.lng)
    track.time_zone = find_time_zone(fields.lat, fields.lng)
    track.updated_at = datetime.now(UTC)
    for name in COLUMN_FIELDS:
        setattr(track, name, getattr(fields, name))
    session.add(track)
    await session.flush()

    await session.execute(delete(TrackHours).where(TrackHours.track_id == track.id))
    await session.execute(delete(TrackService).where(TrackService.track_id == track.id))
    session.add_all(
        TrackHours(
            track_id=track.id,
            weekday=row.weekday,
            opens=time.fromisoformat(row.opens) if row.opens else None,
            closes=time.fromisoformat(row.closes) if row.closes else None,
            closed=row.closed,
        )
        for row in fields.hours
    )
    session.add_all(TrackService(track_id=track.id, service=item) for item in set(fields.services))
    await write_catalog_entries(session, [track.id])


async def create_track(session: AsyncSession, caller: Caller, fields: TrackCreate) -> None:
    """Create a pending track. A retry by its creator stores the fields that it sends."""
    await lock_catalog(session)
    track = await session.get(Track, fields.id)
    if track is None:
        track = Track(id=fields.id, created_by=caller.user_id)
        track.details_confirmed_at = datetime.now(UTC)
        await save_track_fields(session, track, fields)
        session.add(TrackAdmin(track_id=track.id, user_id=caller.user_id))
    elif not await access.is_track_admin(session, caller.user_id, track.id):
        raise ConflictError(f"id {fields.id} belongs to another track.")
    elif track.status is TrackStatus.PENDING and track.version == 1:
        await save_track_fields(session, track, fields)


async def update_track(
    session: AsyncSession, caller: Caller, track_id: UUID, fields: TrackUpdate
) -> None:
    track = await access.lock_editable_track(session, caller, track_id)
    if fields.version != track.version:
        raise ConflictError(
            f"version is {fields.version}, but the track is at version {track.version}.",
            code=ErrorCode.VERSION_CONFLICT,
        )
    track.version += 1
    if await access.is_track_admin(session, caller.user_id, track_id):
        track.details_confirmed_at = datetime.now(UTC)
    if track.status is TrackStatus.REJECTED:
        track.status = TrackStatus.PENDING
        track.rejection_reason = None
    await save_track_fields(session, track, fields)


async def confirm_track_details(session: AsyncSession, caller: Caller, track_id: UUID) -> None:
    track = await access.lock_editable_track(session, caller, track_id)
    track.details_confirmed_at = datetime.now(UTC)


async def follow_track(session: AsyncSession, caller: Caller, track_id: UUID) -> None:
    await access.require_visible_track(session, caller, track_id)
    await session.execute(
        insert(Follow).values(user_id=caller.user_id, track_id=track_id).on_conflict_do_nothing()
    )


async def unfollow_track(session: AsyncSession, caller: Caller, track_id: UUID) -> None:
    await session.execute(
        delete(Follow).where(Follow.user_id == caller.user_id, Follow.track_id == track_id)
    )
