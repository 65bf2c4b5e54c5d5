"""Reads CSV as spreadsheets save it."""

import csv
from collections.abc import Iterator
from io import StringIO
from itertools import islice

from berm.track_import.fields import extract_fields, match_field_names
from berm.track_import.records import RecordMessage, SourceFile, SourceRecord, UnreadableFileError

DELIMITERS = (",", ";", "\t", "|")
MAX_HEADER_LINE_NUMBER = 50
REQUIRED_FIELD_NAMES = {"name", "lat", "lng"}


def read_csv(text: str) -> SourceFile:
    lines = StringIO(text, newline=None).readlines()
    header_index, delimiter = _find_header(lines)
    rows = _read_rows(lines, header_index, delimiter)
    _, header = next(rows)
    source_file = SourceFile("CSV")
    for line_number, cells in rows:
        reference = f"line {line_number}"
        if cells == header or not any(map(str.strip, cells)):
            continue
        if any(map(str.strip, cells[len(header) :])):
            cause = (
                f"the row has {len(cells)} cells and the header has {len(header)}; "
                f"quote values that contain {delimiter!r}"
            )
            source_file.skipped.append(RecordMessage(reference, cause))
        else:
            fields = extract_fields(zip(header, cells, strict=False))
            source_file.records.append(SourceRecord(reference, **fields))
    return source_file


def _find_header(lines: list[str]) -> tuple[int, str]:
    """Return the index and delimiter of the first line that names the required columns."""
    for index, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER)):
        for delimiter in DELIMITERS:
            if match_field_names(line.split(delimiter)) >= REQUIRED_FIELD_NAMES:
                return index, delimiter
    raise UnreadableFileError(
        f"not a JSON object, and no header row of CSV in the first {MAX_HEADER_LINE_NUMBER} lines: "
        "expected the columns name, latitude (or lat) and longitude (or lng, lon, long)"
    )


def _read_rows(
    lines: list[str], start_index: int, delimiter: str
) -> Iterator[tuple[int, list[str]]]:
    """Yield each row from `start_index` with the number of the line on which it starts."""
    # Without `strict`, an unclosed quote would silently absorb all following rows.
    reader = csv.reader(
        lines[start_index:], delimiter=delimiter, skipinitialspace=True, strict=True
    )
    line_number = start_index + 1
    try:
        for cells in reader:
            yield line_number, cells
            line_number = start_index + reader.line_num + 1
    except csv.Error as error:
        raise UnreadableFileError(f"line {line_number}: invalid quoting ({error})") from error
