"""Merges the records of one file that describe the same venue."""

from typing import Protocol, TypeVar

from berm.geocoding.distance import Positioned, SpatialIndex, compute_distance_km
from berm.geocoding.normalization import normalize_name
from berm.track_import.candidates import Candidate
from berm.track_import.records import RecordMessage
from berm.track_import.report import ImportReport

MERGE_RADIUS_KM = 0.5


class Venue(Positioned, Protocol):
    @property
    def name(self) -> str | None: ...


VenueT = TypeVar("VenueT", bound=Venue)


def has_same_name(first: Venue, second: Venue) -> bool:
    return normalize_name(first.name or "") == normalize_name(second.name or "")


def is_nearby(first: Venue, second: Venue) -> bool:
    return compute_distance_km(first, second) <= MERGE_RADIUS_KM


def find_same_venue(index: SpatialIndex[VenueT], candidate: Candidate) -> VenueT | None:
    """Return the nearest venue of the same name, or of any name for an unnamed `candidate`."""
    for venue in index.find_neighbors(candidate):
        if candidate.name is None or has_same_name(venue, candidate):
            return venue
    return None


def merge_candidates(candidates: list[Candidate], report: ImportReport) -> list[Candidate]:
    """Return one candidate for each venue. The first record wins; later ones fill its gaps."""
    index = SpatialIndex[Candidate](MERGE_RADIUS_KM)
    venues: list[Candidate] = []
    venues_by_source_id: dict[str, Candidate] = {}
    for candidate in sorted(candidates, key=lambda candidate: candidate.name is None):
        source_id = candidate.source_ids[0]
        venue = find_same_venue(index, candidate)
        previous_venue = venues_by_source_id.get(source_id)
        if previous_venue and previous_venue is not venue:
            cause = f"source_id {source_id!r} is already used by {previous_venue.reference}"
            report.skipped.append(RecordMessage(candidate.reference, cause))
            continue
        if venue:
            venue.source_ids.append(source_id)
            venue.type = venue.type or candidate.type
            venue.source = venue.source or candidate.source
            venue.contacts = candidate.contacts | venue.contacts
            report.merged.append(RecordMessage(candidate.reference, f"into {venue.reference}"))
        else:
            index.add_item(candidate)
            venues.append(candidate)
        venues_by_source_id[source_id] = venue or candidate
    return venues
