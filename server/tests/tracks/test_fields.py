import pytest

from tests.factories import build_track_body

SATURDAY_MORNING = {"weekday": 6, "opens": "09:00", "closes": "13:00", "closed": False}
SATURDAY_NIGHT = {"weekday": 6, "opens": "20:00", "closes": "01:00", "closed": False}


def build_interval(weekday, opens, closes):
    return {"weekday": weekday, "opens": opens, "closes": closes, "closed": False}


@pytest.fixture
def submit_fields(client, rider):
    async def submit(**fields):
        body = build_track_body(**fields)
        return (await client.post("/tracks", json=body, headers=rider.headers)).json()

    return submit


async def test_missing_weekdays_are_closed(submit_fields):
    track = await submit_fields(hours=[SATURDAY_MORNING])

    assert [row["weekday"] for row in track["hours"] if row["closed"]] == [1, 2, 3, 4, 5, 7]


async def test_hours_are_sorted(submit_fields):
    track = await submit_fields(hours=[SATURDAY_NIGHT, SATURDAY_MORNING])

    assert track["hours"][5:7] == [SATURDAY_MORNING, SATURDAY_NIGHT]


@pytest.mark.parametrize(
    ("hours", "expected_field"),
    [
        ([SATURDAY_MORNING | {"closes": "24:00"}], "hours.0.closes"),
        ([SATURDAY_MORNING | {"closes": None}], "hours.0"),
        ([SATURDAY_MORNING | {"weekday": 8}], "hours.0.weekday"),
        ([build_interval(6, f"1{digit}:00", f"1{digit}:30") for digit in range(4)], "hours"),
        ([SATURDAY_MORNING, {"weekday": 6, "closed": True}], "hours"),
    ],
)
async def test_invalid_hours_are_refused(submit_fields, hours, expected_field):
    error = await submit_fields(hours=hours)

    assert error["fields"] == {expected_field: "invalid"}


@pytest.mark.parametrize(
    "hours",
    [
        pytest.param([SATURDAY_MORNING] * 2, id="duplicate"),
        pytest.param([build_interval(6, "12:59", "18:00"), SATURDAY_MORNING], id="same-day"),
        pytest.param([SATURDAY_NIGHT, build_interval(7, "00:30", "04:00")], id="past-midnight"),
        pytest.param(
            [build_interval(7, "10:00", "10:00"), build_interval(1, "09:00", "13:00")],
            id="sunday-into-monday",
        ),
    ],
)
async def test_overlapping_intervals_are_refused(submit_fields, hours):
    error = await submit_fields(hours=hours)

    assert error["fields"] == {"hours": "invalid"}


async def test_adjacent_intervals_are_accepted(submit_fields):
    hours = [build_interval(weekday, "00:00", "00:00") for weekday in range(1, 8)]

    track = await submit_fields(hours=hours)

    assert track["hours"] == hours


@pytest.mark.parametrize(
    ("phone", "expected_phone"),
    [
        ("(+34) 600 123 456", "(+34) 600 123 456"),
        ("+49 (0)171/123456", "+49 (0)171/123456"),
        pytest.param("\u202a+1 555\u20110100\u202c", "+1 555-0100", id="copied-from-contacts"),
        pytest.param("0171 \N{EN DASH} 123456", "0171 - 123456", id="typographic-dash"),
    ],
)
async def test_phone_is_accepted_as_people_write_it(submit_fields, phone, expected_phone):
    track = await submit_fields(phone=phone)

    assert track["phone"] == expected_phone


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
