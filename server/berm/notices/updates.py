"""The changes after a position: for the relay, for catch-up and for background polling."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import User
from berm.notices.inbox import IS_IN_INBOX, IS_UNREAD, READER_ID
from berm.notices.models import TrackNotice
from berm.notices.queries import SELECT_NOTICES
from berm.notices.schemas import Notice, NoticeFrame, NoticeUpdates
from berm.notices.sequences import convert_to_sequence, get_latest_sequence
from berm.pagination import AnyRow
from berm.tracks.models import CatalogEntry
from berm.tracks.schemas import TrackSummary

UPDATES_PAGE_SIZE = 100
# Bounds the catch-up of a phone that was off for long. The inbox has the older notices.
CATCH_UP_PERIOD = timedelta(days=7)

SELECT_CHANGES = (
    SELECT_NOTICES.add_columns(TrackNotice.change_sequence, CatalogEntry.summary_json)
    .outerjoin(CatalogEntry, CatalogEntry.track_id == TrackNotice.track_id)
    .where(TrackNotice.change_sequence > bindparam("after"))
    .order_by(TrackNotice.change_sequence)
)
HAS_NOTIFICATIONS_ON = (
    select(User.notifications_enabled).where(User.id == READER_ID).scalar_subquery()
)
SELECT_READER_CHANGES = (
    SELECT_CHANGES.add_columns((IS_UNREAD & HAS_NOTIFICATIONS_ON).label("is_alert_enabled"))
    .where(
        IS_IN_INBOX, TrackNotice.change_sequence > convert_to_sequence(func.now() - CATCH_UP_PERIOD)
    )
    .limit(UPDATES_PAGE_SIZE)
)


def build_frame(change: AnyRow, *, may_alert: bool) -> NoticeFrame:
    """Build the frame of a row of SELECT_CHANGES.

    A notice that was withdrawn or ended, or whose track was archived, never alerts.
    """
    summary_json = change.summary_json
    is_unchanged = change.change_sequence == change.sequence
    return NoticeFrame(
        notice=Notice.model_validate(change),
        track=TrackSummary.model_validate_json(summary_json) if summary_json else None,
        should_alert=may_alert and is_unchanged and summary_json is not None,
    )


async def list_updates(session: AsyncSession, user_id: UUID, after: int | None) -> NoticeUpdates:
    if after is None:
        return NoticeUpdates(frames=[], after=await get_latest_sequence(session), has_more=False)
    result = await session.execute(SELECT_READER_CHANGES, {"reader_id": user_id, "after": after})
    changes = result.all()
    return NoticeUpdates(
        frames=[build_frame(change, may_alert=change.is_alert_enabled) for change in changes],
        after=changes[-1].change_sequence if changes else after,
        has_more=len(changes) == UPDATES_PAGE_SIZE,
    )
