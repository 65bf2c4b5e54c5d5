from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession


async def delete_user_ratings(session: AsyncSession, user_id: UUID) -> None:
    """Delete the user's ratings and recount the affected tracks, under the catalog lock."""


async def count_hidden_authors(session: AsyncSession, user_id: UUID) -> int:
    return 0
