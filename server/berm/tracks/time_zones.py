"""UTC offsets for the app, whose JavaScript engine has no reliable time zone data."""

from bisect import bisect_left
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from berm.tracks.models import Track
from berm.tracks.schemas import TimeZoneOffsets, UtcOffset

SECONDS_PER_DAY = 24 * 60 * 60
PAST_DAY_COUNT = 7
FUTURE_DAY_COUNT = 367


def get_offset_minutes(zone: ZoneInfo, timestamp: int) -> int:
    offset = datetime.fromtimestamp(timestamp, zone).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)


def find_transition(zone: ZoneInfo, day_start: int) -> int:
    """Return the first second after `day_start` that has a different offset."""
    initial_offset = get_offset_minutes(zone, day_start)
    seconds = range(day_start, day_start + SECONDS_PER_DAY)
    return day_start + bisect_left(
        seconds, True, key=lambda second: get_offset_minutes(zone, second) != initial_offset
    )


@lru_cache(maxsize=1024)
def compute_offsets(zone_name: str, today: date) -> TimeZoneOffsets:
    zone = ZoneInfo(zone_name)
    midnight = int(datetime.combine(today, time(), UTC).timestamp())
    start = midnight - PAST_DAY_COUNT * SECONDS_PER_DAY
    end = midnight + FUTURE_DAY_COUNT * SECONDS_PER_DAY
    transitions = [
        find_transition(zone, day_start)
        for day_start in range(start, end, SECONDS_PER_DAY)
        if get_offset_minutes(zone, day_start)
        != get_offset_minutes(zone, day_start + SECONDS_PER_DAY)
    ]
    offsets = [
        UtcOffset(starts_at=timestamp, offset_minutes=get_offset_minutes(zone, timestamp))
        for timestamp in [start, *transitions]
    ]
    return TimeZoneOffsets(time_zone=zone_name, offsets=offsets)


async def list_time_zones(session: AsyncSession) -> list[TimeZoneOffsets]:
    zone_names = await session.scalars(select(Track.time_zone).distinct().order_by(Track.time_zone))
    today = datetime.now(UTC).date()
    return [compute_offsets(zone_name, today) for zone_name in zone_names]
