"""Claims: requests to administer a track that has no administrator."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import User
from berm.auth.sign_ins import Caller
from berm.errors import ConflictError, ErrorCode, NotFoundError
from berm.moderation.mails import queue_claim_mail
from berm.moderation.models import TrackClaim
from berm.moderation.schemas import ClaimCreate, OwnClaim
from berm.moderation.service import add_administrator, has_administrator
from berm.tracks.catalog import lock_catalog
from berm.tracks.models import Track
from berm.tracks.publication import lock_published_track


async def save_claim(
    session: AsyncSession, caller: Caller, track_id: UUID, fields: ClaimCreate
) -> None:
    await lock_published_track(session, caller, track_id)
    if await has_administrator(session, track_id):
        raise ConflictError(
            f"Track {track_id} already has an administrator.",
            code=ErrorCode.TRACK_HAS_ADMINISTRATOR,
        )
    await session.execute(
        insert(TrackClaim)
        .values(track_id=track_id, claimant_id=caller.user_id, **fields.model_dump())
        .on_conflict_do_update(index_elements=["claimant_id", "track_id"], set_=fields.model_dump())
    )


async def list_own_claims(session: AsyncSession, user_id: UUID) -> list[OwnClaim]:
    claims = await session.scalars(
        select(TrackClaim).where(TrackClaim.claimant_id == user_id).order_by(TrackClaim.created_at)
    )
    return [OwnClaim.model_validate(claim) for claim in claims]


async def decide_claim(session: AsyncSession, claim_id: UUID, *, is_approved: bool) -> UUID:
    """Remove the claim from the queue, and return the identifier of the mail to its claimant."""
    await lock_catalog(session)
    result = await session.execute(
        select(TrackClaim, Track, User)
        .join(Track, Track.id == TrackClaim.track_id)
        .join(User, User.id == TrackClaim.claimant_id)
        .where(TrackClaim.id == claim_id)
    )
    row = result.first()
    if row is None:
        raise NotFoundError(f"Claim {claim_id} was not found.")
    claim, track, claimant = row
    await session.delete(claim)
    if is_approved:
        await add_administrator(session, track, claimant.id)
    return queue_claim_mail(session, claimant, track, is_approved=is_approved)
