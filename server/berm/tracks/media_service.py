"""Replaces and removes the photo and the video of a track."""

import asyncio
from datetime import UTC, datetime
from typing import Literal
from uuid import UUID

from berm.auth.sign_ins import Caller
from berm.media.storage import delete_media
from berm.resources import Resources
from berm.tracks.access import lock_editable_track
from berm.tracks.catalog import write_catalog_entries


async def replace_media_key(
    resources: Resources,
    caller: Caller,
    track_id: UUID,
    column_name: Literal["photo_key", "video_key"],
    new_key: str | None,
) -> None:
    """Point the track at the stored `new_key`, and delete the files that it no longer uses.

    When the commit fails, its outcome is unknown, so the old and the new files both stay.
    """
    media_directory = resources.settings.media_directory
    async with resources.database.begin() as session:
        try:
            track = await lock_editable_track(session, caller, track_id)
            old_key = getattr(track, column_name)
            setattr(track, column_name, new_key)
            track.updated_at = datetime.now(UTC)
            await write_catalog_entries(session, [track_id])
        except Exception:
            await asyncio.to_thread(delete_media, media_directory, new_key)
            raise
    await asyncio.to_thread(delete_media, media_directory, old_key)
