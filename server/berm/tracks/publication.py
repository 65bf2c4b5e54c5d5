"""Guards for the actions that only a published track allows."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.sign_ins import Caller
from berm.errors import ConflictError, ErrorCode
from berm.tracks import access
from berm.tracks.models import Track, TrackStatus


def require_published_status(track: Track) -> None:
    if track.status is not TrackStatus.PUBLISHED:
        raise ConflictError(
            f"Track {track.id} has status {track.status}, not published.",
            code=ErrorCode.TRACK_NOT_PUBLISHED,
        )


async def lock_published_track(session: AsyncSession, caller: Caller, track_id: UUID) -> Track:
    """Lock the track. If it is not published, raise 409 to its editors and 404 to others."""
    track = await access.lock_track(session, track_id)
    if track.status is not TrackStatus.PUBLISHED:
        await access.require_visible_track(session, caller, track_id)
    require_published_status(track)
    return track
