"""The routes through which any rider adds to the moderation queues."""

from uuid import UUID

from fastapi import APIRouter

from berm.auth.dependencies import CurrentCaller
from berm.auth.sign_ins import Caller
from berm.dependencies import AppResources, ReadSession, WriteSession
from berm.moderation import claims, reports
from berm.moderation.schemas import ClaimCreate, OwnClaim, RatingReportCreate, TrackReportCreate
from berm.resources import Resources

router = APIRouter(tags=["directory"])


async def enforce_report_limit(resources: Resources, caller: Caller) -> None:
    limit = resources.settings.report_rate_limit
    await resources.rate_limiter.enforce_limit(limit, "report", caller.user_id)


@router.post("/tracks/{track_id}/claims", status_code=204)
async def claim_track(
    track_id: UUID,
    body: ClaimCreate,
    caller: CurrentCaller,
    resources: AppResources,
    session: WriteSession,
) -> None:
    """Ask to administer a track that has no administrator. Replaces the caller's waiting claim."""
    limit = resources.settings.claim_rate_limit
    await resources.rate_limiter.enforce_limit(limit, "claim", caller.user_id)
    await claims.save_claim(session, caller, track_id, body)


@router.get("/me/claims")
async def list_own_claims(caller: CurrentCaller, session: ReadSession) -> list[OwnClaim]:
    """The caller's claims that wait for a decision."""
    return await claims.list_own_claims(session, caller.user_id)


@router.post("/tracks/{track_id}/reports", status_code=204)
async def report_track(
    track_id: UUID,
    body: TrackReportCreate,
    caller: CurrentCaller,
    resources: AppResources,
    session: WriteSession,
) -> None:
    await enforce_report_limit(resources, caller)
    await reports.report_track(session, caller, track_id, body)


@router.post("/ratings/{rating_id}/reports", status_code=204)
async def report_rating(
    rating_id: UUID,
    body: RatingReportCreate,
    caller: CurrentCaller,
    resources: AppResources,
    session: WriteSession,
) -> None:
    await enforce_report_limit(resources, caller)
    await reports.report_rating(session, caller, rating_id, body)
