"""Writing ratings. Each write holds the catalog lock, which keeps averages and counts exact."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import User
from berm.auth.sign_ins import Caller
from berm.errors import ErrorCode, ForbiddenError, InvalidInputError, NotFoundError
from berm.ratings.models import HiddenAuthor, HiddenRatingTombstone, TrackRating
from berm.ratings.schemas import RatingInput
from berm.tracks import access
from berm.tracks.catalog import lock_catalog, write_catalog_entries
from berm.tracks.models import Track
from berm.tracks.publication import lock_published_track
from berm.tracks.schemas import TrackSummary

IS_COUNTED = (TrackRating.track_id == Track.id) & ~TrackRating.hidden
RATING_COUNT = select(func.count()).where(IS_COUNTED).scalar_subquery()
RATING_AVERAGE = (
    select(func.coalesce(func.avg(TrackRating.stars), 0)).where(IS_COUNTED).scalar_subquery()
)


class RatingNotFoundError(NotFoundError):
    def __init__(self, rating_id: UUID) -> None:
        super().__init__(f"Rating {rating_id} was not found.")


async def recount_ratings(session: AsyncSession, track_ids: Collection[UUID]) -> list[TrackSummary]:
    """Recompute averages and counts, and return the summaries of the published tracks."""
    await session.execute(
        update(Track)
        .where(Track.id.in_(track_ids))
        .values(rating_avg=RATING_AVERAGE, rating_count=RATING_COUNT)
        .execution_options(synchronize_session=False)
    )
    return await write_catalog_entries(session, track_ids)


async def save_rating(
    session: AsyncSession, caller: Caller, track_id: UUID, fields: RatingInput
) -> TrackSummary:
    await lock_published_track(session, caller, track_id)
    if await access.is_track_admin(session, caller.user_id, track_id):
        raise ForbiddenError(
            f"The caller administers track {track_id} and cannot rate it.",
            code=ErrorCode.CANNOT_RATE_OWN_TRACK,
        )
    tombstone = await session.get(HiddenRatingTombstone, (caller.user_id, track_id))
    if tombstone:
        await session.delete(tombstone)
    values = {"stars": fields.stars, "comment": fields.comment, "updated_at": func.now()}
    await session.execute(
        insert(TrackRating)
        .values(track_id=track_id, user_id=caller.user_id, hidden=tombstone is not None, **values)
        .on_conflict_do_update(index_elements=["user_id", "track_id"], set_=values)
    )
    [summary] = await recount_ratings(session, [track_id])
    return summary


async def delete_rating(session: AsyncSession, user_id: UUID, track_id: UUID) -> list[TrackSummary]:
    """Delete the user's rating of the track, if there is one. Call it under the catalog lock."""
    was_hidden = await session.scalar(
        delete(TrackRating)
        .where(TrackRating.user_id == user_id, TrackRating.track_id == track_id)
        .returning(TrackRating.hidden)
    )
    if was_hidden:
        session.add(HiddenRatingTombstone(user_id=user_id, track_id=track_id))
    return await recount_ratings(session, [track_id])


async def delete_own_rating(session: AsyncSession, caller: Caller, track_id: UUID) -> TrackSummary:
    await lock_published_track(session, caller, track_id)
    [summary] = await delete_rating(session, caller.user_id, track_id)
    return summary


async def delete_user_ratings(session: AsyncSession, user_id: UUID) -> None:
    """Delete the user's ratings and recount the affected tracks. Call it under the catalog lock."""
    track_ids = await session.scalars(
        delete(TrackRating).where(TrackRating.user_id == user_id).returning(TrackRating.track_id)
    )
    await recount_ratings(session, track_ids.all())


async def set_rating_hidden(session: AsyncSession, rating_id: UUID, *, hidden: bool) -> None:
    await lock_catalog(session)
    track_id = await session.scalar(
        update(TrackRating)
        .where(TrackRating.id == rating_id)
        .values(hidden=hidden)
        .returning(TrackRating.track_id)
    )
    if track_id is None:
        raise RatingNotFoundError(rating_id)
    await recount_ratings(session, [track_id])


async def hide_author(session: AsyncSession, user_id: UUID, author_id: UUID) -> None:
    if author_id == user_id:
        raise InvalidInputError("author_id must not be the caller's identifier.")
    if await session.get(User, author_id) is None:
        raise NotFoundError(f"User {author_id} was not found.")
    await session.execute(
        insert(HiddenAuthor).values(user_id=user_id, author_id=author_id).on_conflict_do_nothing()
    )


async def clear_hidden_authors(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(HiddenAuthor).where(HiddenAuthor.user_id == user_id))


async def count_hidden_authors(session: AsyncSession, user_id: UUID) -> int:
    result = await session.execute(select(func.count()).where(HiddenAuthor.user_id == user_id))
    return result.scalar_one()
