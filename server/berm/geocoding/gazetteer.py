"""Fills the gazetteer's tables."""

from collections.abc import Callable, Iterable, Sequence
from typing import cast

from psycopg import AsyncConnection
from sqlalchemy import exists, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from berm.geocoding.geonames import GazetteerEntry
from berm.geocoding.labels import build_labels
from berm.geocoding.models import GazetteerName, GazetteerPlace
from berm.geocoding.ranking import compute_name_weights

TABLE_NAMES = f"{GazetteerPlace.__tablename__}, {GazetteerName.__tablename__}"
BATCH_SIZE = 5000


async def is_gazetteer_loaded(session: AsyncSession) -> bool:
    return bool(await session.scalar(select(exists(GazetteerPlace.id))))


async def replace_gazetteer(
    session: AsyncSession,
    entries: Sequence[GazetteerEntry],
    report_progress: Callable[[int], object] = lambda entry_count: None,
) -> None:
    """Replace the gazetteer with `entries`, reporting the size of each batch that is written."""
    labels = build_labels(entries)
    await session.execute(text(f"TRUNCATE {TABLE_NAMES}"))
    for start in range(0, len(entries), BATCH_SIZE):
        batch = list(enumerate(entries[start : start + BATCH_SIZE], start))
        await _copy_rows(
            session,
            GazetteerPlace.__tablename__,
            ("id", "name", "label", "lat", "lng"),
            ((index, entry.name, labels[index], entry.lat, entry.lng) for index, entry in batch),
        )
        await _copy_rows(
            session,
            GazetteerName.__tablename__,
            ("name", "place_id", "area_code", "weight"),
            (
                (name, index, entry.area_code, weight)
                for index, entry in batch
                for name, weight in compute_name_weights(entry).items()
            ),
        )
        report_progress(len(batch))
    await session.execute(text(f"ANALYZE {TABLE_NAMES}"))


async def _copy_rows(
    session: AsyncSession,
    table_name: str,
    column_names: Sequence[str],
    rows: Iterable[Sequence[object]],
) -> None:
    """Write `rows` with PostgreSQL's COPY, which SQLAlchemy leaves to the driver."""
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    statement = f"COPY {table_name} ({', '.join(column_names)}) FROM STDIN"
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            await copy.write_row(row)
