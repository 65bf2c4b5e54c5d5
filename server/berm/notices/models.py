from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column

from berm.auth.models import User
from berm.database import Base, InsertionTime, UuidPrimaryKey
from berm.tracks.models import Track


class NoticeCategory(StrEnum):
    CONDITION = "condition"
    RACE = "race"
    PROMOTION = "promotion"
    IMPROVEMENT = "improvement"
    CLOSURE = "closure"
    OTHER = "other"


class TrackNotice(Base):
    """One row serves every inbox. `berm.notices.sequences` defines its sequence numbers."""

    __tablename__ = "notices"
    __table_args__ = (
        CheckConstraint("first_day IS NULL OR category = 'closure'", "closure_days"),
        CheckConstraint(
            "last_day IS NULL OR (first_day IS NOT NULL AND first_day <= last_day)", "day_order"
        ),
        Index(None, "track_id", "sent_at"),
        Index(None, "category", "sequence"),
        Index("ix_notices_uncounted", "id", postgresql_where=text("recipient_count IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    # Assigned when the notice is sent. It orders the inbox.
    sequence: Mapped[int] = mapped_column(BigInteger, unique=True)
    # Assigned again when the notice is withdrawn or its closure is ended. It orders the updates.
    change_sequence: Mapped[int] = mapped_column(BigInteger, index=True)
    track_id: Mapped[UUID] = mapped_column(ForeignKey(Track.id, ondelete="CASCADE"))
    sender_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    category: Mapped[NoticeCategory]
    title: Mapped[str] = mapped_column(String(60))
    body: Mapped[str] = mapped_column(String(500))
    sent_at: Mapped[InsertionTime]
    first_day: Mapped[date | None]
    last_day: Mapped[date | None]
    withdrawn_at: Mapped[datetime | None]
    closure_ended_at: Mapped[datetime | None]
    # Null until the fan-out job has run.
    recipient_count: Mapped[int | None]


class NoticeRead(Base):
    __tablename__ = "notice_reads"

    notice_id: Mapped[UUID] = mapped_column(
        ForeignKey(TrackNotice.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    read_at: Mapped[InsertionTime]


class InboxState(Base):
    """The result of "Mark all read": every notice up to `read_through_sequence` is read."""

    __tablename__ = "inbox_states"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    read_through_sequence: Mapped[int] = mapped_column(BigInteger)
