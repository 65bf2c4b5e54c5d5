"""Great-circle distances, and a grid index for radius searches in memory."""

import math
from collections import defaultdict
from itertools import product
from typing import Generic, NamedTuple, Protocol, TypeVar

EARTH_RADIUS_KM = 6371.0

_Vector = tuple[float, float, float]
_NEIGHBOR_OFFSETS = list(product((-1, 0, 1), repeat=3))


class Positioned(Protocol):
    @property
    def lat(self) -> float: ...
    @property
    def lng(self) -> float: ...


class Position(NamedTuple):
    lat: float
    lng: float


ItemT = TypeVar("ItemT", bound=Positioned)


def _compute_vector(position: Positioned) -> _Vector:
    """Return the Cartesian coordinates of `position`, in km from the Earth's centre."""
    lat, lng = math.radians(position.lat), math.radians(position.lng)
    axis_distance = EARTH_RADIUS_KM * math.cos(lat)
    return (
        axis_distance * math.cos(lng),
        axis_distance * math.sin(lng),
        EARTH_RADIUS_KM * math.sin(lat),
    )


def compute_distance_km(origin: Positioned, destination: Positioned) -> float:
    chord_km = math.dist(_compute_vector(origin), _compute_vector(destination))
    return 2 * EARTH_RADIUS_KM * math.asin(min(1, chord_km / (2 * EARTH_RADIUS_KM)))


class SpatialIndex(Generic[ItemT]):
    """Finds the items within `radius_km` of a position.

    The cells are cubes in Cartesian space, so the poles and the antimeridian need no special
    case. Distances are chords, which differ from arcs by under 1 m up to 50 km.
    """

    def __init__(self, radius_km: float) -> None:
        self._radius_km = radius_km
        self._cells: defaultdict[tuple[int, ...], list[tuple[_Vector, ItemT]]] = defaultdict(list)

    def add_item(self, item: ItemT) -> None:
        vector = _compute_vector(item)
        self._cells[self._compute_cell(vector)].append((vector, item))

    def find_neighbors(self, position: Positioned) -> list[ItemT]:
        """Return the items within the radius of `position`, nearest first."""
        origin = _compute_vector(position)
        x, y, z = self._compute_cell(origin)
        matches = [
            (distance_km, item)
            for dx, dy, dz in _NEIGHBOR_OFFSETS
            for vector, item in self._cells.get((x + dx, y + dy, z + dz), ())
            if (distance_km := math.dist(origin, vector)) <= self._radius_km
        ]
        matches.sort(key=lambda match: match[0])
        return [item for _, item in matches]

    def _compute_cell(self, vector: _Vector) -> tuple[int, ...]:
        return tuple(int(coordinate // self._radius_km) for coordinate in vector)
