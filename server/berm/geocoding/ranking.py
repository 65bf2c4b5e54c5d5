"""Weights that put the most likely place first.

A name's weight is its place's population, reduced for alternate names: those include
translations ("Cologne" for Köln) and also historic names ("Neustadt" for Baia Mare).
"""

import re

from berm.geocoding.geonames import GazetteerEntry
from berm.geocoding.normalization import normalize_name

# Multiplies the weight of a name that equals the query, over one that only starts with it.
EXACT_MATCH_FACTOR = 100
# GeoNames gives many villages a population of 0.
MIN_WEIGHT = 200
ALTERNATE_NAME_DIVISOR = 5
# Keeps the many translations of a metropolis from filling the results of a short prefix.
MAX_ALTERNATE_NAME_WEIGHT = 200_000

# Airport codes ("BAR") and machine transliterations, which GeoNames writes in lower case.
_IGNORED_NAME_PATTERN = re.compile(r"[A-Z]{3}|[a-z][a-z' -]*")
_SAINT_PATTERN = re.compile(r"^(?:Sainte?|Sankt|Ste?\.?)[ -]")
_SAINT_SPELLINGS = ("Saint ", "Sainte ", "Sankt ", "St ", "Ste ")


def compute_name_weights(entry: GazetteerEntry) -> dict[str, int]:
    """Return the weight of each normalized name under which `entry` can be found."""
    primary_weight = max(entry.population, MIN_WEIGHT)
    alternate_weight = min(primary_weight // ALTERNATE_NAME_DIVISOR, MAX_ALTERNATE_NAME_WEIGHT)
    alternate_names = [
        name for name in entry.alternate_names if not _IGNORED_NAME_PATTERN.fullmatch(name)
    ]
    if _SAINT_PATTERN.match(entry.name):
        alternate_names += [_SAINT_PATTERN.sub(saint, entry.name) for saint in _SAINT_SPELLINGS]
    # "Frankfurt" is as good a name for Frankfurt am Main as the full one.
    short_names = [
        name for name in alternate_names if entry.name.startswith((f"{name} ", f"{name}-"))
    ]

    weights = {normalize_name(name): alternate_weight for name in alternate_names}
    weights |= {normalize_name(name): primary_weight for name in (entry.name, *short_names)}
    weights.pop("", None)
    return weights
