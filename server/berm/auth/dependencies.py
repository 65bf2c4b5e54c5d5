"""Who is calling. None of these dependencies keeps a database connection."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from berm.auth.sign_ins import Caller, authenticate_token
from berm.auth.tokens import Audience, decode_sign_in_id
from berm.dependencies import AppResources
from berm.errors import ForbiddenError

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def get_caller(credentials: BearerCredentials, resources: AppResources) -> Caller:
    return await authenticate_token(resources, credentials.credentials)


async def get_polling_caller(credentials: BearerCredentials, resources: AppResources) -> Caller:
    audiences = (Audience.ACCESS, Audience.POLL)
    return await authenticate_token(resources, credentials.credentials, audiences)


async def get_signed_sign_in_id(credentials: BearerCredentials, resources: AppResources) -> UUID:
    """Verify only the token. The route's own statement must test IS_SIGN_IN_ACTIVE."""
    return decode_sign_in_id(resources.settings, credentials.credentials, [Audience.ACCESS])


SignedSignInId = Annotated[UUID, Depends(get_signed_sign_in_id)]
CurrentCaller = Annotated[Caller, Depends(get_caller)]
PollingCaller = Annotated[Caller, Depends(get_polling_caller)]


async def get_platform_admin(caller: CurrentCaller) -> Caller:
    if not caller.is_platform_admin:
        raise ForbiddenError("This route requires the platform_admin role.")
    return caller


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


PlatformAdmin = Annotated[Caller, Depends(get_platform_admin)]
ClientAddress = Annotated[str, Depends(get_client_address)]
