from sqlalchemy.ext.asyncio import AsyncSession
from tzfpy import get_tz


async def find_locality(session: AsyncSession, lat: float, lng: float) -> str | None:
    return None


def find_time_zone(lat: float, lng: float) -> str:
    return get_tz(lng, lat)
