"""Decodes an import file and passes it to the reader for its format."""

import json

import chardet
from pydantic import ValidationError

from berm.track_import.csv_reader import read_csv
from berm.track_import.geojson_reader import read_geojson
from berm.track_import.overpass_reader import read_overpass
from berm.track_import.records import SourceFile, UnreadableFileError

# With all of its encodings as candidates, chardet misreads about one small file in eight.
CANDIDATE_ENCODINGS = (
    *("utf-8", "utf-8-sig", "utf-16"),
    *("cp1250", "cp1251", "cp1252", "cp1253", "cp1254", "cp1257"),
)


def detect_encoding(content: bytes) -> str | None:
    """Return the encoding of `content`, or None if it is not text."""
    return chardet.detect(
        content, include_encodings=CANDIDATE_ENCODINGS, max_bytes=len(content) + 1
    )["encoding"]


def read_source_file(content: bytes, encoding: str | None) -> SourceFile:
    if encoding is None:
        raise UnreadableFileError("not a text file: expected CSV, GeoJSON or Overpass JSON")
    try:
        text = content.decode(encoding).removeprefix("\N{BYTE ORDER MARK}")
    except (LookupError, UnicodeError) as error:
        raise UnreadableFileError(
            f"cannot decode the file as {encoding} ({error}); pass its encoding with --encoding"
        ) from error
    return _read_json(text) if text.lstrip().startswith("{") else read_csv(text)


def _read_json(text: str) -> SourceFile:
    try:
        document = json.loads(text)
        if "elements" in document:
            return read_overpass(document)
        if document.get("type") in ("FeatureCollection", "Feature"):
            return read_geojson(document)
    except json.JSONDecodeError as error:
        raise UnreadableFileError(f"invalid JSON: {error}") from error
    except ValidationError as error:
        first_error = error.errors()[0]
        path = ".".join(map(str, first_error["loc"]))
        raise UnreadableFileError(f"invalid value at {path}: {first_error['msg']}") from error
    raise UnreadableFileError(
        'unknown JSON format: expected a GeoJSON FeatureCollection or Overpass "elements"'
    )
