"""Test data, committed directly to the database."""

import uuid
from dataclasses import dataclass

from berm.auth.models import User
from berm.auth.passwords import password_context
from berm.auth.schemas import Tokens
from berm.auth.sign_ins import create_sign_in
from berm.tracks.catalog import lock_catalog, write_catalog_entries
from berm.tracks.models import Track, TrackAdmin, TrackStatus, TrackType

PASSWORD = "correct horse battery"
PASSWORD_HASH = password_context.hash(PASSWORD)


def build_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


def build_track_body(**overrides):
    """Return a body that both POST /tracks and the first PUT /tracks/{id} accept."""
    body = {"name": "Valle Rojo", "type": "motocross", "lat": 40.66, "lng": -3.77}
    return {"id": str(uuid.uuid4()), "version": 1, **body, **overrides}


@dataclass
class Account:
    """A user who is signed in on one device."""

    id: uuid.UUID
    email: str
    tokens: Tokens

    @property
    def headers(self):
        return build_bearer_headers(self.tokens.access_token)


class Factory:
    def __init__(self, resources):
        self.database = resources.database
        self.settings = resources.settings

    async def insert_rows(self, *rows):
        async with self.database.begin() as session:
            session.add_all(rows)

    async def create_account(self, **columns):
        defaults = {
            "email": f"{uuid.uuid4().hex}@example.com",
            "display_name": "Alex Rider",
            "password_hash": PASSWORD_HASH,
        }
        user = User(**defaults | columns)
        await self.insert_rows(user)
        return await self.sign_in_device(user)

    async def sign_in_device(self, user):
        async with self.database.begin() as session:
            tokens = await create_sign_in(session, self.settings, user.id)
        return Account(user.id, user.email, tokens)

    async def create_track(self, admin=None, **columns):
        defaults = {
            "name": "Valle Rojo",
            "type": TrackType.MOTOCROSS,
            "lat": 40.66,
            "lng": -3.77,
            "time_zone": "Europe/Madrid",
            "status": TrackStatus.PUBLISHED,
        }
        track = Track(**defaults | columns)
        async with self.database.begin() as session:
            await lock_catalog(session)
            session.add(track)
            await session.flush()
            if admin:
                session.add(TrackAdmin(track_id=track.id, user_id=admin.id))
            await write_catalog_entries(session, [track.id])
        return track
