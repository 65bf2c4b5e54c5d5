from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession


async def get_last_notice_read_counts(
    session: AsyncSession, track_ids: Collection[UUID]
) -> dict[UUID, int]:
    return {}
