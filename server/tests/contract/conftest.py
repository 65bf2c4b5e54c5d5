import uuid
from dataclasses import dataclass

import pytest

from berm.media.storage import get_media_path, get_thumbnail_path
from berm.moderation.models import ProblemReport, TrackClaim
from berm.notices.models import TrackNotice
from berm.ratings.models import TrackRating

MEDIA_KEY = f"{'a' * 32}.jpg"


@dataclass
class Scenario:
    # The identifier of a track in each state.
    track_ids: dict
    # An existing value for every path parameter. track_id is the published track's.
    path_parameters: dict


@pytest.fixture
async def scenario(factory, settings, track, track_admin):
    """One row of every kind that a route can address."""
    author = await factory.create_account(email="author@example.com")
    tracks = {
        "published": track,
        "pending": await factory.create_track(admin=track_admin, status="pending"),
        "archived": await factory.create_track(admin=track_admin, status="archived"),
        "unclaimed": await factory.create_track(),
    }
    rating = TrackRating(track_id=track.id, user_id=author.id, stars=4)
    report = ProblemReport(track_id=track.id, reporter_id=author.id, reason="wrong_details")
    claim = TrackClaim(
        track_id=tracks["unclaimed"].id, claimant_id=author.id, message="Mine", contact="600 123"
    )
    notice = TrackNotice(
        id=uuid.uuid4(),
        sequence=0,
        change_sequence=0,
        track_id=track.id,
        category="closure",
        title="Closed",
        body="Flooded",
    )
    await factory.insert_rows(rating, report, claim, notice)
    for get_path in (get_media_path, get_thumbnail_path):
        path = get_path(settings.media_directory, MEDIA_KEY)
        path.parent.mkdir(exist_ok=True)
        path.write_bytes(b"photo")

    path_parameters = {
        "track_id": track.id,
        "user_id": track_admin.id,
        "author_id": author.id,
        "rating_id": rating.id,
        "report_id": report.id,
        "claim_id": claim.id,
        "notice_id": notice.id,
        "key": MEDIA_KEY,
    }
    return Scenario(
        track_ids={state: item.id for state, item in tracks.items()},
        path_parameters={name: str(value) for name, value in path_parameters.items()},
    )
