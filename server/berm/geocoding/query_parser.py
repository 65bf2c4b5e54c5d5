"""Parses the text of a place search."""

from dataclasses import dataclass

from berm.geocoding.areas import find_area_codes
from berm.geocoding.normalization import normalize_name

MAX_INTERPRETATION_COUNT = 6
MAX_AREA_WORD_COUNT = 3


@dataclass(frozen=True)
class PlaceQuery:
    name_prefix: str
    # Empty for a worldwide search.
    area_codes: frozenset[str] = frozenset()


def parse_place_queries(text: str) -> list[PlaceQuery]:
    """Return the interpretations of `text`, most literal first.

    Handles "Springfield, IL", "Cordoba Argentina" and addresses such as
    "Calle Mayor 5, 28013 Madrid", of which the gazetteer knows only the town.
    """
    segments = [segment for segment in text.split(",") if normalize_name(segment)]
    queries: list[PlaceQuery] = []
    for index, segment in enumerate(segments):
        words = [word for word in segment.split() if not word.isdigit()]
        name_prefix = normalize_name("".join(words))
        queries.append(PlaceQuery(name_prefix, _intersect_areas(segments[index + 1 :])))
        queries.append(PlaceQuery(name_prefix))
        queries += _split_trailing_area(words)
    distinct_queries = dict.fromkeys(query for query in queries if query.name_prefix)
    return list(distinct_queries)[:MAX_INTERPRETATION_COUNT]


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
