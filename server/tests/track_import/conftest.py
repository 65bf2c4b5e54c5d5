import json

import pytest
from sqlalchemy import select

from berm.geocoding.gazetteer import replace_gazetteer
from berm.geocoding.geonames import GazetteerEntry
from berm.tracks.models import Track
from tests.support.commands import run_command


@pytest.fixture
async def import_file(database, tmp_path):
    """Run `berm import-tracks` on text, bytes or a JSON document."""
    async with database.begin() as session:
        await replace_gazetteer(session, [GazetteerEntry("Montmeló", "ES", 41.55, 2.25, 8800)])

    async def import_file(content, *options):
        if isinstance(content, dict):
            content = json.dumps(content)
        path = tmp_path / "tracks"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return await run_command("import-tracks", str(path), *options)

    return import_file


@pytest.fixture
def select_tracks(database):
    """Return the given columns of every track, ordered by name and latitude."""

    async def select_tracks(*column_names):
        columns = (getattr(Track, name) for name in column_names)
        async with database.read() as session:
            rows = await session.execute(select(*columns).order_by(Track.name, Track.lat))
            return [tuple(row) if len(row) > 1 else row[0] for row in rows]

    return select_tracks
