"""Sequence numbers: milliseconds since the Unix epoch, made strictly increasing.

Unlike a counter, they do not go back when the database is restored from a backup, so the positions
that phones have stored stay valid. They also let one index bound an inbox by its account's age.
"""

from datetime import datetime

from sqlalchemy import BigInteger, ColumnElement, cast, extract, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql import SQLColumnExpression

from berm.notices.models import TrackNotice


def convert_to_sequence(timestamp: SQLColumnExpression[datetime]) -> ColumnElement[int]:
    return cast(func.floor(extract("epoch", timestamp) * 1000), BigInteger)


LATEST_SEQUENCE = (
    select(func.coalesce(func.max(TrackNotice.change_sequence), 0))
    .correlate(None)
    .scalar_subquery()
)
SELECT_LATEST_SEQUENCE = select(LATEST_SEQUENCE)
SELECT_NEXT_SEQUENCE = select(
    func.greatest(LATEST_SEQUENCE + 1, convert_to_sequence(func.clock_timestamp()))
)


async def get_latest_sequence(session: AsyncSession) -> int:
    sequence: int = (await session.execute(SELECT_LATEST_SEQUENCE)).scalar_one()
    return sequence


async def allocate_sequence(session: AsyncSession) -> int:
    """Call it under the catalog lock, so that sequence numbers become visible in order."""
    sequence: int = (await session.execute(SELECT_NEXT_SEQUENCE)).scalar_one()
    return sequence
