from datetime import UTC, date, datetime

import pytest

from berm.tracks.time_zones import compute_offsets


@pytest.mark.parametrize(
    ("zone_name", "expected_offsets"),
    [
        (
            "Europe/Madrid",
            [("2024-12-25 00:00", 60), ("2025-03-30 01:00", 120), ("2025-10-26 01:00", 60)],
        ),
        (
            "Australia/Lord_Howe",
            [("2024-12-25 00:00", 660), ("2025-04-05 15:00", 630), ("2025-10-04 15:30", 660)],
        ),
        ("Asia/Kathmandu", [("2024-12-25 00:00", 345)]),
    ],
)
def test_offsets_change_at_each_transition(zone_name, expected_offsets):
    offsets = compute_offsets(zone_name, date(2025, 1, 1)).offsets

    assert [(item.starts_at, item.offset_minutes) for item in offsets] == [
        (datetime.fromisoformat(text).replace(tzinfo=UTC).timestamp(), minutes)
        for text, minutes in expected_offsets
    ]


async def test_each_zone_in_use_is_listed_once(client, factory, rider):
    await factory.create_track(time_zone="Europe/Madrid")
    await factory.create_track(time_zone="Europe/Madrid")
    await factory.create_track(time_zone="Asia/Tokyo", status="pending")

    response = await client.get("/time-zones", headers=rider.headers)

    assert [zone["timeZone"] for zone in response.json()] == ["Asia/Tokyo", "Europe/Madrid"]
