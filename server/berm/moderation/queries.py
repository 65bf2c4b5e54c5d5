"""The lists of the moderation screens. Queues are oldest first."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, all_, bindparam, func, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql import SQLColumnExpression

from berm.auth.models import User
from berm.cursors import CursorCodec
from berm.moderation.models import ProblemReport, TrackClaim
from berm.moderation.schemas import (
    ClaimPage,
    ModerationCounts,
    ModerationRatingPage,
    ModerationTrack,
    ModerationTrackPage,
    ReportPage,
    UserContact,
)
from berm.pagination import AnySelect, Paginator
from berm.ratings.models import TrackRating
from berm.ratings.queries import IS_OF_TRACK, RATING_PAGE_KEY, SELECT_RATINGS
from berm.schemas import ParameterText
from berm.tracks.access import TrackNotFoundError
from berm.tracks.models import Track, TrackAdmin, TrackStatus
from berm.tracks.queries import build_json_object, select_json_array

# Apostrophes and hyphens, and the characters that are special in a LIKE pattern.
IGNORED_SEARCH_CHARACTERS = "'-%_\\"


def select_as_json(statement: AnySelect) -> ColumnElement[Any]:
    """Turn a correlated statement of at most one row into a column that holds a JSON object."""
    json_object = build_json_object(**dict(statement.selected_columns.items()))
    return statement.with_only_columns(json_object).scalar_subquery()


def normalize_search_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    return func.translate(func.lower(func.unaccent(text)), IGNORED_SEARCH_CHARACTERS, "")


CONTACT_COLUMNS = {name: getattr(User, name) for name in UserContact.model_fields}
SELECT_CONTACTS = select(*CONTACT_COLUMNS.values())
ADMINISTRATORS = select_json_array(build_json_object(**CONTACT_COLUMNS), TrackAdmin.added_at).where(
    TrackAdmin.track_id == Track.id, TrackAdmin.user_id == User.id
)
SELECT_TRACKS = select(
    *(column for column in Track.__table__.columns if column.key in ModerationTrack.model_fields),
    ADMINISTRATORS.label("administrators"),
)

IS_PENDING = Track.status == TrackStatus.PENDING
IS_ORPHANED = Track.orphaned_at.is_not(None) & (Track.status == TrackStatus.PUBLISHED)

WORDS = bindparam("words", type_=ARRAY(Text))
WORD_PATTERNS = select(
    func.concat("%", normalize_search_text(func.unnest(WORDS).column_valued()), "%")
).scalar_subquery()
SEARCHED_TEXT = normalize_search_text(func.concat_ws(" ", Track.name, Track.locality))
# The first condition saves normalizing every name for an empty query.
MATCHES_WORDS = or_(
    func.cardinality(WORDS) == 0, SEARCHED_TEXT.like(all_(func.array(WORD_PATTERNS)))
)
STATUS = bindparam("status", type_=Track.status.type)

SELECT_COUNTS = select(
    select(func.count()).where(IS_PENDING).label("pending_track_count"),
    select(func.count(TrackClaim.id)).label("claim_count"),
    select(func.count(ProblemReport.id)).label("report_count"),
    select(func.count()).where(IS_ORPHANED).label("orphaned_track_count"),
)
SELECT_CLAIMS = select(
    *TrackClaim.__table__.columns,
    select_as_json(SELECT_TRACKS.where(Track.id == TrackClaim.track_id)).label("track"),
    select_as_json(SELECT_CONTACTS.where(User.id == TrackClaim.claimant_id)).label("claimant"),
)
SELECT_REPORTS = select(
    *ProblemReport.__table__.columns,
    select_as_json(SELECT_TRACKS.where(Track.id == ProblemReport.track_id)).label("track"),
    select_as_json(SELECT_RATINGS.where(TrackRating.id == ProblemReport.rating_id)).label("rating"),
    select_as_json(SELECT_CONTACTS.where(User.id == ProblemReport.reporter_id)).label("reporter"),
)

pending_tracks = Paginator(SELECT_TRACKS.where(IS_PENDING), [Track.updated_at, Track.id])
orphaned_tracks = Paginator(SELECT_TRACKS.where(IS_ORPHANED), [Track.orphaned_at, Track.id])
matching_tracks = Paginator(
    SELECT_TRACKS.where(MATCHES_WORDS, or_(Track.status == STATUS, STATUS.is_(None))),
    [Track.name, Track.id],
    codec=CursorCodec(tuple[ParameterText, UUID]),
)
track_ratings = Paginator(SELECT_RATINGS.where(IS_OF_TRACK), RATING_PAGE_KEY, descending=True)
claims = Paginator(SELECT_CLAIMS, [TrackClaim.created_at, TrackClaim.id])
reports = Paginator(SELECT_REPORTS, [ProblemReport.created_at, ProblemReport.id])


async def count_waiting_items(session: AsyncSession) -> ModerationCounts:
    counts = (await session.execute(SELECT_COUNTS)).one()
    return ModerationCounts(**counts._asdict(), total_count=sum(counts))


async def get_track(session: AsyncSession, track_id: UUID) -> ModerationTrack:
    row = (await session.execute(SELECT_TRACKS.where(Track.id == track_id))).first()
    if row is None:
        raise TrackNotFoundError(track_id)
    return ModerationTrack.model_validate(row)


async def list_pending_tracks(session: AsyncSession, cursor: str | None) -> ModerationTrackPage:
    rows, next_cursor = await pending_tracks.load_page(session, cursor)
    return ModerationTrackPage(items=rows, next_cursor=next_cursor)


async def list_orphaned_tracks(session: AsyncSession, cursor: str | None) -> ModerationTrackPage:
    rows, next_cursor = await orphaned_tracks.load_page(session, cursor)
    return ModerationTrackPage(items=rows, next_cursor=next_cursor)


async def search_tracks(
    session: AsyncSession, query: str, status: TrackStatus | None, cursor: str | None
) -> ModerationTrackPage:
    parameters = {"words": query.replace("-", " ").split(), "status": status}
    rows, next_cursor = await matching_tracks.load_page(session, cursor, parameters)
    return ModerationTrackPage(items=rows, next_cursor=next_cursor)


async def list_ratings(
    session: AsyncSession, track_id: UUID, cursor: str | None
) -> ModerationRatingPage:
    if await session.get(Track, track_id) is None:
        raise TrackNotFoundError(track_id)
    rows, next_cursor = await track_ratings.load_page(session, cursor, {"track_id": track_id})
    return ModerationRatingPage(items=rows, next_cursor=next_cursor)


async def list_claims(session: AsyncSession, cursor: str | None) -> ClaimPage:
    rows, next_cursor = await claims.load_page(session, cursor)
    return ClaimPage(items=rows, next_cursor=next_cursor)


async def list_reports(session: AsyncSession, cursor: str | None) -> ReportPage:
    rows, next_cursor = await reports.load_page(session, cursor)
    return ReportPage(items=rows, next_cursor=next_cursor)
