"""Place search, and the locality and time zone of a position."""

import sys
from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession
from tzfpy import get_tz

from berm.geocoding.distance import Position, Positioned, compute_distance_km
from berm.geocoding.queries import SELECT_NEAREST_PLACES, SELECT_PLACES, SELECT_PLACES_IN_AREAS
from berm.geocoding.query_parser import parse_place_queries
from berm.geocoding.schemas import Place

MAX_LOCALITY_DISTANCE_KM = 50


async def search_places(session: AsyncSession, text: str) -> list[Place]:
    """Return the matches of the first interpretation of `text` that has any."""
    for query in parse_place_queries(text):
        result = await session.execute(
            SELECT_PLACES_IN_AREAS if query.area_codes else SELECT_PLACES,
            {
                "prefix": query.name_prefix,
                "prefix_end": query.name_prefix + chr(sys.maxunicode),
                "area_codes": list(query.area_codes),
            },
        )
        if places := [Place(label=label, lat=lat, lng=lng) for label, lat, lng in result]:
            return places
    return []


async def find_localities(
    session: AsyncSession, positions: Sequence[Positioned]
) -> list[str | None]:
    """Return the name of the nearest place to each position, or None where there is none."""
    result = await session.execute(
        SELECT_NEAREST_PLACES,
        {
            "lats": [float(position.lat) for position in positions],
            "lngs": [float(position.lng) for position in positions],
        },
    )
    localities: list[str | None] = [None] * len(positions)
    distances_km: list[float] = [MAX_LOCALITY_DISTANCE_KM] * len(positions)
    for ordinal, name, lat, lng in result:
        index = ordinal - 1
        distance_km = compute_distance_km(positions[index], Position(lat, lng))
        if distance_km < distances_km[index]:
            localities[index], distances_km[index] = name, distance_km
    return localities


async def find_locality(session: AsyncSession, lat: float, lng: float) -> str | None:
    return (await find_localities(session, [Position(lat, lng)]))[0]


def find_time_zone(lat: float, lng: float) -> str:
    """Return the IANA time zone of a position. The boundary data has gaps at the poles."""
    return get_tz(lng, lat) or "Etc/UTC"
