import pytest

from berm.geocoding.geonames import GazetteerEntry

pytestmark = pytest.mark.usefixtures("gazetteer")


async def search_labels(client, query):
    response = await client.get("/geocode", params={"q": query})
    return [place["label"] for place in response.raise_for_status().json()]


async def test_anonymous_search_returns_label_and_position(client):
    response = await client.get("/geocode", params={"q": "Munich"})

    assert response.json() == [{"label": "Munich, Germany", "lat": 48.137, "lng": 11.575}]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("München", "Munich, Germany"),
        ("munchen", "Munich, Germany"),
        ("  MUN ", "Munich, Germany"),
        ("Мюнхен", "Munich, Germany"),
        ("lodz", "Łódź, Poland"),
        ("pont d ouilly", "Pont-d'Ouilly, France"),
        ("Saint Louis", "St. Louis, Missouri, United States"),
        ("Calle Mayor 5, 08001 Barcelona, Spain", "Barcelona, Spain"),
        ("Munich, Bavaria", "Munich, Germany"),
        ("Munich Bavaria", "Munich, Germany"),
        ("Calle Mayor 5 Barcelona", "Barcelona, Spain"),
        ("Hauptstraße 5a 80331 München", "Munich, Germany"),
        ("Munich, France", "Munich, Germany"),
    ],
)
async def test_place_is_found_by_any_spelling(client, query, expected_label):
    labels = await search_labels(client, query)

    assert labels == [expected_label]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("Cordoba, Argentina", "Córdoba, Argentina"),
        ("Cordoba, España", "Córdoba, Spain"),
        ("Cordoba, Spa", "Córdoba, Spain"),
        ("cordoba spain", "Córdoba, Spain"),
        ("Springfield, IL", "Springfield, Illinois, United States"),
        ("Springfield, Illinois, USA", "Springfield, Illinois, United States"),
        ("Springfield, Illinois 62701", "Springfield, Illinois, United States"),
        ("york united kingdom", "York, United Kingdom"),
    ],
)
async def test_country_or_state_narrows_the_results(client, query, expected_label):
    labels = await search_labels(client, query)

    assert labels == [expected_label]


@pytest.mark.parametrize(
    ("query", "expected_labels"),
    [
        ("Cordoba", ["Córdoba, Argentina", "Córdoba, Spain"]),
        ("Cologne", ["Köln, Germany", "Cologne, Italy"]),
        ("Neustadt", ["Neustadt an der Weinstraße, Germany", "Baia Mare, Romania"]),
        ("York", ["York, United Kingdom", "Yorkville, Illinois, United States"]),
    ],
    ids=["population", "translated-name", "historic-name", "exact-before-prefix"],
)
async def test_most_likely_place_comes_first(client, query, expected_labels):
    labels = await search_labels(client, query)

    assert labels == expected_labels


async def test_street_name_is_not_read_as_a_country(client, load_entries):
    await load_entries(
        [GazetteerEntry("Viașu", "RO", 44.6, 23.3), GazetteerEntry("Torino", "IT", 45.1, 7.7)]
    )

    labels = await search_labels(client, "Via Roma 3, Torino")

    assert labels == ["Torino, Italy"]


async def test_name_with_a_number_is_found(client, load_entries):
    await load_entries([GazetteerEntry("25 de Mayo", "AR", -35.4, -60.2, 23_000)])

    labels = await search_labels(client, "25 de Mayo")

    assert labels == ["25 de Mayo, Argentina"]


async def test_airport_code_is_not_a_name(client):
    labels = await search_labels(client, "bar")

    assert labels == ["Barcelona, Spain"]


async def test_short_prefix_finds_the_city_among_many_villages(client, load_entries):
    villages = [GazetteerEntry(f"Saa{index}", "FI", 60, 25, 500) for index in range(300)]
    await load_entries([*villages, GazetteerEntry("São Paulo", "BR", -23.5, -46.6, 12_000_000)])

    labels = await search_labels(client, "sa")

    assert (labels[0], len(labels)) == ("São Paulo, Brazil", 10)


@pytest.mark.parametrize("query", ["", " , ", "%", "_", "\x00", "🏍", "Atlantis", "'; --"])
async def test_query_without_a_match_returns_an_empty_list(client, query):
    labels = await search_labels(client, query)

    assert labels == []


async def test_query_over_the_length_limit_is_refused(client):
    response = await client.get("/geocode", params={"q": "a" * 201})

    assert (response.status_code, response.json()["fields"]) == (422, {"q": "too_long"})
