import json
from importlib.resources import files
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth import password_resets
from berm.auth import service as auth_service
from berm.auth.dependencies import ClientAddress
from berm.auth.schemas import (
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    LoginRequest,
    RandomToken,
    ResetPasswordRequest,
)
from berm.dependencies import AppResources, ReadSession
from berm.errors import UnauthenticatedError
from berm.pages.rendering import Message, PageRoute, render_message, render_page
from berm.profile.deletion import delete_account
from berm.tracks.service import get_published_track

LEGAL_DOCUMENTS = json.loads(files("berm.pages").joinpath("legal.json").read_bytes())

PASSWORD_SAVED = Message(
    "Password changed", "You can now sign in with your new password.", has_app_link=True
)
ACCOUNT_DELETED = Message(
    "Account deleted", "Your account is gone, and you are signed out on all your devices."
)

FormText = Annotated[str, Form()]

router = APIRouter(route_class=PageRoute, include_in_schema=False)


@router.get("/terms")
async def show_terms(request: Request) -> Response:
    return render_page(request, "legal.html", **LEGAL_DOCUMENTS["terms"])


@router.get("/privacy")
async def show_privacy_policy(request: Request) -> Response:
    return render_page(request, "legal.html", **LEGAL_DOCUMENTS["privacy"])


@router.get("/t/{track_id}")
async def show_shared_track(
    request: Request, track_id: UUID, resources: AppResources, session: ReadSession
) -> Response:
    track = await get_published_track(session, resources.settings, track_id)
    public_url = resources.settings.build_public_url("")
    return render_page(request, "track.html", track=track, public_url=public_url)


async def render_reset_form(
    request: Request, session: AsyncSession, token: str, **errors: str
) -> Response:
    return render_page(
        request,
        "reset_password.html",
        status_code=422 if errors else 200,
        token=token,
        email=await password_resets.get_token_email(session, token),
        min_length=MIN_PASSWORD_LENGTH,
        **errors,
    )


@router.get("/reset-password")
async def show_reset_form(request: Request, token: RandomToken, session: ReadSession) -> Response:
    """Leave the token unused, because mail clients prefetch links."""
    return await render_reset_form(request, session, token)


@router.post("/reset-password")
async def submit_reset_form(
    request: Request,
    address: ClientAddress,
    resources: AppResources,
    session: ReadSession,
    token: Annotated[RandomToken, Form()],
    password: FormText = "",
    confirmation: FormText = "",
) -> Response:
    try:
        reset_request = ResetPasswordRequest(token=token, password=password)
    except ValidationError:
        error = f"Use between {MIN_PASSWORD_LENGTH} and {MAX_PASSWORD_LENGTH} characters."
        return await render_reset_form(request, session, token, password_error=error)
    if confirmation != password:
        return await render_reset_form(
            request, session, token, confirmation_error="The passwords don’t match."
        )
    await password_resets.reset_password(resources, reset_request, address)
    return render_message(request, PASSWORD_SAVED)


@router.get("/delete-account")
async def show_deletion_form(request: Request) -> Response:
    return render_page(request, "delete_account.html")


@router.post("/delete-account")
async def submit_deletion_form(
    request: Request,
    address: ClientAddress,
    resources: AppResources,
    email: FormText = "",
    password: FormText = "",
) -> Response:
    try:
        credentials = LoginRequest(email=email, password=password)
        user = await auth_service.verify_credentials(resources, credentials, address)
    except (ValidationError, UnauthenticatedError):
        error = "That email and password don’t match."
        return render_page(request, "delete_account.html", 422, email=email, error=error)
    await delete_account(resources, user.id)
    return render_message(request, ACCOUNT_DELETED)
