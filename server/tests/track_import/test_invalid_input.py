import pytest

from tests.support.commands import run_command

HEADER = "name,lat,lng,type,website\n"
VALID_ROW = "Valle Rojo,41.56,2.25,,\n"


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("El Pinar,,2.25", "latitude is missing"),
        ("El Pinar,41.5", "longitude is missing"),
        ("El Pinar,91,2.25", "latitude '91' is outside -90 to 90"),
        ("El Pinar,NaN,2.25", "latitude 'NaN' is not in decimal degrees"),
        ("El Pinar,41.563.788,2.25", "latitude '41.563.788' is not in decimal degrees"),
        ("El Pinar,0,0", "position 0, 0 is a placeholder"),
        ("El Pinar,41,2,karting", "type 'karting' is not one of motocross"),
        ("El Pinar,41,56,2,25,enduro,", "the row has 7 cells and the header has 5"),
    ],
)
async def test_invalid_row_is_reported_with_its_line_and_cause(
    import_file, select_tracks, row, expected_cause
):
    result = await import_file(f"Title\n{HEADER}{VALID_ROW}\n{row}\n")

    assert f"Skipped line 5: {expected_cause}" in result.output
    assert await select_tracks("name") == ["Valle Rojo"]


async def test_invalid_contact_is_left_out_with_a_warning(import_file, select_tracks):
    result = await import_file(f"{HEADER}Valle Rojo,41.56,2.25,,javascript:alert(1)\n")

    assert "Warning line 2: website 'javascript:alert(1)' is invalid" in result.output
    assert await select_tracks("name", "website") == [("Valle Rojo", None)]


async def test_long_name_is_shortened_with_a_warning(import_file, select_tracks):
    result = await import_file(f"{HEADER}{'a' * 81},41.56,2.25\n")

    assert "Warning line 2: name shortened to 80 characters" in result.output
    assert await select_tracks("name") == ["a" * 79 + "…"]


async def test_unprintable_characters_become_spaces(import_file, select_tracks):
    geometry = {"type": "Point", "coordinates": [2.25, 41.56]}

    await import_file(
        {"type": "Feature", "properties": {"name": "Valle\0Rojo\ud800"}, "geometry": geometry}
    )

    assert await select_tracks("name") == ["Valle Rojo"]


@pytest.mark.parametrize(
    ("content", "options", "expected_cause"),
    [
        ("", [], "no header row"),
        ("title,x,y\nValle Rojo,1,2\n", [], "expected the columns name, latitude"),
        (f'{HEADER}{VALID_ROW}"El Pinar,41,2\n{VALID_ROW}', [], "line 3: invalid quoting"),
        (f"{HEADER}El Pinar,,\n", [], "no record is valid"),
        (b"PK\x03\x04" + bytes(200), [], "not a text file"),
        (f"{HEADER}Peñón,41,2".encode("cp1252"), ["--encoding", "utf-8"], "cannot decode"),
        (HEADER + VALID_ROW, ["--encoding", "klingon"], "unknown encoding: klingon"),
        ('{"elements": [', [], "invalid JSON"),
        ({"tracks": []}, [], "unknown JSON format"),
        ({"elements": [{"type": "way"}]}, [], "invalid value at elements.0.id"),
        ({"elements": [], "remark": "runtime error: Query timed out"}, [], "is incomplete"),
    ],
)
async def test_unreadable_file_fails_with_its_cause_and_writes_nothing(
    import_file, select_tracks, content, options, expected_cause
):
    result = await import_file(content, *options)

    assert (result.exit_code, await select_tracks("name")) == (1, [])
    assert expected_cause in result.output


@pytest.mark.usefixtures("environment")
async def test_import_requires_the_gazetteer(tmp_path):
    path = tmp_path / "tracks.csv"
    path.write_text(HEADER + VALID_ROW)

    result = await run_command("import-tracks", str(path))

    assert result.exit_code == 1
    assert "run `berm load-gazetteer` first" in result.output
