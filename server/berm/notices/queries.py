"""Reading a track's notices, as riders and as its administrators see them."""

from collections.abc import Collection
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.sign_ins import Caller
from berm.notices.models import NoticeRead, TrackNotice
from berm.notices.schemas import Notice, NoticePage, NoticeQuota, SentNotice, SentNoticePage
from berm.pagination import Paginator
from berm.tracks import access
from berm.tracks.models import Track

NOTICE_LIMIT = 3
NOTICE_LIMIT_WINDOW = timedelta(hours=24)

# The columns of the Notice schema.
SELECT_NOTICES = select(
    *(column for column in TrackNotice.__table__.columns if column.key in Notice.model_fields),
    Track.name.label("track_name"),
).join_from(TrackNotice, Track)
READ_COUNT = select(func.count()).where(NoticeRead.notice_id == TrackNotice.id).label("read_count")
SELECT_SENT_NOTICES = SELECT_NOTICES.add_columns(TrackNotice.recipient_count, READ_COUNT)

IS_OF_TRACK = TrackNotice.track_id == bindparam("track_id")
PAGE_KEY = (TrackNotice.sent_at, TrackNotice.id)

track_notices = Paginator(SELECT_NOTICES.where(IS_OF_TRACK), PAGE_KEY, descending=True)
sent_notices = Paginator(SELECT_SENT_NOTICES.where(IS_OF_TRACK), PAGE_KEY, descending=True)


async def list_track_notices(
    session: AsyncSession, caller: Caller, track_id: UUID, cursor: str | None
) -> NoticePage:
    await access.require_visible_track(session, caller, track_id)
    rows, next_cursor = await track_notices.load_page(session, cursor, {"track_id": track_id})
    return NoticePage(items=[Notice.model_validate(row) for row in rows], next_cursor=next_cursor)


async def list_sent_notices(
    session: AsyncSession, caller: Caller, track_id: UUID, cursor: str | None
) -> SentNoticePage:
    await access.require_editable_track(session, caller, track_id)
    rows, next_cursor = await sent_notices.load_page(session, cursor, {"track_id": track_id})
    return SentNoticePage(
        items=[SentNotice.model_validate(row) for row in rows],
        next_cursor=next_cursor,
        quota=await get_quota(session, track_id),
    )


async def get_sent_notice(session: AsyncSession, notice_id: UUID) -> SentNotice:
    result = await session.execute(SELECT_SENT_NOTICES.where(TrackNotice.id == notice_id))
    return SentNotice.model_validate(result.one())


async def get_quota(session: AsyncSession, track_id: UUID) -> NoticeQuota:
    """Count the track's notices in the rolling window. A withdrawn one was sent, so it counts."""
    window_start = datetime.now(UTC) - NOTICE_LIMIT_WINDOW
    result = await session.scalars(
        select(TrackNotice.sent_at)
        .where(TrackNotice.track_id == track_id, TrackNotice.sent_at > window_start)
        .order_by(TrackNotice.sent_at.desc())
        .limit(NOTICE_LIMIT)
    )
    sent_times = result.all()
    remaining = NOTICE_LIMIT - len(sent_times)
    return NoticeQuota(
        limit=NOTICE_LIMIT,
        remaining=remaining,
        next_available_at=None if remaining else sent_times[-1] + NOTICE_LIMIT_WINDOW,
    )


async def get_last_notice_read_counts(
    session: AsyncSession, track_ids: Collection[UUID]
) -> dict[UUID, int]:
    """Return the read count of each track's latest notice. Tracks without notices are absent."""
    last_notice_id = (
        select(TrackNotice.id)
        .where(TrackNotice.track_id == Track.id)
        .order_by(TrackNotice.sent_at.desc())
        .limit(1)
        .correlate(Track)
        .scalar_subquery()
    )
    rows = await session.execute(
        select(Track.id, READ_COUNT)
        .join_from(Track, TrackNotice, TrackNotice.id == last_notice_id)
        .where(Track.id.in_(track_ids))
    )
    return dict(rows.all())
