"""What an import did, or would do, with each record."""

from dataclasses import dataclass, field

from berm.track_import.records import RecordMessage


@dataclass
class ImportReport:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    # Records that describe the same venue as another record or track.
    merged: list[RecordMessage] = field(default_factory=list)
    # Records whose track is archived or is maintained in the app.
    protected: list[RecordMessage] = field(default_factory=list)
    skipped: list[RecordMessage] = field(default_factory=list)
    warnings: list[RecordMessage] = field(default_factory=list)
