import pytest
from sqlalchemy import update

from berm.track_import.reader import read_source_file
from berm.track_import.service import BATCH_SIZE, apply_import, prepare_import
from berm.tracks.models import Track, TrackStatus

HEADER = "source_id,name,lat,lng,website\n"
ROW = "way/1,Valle Rojo,41.56,2.25,\n"
# At this latitude, 0.004° north is 445 m and 0.005° is 556 m.
NEAR_POSITION = "41.564,2.25"
FAR_POSITION = "41.565,2.25"


async def test_imported_track_is_published_with_its_derived_fields(import_file, client, rider):
    await import_file(
        "source_id,name,type,lat,lng,phone,email,website\n"
        "way/1,Valle Rojo,Flat track,41.56,2.25,+34 600 000 000,Info@Valle.es,www.valle.es\n"
    )

    [summary] = (await client.get("/tracks", headers=rider.headers)).json()["tracks"]
    detail = (await client.get(f"/tracks/{summary['id']}", headers=rider.headers)).json()

    expected_fields = {
        "name": "Valle Rojo",
        "type": "flat_track",
        "locality": "Montmeló",
        "timeZone": "Europe/Madrid",
        "phone": "+34 600 000 000",
        "email": "info@valle.es",
        "website": "https://www.valle.es/",
        "source": "openstreetmap",
        "hasAdministrator": False,
    }
    assert {name: detail[name] for name in expected_fields} == expected_fields


async def test_track_from_another_source_has_no_openstreetmap_credit(import_file, select_tracks):
    await import_file(f"{HEADER}17,Valle Rojo,41.56,2.25,\n")

    assert await select_tracks("source") == [None]


async def test_dry_run_reports_and_writes_nothing(import_file, select_tracks):
    result = await import_file(HEADER + ROW, "--dry-run")

    assert "1 created" in result.output
    assert await select_tracks("name") == []


async def test_file_larger_than_a_batch_is_imported_in_full(import_file, select_tracks):
    rows = [f",Track {index},41.56,2.25,\n" for index in range(BATCH_SIZE + 1)]

    await import_file(HEADER + "".join(rows))

    assert len(await select_tracks("name")) == BATCH_SIZE + 1


async def test_second_import_changes_nothing(import_file):
    content = (
        f"{HEADER}{ROW}way/2,Valle Rojo,{NEAR_POSITION},valle.es\n"
        ",El Pinar,41.6,2.3,\n,,41.7,2.3,\n,,41.701,2.3,\n"
    )
    await import_file(content)

    result = await import_file(content)

    assert "0 created, 0 updated, 3 unchanged, 2 merged" in result.output


async def test_source_id_updates_a_renamed_and_moved_track(import_file, select_tracks):
    await import_file(HEADER + ROW)

    await import_file(f"{HEADER}way/1,Vale Vermelho,38.7,-9.1,\n")

    assert await select_tracks("name", "lat", "locality", "time_zone") == [
        ("Vale Vermelho", 38.7, None, "Europe/Lisbon")
    ]


async def test_position_with_more_decimals_is_unchanged(import_file):
    await import_file(HEADER + ROW)

    result = await import_file(f"{HEADER}way/1,Valle Rojo,41.5600004,2.2499996,\n")

    assert "0 updated, 1 unchanged" in result.output


async def test_output_shows_names_for_checking_the_encoding(import_file):
    content = f"{HEADER}{ROW}way/2,Circuit Tàrrega,41.65,1.14,\n".encode("cp1252")

    result = await import_file(content, "--dry-run", "--encoding", "cp1250")

    assert "Names as decoded: Circuit Tŕrrega\n" in result.output


async def test_empty_cell_keeps_the_stored_value(import_file, select_tracks):
    await import_file(f"{HEADER}way/1,Valle Rojo,41.56,2.25,valle.es\n")

    await import_file(f"{HEADER}way/1,,41.56,2.25,\n")

    assert await select_tracks("name", "website") == [("Valle Rojo", "https://valle.es/")]


async def test_match_by_name_and_position_only_fills_gaps(import_file, select_tracks):
    await import_file(HEADER + ROW)

    await import_file(f"{HEADER},VALLE-ROJO,{NEAR_POSITION},valle.es\n")

    assert await select_tracks("name", "lat", "website") == [
        ("Valle Rojo", 41.56, "https://valle.es/")
    ]


@pytest.mark.parametrize(
    ("second_row", "expected_names"),
    [
        (f"way/2,valle rojo,{NEAR_POSITION},", ["Valle Rojo"]),
        (f"way/2,,{NEAR_POSITION},", ["Valle Rojo"]),
        (f"way/2,P1,{NEAR_POSITION},", ["Valle Rojo"]),
        (f"way/2,Valle Rojo,{FAR_POSITION},", ["Valle Rojo", "Valle Rojo"]),
        (f"way/2,El Pinar,{NEAR_POSITION},", ["El Pinar", "Valle Rojo"]),
        (f"way/2,,{FAR_POSITION},", ["Motocross Montmeló", "Valle Rojo"]),
        (f"way/2,MX,{FAR_POSITION},", ["Motocross Montmeló", "Valle Rojo"]),
    ],
)
async def test_rows_merge_within_500_m_when_named_alike_or_unnamed(
    import_file, select_tracks, second_row, expected_names
):
    await import_file(f"{HEADER}{ROW}{second_row}\n")

    assert await select_tracks("name") == expected_names


async def test_unnamed_row_gives_its_contact_to_a_later_named_row(import_file, select_tracks):
    await import_file(f"{HEADER}way/2,,{NEAR_POSITION},valle.es\n{ROW}")

    assert await select_tracks("name", "website") == [("Valle Rojo", "https://valle.es/")]


async def test_unnamed_row_merges_into_a_stored_track(import_file, select_tracks):
    await import_file(HEADER + ROW)

    await import_file(f"{HEADER}way/2,,{NEAR_POSITION},\n")

    assert await select_tracks("name") == ["Valle Rojo"]


async def test_source_id_repeated_for_another_venue_is_skipped(import_file):
    result = await import_file(f"{HEADER}{ROW}way/1,El Pinar,42,3,\n")

    assert "Skipped line 3: source_id 'way/1' is already used by line 2" in result.output


async def test_row_number_of_another_file_does_not_overwrite_a_track(import_file, select_tracks):
    await import_file(f"{HEADER}1,Valle Rojo,41.56,2.25,\n")

    result = await import_file(f"{HEADER}1,El Pinar,42,3,\n")

    assert "source_id '1' belongs to another track" in result.output
    assert await select_tracks("name") == ["Valle Rojo"]


@pytest.mark.parametrize("source_id", ["way/1", None], ids=["by-source-id", "by-name"])
async def test_track_with_an_administrator_is_not_overwritten(
    import_file, select_tracks, factory, track_admin, source_id
):
    await factory.create_track(admin=track_admin, source_id=source_id, lat=41.56, lng=2.25)

    await import_file(f"{HEADER}way/1,Valle Rojo,{NEAR_POSITION},valle.es\n")

    assert await select_tracks("lat", "website") == [(41.56, None)]


async def test_moderator_correction_is_not_overwritten(import_file, select_tracks, factory):
    await factory.create_track(source_id="way/1", name="Corrected", version=2)

    await import_file(HEADER + ROW)

    assert await select_tracks("name") == ["Corrected"]


@pytest.mark.parametrize("row", [ROW, ROW.removeprefix("way/1")], ids=["with-id", "without-id"])
async def test_archived_track_is_not_republished(import_file, select_tracks, database, row):
    await import_file(HEADER + row)
    async with database.begin() as session:
        await session.execute(update(Track).values(status=TrackStatus.ARCHIVED, name="Closed"))

    result = await import_file(HEADER + row)

    assert "Protected line 2: 'Closed' is archived" in result.output
    assert await select_tracks("status") == [TrackStatus.ARCHIVED]


async def test_track_edited_after_planning_is_not_overwritten(import_file, select_tracks, database):
    await import_file(HEADER + ROW)
    source_file = read_source_file(f"{HEADER}way/1,Renamed,41.56,2.25,\n".encode(), "utf-8")
    plan, _ = await prepare_import(database, source_file)
    async with database.begin() as session:
        await session.execute(update(Track).values(version=2))

    await apply_import(database, plan)

    assert await select_tracks("name") == ["Valle Rojo"]
