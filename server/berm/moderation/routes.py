"""The /moderation routes, all of which require the platform_admin role."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Query

from berm.auth.dependencies import get_platform_admin
from berm.cursors import CursorParameter
from berm.dependencies import AppResources, ReadSession, WriteSession
from berm.mail.service import SEND_MAIL_JOB
from berm.moderation import claims, queries, reports, service
from berm.moderation.schemas import (
    AdministratorAssignment,
    ClaimPage,
    ModerationCounts,
    ModerationRatingPage,
    ModerationTrack,
    ModerationTrackPage,
    RatingVisibility,
    ReportPage,
    TrackRejection,
)
from berm.schemas import ParameterText
from berm.tracks.models import TrackStatus

# This cursor contains a track's name, so it can be longer than the others.
NameCursorParameter = Annotated[str | None, Query(max_length=800)]

router = APIRouter(
    prefix="/moderation", tags=["moderation"], dependencies=[Depends(get_platform_admin)]
)


@router.get("/counts")
async def get_moderation_counts(session: ReadSession) -> ModerationCounts:
    return await queries.count_waiting_items(session)


@router.get("/pending-tracks")
async def list_pending_tracks(
    session: ReadSession, cursor: CursorParameter = None
) -> ModerationTrackPage:
    return await queries.list_pending_tracks(session, cursor)


@router.get("/orphaned-tracks")
async def list_orphaned_tracks(
    session: ReadSession, cursor: CursorParameter = None
) -> ModerationTrackPage:
    """The published tracks whose last administrator left."""
    return await queries.list_orphaned_tracks(session, cursor)


@router.get("/tracks")
async def search_tracks(
    session: ReadSession,
    q: Annotated[ParameterText, Query(max_length=100)] = "",
    status: TrackStatus | None = None,
    cursor: NameCursorParameter = None,
) -> ModerationTrackPage:
    """The tracks whose name and locality contain every word of `q`, ordered by name."""
    return await queries.search_tracks(session, q, status, cursor)


@router.get("/tracks/{track_id}")
async def get_moderation_track(track_id: UUID, session: ReadSession) -> ModerationTrack:
    return await queries.get_track(session, track_id)


@router.post("/tracks/{track_id}/approval")
async def approve_track(track_id: UUID, session: WriteSession) -> ModerationTrack:
    await service.approve_track(session, track_id)
    return await queries.get_track(session, track_id)


@router.post("/tracks/{track_id}/rejection")
async def reject_track(
    track_id: UUID,
    body: TrackRejection,
    resources: AppResources,
    session: WriteSession,
    background_tasks: BackgroundTasks,
) -> ModerationTrack:
    """Reject a pending track, and mail the reason to its administrators."""
    for mail_id in await service.reject_track(session, track_id, body.reason):
        background_tasks.add_task(resources.enqueue_job, SEND_MAIL_JOB, mail_id)
    return await queries.get_track(session, track_id)


@router.post("/tracks/{track_id}/archival")
async def archive_track(track_id: UUID, session: WriteSession) -> ModerationTrack:
    """Remove a published track from the catalog, and resolve its closed_for_good reports."""
    await service.archive_track(session, track_id)
    return await queries.get_track(session, track_id)


@router.post("/tracks/{track_id}/restoration")
async def restore_track(track_id: UUID, session: WriteSession) -> ModerationTrack:
    await service.restore_track(session, track_id)
    return await queries.get_track(session, track_id)


@router.delete("/tracks/{track_id}/orphan-flag")
async def dismiss_orphan_flag(track_id: UUID, session: WriteSession) -> ModerationTrack:
    """Keep the track without an administrator, and remove it from the orphaned tracks."""
    await service.dismiss_orphan_flag(session, track_id)
    return await queries.get_track(session, track_id)


@router.post("/tracks/{track_id}/administrators")
async def assign_administrator(
    track_id: UUID, body: AdministratorAssignment, session: WriteSession
) -> ModerationTrack:
    await service.assign_administrator(session, track_id, body.email)
    return await queries.get_track(session, track_id)


@router.delete("/tracks/{track_id}/administrators/{user_id}")
async def remove_administrator(
    track_id: UUID, user_id: UUID, session: WriteSession
) -> ModerationTrack:
    await service.remove_administrator(session, track_id, user_id)
    return await queries.get_track(session, track_id)


@router.get("/tracks/{track_id}/ratings")
async def list_moderation_ratings(
    track_id: UUID, session: ReadSession, cursor: CursorParameter = None
) -> ModerationRatingPage:
    """The track's ratings, newest first, including hidden ones."""
    return await queries.list_ratings(session, track_id, cursor)


@router.put("/ratings/{rating_id}/visibility", status_code=204)
async def set_rating_visibility(
    rating_id: UUID, body: RatingVisibility, session: WriteSession
) -> None:
    """Hide or unhide a rating. Hiding it resolves its reports."""
    await reports.set_rating_visibility(session, rating_id, hidden=body.hidden)


@router.get("/claims")
async def list_claims(session: ReadSession, cursor: CursorParameter = None) -> ClaimPage:
    return await queries.list_claims(session, cursor)


@router.post("/claims/{claim_id}/approval", status_code=204)
async def approve_claim(
    claim_id: UUID,
    resources: AppResources,
    session: WriteSession,
    background_tasks: BackgroundTasks,
) -> None:
    """Make the claimant an administrator of the track, and mail them the decision."""
    mail_id = await claims.decide_claim(session, claim_id, is_approved=True)
    background_tasks.add_task(resources.enqueue_job, SEND_MAIL_JOB, mail_id)


@router.post("/claims/{claim_id}/rejection", status_code=204)
async def reject_claim(
    claim_id: UUID,
    resources: AppResources,
    session: WriteSession,
    background_tasks: BackgroundTasks,
) -> None:
    mail_id = await claims.decide_claim(session, claim_id, is_approved=False)
    background_tasks.add_task(resources.enqueue_job, SEND_MAIL_JOB, mail_id)


@router.get("/reports")
async def list_reports(session: ReadSession, cursor: CursorParameter = None) -> ReportPage:
    return await queries.list_reports(session, cursor)


@router.post("/reports/{report_id}/resolution", status_code=204)
async def resolve_report(report_id: UUID, session: WriteSession) -> None:
    """Remove the report from the queue, whether it was acted on or dismissed."""
    await reports.resolve_report(session, report_id)
