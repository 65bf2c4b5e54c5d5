"""Plans an import against the database, and writes it in batches."""

from collections.abc import Callable
from typing import cast
from uuid import UUID

from sqlalchemy import exists, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from berm.database import Database
from berm.geocoding.service import find_localities, find_locality, find_time_zone
from berm.track_import.candidates import Candidate, parse_candidates
from berm.track_import.merging import merge_candidates
from berm.track_import.planning import ImportPlan, StoredTrack, plan_import
from berm.track_import.records import SourceFile
from berm.track_import.report import ImportReport
from berm.tracks.catalog import lock_catalog, write_catalog_entries
from berm.tracks.models import Track, TrackAdmin, TrackStatus, TrackType
from berm.tracks.schemas import MAX_NAME_LENGTH

# Each batch holds the catalog lock, which ratings and notices wait for.
BATCH_SIZE = 250

TYPE_LABELS = {
    TrackType.MOTOCROSS: "Motocross",
    TrackType.SUPERCROSS: "Supercross",
    TrackType.ENDURO: "Enduro",
    TrackType.CHILDRENS: "Children's track",
    TrackType.FLAT_TRACK: "Flat track",
}

# An import leaves `version` at 1, so a higher one means that somebody edited the track.
IS_PROTECTED = or_(
    Track.status != TrackStatus.PUBLISHED,
    Track.version > 1,
    Track.details_confirmed_at.is_not(None),
    exists().where(TrackAdmin.track_id == Track.id),
)
SELECT_STORED_TRACKS = select(
    *(getattr(Track, name) for name in StoredTrack._fields if name != "is_protected"), IS_PROTECTED
).where(Track.status != TrackStatus.REJECTED)


async def prepare_import(
    database: Database, source_file: SourceFile
) -> tuple[ImportPlan, ImportReport]:
    """Decide what each record does, without writing anything."""
    report = ImportReport(skipped=list(source_file.skipped))
    candidates = merge_candidates(parse_candidates(source_file.records, report), report)
    async with database.read() as session:
        tracks = list(map(StoredTrack._make, await session.execute(SELECT_STORED_TRACKS)))
    plan = plan_import(candidates, tracks, report)
    report.created_count, report.updated_count = len(plan.creations), len(plan.updates)
    return plan, report


async def apply_import(
    database: Database,
    plan: ImportPlan,
    report_progress: Callable[[int], object] = lambda track_count: None,
) -> None:
    """Write `plan`, reporting the size of each batch. A rerun completes an interrupted import."""
    for start in range(0, len(plan.creations), BATCH_SIZE):
        candidates = plan.creations[start : start + BATCH_SIZE]
        async with database.begin() as session:
            await _create_tracks(session, candidates)
        report_progress(len(candidates))
    track_ids = list(plan.updates)
    for start in range(0, len(track_ids), BATCH_SIZE):
        updates = {key: plan.updates[key] for key in track_ids[start : start + BATCH_SIZE]}
        async with database.begin() as session:
            await _update_tracks(session, updates)
        report_progress(len(updates))


async def _create_tracks(session: AsyncSession, candidates: list[Candidate]) -> None:
    localities = await find_localities(session, candidates)
    rows = list(map(_build_track_row, candidates, localities))
    await lock_catalog(session)
    track_ids = await session.scalars(
        insert(Track)
        .on_conflict_do_nothing(index_elements=[Track.source_id])
        .returning(Track.id)
        .execution_options(render_nulls=True),
        rows,
    )
    await write_catalog_entries(session, track_ids.all())


def _build_track_row(candidate: Candidate, locality: str | None) -> dict[str, object]:
    track_type = candidate.type or TrackType.MOTOCROSS
    location = locality or f"{candidate.lat:.2f}, {candidate.lng:.2f}"
    return {
        "name": candidate.name or f"{TYPE_LABELS[track_type]} {location}"[:MAX_NAME_LENGTH],
        "type": track_type,
        "lat": candidate.lat,
        "lng": candidate.lng,
        "locality": locality,
        "time_zone": find_time_zone(candidate.lat, candidate.lng),
        "status": TrackStatus.PUBLISHED,
        "source": candidate.source,
        "source_id": candidate.source_ids[0],
        **{name: candidate.contacts.get(name) for name in ("phone", "email", "website")},
    }


async def _update_tracks(session: AsyncSession, updates: dict[UUID, dict[str, object]]) -> None:
    await lock_catalog(session)
    for track_id, changes in updates.items():
        # The track may have been claimed or archived since the plan was made.
        statement = update(Track).where(Track.id == track_id, ~IS_PROTECTED)
        if "lat" in changes:
            lat, lng = cast(float, changes["lat"]), cast(float, changes["lng"])
            statement = statement.values(
                locality=await find_locality(session, lat, lng), time_zone=find_time_zone(lat, lng)
            )
        await session.execute(
            statement.values(**changes, updated_at=func.now()),
            execution_options={"synchronize_session": False},
        )
    await write_catalog_entries(session, updates.keys())
