"""A user's inbox, which is a query over all notices, and its read state."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, Uuid, any_, bindparam, exists, func, or_, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import User
from berm.cursors import CursorCodec, SequenceNumber
from berm.notices.models import InboxState, NoticeCategory, NoticeRead, TrackNotice
from berm.notices.queries import SELECT_NOTICES
from berm.notices.schemas import InboxNotice, InboxPage, InboxStatus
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
MATCHES_CATEGORY = or_(TrackNotice.category == CATEGORY, CATEGORY.is_(None))

SELECT_FOLLOWED_IDS = (
    select(TrackNotice.id)
    .join(Follow, (Follow.track_id == TrackNotice.track_id) & (Follow.user_id == READER_ID))
    .where(IS_IN_INBOX, MATCHES_CATEGORY, TrackNotice.sent_at > func.now() - FOLLOWED_PERIOD)
    .order_by(TrackNotice.sent_at.desc())
    .limit(MAX_FOLLOWED_COUNT)
    .correlate(None)
)
SELECT_UNREAD_IDS = (
    select(TrackNotice.id).where(IS_IN_INBOX, IS_UNREAD).order_by(TrackNotice.sequence.desc())
)
SELECT_STATUS = select(
    select(func.count())
    .select_from(SELECT_UNREAD_IDS.limit(MAX_UNREAD_COUNT).subquery())
    .label("unread_count"),
    LATEST_SEQUENCE.label("latest_sequence"),
)
SELECT_STATUS_AND_FOLLOWED_IDS = SELECT_STATUS.add_columns(
    func.array(SELECT_FOLLOWED_IDS.scalar_subquery()).label("followed_ids")
)

SELECT_INBOX_NOTICES = SELECT_NOTICES.add_columns((~IS_UNREAD).label("is_read"))
IS_FOLLOWED = TrackNotice.id == any_(bindparam("followed_ids", type_=ARRAY(Uuid)))
SELECT_FOLLOWED = SELECT_INBOX_NOTICES.where(IS_FOLLOWED).order_by(TrackNotice.sequence.desc())

other_notices = Paginator(
    SELECT_INBOX_NOTICES.where(IS_IN_INBOX, MATCHES_CATEGORY, ~IS_FOLLOWED.self_group()),
    [TrackNotice.sequence],
    codec=CursorCodec(tuple[SequenceNumber]),
    descending=True,
)


async def list_inbox(
    session: AsyncSession, user_id: UUID, category: NoticeCategory | None, cursor: str | None
) -> InboxPage:
    parameters = {"reader_id": user_id, "category": category}
    status = (await session.execute(SELECT_STATUS_AND_FOLLOWED_IDS, parameters)).one()
    parameters["followed_ids"] = status.followed_ids
    followed = []
    if status.followed_ids and not cursor:
        followed_rows = await session.execute(SELECT_FOLLOWED, parameters)
        followed = [InboxNotice.model_validate(row._asdict()) for row in followed_rows]
    rows, next_cursor = await other_notices.load_page(session, cursor, parameters)
    return InboxPage(
        followed=followed,
        items=[InboxNotice.model_validate(row._asdict()) for row in rows],
        next_cursor=next_cursor,
        unread_count=status.unread_count,
        latest_sequence=status.latest_sequence,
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
