"""The common output of the file readers."""

from dataclasses import dataclass, field


class UnreadableFileError(Exception):
    """The file as a whole cannot be imported. The message names the cause."""


@dataclass(frozen=True)
class SourceRecord:
    """The unvalidated text of one CSV row, GeoJSON feature or Overpass element."""

    # Identifies the record in reports: "line 12", "feature 3" or "way/123".
    reference: str
    source_id: str = ""
    name: str = ""
    type: str = ""
    lat: str = ""
    lng: str = ""
    phone: str = ""
    email: str = ""
    website: str = ""


@dataclass(frozen=True)
class RecordMessage:
    reference: str
    text: str


@dataclass
class SourceFile:
    format_name: str
    records: list[SourceRecord] = field(default_factory=list)
    skipped: list[RecordMessage] = field(default_factory=list)
    # OpenStreetMap elements of other sports, and the untagged nodes of ways.
    unrelated_count: int = 0

    @property
    def record_count(self) -> int:
        return len(self.records) + len(self.skipped)
