"""Brings the database to the state in which a test starts."""

import asyncio
import os
import shutil
import sys
from pathlib import Path

from sqlalchemy import text

from berm.database import Base
from berm.geocoding.gazetteer import replace_gazetteer
from berm.geocoding.geonames import read_geonames
from berm.geocoding.models import GazetteerName, GazetteerPlace
from berm.tracks.catalog import lock_catalog
from berm.tracks.models import CatalogState
from dev.backend.seed.service import write_seed

KEPT_TABLES = {model.__table__ for model in (CatalogState, GazetteerName, GazetteerPlace)}
LARGE_CITY_POPULATION = 500_000
# Tracks to import on top of the seed, for screenshots of real data.
TRACK_FILE = os.environ.get("TRACK_FILE")


def get_table_names():
    """Return the tables that tests change, each after those that it refers to."""
    return [table.name for table in Base.metadata.sorted_tables if table not in KEPT_TABLES]


def read_test_places():
    if TRACK_FILE:
        return read_geonames()
    return [
        entry
        for entry in read_geonames(15_000)
        if entry.area_code == "ES" or entry.population >= LARGE_CITY_POPULATION
    ]


async def import_track_file(path):
    command = Path(sys.executable).with_name("berm")
    process = await asyncio.create_subprocess_exec(
        command, "import-tracks", path, stdout=asyncio.subprocess.DEVNULL
    )
    if await process.wait() != 0:
        raise RuntimeError(f"berm import-tracks failed for path={path}")


class DataResetter:
    """Writes the seed once, then restores it from a copy of its tables and files."""

    def __init__(self, resources):
        self.database = resources.database
        self.media_directory = resources.settings.media_directory
        self.snapshot_directory = self.media_directory.with_name("snapshot")

    async def load_gazetteer(self):
        async with self.database.begin() as session:
            await replace_gazetteer(session, read_test_places())

    async def clear_tables(self):
        async with self.database.begin() as session:
            await lock_catalog(session)
            for name in reversed(get_table_names()):
                await session.execute(text(f"DELETE FROM {name}"))

    async def load_seed(self):
        if self.snapshot_directory.exists():
            await self._restore_snapshot()
            return
        async with self.database.begin() as session:
            await write_seed(session, self.media_directory)
        if TRACK_FILE:
            await import_track_file(TRACK_FILE)
        await self._save_snapshot()

    async def _save_snapshot(self):
        async with self.database.begin() as session:
            await session.execute(text("CREATE SCHEMA snapshot"))
            for name in get_table_names():
                await session.execute(text(f"CREATE TABLE snapshot.{name} AS TABLE {name}"))
        shutil.copytree(self.media_directory, self.snapshot_directory)

    async def _restore_snapshot(self):
        async with self.database.begin() as session:
            for name in get_table_names():
                await session.execute(
                    text(f"INSERT INTO {name} OVERRIDING SYSTEM VALUE TABLE snapshot.{name}")
                )
        shutil.copytree(self.snapshot_directory, self.media_directory, dirs_exist_ok=True)
