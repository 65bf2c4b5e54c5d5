"""Creates the tracks of tracks.toml."""

from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Literal

from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import User
from berm.media.storage import store_photo, store_video
from berm.tracks.models import Track, TrackAdmin, TrackStatus
from berm.tracks.schemas import TrackFields
from berm.tracks.service import save_track_fields
from dev.backend.seed.pictures import draw_photo, draw_video
from dev.backend.seed.schedules import SCHEDULES
from dev.backend.seed.tables import read_tables


class SeedTrack(TrackFields):
    # "invented" is an account without a test login. Only administered tracks get a photo.
    admin: Literal["operator", "invented", "none"] = "invented"
    status: TrackStatus = TrackStatus.PUBLISHED
    rejection_reason: str | None = None
    is_orphaned: bool = False
    schedule: str = "unknown"
    palette: str | None = None
    has_video: bool = False
    rating_count: int = 0
    rating_avg: float = 0


def read_seed_tracks() -> list[SeedTrack]:
    seed_tracks = []
    for index, table in enumerate(read_tables("tracks")):
        defaults: dict[str, object] = {"hours": SCHEDULES[table.get("schedule", "unknown")]}
        if table.get("admin") != "none":
            defaults |= {
                "phone": f"+34 555 010 {100 + index}",
                "email": f"track{index + 1}@example.com",
                "website": f"https://example.com/tracks/{index + 1}",
            }
        seed_tracks.append(SeedTrack.model_validate(defaults | table))
    return seed_tracks


async def create_track(
    session: AsyncSession, media_directory: Path, seed: SeedTrack, admin: User | None
) -> Track:
    now = datetime.now(UTC)
    track = Track(status=seed.status, rejection_reason=seed.rejection_reason)
    if seed.is_orphaned:
        track.orphaned_at = now - timedelta(days=2)
    if seed.has_video:
        track.video_key = store_video(media_directory, draw_video(seed.name, seed.type))
    if admin:
        photo = draw_photo(seed.name, seed.type, seed.palette)
        track.photo_key = store_photo(media_directory, photo)
        track.created_by = admin.id
        track.details_confirmed_at = now - timedelta(days=len(seed.name))
    await save_track_fields(session, track, seed)
    if admin:
        session.add(TrackAdmin(track_id=track.id, user_id=admin.id))
    return track
