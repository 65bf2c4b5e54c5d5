from uuid import UUID

from fastapi import APIRouter

from berm.auth.dependencies import CurrentCaller
from berm.cursors import CursorParameter
from berm.dependencies import ReadSession, WriteSession
from berm.ratings import queries, service
from berm.ratings.schemas import RatingInput, RatingPage
from berm.tracks.schemas import TrackSummary

router = APIRouter(tags=["ratings"])


@router.get("/tracks/{track_id}/ratings")
async def list_ratings(
    track_id: UUID, caller: CurrentCaller, session: ReadSession, cursor: CursorParameter = None
) -> RatingPage:
    return await queries.list_ratings(session, caller, track_id, cursor)


@router.put("/tracks/{track_id}/rating")
async def save_rating(
    track_id: UUID, body: RatingInput, caller: CurrentCaller, session: WriteSession
) -> TrackSummary:
    """Add or replace the caller's rating. A hidden rating stays hidden."""
    return await service.save_rating(session, caller, track_id, body)


@router.delete("/tracks/{track_id}/rating")
async def delete_rating(
    track_id: UUID, caller: CurrentCaller, session: WriteSession
) -> TrackSummary:
    return await service.delete_own_rating(session, caller, track_id)


@router.put("/me/hidden-authors/{author_id}", status_code=204)
async def hide_author(author_id: UUID, caller: CurrentCaller, session: WriteSession) -> None:
    """Omit this author's ratings from the caller's lists. Averages still include them."""
    await service.hide_author(session, caller.user_id, author_id)


@router.delete("/me/hidden-authors", status_code=204)
async def clear_hidden_authors(caller: CurrentCaller, session: WriteSession) -> None:
    await service.clear_hidden_authors(session, caller.user_id)
