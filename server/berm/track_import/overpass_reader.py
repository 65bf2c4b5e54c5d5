"""Reads a raw Overpass API answer, from `out center`, `out geom`, `out bb` or `out body; >;`."""

from pydantic import BaseModel

from berm.track_import.geometry import compute_center_fields
from berm.track_import.openstreetmap import extract_tag_fields, find_track_sport
from berm.track_import.records import SourceFile, SourceRecord, UnreadableFileError


class _Point(BaseModel):
    lat: float
    lon: float


class _Bounds(BaseModel):
    minlat: float
    minlon: float
    maxlat: float
    maxlon: float


class _Member(BaseModel):
    type: str
    ref: int


class _Element(BaseModel):
    type: str
    id: int
    tags: dict[str, str] = {}
    lat: float | None = None
    lon: float | None = None
    center: _Point | None = None
    bounds: _Bounds | None = None
    nodes: list[int] = []
    members: list[_Member] = []


class _Answer(BaseModel):
    elements: list[_Element]
    remark: str = ""


def read_overpass(document: object) -> SourceFile:
    answer = _Answer.model_validate(document)
    if "error" in answer.remark:
        raise UnreadableFileError(f"the Overpass answer is incomplete: {answer.remark}")
    elements = {(element.type, element.id): element for element in answer.elements}
    source_file = SourceFile("Overpass JSON")
    for element in answer.elements:
        sport = find_track_sport(element.tags)
        if sport is None:
            source_file.unrelated_count += 1
            continue
        element_id = f"{element.type}/{element.id}"
        fields = extract_tag_fields(element.tags, sport) | {"source_id": element_id}
        fields |= compute_center_fields(_collect_points(element, elements))
        source_file.records.append(SourceRecord(element_id, **fields))
    return source_file


def _collect_points(
    element: _Element, elements: dict[tuple[str, int], _Element]
) -> list[tuple[float, float]]:
    if element.lat is not None and element.lon is not None:
        return [(element.lat, element.lon)]
    if element.center:
        return [(element.center.lat, element.center.lon)]
    if bounds := element.bounds:
        return [(bounds.minlat, bounds.minlon), (bounds.maxlat, bounds.maxlon)]
    child_keys = [("node", node_id) for node_id in element.nodes]
    # Nested relations are left out, because they can form a cycle.
    child_keys += [(child.type, child.ref) for child in element.members if child.type != "relation"]
    return [
        point
        for key in child_keys
        if key in elements
        for point in _collect_points(elements[key], elements)
    ]
