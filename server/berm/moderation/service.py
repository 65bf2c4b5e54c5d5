"""A platform administrator's decisions on a track. Repeating a decision changes nothing."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.service import find_user_by_email
from berm.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError
from berm.moderation.mails import queue_rejection_mails
from berm.moderation.models import ProblemReport, TrackClaim, TrackReportReason
from berm.ratings.service import delete_rating
from berm.tracks.access import lock_track
from berm.tracks.catalog import write_catalog_entries
from berm.tracks.models import Track, TrackAdmin, TrackStatus


async def change_status(
    session: AsyncSession, track: Track, *, source: TrackStatus, target: TrackStatus
) -> bool:
    """Move a locked track from `source` to `target`. Return False if it is already there."""
    if track.status is target:
        return False
    if track.status is not source:
        raise ConflictError(
            f"Track {track.id} has status {track.status}, not {source}.",
            code=ErrorCode.TRACK_STATUS_CONFLICT,
        )
    track.status = target
    track.updated_at = datetime.now(UTC)
    await write_catalog_entries(session, [track.id])
    return True


async def approve_track(session: AsyncSession, track_id: UUID) -> None:
    track = await lock_track(session, track_id)
    await change_status(session, track, source=TrackStatus.PENDING, target=TrackStatus.PUBLISHED)


async def reject_track(session: AsyncSession, track_id: UUID, reason: str) -> list[UUID]:
    """Return the identifiers of the mails that were queued for the track's administrators."""
    track = await lock_track(session, track_id)
    if await change_status(session, track, source=TrackStatus.PENDING, target=TrackStatus.REJECTED):
        track.rejection_reason = reason
        return await queue_rejection_mails(session, track)
    return []


async def archive_track(session: AsyncSession, track_id: UUID) -> None:
    track = await lock_track(session, track_id)
    await change_status(session, track, source=TrackStatus.PUBLISHED, target=TrackStatus.ARCHIVED)
    await session.execute(
        delete(ProblemReport).where(
            ProblemReport.track_id == track_id,
            ProblemReport.reason == TrackReportReason.CLOSED_FOR_GOOD,
        )
    )


async def restore_track(session: AsyncSession, track_id: UUID) -> None:
    track = await lock_track(session, track_id)
    await change_status(session, track, source=TrackStatus.ARCHIVED, target=TrackStatus.PUBLISHED)


async def has_administrator(session: AsyncSession, track_id: UUID) -> bool:
    return bool(await session.scalar(select(exists().where(TrackAdmin.track_id == track_id))))


async def add_administrator(session: AsyncSession, track: Track, user_id: UUID) -> None:
    """Link the user to a locked track, and delete their claim on it and their rating of it."""
    await session.execute(
        insert(TrackAdmin).values(track_id=track.id, user_id=user_id).on_conflict_do_nothing()
    )
    track.orphaned_at = None
    await session.execute(
        delete(TrackClaim).where(TrackClaim.track_id == track.id, TrackClaim.claimant_id == user_id)
    )
    await delete_rating(session, user_id, track.id)


async def assign_administrator(session: AsyncSession, track_id: UUID, email: str) -> None:
    track = await lock_track(session, track_id)
    user = await find_user_by_email(session, email)
    if user is None:
        raise InvalidInputError(
            "email does not belong to an account.", fields={"email": FieldErrorCode.UNKNOWN_USER}
        )
    await add_administrator(session, track, user.id)


async def remove_administrator(session: AsyncSession, track_id: UUID, user_id: UUID) -> None:
    track = await lock_track(session, track_id)
    link = await session.get(TrackAdmin, (track_id, user_id))
    if link is None:
        return
    await session.delete(link)
    if not await has_administrator(session, track_id):
        track.orphaned_at = datetime.now(UTC)


async def dismiss_orphan_flag(session: AsyncSession, track_id: UUID) -> None:
    track = await lock_track(session, track_id)
    track.orphaned_at = None
