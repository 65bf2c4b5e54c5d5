"""Who may see and who may edit a track."""

from uuid import UUID

from sqlalchemy import Boolean, Select, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.sign_ins import Caller
from berm.errors import ForbiddenError, NotFoundError
from berm.tracks.catalog import lock_catalog
from berm.tracks.models import Track, TrackAdmin, TrackStatus


class TrackNotFoundError(NotFoundError):
    def __init__(self, track_id: UUID) -> None:
        super().__init__(f"Track {track_id} was not found.")


def select_administered_ids(user_id: UUID) -> Select[UUID]:
    return select(TrackAdmin.track_id).where(TrackAdmin.user_id == user_id)


# Conditions on Track. Execute them with `build_caller_parameters(caller)`.
IS_ADMINISTERED = (
    exists()
    .where(TrackAdmin.track_id == Track.id, TrackAdmin.user_id == bindparam("caller_id"))
    .correlate(Track)
)
IS_EDITABLE = or_(bindparam("is_platform_admin", type_=Boolean), IS_ADMINISTERED)
IS_VISIBLE = or_(Track.status == TrackStatus.PUBLISHED, IS_EDITABLE)

SELECT_ACCESS = select(IS_EDITABLE).where(Track.id == bindparam("track_id"), IS_VISIBLE)


def build_caller_parameters(caller: Caller) -> dict[str, object]:
    return {"caller_id": caller.user_id, "is_platform_admin": caller.is_platform_admin}


async def require_visible_track(session: AsyncSession, caller: Caller, track_id: UUID) -> bool:
    """Raise 404 unless the caller may see the track, and return whether they may edit it."""
    parameters = {"track_id": track_id, **build_caller_parameters(caller)}
    is_editable = await session.scalar(SELECT_ACCESS, parameters)
    if is_editable is None:
        raise TrackNotFoundError(track_id)
    return is_editable


async def require_editable_track(session: AsyncSession, caller: Caller, track_id: UUID) -> None:
    if not await require_visible_track(session, caller, track_id):
        raise ForbiddenError(f"The caller does not administer track {track_id}.")


async def is_track_admin(session: AsyncSession, user_id: UUID, track_id: UUID) -> bool:
    return await session.get(TrackAdmin, (track_id, user_id)) is not None


async def lock_track(session: AsyncSession, track_id: UUID) -> Track:
    """Take the catalog lock and load the track, whatever its status."""
    await lock_catalog(session)
    track = await session.get(Track, track_id, populate_existing=True)
    if track is None:
        raise TrackNotFoundError(track_id)
    return track


async def lock_editable_track(session: AsyncSession, caller: Caller, track_id: UUID) -> Track:
    track = await lock_track(session, track_id)
    await require_editable_track(session, caller, track_id)
    return track
