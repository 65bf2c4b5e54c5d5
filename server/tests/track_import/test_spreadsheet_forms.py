"""A CSV file as a spreadsheet saves it gives the same tracks as a clean one."""

import pytest

from berm.track_import.reader import detect_encoding, read_source_file

CLEAN = "name,latitude,longitude\nCircuito Peñón,41.56,-2.25\nMoto Club Città,45.1,9.2\n"
EXPECTED_TRACKS = [("Circuito Peñón", 41.56, -2.25), ("Moto Club Città", 45.1, 9.2)]
SEMICOLONS = CLEAN.replace(",", ";").replace(".", ",")

FORMS = {
    "clean": CLEAN,
    "semicolons-and-decimal-commas": SEMICOLONS,
    "quoted-decimal-commas": '"' + SEMICOLONS.replace(";", '","').replace("\n", '"\n"') + '"',
    "tabs": CLEAN.replace(",", "\t"),
    "spaces-after-commas": CLEAN.replace(",", ", "),
    "separator-line": f"sep=;\n{SEMICOLONS}",
    "utf-8-bom": CLEAN.encode("utf-8-sig"),
    "utf-16": CLEAN.encode("utf-16"),
    "windows-1252": CLEAN.encode("cp1252"),
    "crlf": CLEAN.replace("\n", "\r\n"),
    "cr": CLEAN.replace("\n", "\r"),
    "no-final-newline": CLEAN.rstrip(),
    "header-case": CLEAN.replace("name,latitude,longitude", "NAME,Latitude , LONGITUDE"),
    "lat-lng": CLEAN.replace("latitude,longitude", "lat,lng"),
    "lat-lon": CLEAN.replace("latitude,longitude", "lat,lon"),
    "lat-long": CLEAN.replace("latitude,longitude", "lat,long"),
    "empty-rows": CLEAN.replace("\n", "\n\n,,\n"),
    "empty-columns": CLEAN.replace("\n", ",,\n"),
    "title-above-header": f"Tracks, January 2027;;\n;;\n{SEMICOLONS}",
    "repeated-header": CLEAN.replace("\nMoto", "\nname,latitude,longitude\nMoto"),
    "line-break-in-a-cell": CLEAN.replace("Moto Club Città", '"Moto Club\nCittà"'),
    "typographic-minus": CLEAN.replace("-", "\N{MINUS SIGN}"),
}


@pytest.mark.parametrize("content", FORMS.values(), ids=FORMS)
async def test_form_gives_the_same_tracks(import_file, select_tracks, content):
    result = await import_file(content)

    assert await select_tracks("name", "lat", "lng") == EXPECTED_TRACKS
    assert "0 skipped" in result.output


@pytest.mark.parametrize(
    ("encoding", "names"),
    [
        ("cp1252", ["Terrain de la Forêt", "Circuit du Château", "Moto-club de Béziers"]),
        ("cp1252", ["Circuito de Alcañiz", "Motocross Almería", "Circuito La Bañeza"]),
        ("cp1252", ["Crossodromo Città di Faenza", "Pista di Cantù", "Moto Club Forlì"]),
        ("cp1250", ["Tor Głażewo", "Tor motocrossowy Więcbork", "Motocross Gdańsk"]),
        ("cp1250", ["Motokrosová dráha Přerov", "Areál Vranovský žleb", "Trať Holešov"]),
    ],
    ids=["french", "spanish", "italian", "polish", "czech"],
)
def test_windows_encoding_keeps_the_letters(encoding, names):
    content = "".join(["name;lat;lng\r\n", *(f"{name};45;9\r\n" for name in names)]).encode(
        encoding
    )

    source_file = read_source_file(content, detect_encoding(content))

    assert [record.name for record in source_file.records] == names


async def test_detected_encoding_is_printed(import_file):
    result = await import_file(CLEAN.encode("utf-16"))

    assert "encoding: utf-16" in result.output.lower()


async def test_encoding_option_overrides_detection(import_file, select_tracks):
    await import_file(CLEAN.encode("mac_roman"), "--encoding", "mac_roman")

    assert await select_tracks("name", "lat", "lng") == EXPECTED_TRACKS
