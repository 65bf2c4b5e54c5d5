"""Sending and withdrawing notices, and ending closures."""

import math
from datetime import UTC, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.sign_ins import Caller
from berm.errors import (
    ConflictError,
    ErrorCode,
    FieldErrorCode,
    InvalidInputError,
    NotFoundError,
    RateLimitedError,
)
from berm.notices.models import NoticeCategory, TrackNotice
from berm.notices.queries import get_quota
from berm.notices.schemas import NoticeCreate
from berm.notices.sequences import allocate_sequence
from berm.tracks import access
from berm.tracks.catalog import lock_catalog, write_catalog_entries
from berm.tracks.models import Track, TrackClosure
from berm.tracks.publication import require_published_status

MAX_CLOSURE_OFFSET_DAYS = 2 * 366


def validate_closure_days(track: Track, fields: NoticeCreate) -> None:
    today = datetime.now(ZoneInfo(track.time_zone)).date()
    if fields.last_day and fields.last_day < today:
        raise InvalidInputError(
            f"lastDay is before {today}, the current date in {track.time_zone}.",
            fields={"lastDay": FieldErrorCode.INVALID},
        )
    for name, day in (("firstDay", fields.first_day), ("lastDay", fields.last_day)):
        if day and abs((day - today).days) > MAX_CLOSURE_OFFSET_DAYS:
            raise InvalidInputError(
                f"{name} must be within {MAX_CLOSURE_OFFSET_DAYS} days of {today}.",
                fields={name: FieldErrorCode.INVALID},
            )


async def enforce_notice_limit(session: AsyncSession, track_id: UUID) -> None:
    quota = await get_quota(session, track_id)
    if quota.next_available_at:
        retry_seconds = math.ceil((quota.next_available_at - datetime.now(UTC)).total_seconds())
        raise RateLimitedError(
            "Daily notice limit reached",
            code=ErrorCode.NOTICE_LIMIT_REACHED,
            headers={"Retry-After": str(max(1, retry_seconds))},
        )


async def send_notice(
    session: AsyncSession, caller: Caller, track_id: UUID, fields: NoticeCreate
) -> None:
    """Store the notice, unless the caller has already sent it under `fields.id`."""
    track = await access.lock_editable_track(session, caller, track_id)
    if stored := await session.get(TrackNotice, fields.id):
        if (stored.sender_id, stored.track_id) != (caller.user_id, track_id):
            raise ConflictError(f"id {fields.id} belongs to another notice.")
        return
    require_published_status(track)
    validate_closure_days(track, fields)
    await enforce_notice_limit(session, track_id)

    sequence = await allocate_sequence(session)
    notice = TrackNotice(
        **fields.model_dump(),
        sequence=sequence,
        change_sequence=sequence,
        track_id=track_id,
        sender_id=caller.user_id,
        sent_at=datetime.now(UTC),
    )
    session.add(notice)
    if notice.category is NoticeCategory.CLOSURE:
        session.add(
            TrackClosure(
                notice_id=notice.id,
                track_id=track_id,
                title=notice.title,
                sent_at=notice.sent_at,
                first_day=notice.first_day,
                last_day=notice.last_day,
            )
        )
        await write_catalog_entries(session, [track_id])


async def lock_editable_notice(
    session: AsyncSession, caller: Caller, notice_id: UUID
) -> TrackNotice:
    await lock_catalog(session)
    notice = await session.get(TrackNotice, notice_id)
    if notice is None:
        raise NotFoundError(f"Notice {notice_id} was not found.")
    await access.require_editable_track(session, caller, notice.track_id)
    return notice


async def record_cancellation(session: AsyncSession, notice: TrackNotice) -> None:
    """Put the changed notice at the end of the updates, and remove its closure from the catalog."""
    notice.change_sequence = await allocate_sequence(session)
    await session.execute(delete(TrackClosure).where(TrackClosure.notice_id == notice.id))
    await write_catalog_entries(session, [notice.track_id])


async def withdraw_notice(session: AsyncSession, caller: Caller, notice_id: UUID) -> None:
    notice = await lock_editable_notice(session, caller, notice_id)
    if notice.withdrawn_at is None:
        notice.withdrawn_at = datetime.now(UTC)
        await record_cancellation(session, notice)


async def end_closure(session: AsyncSession, caller: Caller, notice_id: UUID) -> None:
    notice = await lock_editable_notice(session, caller, notice_id)
    if notice.category is not NoticeCategory.CLOSURE:
        raise ConflictError(f"Notice {notice_id} has category {notice.category}, not closure.")
    if notice.withdrawn_at is None and notice.closure_ended_at is None:
        notice.closure_ended_at = datetime.now(UTC)
        await record_cancellation(session, notice)
