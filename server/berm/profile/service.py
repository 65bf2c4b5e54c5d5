from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import User
from berm.config import Settings
from berm.errors import UnauthenticatedError
from berm.notices.queries import get_last_notice_read_counts
from berm.profile.schemas import AdministeredTrack, Profile, ProfileUpdate
from berm.ratings.service import count_hidden_authors
from berm.tracks.access import select_administered_ids
from berm.tracks.models import Follow, Track, TrackStatus
from berm.tracks.queries import load_details, load_summaries


async def get_profile(session: AsyncSession, user_id: UUID) -> Profile:
    followed_ids = select(Follow.track_id).where(Follow.user_id == user_id)
    administered_ids = select_administered_ids(user_id)
    statement = select(
        User.__table__,
        func.array(followed_ids.scalar_subquery()).label("followed_track_ids"),
        func.array(administered_ids.scalar_subquery()).label("administered_track_ids"),
    ).where(User.id == user_id)
    row = (await session.execute(statement)).first()
    if row is None:
        raise UnauthenticatedError("The account was deleted.")

    pending_tracks = []
    if row.administered_track_ids:
        pending_tracks = await load_summaries(
            session, Track.id.in_(administered_ids), Track.status == TrackStatus.PENDING
        )
    return Profile(
        **row._asdict(),
        pending_tracks=pending_tracks,
        hidden_author_count=await count_hidden_authors(session, user_id),
    )


async def update_profile(session: AsyncSession, user_id: UUID, changes: ProfileUpdate) -> None:
    values = changes.model_dump(exclude_none=True)
    if "phone" in changes.model_fields_set:
        values["phone"] = changes.phone
    if values:
        await session.execute(update(User).where(User.id == user_id).values(values))


async def list_administered_tracks(
    session: AsyncSession, settings: Settings, user_id: UUID
) -> list[AdministeredTrack]:
    administered_ids = select_administered_ids(user_id)
    tracks = await load_details(session, settings, Track.id.in_(administered_ids))
    rows = await session.execute(
        select(Follow.track_id, func.count())
        .where(Follow.track_id.in_(administered_ids))
        .group_by(Follow.track_id)
    )
    follower_counts = dict(rows.all())
    read_counts = await get_last_notice_read_counts(session, [track.id for track in tracks])
    return [
        AdministeredTrack(
            track=track,
            follower_count=follower_counts.get(track.id, 0),
            last_notice_read_count=read_counts.get(track.id),
        )
        for track in tracks
    ]
