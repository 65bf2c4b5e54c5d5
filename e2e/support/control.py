"""The HTTP service through which Backend.ts arranges data.

`python -m e2e.support.control PREVIEW_URL` starts it with a server under test, prints the
addresses of both as one JSON line, and stops both when its standard input closes.
"""

import asyncio
import json
import os
import sys
from contextlib import suppress
from tempfile import NamedTemporaryFile
from uuid import UUID, uuid4

import uvicorn
from fastapi import FastAPI
from pydantic import Field

from berm.auth.models import Role, User
from berm.auth.passwords import password_context
from berm.auth.service import find_user_by_email
from berm.auth.sign_ins import create_sign_in
from berm.config import Settings
from berm.resources import open_resources
from berm.schemas import RequestModel
from berm.tracks.catalog import lock_catalog
from berm.tracks.models import Track, TrackAdmin, TrackStatus
from berm.tracks.schemas import TrackFields
from berm.tracks.service import save_track_fields
from dev.backend.mail import get_plain_text
from dev.backend.seed.accounts import LOGINS
from dev.backend.services import require_services

from .data import DataResetter, import_track_file
from .server import delete_redis_keys, run_server
from .sockets import get_socket_url, open_listening_socket

PASSWORD_HASH = password_context.hash(LOGINS["password"])

app = FastAPI()


class ResetRequest(RequestModel):
    is_seeded: bool


class SignInRequest(RequestModel):
    email: str


class ImportRequest(RequestModel):
    csv_text: str


class UserRequest(RequestModel):
    email: str = Field(default_factory=lambda: f"{uuid4().hex[:8]}@example.com")
    display_name: str = "Alex Rider"
    role: Role = Role.RIDER
    notifications_enabled: bool = True


class TrackRequest(TrackFields):
    admin_id: UUID | None = None
    status: TrackStatus = TrackStatus.PUBLISHED


@app.post("/reset")
async def reset_data(request: ResetRequest):
    await app.state.resetter.clear_tables()
    if request.is_seeded:
        await app.state.resetter.load_seed()
    delete_redis_keys(f"{app.state.settings.redis_key_prefix}:limits*")
    app.state.messages.clear()


@app.post("/sign-ins")
async def sign_in_user(request: SignInRequest):
    async with app.state.database.begin() as session:
        user = await find_user_by_email(session, request.email)
        tokens = await create_sign_in(session, app.state.settings, user.id)
    return {
        "id": user.id,
        "email": user.email,
        "displayName": user.display_name,
        "password": LOGINS["password"],
        "tokens": tokens,
    }


@app.post("/users")
async def create_user(request: UserRequest):
    async with app.state.database.begin() as session:
        session.add(User(**request.model_dump(), password_hash=PASSWORD_HASH))
    return await sign_in_user(SignInRequest(email=request.email))


@app.post("/tracks")
async def create_track(request: TrackRequest):
    track = Track(status=request.status, created_by=request.admin_id)
    async with app.state.database.begin() as session:
        await lock_catalog(session)
        await save_track_fields(session, track, request)
        if request.admin_id:
            session.add(TrackAdmin(track_id=track.id, user_id=request.admin_id))
    return {"id": track.id, "name": track.name, "lat": track.lat, "lng": track.lng}


@app.post("/imports")
async def import_tracks(request: ImportRequest):
    with NamedTemporaryFile(suffix=".csv", buffering=0) as file:
        file.write(request.csv_text.encode())
        await import_track_file(file.name)


@app.post("/mail")
async def list_mail():
    return [
        {"to": message["To"], "subject": message["Subject"], "text": get_plain_text(message)}
        for message in app.state.messages
    ]


async def serve_until_input_closes(control_socket):
    app.state.settings = Settings()
    async with open_resources(app.state.settings) as resources:
        app.state.database = resources.database
        app.state.resetter = DataResetter(resources)
        await app.state.resetter.load_gazetteer()

        # A connection that the server closes while idle could race with the next request.
        server = uvicorn.Server(uvicorn.Config(app, log_level="warning", timeout_keep_alive=600))
        asyncio.get_running_loop().add_reader(sys.stdin, setattr, server, "should_exit", True)
        addresses = {
            "apiUrl": os.environ["PUBLIC_URL"],
            "controlUrl": get_socket_url(control_socket),
        }
        print(json.dumps(addresses), flush=True)
        await server.serve([control_socket])


def main(preview_url):
    require_services()
    with run_server(preview_url) as smtp_listener, open_listening_socket() as control_socket:
        app.state.messages = smtp_listener.messages
        asyncio.run(serve_until_input_closes(control_socket))


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        main(sys.argv[1])
