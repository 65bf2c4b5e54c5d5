import pytest

from berm.geocoding.gazetteer import replace_gazetteer
from berm.geocoding.geonames import GazetteerEntry

ENTRIES = [
    GazetteerEntry("Munich", "DE", 48.137, 11.575, 1_500_000, ["München", "Мюнхен", "MUC"]),
    GazetteerEntry("Köln", "DE", 50.933, 6.95, 1_024_621, ["Cologne"]),
    GazetteerEntry("Cologne", "IT", 45.579, 9.941, 7032),
    GazetteerEntry("Baia Mare", "RO", 47.657, 23.568, 108_759, ["Neustadt"]),
    GazetteerEntry("Neustadt an der Weinstraße", "DE", 49.35, 8.139, 53_984, ["Neustadt"]),
    GazetteerEntry("Córdoba", "AR", -31.407, -64.181, 2_106_734),
    GazetteerEntry("Córdoba", "ES", 37.892, -4.773, 325_708),
    GazetteerEntry("Springfield", "US-MO", 37.215, -93.298, 170_188),
    GazetteerEntry("Springfield", "US-IL", 39.802, -89.644, 114_394),
    GazetteerEntry("St. Louis", "US-MO", 38.627, -90.198, 279_695),
    GazetteerEntry("Barcelona", "ES", 41.389, 2.159, 1_686_208),
    GazetteerEntry("Qionghai", "CN", 19.243, 110.464, 528_238, ["BAR"]),
    GazetteerEntry("York", "GB", 53.958, -1.083, 156_135),
    GazetteerEntry("Yorkville", "US-IL", 41.641, -88.447, 200_000),
    GazetteerEntry("Łódź", "PL", 51.771, 19.474, 639_890),
    GazetteerEntry("Pont-d'Ouilly", "FR", 48.875, -0.407, 0),
    GazetteerEntry("Alta", "NO", 70.0, 23.5, 15_000),
    GazetteerEntry("Rafsbotn", "NO", 70.2, 23.0, 500),
]


@pytest.fixture
def load_entries(database):
    async def load_entries(entries):
        async with database.begin() as session:
            await replace_gazetteer(session, entries)

    return load_entries


@pytest.fixture
async def gazetteer(load_entries):
    await load_entries(ENTRIES)
