"""The mails that announce a moderation decision. Each function returns what it queued."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import User
from berm.mail.service import queue_mail
from berm.tracks.models import Track, TrackAdmin

REJECTION_BODY = """\
Hello {user.display_name},

We couldn't publish {track.name} on Berm yet, for this reason:

{track.rejection_reason}

Open My tracks in Berm, edit the track and save it. We'll then review it again.

Berm
"""
CLAIM_APPROVAL_BODY = """\
Hello {user.display_name},

Your claim was approved: you now manage {track.name} on Berm.

Open My tracks to check its details and to send notices to riders.

Berm
"""
CLAIM_REJECTION_BODY = """\
Hello {user.display_name},

We couldn't confirm that you run {track.name}, so your claim wasn't approved.

If it is your track, claim it again in Berm and tell us how we can check.

Berm
"""


async def queue_rejection_mails(session: AsyncSession, track: Track) -> list[UUID]:
    administrators = await session.scalars(
        select(User).join(TrackAdmin).where(TrackAdmin.track_id == track.id)
    )
    return [
        queue_mail(
            session,
            recipient=user.email,
            subject=f"{track.name} wasn't approved",
            body=REJECTION_BODY.format(user=user, track=track),
        )
        for user in administrators
    ]


def queue_claim_mail(session: AsyncSession, user: User, track: Track, *, is_approved: bool) -> UUID:
    body = CLAIM_APPROVAL_BODY if is_approved else CLAIM_REJECTION_BODY
    return queue_mail(
        session,
        recipient=user.email,
        subject=f"Your claim for {track.name}",
        body=body.format(user=user, track=track),
    )
