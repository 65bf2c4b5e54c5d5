"""Creates the notices of notices.toml, dated back from now."""

from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import User
from berm.notices.models import NoticeCategory, NoticeRead, TrackNotice
from berm.tracks.models import Track, TrackClosure
from dev.backend.seed.tables import read_tables


class SeedNotice(BaseModel):
    track: str
    category: NoticeCategory
    title: str
    body: str
    age_hours: int
    # Days from today.
    first_day_offset: int | None = None
    last_day_offset: int | None = None
    is_withdrawn: bool = False
    # Whether the test logins have read it.
    is_read: bool = False


def convert_day_offset(offset: int | None) -> date | None:
    return None if offset is None else datetime.now(UTC).date() + timedelta(days=offset)


def build_notice(seed: SeedNotice, track: Track, recipient_count: int) -> TrackNotice:
    sent_at = datetime.now(UTC) - timedelta(hours=seed.age_hours, minutes=10)
    sequence = int(sent_at.timestamp() * 1000)
    return TrackNotice(
        **seed.model_dump(include={"category", "title", "body"}),
        id=uuid4(),
        sequence=sequence,
        change_sequence=sequence,
        track_id=track.id,
        sender_id=track.created_by,
        sent_at=sent_at,
        first_day=convert_day_offset(seed.first_day_offset),
        last_day=convert_day_offset(seed.last_day_offset),
        withdrawn_at=sent_at + timedelta(hours=1) if seed.is_withdrawn else None,
        recipient_count=recipient_count,
    )


def build_closure(notice: TrackNotice) -> TrackClosure:
    return TrackClosure(
        notice_id=notice.id,
        track_id=notice.track_id,
        title=notice.title,
        sent_at=notice.sent_at,
        first_day=notice.first_day,
        last_day=notice.last_day,
    )


async def create_notices(
    session: AsyncSession, tracks: dict[str, Track], logins: list[User], riders: list[User]
) -> None:
    for seed in map(SeedNotice.model_validate, read_tables("notices")):
        notice = build_notice(seed, tracks[seed.track], len(logins) + len(riders))
        session.add(notice)
        await session.flush()
        if notice.category is NoticeCategory.CLOSURE:
            session.add(build_closure(notice))
        readers = riders[: 80 + seed.age_hours // 4] + (logins if seed.is_read else [])
        session.add_all(NoticeRead(notice_id=notice.id, user_id=user.id) for user in readers)
