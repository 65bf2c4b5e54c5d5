"""Writes the whole seed."""

from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from berm.ratings.service import recount_ratings
from berm.tracks.catalog import lock_catalog
from berm.tracks.models import Follow
from dev.backend.seed.accounts import create_logins, create_riders
from dev.backend.seed.moderation import fill_moderation_queues
from dev.backend.seed.notices import create_notices
from dev.backend.seed.ratings import build_ratings
from dev.backend.seed.tracks import create_track, read_seed_tracks

FOLLOWED_TRACK_NAMES = ("Valle Rojo", "Pinar Alto")


async def write_seed(session: AsyncSession, media_directory: Path) -> None:
    await lock_catalog(session)
    logins = await create_logins(session)
    riders = await create_riders(session)

    tracks = {}
    for seed, invented_admin in zip(read_seed_tracks(), riders, strict=False):
        admins = {"operator": logins["operator"], "invented": invented_admin, "none": None}
        tracks[seed.name] = await create_track(session, media_directory, seed, admins[seed.admin])
        session.add_all(build_ratings(tracks[seed.name], seed, riders))

    session.add_all(
        Follow(user_id=user.id, track_id=tracks[name].id)
        for name in FOLLOWED_TRACK_NAMES
        for user in (logins["rider"], logins["operator"], *riders[::2])
    )
    await create_notices(session, tracks, list(logins.values()), riders)
    await fill_moderation_queues(session, tracks, riders)
    # This also rewrites the catalog entries, with their closures.
    await recount_ratings(session, [track.id for track in tracks.values()])
