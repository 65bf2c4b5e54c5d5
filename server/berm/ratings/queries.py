"""Reading a track's ratings."""

from uuid import UUID

from sqlalchemy import bindparam, exists, func, select, true
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import User
from berm.auth.sign_ins import Caller
from berm.pagination import Paginator
from berm.ratings.models import HiddenAuthor, TrackRating
from berm.ratings.schemas import Rating, RatingPage
from berm.tracks import access
from berm.tracks.models import Track

# The columns of the Rating schema.
SELECT_RATINGS = select(
    TrackRating.id,
    TrackRating.user_id.label("author_id"),
    User.display_name.label("author_name"),
    TrackRating.stars,
    TrackRating.comment,
    TrackRating.hidden,
    TrackRating.updated_at,
).join_from(TrackRating, User)
RATING_PAGE_KEY = (TrackRating.updated_at, TrackRating.id)

IS_OF_TRACK = TrackRating.track_id == bindparam("track_id")
IS_AUTHOR_HIDDEN = exists().where(
    HiddenAuthor.user_id == bindparam("caller_id"), HiddenAuthor.author_id == TrackRating.user_id
)
DISTRIBUTION = select(
    array([func.count().filter(TrackRating.stars == stars) for stars in range(1, 6)])
).where(IS_OF_TRACK, ~TrackRating.hidden)
OWN_RATING = SELECT_RATINGS.where(
    IS_OF_TRACK, TrackRating.user_id == bindparam("caller_id")
).subquery()

# No row unless the caller may see the track.
SELECT_DISTRIBUTION_AND_OWN_RATING = (
    select(DISTRIBUTION.label("distribution"), OWN_RATING)
    .outerjoin_from(Track, OWN_RATING, true())
    .where(Track.id == bindparam("track_id"), access.IS_VISIBLE)
)

visible_ratings = Paginator(
    SELECT_RATINGS.where(IS_OF_TRACK, ~TrackRating.hidden, ~IS_AUTHOR_HIDDEN),
    RATING_PAGE_KEY,
    descending=True,
)


async def list_ratings(
    session: AsyncSession, caller: Caller, track_id: UUID, cursor: str | None
) -> RatingPage:
    parameters = {"track_id": track_id, **access.build_caller_parameters(caller)}
    overview = (await session.execute(SELECT_DISTRIBUTION_AND_OWN_RATING, parameters)).first()
    if overview is None:
        raise access.TrackNotFoundError(track_id)
    rows, next_cursor = await visible_ratings.load_page(session, cursor, parameters)
    return RatingPage(
        items=[row._asdict() for row in rows],
        next_cursor=next_cursor,
        distribution=overview.distribution,
        own_rating=Rating.model_validate(overview._asdict()) if overview.id else None,
    )
