"""Statements that read a track with its hours, services and closures in one round trip."""

from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, Select, exists, func, literal_column, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql import SQLColumnExpression

from berm.config import Settings
from berm.pagination import AnyRow, AnySelect
from berm.tracks.models import Track, TrackAdmin, TrackClosure, TrackHours, TrackService
from berm.tracks.schemas import TrackDetail, TrackSummary

UNDATED_CLOSURE_LIFETIME = timedelta(days=7)


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    arguments: list[SQLColumnExpression[Any]] = []
    for key, column in columns.items():
        arguments += [literal_column(f"'{key}'"), column]
    return func.json_build_object(*arguments)


def select_json_array(
    element: SQLColumnExpression[Any], *order_by: SQLColumnExpression[Any]
) -> Select[Any]:
    array = func.json_agg(aggregate_order_by(element, *order_by))
    return select(func.coalesce(array, func.json_build_array()))


HOURS = select_json_array(
    build_json_object(
        weekday=TrackHours.weekday,
        opens=func.to_char(TrackHours.opens, "HH24:MI"),
        closes=func.to_char(TrackHours.closes, "HH24:MI"),
        closed=TrackHours.closed,
    ),
    TrackHours.weekday,
    TrackHours.opens,
).where(TrackHours.track_id == Track.id)

SERVICES = select_json_array(TrackService.service, TrackService.service).where(
    TrackService.track_id == Track.id
)

# The app decides when a closure ends. This omits those that are over in every time zone.
IS_CLOSURE_UNEXPIRED = or_(
    TrackClosure.last_day >= func.current_date() - timedelta(days=2),
    TrackClosure.first_day.is_not(None) & TrackClosure.last_day.is_(None),
    TrackClosure.first_day.is_(None)
    & (TrackClosure.sent_at > func.now() - UNDATED_CLOSURE_LIFETIME),
)

CLOSURES = select_json_array(
    build_json_object(
        notice_id=TrackClosure.notice_id,
        title=TrackClosure.title,
        sent_at=TrackClosure.sent_at,
        first_day=TrackClosure.first_day,
        last_day=TrackClosure.last_day,
    ),
    TrackClosure.sent_at,
).where(TrackClosure.track_id == Track.id, IS_CLOSURE_UNEXPIRED)

# Add `where` and `order_by` clauses on Track to this statement.
SELECT_TRACKS: AnySelect = select(
    *Track.__table__.columns,
    HOURS.label("hours"),
    SERVICES.label("services"),
    CLOSURES.label("closures"),
    exists().where(TrackAdmin.track_id == Track.id).correlate(Track).label("has_administrator"),
)


def build_detail(settings: Settings, row: AnyRow) -> TrackDetail:
    share_url = settings.build_public_url(f"/t/{row.id}")
    return TrackDetail.model_validate({**row._asdict(), "share_url": share_url})


async def load_summaries(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[TrackSummary]:
    rows = await session.execute(SELECT_TRACKS.where(*conditions).order_by(Track.name))
    return [TrackSummary.model_validate(row._asdict()) for row in rows]


async def load_details(
    session: AsyncSession, settings: Settings, *conditions: ColumnElement[bool]
) -> list[TrackDetail]:
    rows = await session.execute(SELECT_TRACKS.where(*conditions).order_by(Track.name))
    return [build_detail(settings, row) for row in rows]
