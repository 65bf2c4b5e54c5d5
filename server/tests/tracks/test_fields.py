import pytest

from tests.factories import build_track_body

SATURDAY_MORNING = {"weekday": 6, "opens": "09:00", "closes": "13:00", "closed": False}
SATURDAY_NIGHT = {"weekday": 6, "opens": "20:00", "closes": "01:00", "closed": False}


@pytest.fixture
def submit_fields(client, rider):
    async def submit(**fields):
        body = build_track_body(**fields)
        return (await client.post("/tracks", json=body, headers=rider.headers)).json()

    return submit


async def test_hours_are_sorted_and_missing_weekdays_are_closed(submit_fields):
    track = await submit_fields(hours=[SATURDAY_NIGHT, SATURDAY_MORNING])

    assert [row["weekday"] for row in track["hours"] if row["closed"]] == [1, 2, 3, 4, 5, 7]
    assert track["hours"][5:7] == [SATURDAY_MORNING, SATURDAY_NIGHT]


@pytest.mark.parametrize(
    ("hours", "expected_field"),
    [
        ([SATURDAY_MORNING | {"closes": "24:00"}], "hours.0.closes"),
        ([SATURDAY_MORNING | {"closes": None}], "hours.0"),
        ([SATURDAY_MORNING | {"weekday": 8}], "hours.0.weekday"),
        ([SATURDAY_MORNING] * 4, "hours"),
        ([SATURDAY_MORNING, {"weekday": 6, "closed": True}], "hours"),
    ],
)
async def test_invalid_hours_are_refused(submit_fields, hours, expected_field):
    error = await submit_fields(hours=hours)

    assert error["fields"] == {expected_field: "invalid"}


@pytest.mark.parametrize(
    ("website", "expected_url"),
    [
        ("example.com", "https://example.com/"),
        (" www.example.com:8080/mx ", "https://www.example.com:8080/mx"),
        ("HTTP://example.com", "http://example.com/"),
    ],
)
async def test_website_is_stored_with_a_scheme(submit_fields, website, expected_url):
    track = await submit_fields(website=website)

    assert track["website"] == expected_url


@pytest.mark.parametrize(
    "website", ["javascript:alert(1)", "ftp://example.com", "info@example.com", "our site", "track"]
)
async def test_website_must_be_an_http_url(submit_fields, website):
    error = await submit_fields(website=website)

    assert error["fields"] == {"website": "invalid"}


@pytest.mark.parametrize("field", ["hoursNote", "photographer", "phone", "email", "website"])
async def test_blank_optional_field_is_stored_as_null(submit_fields, field):
    track = await submit_fields(**{field: "  "})

    assert track[field] is None


@pytest.mark.parametrize(("field", "value"), [("lat", 90.1), ("lng", -180.1), ("type", "trial")])
async def test_value_out_of_range_is_refused(submit_fields, field, value):
    error = await submit_fields(**{field: value})

    assert error["fields"] == {field: "invalid"}


@pytest.mark.parametrize(("lat", "lng"), [(90, 180), (-90, -180), (0, 0)])
async def test_extreme_position_gets_a_time_zone_with_offsets(
    client, rider, submit_fields, lat, lng
):
    track = await submit_fields(lat=lat, lng=lng)

    [zone] = (await client.get("/time-zones", headers=rider.headers)).json()
    assert zone["timeZone"] == track["timeZone"]
