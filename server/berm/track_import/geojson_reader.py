"""Reads a GeoJSON FeatureCollection or a single Feature."""

from collections.abc import Iterator

from pydantic import BaseModel, FiniteFloat, TypeAdapter, ValidationError

from berm.track_import.fields import extract_fields
from berm.track_import.geometry import compute_center_fields
from berm.track_import.openstreetmap import extract_tag_fields, find_track_sport, is_element_id
from berm.track_import.records import RecordMessage, SourceFile, SourceRecord

_POINT_ADAPTER = TypeAdapter(tuple[FiniteFloat, FiniteFloat])


class _Geometry(BaseModel):
    coordinates: list[object] = []
    geometries: list["_Geometry"] = []


class _Feature(BaseModel):
    id: object = None
    properties: dict[str, object] | None = None
    geometry: _Geometry | None = None


class _FeatureCollection(BaseModel):
    features: list[object]


def read_geojson(document: dict[str, object]) -> SourceFile:
    is_collection = document["type"] == "FeatureCollection"
    features = _FeatureCollection.model_validate(document).features if is_collection else [document]
    source_file = SourceFile("GeoJSON")
    for number, feature in enumerate(features, start=1):
        reference = f"feature {number}"
        try:
            fields = _extract_feature_fields(_Feature.model_validate(feature))
        except ValidationError:
            source_file.skipped.append(RecordMessage(reference, "not a valid GeoJSON Feature"))
            continue
        if fields is None:
            source_file.unrelated_count += 1
        else:
            source_file.records.append(SourceRecord(reference, **fields))
    return source_file


def _extract_feature_fields(feature: _Feature) -> dict[str, str] | None:
    """Return the record fields of `feature`, or None if it belongs to another sport."""
    properties = feature.properties or {}
    # Other feature ids are often row numbers, which identify nothing outside their file.
    ids = map(str, (feature.id, properties.get("@id"), properties.get("id")))
    element_id = next(filter(is_element_id, ids), None)
    nested_tags = properties.get("tags")
    tags = nested_tags if isinstance(nested_tags, dict) else properties
    if element_id or tags.get("sport"):
        sport = find_track_sport(tags)
        if sport is None:
            return None
        fields = extract_tag_fields(tags, sport)
        fields["source_id"] = element_id or fields["source_id"]
    else:
        fields = extract_fields(properties.items())
    points = list(_iterate_geometry_points(feature.geometry)) if feature.geometry else []
    return fields | compute_center_fields(points)


def _iterate_geometry_points(geometry: _Geometry) -> Iterator[tuple[float, float]]:
    yield from _iterate_points(geometry.coordinates)
    for child in geometry.geometries:
        yield from _iterate_geometry_points(child)


def _iterate_points(coordinates: object) -> Iterator[tuple[float, float]]:
    """Yield (lat, lng) for each position in the nested lists of `coordinates`."""
    match coordinates:
        case [list(), *_]:
            for child in coordinates:
                yield from _iterate_points(child)
        case [lng, lat, *_]:
            yield _POINT_ADAPTER.validate_python((lat, lng))
