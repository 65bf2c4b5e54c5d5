"""A claim and two reports for the moderation queues."""

from datetime import UTC, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import User
from berm.moderation.models import ProblemReport, TrackClaim, TrackReportReason
from berm.ratings.models import TrackRating
from berm.tracks.models import Track


async def fill_moderation_queues(
    session: AsyncSession, tracks: dict[str, Track], riders: list[User]
) -> None:
    claimant, reporter, spammer = riders[-3:]
    yesterday = datetime.now(UTC) - timedelta(days=1)
    spam_rating = TrackRating(
        track_id=tracks["Cañada Honda"].id,
        user_id=spammer.id,
        stars=1,
        comment="Cheap tyres and exhausts!!! Message me for prices.",
    )
    session.add(spam_rating)
    await session.flush()
    session.add_all(
        [
            TrackClaim(
                track_id=tracks["Circuito La Vega"].id,
                claimant_id=claimant.id,
                message="I'm the club's secretary, and would like to add our hours and prices.",
                contact="+34 555 010 270",
                created_at=yesterday,
            ),
            ProblemReport(
                track_id=tracks["La Alcarria MX"].id,
                reporter_id=reporter.id,
                reason=TrackReportReason.WRONG_POSITION,
                message="The entrance is on the north side, 800 m from the pin.",
                created_at=yesterday,
            ),
            ProblemReport(
                track_id=spam_rating.track_id,
                reporter_id=reporter.id,
                rating_id=spam_rating.id,
                message="This is an advert.",
            ),
        ]
    )
