"""A user's inbox, which is a query over all notices, and its read state."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, all_, bindparam, exists, func, or_, select, true
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import User
from berm.cursors import CursorCodec, SequenceNumber
from berm.notices.models import InboxState, NoticeCategory, NoticeRead, TrackNotice
from berm.notices.queries import SELECT_NOTICES
from berm.notices.schemas import InboxPage, InboxStatus
from berm.notices.sequences import LATEST_SEQUENCE, convert_to_sequence
from berm.pagination import PAGE_SIZE, Paginator
from berm.tracks.models import Follow

MAX_UNREAD_COUNT = 100
MAX_FOLLOWED_COUNT = 20
FOLLOWED_PERIOD = timedelta(days=7)

# Execute the statements of this module with the parameter "reader_id".
READER_ID = bindparam("reader_id", type_=Uuid)

IS_IN_INBOX = TrackNotice.sequence >= (
    select(convert_to_sequence(User.created_at)).where(User.id == READER_ID).scalar_subquery()
)
READ_THROUGH_SEQUENCE = func.coalesce(
    select(InboxState.read_through_sequence)
    .where(InboxState.user_id == READER_ID)
    .scalar_subquery(),
    0,
)
HAS_READ_ROW = (
    exists()
    .where(NoticeRead.notice_id == TrackNotice.id, NoticeRead.user_id == READER_ID)
    .correlate(TrackNotice)
)
IS_UNREAD = (
    (TrackNotice.sequence > READ_THROUGH_SEQUENCE)
    & TrackNotice.withdrawn_at.is_(None)
    & ~HAS_READ_ROW
)
CATEGORY = bindparam("category", type_=TrackNotice.category.type)

SELECT_UNREAD_IDS = (
    select(TrackNotice.id).where(IS_IN_INBOX, IS_UNREAD).order_by(TrackNotice.sequence.desc())
)
SELECT_STATUS = select(
    select(func.count())
    .select_from(SELECT_UNREAD_IDS.limit(MAX_UNREAD_COUNT).subquery())
    .label("unread_count"),
    LATEST_SEQUENCE.label("latest_sequence"),
)

SELECT_INBOX = SELECT_NOTICES.add_columns((~IS_UNREAD).label("is_read")).where(IS_IN_INBOX)
FOLLOWED = (
    SELECT_INBOX.join(Follow, Follow.track_id == TrackNotice.track_id)
    .where(
        Follow.user_id == READER_ID,
        TrackNotice.sent_at > func.now() - FOLLOWED_PERIOD,
        or_(TrackNotice.category == CATEGORY, CATEGORY.is_(None)),
    )
    .order_by(TrackNotice.sent_at.desc())
    .limit(MAX_FOLLOWED_COUNT)
    .subquery()
)
STATUS = SELECT_STATUS.subquery()
# One round trip. Without followed notices, it has one row in which their columns are null.
SELECT_STATUS_AND_FOLLOWED = (
    select(STATUS, FOLLOWED)
    .outerjoin_from(STATUS, FOLLOWED, true())
    .order_by(FOLLOWED.c.sequence.desc())
)
IS_NOT_FOLLOWED = TrackNotice.id != all_(bindparam("followed_ids", type_=ARRAY(Uuid)))


def create_inbox_paginator(*conditions: ColumnElement[bool]) -> Paginator:
    return Paginator(
        SELECT_INBOX.where(IS_NOT_FOLLOWED, *conditions),
        [TrackNotice.sequence],
        codec=CursorCodec(tuple[SequenceNumber]),
        descending=True,
    )


# Separate statements, so that each has a plan for its own index.
all_notices = create_inbox_paginator()
category_notices = create_inbox_paginator(TrackNotice.category == CATEGORY)


async def list_inbox(
    session: AsyncSession, user_id: UUID, category: NoticeCategory | None, cursor: str | None
) -> InboxPage:
    parameters = {"reader_id": user_id, "category": category}
    status_rows = (await session.execute(SELECT_STATUS_AND_FOLLOWED, parameters)).all()
    followed = [row for row in status_rows if row.id]
    paginator = category_notices if category else all_notices
    rows, next_cursor = await paginator.load_page(
        session, cursor, {**parameters, "followed_ids": [row.id for row in followed]}
    )
    return InboxPage(
        followed=[] if cursor else [row._asdict() for row in followed],
        items=[row._asdict() for row in rows],
        next_cursor=next_cursor,
        unread_count=status_rows[0].unread_count,
        latest_sequence=status_rows[0].latest_sequence,
    )


async def get_inbox_status(session: AsyncSession, user_id: UUID) -> InboxStatus:
    result = await session.execute(SELECT_STATUS, {"reader_id": user_id})
    return InboxStatus.model_validate(result.one())


async def insert_reads(session: AsyncSession, user_id: UUID, notice_ids: Select[UUID]) -> None:
    statement = insert(NoticeRead).from_select(
        ["notice_id", "user_id"], notice_ids.add_columns(READER_ID).params(reader_id=user_id)
    )
    await session.execute(statement.on_conflict_do_nothing())


async def mark_notices_read(
    session: AsyncSession, user_id: UUID, notice_ids: Collection[UUID]
) -> None:
    # The same order as in mark_all_read, so that concurrent requests cannot deadlock.
    existing_ids = (
        select(TrackNotice.id)
        .where(TrackNotice.id.in_(notice_ids))
        .order_by(TrackNotice.sequence.desc())
    )
    await insert_reads(session, user_id, existing_ids)


async def mark_all_read(session: AsyncSession, user_id: UUID, through_sequence: int) -> None:
    """Mark the notices up to `through_sequence` as read, in constant time.

    Only one page of them, which the user had on screen, adds to the operators' read counts.
    """
    displayed_ids = SELECT_UNREAD_IDS.where(TrackNotice.sequence <= through_sequence)
    await insert_reads(session, user_id, displayed_ids.limit(PAGE_SIZE))
    upsert = insert(InboxState).values(
        user_id=user_id, read_through_sequence=func.least(through_sequence, LATEST_SEQUENCE)
    )
    await session.execute(
        upsert.on_conflict_do_update(
            index_elements=[InboxState.user_id],
            set_={"read_through_sequence": upsert.excluded.read_through_sequence},
            where=InboxState.read_through_sequence < upsert.excluded.read_through_sequence,
        )
    )
