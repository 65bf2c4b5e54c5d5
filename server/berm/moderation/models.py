"""The moderation queues. A row is deleted once a platform administrator has decided on it."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from berm.auth.models import User
from berm.database import Base, InsertionTime, UuidPrimaryKey
from berm.ratings.models import TrackRating
from berm.tracks.models import Track


class TrackReportReason(StrEnum):
    CLOSED_FOR_GOOD = "closed_for_good"
    WRONG_POSITION = "wrong_position"
    WRONG_DETAILS = "wrong_details"


class TrackClaim(Base):
    """A user's request to administer a track."""

    __tablename__ = "claims"
    __table_args__ = (UniqueConstraint("claimant_id", "track_id"),)

    id: Mapped[UuidPrimaryKey]
    track_id: Mapped[UUID] = mapped_column(ForeignKey(Track.id, ondelete="CASCADE"), index=True)
    claimant_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    message: Mapped[str] = mapped_column(String(1000))
    contact: Mapped[str] = mapped_column(String(200))
    created_at: Mapped[InsertionTime]


class ProblemReport(Base):
    """A report on a track, which has a `reason`, or on one of its ratings."""

    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("(reason IS NULL) <> (rating_id IS NULL)", "subject"),
        UniqueConstraint("reporter_id", "track_id", "reason"),
        UniqueConstraint("rating_id", "reporter_id"),
    )

    id: Mapped[UuidPrimaryKey]
    track_id: Mapped[UUID] = mapped_column(ForeignKey(Track.id, ondelete="CASCADE"), index=True)
    reason: Mapped[TrackReportReason | None]
    rating_id: Mapped[UUID | None] = mapped_column(ForeignKey(TrackRating.id, ondelete="CASCADE"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    message: Mapped[str | None] = mapped_column(String(500))
    created_at: Mapped[InsertionTime]
