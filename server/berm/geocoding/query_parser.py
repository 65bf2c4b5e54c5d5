"""Parses the text of a place search."""

import re
from dataclasses import dataclass

from berm.geocoding.areas import find_area_codes
from berm.geocoding.normalization import normalize_name

MAX_INTERPRETATION_COUNT = 8
MAX_AREA_WORD_COUNT = 3
# A shorter rest, such as "San" or "Bad", would match many unrelated places.
MIN_SHORTENED_NAME_LENGTH = 4

# A comma, or a word with a digit: a house number or a postcode.
_SEPARATOR_PATTERN = re.compile(r",|\b\w*\d\w*\b")


@dataclass(frozen=True)
class PlaceQuery:
    name_prefix: str
    # Empty for a worldwide search.
    area_codes: frozenset[str] = frozenset()


def parse_place_queries(text: str) -> list[PlaceQuery]:
    """Return the interpretations of `text`, most literal first.

    Handles "Springfield, IL", "Cordoba Argentina", "Munich Bavaria" and addresses such as
    "Calle Mayor 5, 28013 Madrid", of which the gazetteer knows only the town.
    """
    segments = _split_segments(text)
    # A few names have a number: "25 de Mayo".
    literal_name, _, rest = text.partition(",")
    queries = [PlaceQuery(normalize_name(literal_name), _intersect_areas(_split_segments(rest)))]
    for index, segment in enumerate(segments):
        name_prefix = normalize_name(segment)
        queries.append(PlaceQuery(name_prefix, _intersect_areas(segments[index + 1 :])))
        queries.append(PlaceQuery(name_prefix))
        # Before a town, a segment is a street: "Via Roma, Torino" is not in Romania.
        if all(map(find_area_codes, segments[index + 1 :])):
            queries += _split_trailing_area(segment.split())
    if segments:
        queries += _drop_trailing_region(segments[-1].split())
    distinct_queries = dict.fromkeys(query for query in queries if query.name_prefix)
    return list(distinct_queries)[:MAX_INTERPRETATION_COUNT]


def _split_segments(text: str) -> list[str]:
    return [segment for segment in _SEPARATOR_PATTERN.split(text) if normalize_name(segment)]


def _intersect_areas(qualifiers: list[str]) -> frozenset[str]:
    """Return the areas that match all known `qualifiers`; "Bavaria" is unknown, so ignored."""
    matches = [codes for qualifier in qualifiers if (codes := find_area_codes(qualifier))]
    return frozenset.intersection(*matches) if matches else frozenset()


def _split_trailing_area(words: list[str]) -> list[PlaceQuery]:
    return [
        PlaceQuery(normalize_name("".join(words[:split_index])), area_codes)
        for split_index in range(max(1, len(words) - MAX_AREA_WORD_COUNT), len(words))
        if (area_codes := find_area_codes("".join(words[split_index:])))
    ]


def _drop_trailing_region(words: list[str]) -> list[PlaceQuery]:
    """Read the last word as a region that the gazetteer does not know."""
    name_prefix = normalize_name("".join(words[:-1]))
    return [PlaceQuery(name_prefix)] if len(name_prefix) >= MIN_SHORTENED_NAME_LENGTH else []
