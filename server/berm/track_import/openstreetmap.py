"""OpenStreetMap's conventions, shared by Overpass answers and their GeoJSON exports."""

import re
from collections.abc import Mapping

from berm.geocoding.normalization import normalize_name
from berm.track_import.fields import extract_fields

TRACK_SPORTS = ("motocross", "supercross", "enduro")

_ELEMENT_ID_PATTERN = re.compile(r"(node|way|relation)/\d+")


def is_element_id(source_id: str) -> bool:
    return _ELEMENT_ID_PATTERN.fullmatch(source_id) is not None


def find_track_sport(tags: Mapping[str, object]) -> str | None:
    """Return the track type in the `sport` tag, or None for other sports and closed tracks."""
    if "yes" in (tags.get("disused"), tags.get("abandoned")):
        return None
    sports = [normalize_name(sport) for sport in re.split("[;,]", str(tags.get("sport", "")))]
    return next((sport for sport in TRACK_SPORTS if sport in sports), None)


def extract_tag_fields(tags: Mapping[str, object], sport: str) -> dict[str, str]:
    fields = extract_fields(tags.items())
    # A contact tag may list several values, separated by semicolons.
    contacts = {name: fields[name].split(";")[0].strip() for name in ("phone", "email", "website")}
    return fields | contacts | {"type": sport}
