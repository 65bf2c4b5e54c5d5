"""Account deletion, for the app and for the web page."""

import asyncio
from uuid import UUID

from sqlalchemy import delete, exists, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.service import delete_user
from berm.media.storage import delete_media
from berm.ratings.service import delete_user_ratings
from berm.resources import Resources
from berm.tracks.access import select_administered_ids
from berm.tracks.catalog import lock_catalog
from berm.tracks.models import Track, TrackAdmin, TrackStatus

NEVER_PUBLISHED_STATUSES = (TrackStatus.PENDING, TrackStatus.REJECTED)


async def release_tracks(session: AsyncSession, user_id: UUID) -> list[str]:
    """Delete or flag the tracks that only this user administers. Return the unused media keys."""
    administered_ids = select_administered_ids(user_id)
    has_other_admin = exists().where(TrackAdmin.track_id == Track.id, TrackAdmin.user_id != user_id)
    is_left_without_admin = Track.id.in_(administered_ids) & ~has_other_admin
    deleted_rows = await session.execute(
        delete(Track)
        .where(is_left_without_admin, Track.status.in_(NEVER_PUBLISHED_STATUSES))
        .returning(Track.photo_key, Track.video_key)
    )
    await session.execute(update(Track).where(is_left_without_admin).values(orphaned_at=func.now()))
    return [key for row in deleted_rows for key in row if key]


async def delete_account(resources: Resources, user_id: UUID) -> None:
    async with resources.database.begin() as session:
        await lock_catalog(session)
        await delete_user_ratings(session, user_id)
        unused_media_keys = await release_tracks(session, user_id)
        await delete_user(session, user_id)
    await asyncio.to_thread(delete_media, resources.settings.media_directory, *unused_media_keys)
