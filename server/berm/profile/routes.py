from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth import service as auth_service
from berm.auth import sign_ins
from berm.auth.dependencies import ClientAddress, CurrentCaller
from berm.auth.schemas import LoginRequest, RefreshRequest, RegisterRequest, Tokens
from berm.dependencies import AppResources, ReadSession, WriteSession
from berm.profile import deletion, service
from berm.profile.schemas import (
    AccountDeletion,
    AdministeredTrack,
    AuthResponse,
    PasswordChange,
    Profile,
    ProfileUpdate,
    PushTokenUpdate,
)

router = APIRouter(tags=["profile"])


async def build_auth_response(session: AsyncSession, user_id: UUID, tokens: Tokens) -> AuthResponse:
    return AuthResponse(**dict(tokens), user=await service.get_profile(session, user_id))


@router.post("/auth/register", status_code=201)
async def register_user(
    body: RegisterRequest, address: ClientAddress, resources: AppResources, session: ReadSession
) -> AuthResponse:
    user_id, tokens = await auth_service.register_user(resources, body, address)
    return await build_auth_response(session, user_id, tokens)


@router.post("/auth/login")
async def sign_in(
    body: LoginRequest, address: ClientAddress, resources: AppResources, session: ReadSession
) -> AuthResponse:
    user_id, tokens = await auth_service.sign_in_user(resources, body, address)
    return await build_auth_response(session, user_id, tokens)


@router.post("/auth/refresh")
async def refresh_tokens(
    body: RefreshRequest, resources: AppResources, session: WriteSession
) -> AuthResponse:
    user_id, tokens = await sign_ins.rotate_refresh_token(
        session, resources.settings, body.refresh_token
    )
    return await build_auth_response(session, user_id, tokens)


@router.get("/me")
async def get_profile(caller: CurrentCaller, session: ReadSession) -> Profile:
    return await service.get_profile(session, caller.user_id)


@router.patch("/me")
async def update_profile(
    body: ProfileUpdate, caller: CurrentCaller, session: WriteSession
) -> Profile:
    await service.update_profile(session, caller.user_id, body)
    return await service.get_profile(session, caller.user_id)


@router.delete("/me", status_code=204)
async def delete_account(
    body: AccountDeletion, caller: CurrentCaller, resources: AppResources
) -> None:
    await auth_service.confirm_password(resources, caller, body.password, "password")
    await deletion.delete_account(resources, caller.user_id)


@router.post("/me/password", status_code=204)
async def change_password(
    body: PasswordChange, caller: CurrentCaller, resources: AppResources
) -> None:
    await auth_service.change_password(resources, caller, body.current_password, body.new_password)


@router.put("/me/push-token", status_code=204)
async def set_push_token(
    body: PushTokenUpdate, caller: CurrentCaller, session: WriteSession
) -> None:
    await sign_ins.set_push_token(session, caller, body.push_token)


@router.get("/me/tracks")
async def list_administered_tracks(
    caller: CurrentCaller, resources: AppResources, session: ReadSession
) -> list[AdministeredTrack]:
    return await service.list_administered_tracks(session, resources.settings, caller.user_id)
