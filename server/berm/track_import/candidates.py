"""Validates source records with the rules of the track form."""

import re
from dataclasses import dataclass, field

from pydantic import TypeAdapter, ValidationError

from berm.geocoding.normalization import normalize_name
from berm.schemas import Email, PhoneNumber
from berm.track_import.openstreetmap import is_element_id
from berm.track_import.records import RecordMessage, SourceRecord
from berm.track_import.report import ImportReport
from berm.tracks.models import TrackSource, TrackType
from berm.tracks.schemas import MAX_NAME_LENGTH, MIN_NAME_LENGTH, Website

MAX_SOURCE_ID_LENGTH = 200

_CONTACT_ADAPTERS: dict[str, TypeAdapter[str]] = {
    "phone": TypeAdapter(PhoneNumber),
    "email": TypeAdapter(Email),
    "website": TypeAdapter(Website),
}
_TYPES_BY_NORMALIZED_NAME = {normalize_name(member): member for member in TrackType}
_DEGREES_PATTERN = re.compile(r"([+-]?\d+(?:[.,]\d+)?(?:[eE][+-]?\d+)?) ?°?")


class InvalidRecordError(Exception):
    """The record cannot become a track. The message names the field and its value."""


@dataclass
class Candidate:
    """A valid record, together with the records that were merged into it."""

    reference: str
    # The record's own identifier first, then those of the merged records.
    source_ids: list[str]
    name: str | None
    type: TrackType | None
    lat: float
    lng: float
    source: TrackSource | None
    # The valid, non-empty values of phone, email and website.
    contacts: dict[str, str] = field(default_factory=dict)


def parse_candidates(records: list[SourceRecord], report: ImportReport) -> list[Candidate]:
    candidates = []
    for record in records:
        try:
            candidates.append(_parse_candidate(record, report))
        except InvalidRecordError as error:
            report.skipped.append(RecordMessage(record.reference, str(error)))
    return candidates


def _parse_candidate(record: SourceRecord, report: ImportReport) -> Candidate:
    lat = _parse_degrees("latitude", record.lat, limit=90)
    lng = _parse_degrees("longitude", record.lng, limit=180)
    if lat == lng == 0:
        raise InvalidRecordError("position 0, 0 is a placeholder for a missing position")
    if len(record.source_id) > MAX_SOURCE_ID_LENGTH:
        raise InvalidRecordError(f"source_id is longer than {MAX_SOURCE_ID_LENGTH} characters")
    track_type = _parse_type(record.type)
    name = _parse_name(record, report)
    # The derived identifier still finds the track after an operator has renamed or moved it.
    source_id = record.source_id or f"{normalize_name(name or '')}@{lat:.5f},{lng:.5f}"
    return Candidate(
        reference=record.reference,
        source_ids=[source_id],
        name=name,
        type=track_type,
        lat=lat,
        lng=lng,
        source=TrackSource.OPENSTREETMAP if is_element_id(source_id) else None,
        contacts=_parse_contacts(record, report),
    )


def _parse_degrees(field_name: str, text: str, limit: int) -> float:
    if not text:
        raise InvalidRecordError(f"{field_name} is missing")
    match = _DEGREES_PATTERN.fullmatch(text.replace("\N{MINUS SIGN}", "-"))
    if match is None:
        raise InvalidRecordError(f"{field_name} {text!r} is not in decimal degrees, such as 41.56")
    degrees = float(match[1].replace(",", "."))
    if abs(degrees) > limit:
        raise InvalidRecordError(f"{field_name} {text!r} is outside -{limit} to {limit}")
    return degrees


def _parse_type(text: str) -> TrackType | None:
    track_type = _TYPES_BY_NORMALIZED_NAME.get(normalize_name(text))
    if text and track_type is None:
        raise InvalidRecordError(f"type {text!r} is not one of {', '.join(TrackType)}")
    return track_type


def _parse_name(record: SourceRecord, report: ImportReport) -> str | None:
    """Return None for a name that is too short to identify a track, such as "MX" or "P1"."""
    if len(record.name) < MIN_NAME_LENGTH or not normalize_name(record.name):
        return None
    if len(record.name) <= MAX_NAME_LENGTH:
        return record.name
    warning = f"name shortened to {MAX_NAME_LENGTH} characters"
    report.warnings.append(RecordMessage(record.reference, warning))
    return record.name[: MAX_NAME_LENGTH - 1].rstrip() + "…"


def _parse_contacts(record: SourceRecord, report: ImportReport) -> dict[str, str]:
    contacts = {}
    for field_name, adapter in _CONTACT_ADAPTERS.items():
        if text := getattr(record, field_name):
            try:
                contacts[field_name] = adapter.validate_python(text)
            except ValidationError:
                warning = f"{field_name} {text!r} is invalid and was left out"
                report.warnings.append(RecordMessage(record.reference, warning))
    return contacts
