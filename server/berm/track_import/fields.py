"""Maps column headers, GeoJSON properties and OpenStreetMap tags to record fields."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

from berm.geocoding.normalization import normalize_name

# Normalized keys for each field of SourceRecord, in order of preference.
_FIELD_KEYS = {
    "source_id": ("sourceid",),
    "name": ("name", "trackname", "officialname"),
    "type": ("type", "tracktype"),
    "lat": ("latitude", "lat"),
    "lng": ("longitude", "lng", "lon", "long"),
    "phone": ("phone", "telephone", "contactphone", "mobile", "contactmobile"),
    "email": ("email", "contactemail"),
    "website": ("website", "contactwebsite", "url", "web"),
}
# Control characters and lone surrogates, some of which PostgreSQL cannot store.
_UNPRINTABLE_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff]")
# Every row of a file has the same keys.
_normalize_key = lru_cache(normalize_name)


def match_field_names(keys: Iterable[str]) -> set[str]:
    """Return the record fields that `keys` provide."""
    normalized_keys = set(map(normalize_name, keys))
    return {name for name, aliases in _FIELD_KEYS.items() if normalized_keys.intersection(aliases)}


def extract_fields(items: Iterable[tuple[str, object]]) -> dict[str, str]:
    """Return the first non-empty value of each record field in the key-value pairs `items`."""
    values: dict[str, str] = {}
    for key, value in items:
        if isinstance(value, str | int | float) and (text := _clean_text(str(value))):
            values.setdefault(_normalize_key(key), text)
    return {
        name: next((values[alias] for alias in aliases if alias in values), "")
        for name, aliases in _FIELD_KEYS.items()
    }


def _clean_text(text: str) -> str:
    return " ".join(_UNPRINTABLE_PATTERN.sub(" ", unicodedata.normalize("NFC", text)).split())
