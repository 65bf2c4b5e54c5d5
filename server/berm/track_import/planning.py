"""Compares a file's venues with the stored tracks, and decides what to create and to update."""

from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from berm.geocoding.distance import SpatialIndex, compute_distance_km
from berm.track_import.candidates import Candidate
from berm.track_import.merging import MERGE_RADIUS_KM, find_same_venue, has_same_name, is_nearby
from berm.track_import.records import RecordMessage
from berm.track_import.report import ImportReport
from berm.tracks.models import TrackSource, TrackStatus, TrackType

# Files round the same position to different numbers of decimals.
MIN_MOVE_KM = 0.001


class StoredTrack(NamedTuple):
    id: UUID
    source_id: str | None
    source: TrackSource | None
    status: TrackStatus
    name: str
    type: TrackType
    lat: float
    lng: float
    phone: str | None
    email: str | None
    website: str | None
    is_protected: bool


@dataclass
class ImportPlan:
    creations: list[Candidate] = field(default_factory=list)
    # The changed column values of each track.
    updates: dict[UUID, dict[str, object]] = field(default_factory=dict)


def plan_import(
    candidates: list[Candidate], tracks: list[StoredTrack], report: ImportReport
) -> ImportPlan:
    tracks_by_source_id = {track.source_id: track for track in tracks}
    index = SpatialIndex[StoredTrack](MERGE_RADIUS_KM)
    for stored_track in tracks:
        index.add_item(stored_track)

    plan = ImportPlan()
    for candidate in candidates:
        identified_track = next(
            filter(None, map(tracks_by_source_id.get, candidate.source_ids)), None
        )
        track = identified_track or find_same_venue(index, candidate)
        if track is None:
            plan.creations.append(candidate)
        elif track.is_protected:
            is_archived = track.status is TrackStatus.ARCHIVED
            cause = f"{track.name!r} is {'archived' if is_archived else 'maintained in the app'}"
            report.protected.append(RecordMessage(candidate.reference, cause))
        elif _is_identifier_collision(candidate, track):
            cause = f"source_id {track.source_id!r} belongs to another track, {track.name!r}"
            report.skipped.append(RecordMessage(candidate.reference, cause))
        elif changes := _compute_changes(candidate, track, can_overwrite=track is identified_track):
            plan.updates.setdefault(track.id, {}).update(changes)
        else:
            report.unchanged_count += 1
    return plan


def _is_identifier_collision(candidate: Candidate, track: StoredTrack) -> bool:
    """Detect two files that both number their rows from 1. OpenStreetMap's ids are global."""
    return not (candidate.source or has_same_name(candidate, track) or is_nearby(candidate, track))


def _compute_changes(
    candidate: Candidate, track: StoredTrack, can_overwrite: bool
) -> dict[str, object]:
    """Return the values that differ. An empty cell never erases a stored value."""
    values: dict[str, object] = {
        "name": candidate.name,
        "type": candidate.type,
        **candidate.contacts,
    }
    changes = {
        name: value
        for name, value in values.items()
        if value not in (None, getattr(track, name))
        and (can_overwrite or getattr(track, name) is None)
    }
    if can_overwrite and compute_distance_km(candidate, track) >= MIN_MOVE_KM:
        changes |= {"lat": candidate.lat, "lng": candidate.lng}
    if changes and candidate.source:
        changes["source"] = candidate.source
    return changes
