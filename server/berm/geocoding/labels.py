"""Builds the labels that tell places of the same name apart."""

from collections import Counter, defaultdict
from collections.abc import Sequence

from berm.geocoding.areas import get_area_labels
from berm.geocoding.distance import SpatialIndex
from berm.geocoding.geonames import GazetteerEntry
from berm.geocoding.normalization import normalize_name

TOWN_MIN_POPULATION = 15_000
TOWN_RADIUS_KM = 50
CITY_MIN_POPULATION = 100_000


def build_labels(entries: Sequence[GazetteerEntry]) -> list[str]:
    """Return one label for each of `entries`, in the same order."""
    towns = SpatialIndex[GazetteerEntry](TOWN_RADIUS_KM)
    homonym_indexes: defaultdict[tuple[str, str], list[int]] = defaultdict(list)
    for index, entry in enumerate(entries):
        homonym_indexes[normalize_name(entry.name), entry.area_code].append(index)
        if entry.population >= TOWN_MIN_POPULATION:
            towns.add_item(entry)

    labels = [_format_label(entry) for entry in entries]
    for indexes in homonym_indexes.values():
        if len(indexes) > 1:
            homonym_labels = _build_homonym_labels([entries[index] for index in indexes], towns)
            for index, label in zip(indexes, homonym_labels, strict=True):
                labels[index] = label
    return labels


def _build_homonym_labels(
    homonyms: list[GazetteerEntry], towns: SpatialIndex[GazetteerEntry]
) -> list[str]:
    """Qualify each place by a larger town nearby, and by coordinates if that is still ambiguous.

    The most populous place keeps the unqualified label if it is a city.
    """
    largest = max(homonyms, key=lambda entry: entry.population)
    town_names = [_find_town_name(entry, towns) for entry in homonyms]
    town_name_counts = Counter(town_names)
    labels = []
    for entry, town_name in zip(homonyms, town_names, strict=True):
        qualifiers = []
        if entry is not largest or entry.population < CITY_MIN_POPULATION:
            if town_name:
                qualifiers.append(f"near {town_name}")
            if town_name_counts[town_name] > 1:
                qualifiers.append(_format_coordinates(entry))
        labels.append(_format_label(entry, *qualifiers))
    return labels


def _find_town_name(entry: GazetteerEntry, towns: SpatialIndex[GazetteerEntry]) -> str | None:
    for town in towns.find_neighbors(entry):
        if town.population > entry.population and town.name != entry.name:
            return town.name
    return None


def _format_coordinates(entry: GazetteerEntry) -> str:
    north_or_south = "N" if entry.lat >= 0 else "S"
    east_or_west = "E" if entry.lng >= 0 else "W"
    return f"{abs(entry.lat):.2f}°{north_or_south} {abs(entry.lng):.2f}°{east_or_west}"


def _format_label(entry: GazetteerEntry, *qualifiers: str) -> str:
    return ", ".join((entry.name, *qualifiers, get_area_labels()[entry.area_code]))
