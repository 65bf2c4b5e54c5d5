"""Reports on tracks and ratings. A repeated report replaces the message of the waiting one."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.sign_ins import Caller
from berm.moderation.models import ProblemReport
from berm.moderation.schemas import RatingReportCreate, TrackReportCreate
from berm.ratings.models import TrackRating
from berm.ratings.service import RatingNotFoundError, set_rating_hidden
from berm.tracks.publication import lock_published_track


async def report_track(
    session: AsyncSession, caller: Caller, track_id: UUID, fields: TrackReportCreate
) -> None:
    await lock_published_track(session, caller, track_id)
    await session.execute(
        insert(ProblemReport)
        .values(track_id=track_id, reporter_id=caller.user_id, **fields.model_dump())
        .on_conflict_do_update(
            index_elements=["reporter_id", "track_id", "reason"], set_={"message": fields.message}
        )
    )


async def report_rating(
    session: AsyncSession, caller: Caller, rating_id: UUID, fields: RatingReportCreate
) -> None:
    track_id = await session.scalar(
        select(TrackRating.track_id).where(TrackRating.id == rating_id, ~TrackRating.hidden)
    )
    if track_id is None:
        raise RatingNotFoundError(rating_id)
    await lock_published_track(session, caller, track_id)
    await session.execute(
        insert(ProblemReport)
        .values(
            track_id=track_id,
            rating_id=rating_id,
            reporter_id=caller.user_id,
            message=fields.message,
        )
        .on_conflict_do_update(
            index_elements=["rating_id", "reporter_id"], set_={"message": fields.message}
        )
    )


async def resolve_report(session: AsyncSession, report_id: UUID) -> None:
    await session.execute(delete(ProblemReport).where(ProblemReport.id == report_id))


async def set_rating_visibility(session: AsyncSession, rating_id: UUID, *, hidden: bool) -> None:
    await set_rating_hidden(session, rating_id, hidden=hidden)
    if hidden:
        await session.execute(delete(ProblemReport).where(ProblemReport.rating_id == rating_id))
