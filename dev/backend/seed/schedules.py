"""The weekly opening hours that tracks.toml refers to by name."""

from collections.abc import Iterable

from berm.tracks.schemas import OpeningHoursInput


def build_hours(weekdays: Iterable[int], opens: str, closes: str) -> list[OpeningHoursInput]:
    return [OpeningHoursInput(weekday=day, opens=opens, closes=closes) for day in weekdays]


def build_split_hours(weekdays: tuple[int, ...]) -> list[OpeningHoursInput]:
    return build_hours(weekdays, "09:30", "14:00") + build_hours(weekdays, "16:00", "20:00")


SCHEDULES = {
    "unknown": [],
    "daily": build_hours(range(1, 8), "09:00", "18:00"),
    "weekend": build_hours((6, 7), "09:00", "15:00"),
    "long_weekend": build_hours((5,), "15:00", "19:00") + build_hours((6, 7), "09:00", "18:00"),
    "evenings": build_hours((2, 4), "18:00", "22:00") + build_hours((6,), "09:00", "22:00"),
    "late_evenings": build_hours((1, 3, 5, 6), "19:00", "01:00"),
    "split_weekend": build_split_hours((6, 7)),
    "split_week": build_split_hours((3, 4, 5, 6, 7)),
}
