import pytest

from berm.geocoding.distance import Position, SpatialIndex, compute_distance_km
from berm.geocoding.service import find_localities, find_locality, find_time_zone


def test_distance_matches_the_published_reference():
    distance_km = compute_distance_km(Position(52.205, 0.119), Position(48.857, 2.351))

    assert distance_km == pytest.approx(404.279, abs=0.001)


def test_spatial_index_finds_neighbors_across_the_antimeridian():
    index = SpatialIndex(radius_km=1)
    for lng in (179.995, -179.999, -179.9):
        index.add_item(Position(-16.8, lng))

    neighbors = index.find_neighbors(Position(-16.8, 180))

    assert [neighbor.lng for neighbor in neighbors] == [-179.999, 179.995]


@pytest.mark.usefixtures("gazetteer")
async def test_locality_is_the_nearest_place_in_kilometres_not_degrees(database):
    async with database.read() as session:
        locality = await find_locality(session, 70.0, 23.0)

    assert locality == "Alta"


@pytest.mark.usefixtures("gazetteer")
async def test_position_far_from_any_place_has_no_locality(database):
    positions = [Position(41.4, 2.2), Position(30, -40), Position(48.1, 11.6)]

    async with database.read() as session:
        localities = await find_localities(session, positions)

    assert localities == ["Barcelona", None, "Munich"]


@pytest.mark.parametrize(
    ("lat", "lng", "expected_zone"),
    [(41.4, 2.2, "Europe/Madrid"), (28.1, -15.5, "Atlantic/Canary"), (0, -30, "Etc/GMT+2")],
)
def test_time_zone_follows_the_position(lat, lng, expected_zone):
    assert find_time_zone(lat, lng) == expected_zone
