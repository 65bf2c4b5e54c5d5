import pytest

from berm.geocoding.geonames import read_geonames
from tests.support.commands import run_command

EXPECTED_FIRST_LABELS = {
    "München": "Munich, Germany",
    "Cologne": "Köln, Germany",
    "Neustadt": "Neustadt an der Weinstraße, Germany",
    "Cordoba, Argentina": "Córdoba, Argentina",
    "Springfield, IL": "Springfield, Illinois, United States",
    "Perth, WA": "Perth, Australia",
    "London, ON": "London, Canada",
    "Sydney NSW": "Sydney, Australia",
    "Bruges": "Brugge, Belgium",
}


async def test_bundled_data_ranks_the_likely_place_first(client, load_entries):
    await load_entries(read_geonames(min_population=15_000))

    first_labels = {
        query: (await client.get("/geocode", params={"q": query})).json()[0]["label"]
        for query in EXPECTED_FIRST_LABELS
    }

    assert first_labels == EXPECTED_FIRST_LABELS


@pytest.mark.usefixtures("gazetteer")
async def test_load_command_leaves_a_loaded_gazetteer_alone():
    result = await run_command("load-gazetteer")

    assert (result.exit_code, result.output) == (0, "The gazetteer is already loaded.\n")
