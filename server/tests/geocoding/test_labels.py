from berm.geocoding.geonames import GazetteerEntry
from berm.geocoding.labels import build_labels

COBURG = GazetteerEntry("Coburg", "DE", 50.26, 10.96, 41_000)
HAMBURG = GazetteerEntry("Hamburg", "DE", 53.55, 9.99, 1_800_000)


def test_equal_names_are_qualified_by_a_larger_town_nearby():
    homonyms = [
        GazetteerEntry("Neustadt", "DE", 50.33, 11.12, 9000),
        GazetteerEntry("Neustadt", "DE", 53.55, 9.98, 12_000),
    ]

    labels = build_labels([*homonyms, COBURG, HAMBURG])

    assert labels[:2] == ["Neustadt, near Coburg, Germany", "Neustadt, near Hamburg, Germany"]


def test_city_keeps_its_unqualified_label():
    village = GazetteerEntry("Hamburg", "DE", 50.33, 11.12, 600)

    labels = build_labels([HAMBURG, village, COBURG])

    assert labels[:2] == ["Hamburg, Germany", "Hamburg, near Coburg, Germany"]


def test_equal_names_without_a_town_nearby_are_qualified_by_coordinates():
    homonyms = [
        GazetteerEntry("Las Flores", "AR", -36.014, -59.1, 900),
        GazetteerEntry("Las Flores", "AR", -30.32, -69.21, 800),
    ]

    labels = build_labels(homonyms)

    assert labels == [
        "Las Flores, 36.01°S 59.10°W, Argentina",
        "Las Flores, 30.32°S 69.21°W, Argentina",
    ]
