from datetime import date, datetime, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column

from berm.auth.models import User
from berm.database import Base, InsertionTime, UuidPrimaryKey


class TrackType(StrEnum):
    MOTOCROSS = "motocross"
    SUPERCROSS = "supercross"
    ENDURO = "enduro"
    CHILDRENS = "childrens"
    FLAT_TRACK = "flat_track"


class Service(StrEnum):
    SHOWERS = "showers"
    BAR = "bar"
    WORKSHOP = "workshop"
    FUEL = "fuel"
    PHOTOGRAPHER = "photographer"
    PARKING = "parking"
    BIKE_HIRE = "bike_hire"


class TrackStatus(StrEnum):
    PENDING = "pending"
    PUBLISHED = "published"
    REJECTED = "rejected"
    ARCHIVED = "archived"


class TrackSource(StrEnum):
    OPENSTREETMAP = "openstreetmap"


class Track(Base):
    __tablename__ = "tracks"
    __table_args__ = (
        CheckConstraint("char_length(name) >= 3", "name_length"),
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", "position"),
        CheckConstraint("rating_avg BETWEEN 0 AND 5 AND rating_count >= 0", "rating"),
        Index(None, "orphaned_at", postgresql_where=text("orphaned_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(String(80))
    type: Mapped[TrackType]
    description: Mapped[str] = mapped_column(String(3000), server_default="")
    lat: Mapped[float]
    lng: Mapped[float]
    locality: Mapped[str | None]
    time_zone: Mapped[str]
    price_text: Mapped[str] = mapped_column(String(200), server_default="")
    hours_note: Mapped[str | None]
    photographer: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    website: Mapped[str | None]
    photo_key: Mapped[str | None]
    video_key: Mapped[str | None]
    status: Mapped[TrackStatus] = mapped_column(server_default=TrackStatus.PENDING, index=True)
    rejection_reason: Mapped[str | None]
    rating_avg: Mapped[float] = mapped_column(server_default="0")
    rating_count: Mapped[int] = mapped_column(server_default="0")
    # Counts changes to the fields of the edit form. Ratings and uploads leave it unchanged.
    version: Mapped[int] = mapped_column(server_default="1")
    details_confirmed_at: Mapped[datetime | None]
    # When the last administrator left. Null again once the track has one.
    orphaned_at: Mapped[datetime | None]
    source: Mapped[TrackSource | None]
    source_id: Mapped[str | None] = mapped_column(unique=True)
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    created_at: Mapped[InsertionTime]
    updated_at: Mapped[InsertionTime]


class TrackHours(Base):
    """One opening interval of a weekday, or the marker of a closed weekday."""

    __tablename__ = "opening_hours"
    __table_args__ = (
        CheckConstraint("weekday BETWEEN 1 AND 7", "weekday"),
        CheckConstraint("closed = (opens IS NULL) AND closed = (closes IS NULL)", "times"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    track_id: Mapped[UUID] = mapped_column(ForeignKey(Track.id, ondelete="CASCADE"), index=True)
    weekday: Mapped[int]
    opens: Mapped[time | None]
    closes: Mapped[time | None]
    closed: Mapped[bool]


class TrackService(Base):
    __tablename__ = "track_services"

    track_id: Mapped[UUID] = mapped_column(
        ForeignKey(Track.id, ondelete="CASCADE"), primary_key=True
    )
    service: Mapped[Service] = mapped_column(primary_key=True)


class TrackAdmin(Base):
    __tablename__ = "track_admins"

    track_id: Mapped[UUID] = mapped_column(
        ForeignKey(Track.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    added_at: Mapped[InsertionTime]


class Follow(Base):
    __tablename__ = "follows"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    track_id: Mapped[UUID] = mapped_column(
        ForeignKey(Track.id, ondelete="CASCADE"), primary_key=True, index=True
    )


class TrackClosure(Base):
    """A closure notice that is neither withdrawn nor ended. `berm.notices` writes these rows."""

    __tablename__ = "track_closures"
    __table_args__ = (CheckConstraint("first_day <= last_day", "day_order"),)

    notice_id: Mapped[UUID] = mapped_column(primary_key=True)
    track_id: Mapped[UUID] = mapped_column(ForeignKey(Track.id, ondelete="CASCADE"), index=True)
    title: Mapped[str]
    sent_at: Mapped[datetime]
    first_day: Mapped[date | None]
    last_day: Mapped[date | None]


class CatalogState(Base):
    """The single row that holds the revision counter and serves as the catalog lock."""

    __tablename__ = "catalog_state"
    __table_args__ = (CheckConstraint("id", "single_row"),)

    id: Mapped[bool] = mapped_column(primary_key=True)
    epoch: Mapped[UUID]
    revision: Mapped[int] = mapped_column(BigInteger)


class CatalogEntry(Base):
    __tablename__ = "catalog_entries"
    __table_args__ = (Index(None, "revision", "track_id"),)

    # No foreign key: the record of a removal outlives its track.
    track_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    # A serialized TrackSummary, or null once the track has left the catalog.
    summary_json: Mapped[str | None]
