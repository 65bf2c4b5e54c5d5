"""The catalog: ready summaries of the published tracks, which phones download incrementally."""

import json
from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    bindparam,
    delete,
    func,
    literal_column,
    select,
    true,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.sign_ins import IS_SIGN_IN_ACTIVE, SignInEndedError
from berm.cursors import CursorCodec, SequenceNumber
from berm.errors import CursorExpiredError
from berm.tracks.models import CatalogEntry, CatalogState, Track, TrackStatus
from berm.tracks.queries import load_summaries
from berm.tracks.schemas import TrackSummary

PAGE_SIZE = 2000
REBUILD_BATCH_SIZE = 1000


class CatalogPosition(NamedTuple):
    epoch: UUID
    revision: SequenceNumber
    track_id: UUID


cursor_codec = CursorCodec(CatalogPosition)

IS_AFTER_POSITION = tuple_(CatalogEntry.revision, CatalogEntry.track_id) > tuple_(
    bindparam("revision", type_=BigInteger), bindparam("track_id")
)
PAGE_ENTRIES = (
    select(CatalogEntry)
    .where(IS_AFTER_POSITION)
    .order_by(CatalogEntry.revision, CatalogEntry.track_id)
    .limit(bindparam("page_size"))
    .subquery()
)
# Aggregating in PostgreSQL takes half the time of fetching a row for each entry.
PAGE_TOTALS = select(
    func.count().label("entry_count"),
    func.string_agg(PAGE_ENTRIES.c.summary_json, literal_column("','")).label("tracks_json"),
    func.array_agg(PAGE_ENTRIES.c.track_id)
    .filter(PAGE_ENTRIES.c.summary_json.is_(None))
    .label("removed_ids"),
    func.max(PAGE_ENTRIES.c.revision).label("last_revision"),
    func.array_agg(PAGE_ENTRIES.c.track_id)
    .aggregate_order_by(PAGE_ENTRIES.c.revision.desc(), PAGE_ENTRIES.c.track_id.desc())
    .label("descending_ids"),
).subquery()
# One statement, so that the epoch and the entries come from the same snapshot. It also checks
# the sign-in, which halves the round trips of the most frequent request.
SELECT_PAGE = (
    select(
        CatalogState.epoch,
        *PAGE_TOTALS.c["entry_count", "tracks_json", "removed_ids", "last_revision"],
        PAGE_TOTALS.c.descending_ids[1].label("last_track_id"),
    )
    .join_from(CatalogState, PAGE_TOTALS, true())
    .where(IS_SIGN_IN_ACTIVE)
)
COUNT_REMAINING = select(func.count()).where(IS_AFTER_POSITION)


async def lock_catalog(session: AsyncSession) -> None:
    """Take the lock that every write to a track, rating or notice takes first.

    It is held until the commit. That makes revisions visible in order, keeps counts exact and
    rules out deadlock between those writes.
    """
    await session.execute(select(CatalogState.id).with_for_update())


async def write_catalog_entries(
    session: AsyncSession, track_ids: Collection[UUID]
) -> list[TrackSummary]:
    """Record the current state of the tracks, and return the summaries of the published ones.

    Call it under the catalog lock, at the end of each transaction that changes a summary.
    """
    revision = await session.scalar(
        update(CatalogState)
        .values(revision=CatalogState.revision + 1)
        .returning(CatalogState.revision)
    )
    summaries = await load_summaries(
        session, Track.id.in_(track_ids), Track.status == TrackStatus.PUBLISHED
    )
    if summaries:
        upsert = insert(CatalogEntry).values(revision=revision)
        await session.execute(
            upsert.on_conflict_do_update(
                index_elements=[CatalogEntry.track_id],
                set_={"revision": revision, "summary_json": upsert.excluded.summary_json},
                where=CatalogEntry.summary_json.is_distinct_from(upsert.excluded.summary_json),
            ),
            [{"track_id": item.id, "summary_json": item.model_dump_json()} for item in summaries],
        )
    if removed_ids := set(track_ids) - {summary.id for summary in summaries}:
        await session.execute(
            update(CatalogEntry)
            .where(CatalogEntry.track_id.in_(removed_ids), CatalogEntry.summary_json.is_not(None))
            .values(revision=revision, summary_json=None)
        )
    return summaries


async def read_catalog_page(
    session: AsyncSession, sign_in_id: UUID, cursor: str | None, page_size: int = PAGE_SIZE
) -> str:
    """Return the CatalogPage after `cursor` as JSON, without parsing the stored summaries."""
    start = cursor_codec.decode(cursor) if cursor else None
    revision, track_id = (start.revision, start.track_id) if start else (0, UUID(int=0))
    parameters = {
        "revision": revision,
        "track_id": track_id,
        "page_size": page_size,
        "sign_in_id": sign_in_id,
    }
    page = (await session.execute(SELECT_PAGE, parameters)).first()
    if page is None:
        raise SignInEndedError
    if start and start.epoch != page.epoch:
        raise CursorExpiredError("cursor is from an earlier epoch. Synchronize without a cursor.")

    if page.entry_count:
        revision, track_id = page.last_revision, page.last_track_id
    remaining_count = 0
    if page.entry_count == page_size:
        end = {"revision": revision, "track_id": track_id}
        remaining_count = (await session.execute(COUNT_REMAINING, end)).scalar_one()

    tracks_json = page.tracks_json or ""
    other_fields = {
        "removedIds": [str(removed_id) for removed_id in page.removed_ids or ()],
        "cursor": cursor_codec.encode(CatalogPosition(page.epoch, revision, track_id)),
        "hasMore": remaining_count > 0,
        "remainingCount": remaining_count,
    }
    return f'{{"tracks":[{tracks_json}],{json.dumps(other_fields).removeprefix("{")}'


async def rebuild_catalog(session: AsyncSession) -> int:
    """Rewrite every entry under a new epoch, and return the number of published tracks."""
    await session.execute(update(CatalogState).values(epoch=uuid4()))
    await session.execute(delete(CatalogEntry))
    result = await session.scalars(select(Track.id).where(Track.status == TrackStatus.PUBLISHED))
    track_ids = result.all()
    for start in range(0, len(track_ids), REBUILD_BATCH_SIZE):
        await write_catalog_entries(session, track_ids[start : start + REBUILD_BATCH_SIZE])
    return len(track_ids)
