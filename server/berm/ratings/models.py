from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from berm.auth.models import User
from berm.database import Base, InsertionTime, UuidPrimaryKey
from berm.tracks.models import Track


class TrackRating(Base):
    __tablename__ = "ratings"
    __table_args__ = (
        CheckConstraint("stars BETWEEN 1 AND 5", "stars"),
        UniqueConstraint("user_id", "track_id"),
        Index(None, "track_id", "updated_at", "id", postgresql_include=["stars", "hidden"]),
    )

    id: Mapped[UuidPrimaryKey]
    track_id: Mapped[UUID] = mapped_column(ForeignKey(Track.id, ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    stars: Mapped[int]
    comment: Mapped[str | None] = mapped_column(String(500))
    hidden: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[InsertionTime]
    updated_at: Mapped[InsertionTime]


class HiddenRatingTombstone(Base):
    """Records that a hidden rating was deleted, so that its author's next one starts hidden."""

    __tablename__ = "hidden_rating_tombstones"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    track_id: Mapped[UUID] = mapped_column(
        ForeignKey(Track.id, ondelete="CASCADE"), primary_key=True
    )


class HiddenAuthor(Base):
    """The user `user_id` is not shown the ratings by `author_id`."""

    __tablename__ = "hidden_authors"
    __table_args__ = (CheckConstraint("user_id <> author_id", "other_user"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    author_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
