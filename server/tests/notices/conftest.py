import itertools
from datetime import UTC, datetime, timedelta

import pytest

from berm.notices.models import TrackNotice


@pytest.fixture
async def rider(factory):
    """A rider whose account is older than the notices that `insert_notices` backdates."""
    return await factory.create_account(created_at=datetime.now(UTC) - timedelta(days=30))


@pytest.fixture
def insert_notices(factory):
    """A function that stores notices past the limit, and returns their ids, newest first."""
    start_time = datetime.now(UTC)
    offsets = itertools.count()

    def build_notice(track, age):
        sent_at = start_time - age + timedelta(seconds=next(offsets))
        sequence = int(sent_at.timestamp() * 1000)
        return TrackNotice(
            sequence=sequence,
            change_sequence=sequence,
            track_id=track.id,
            category="race",
            title="Night series",
            body="Entries close on Thursday.",
            sent_at=sent_at,
            recipient_count=0,
        )

    async def insert_rows(track, count=1, age=timedelta(hours=1)):
        notices = [build_notice(track, age) for _ in range(count)]
        await factory.insert_rows(*notices)
        return [str(notice.id) for notice in reversed(notices)]

    return insert_rows
