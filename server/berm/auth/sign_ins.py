"""Sign-ins: their creation, token rotation, authentication and revocation."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import RefreshToken, Role, SignIn, User
from berm.auth.schemas import Tokens
from berm.auth.tokens import (
    Audience,
    create_bearer_token,
    create_random_token,
    decode_sign_in_id,
    hash_token,
)
from berm.config import Settings
from berm.errors import UnauthenticatedError
from berm.resources import Resources

SIGN_IN_IDLE_LIFETIME = timedelta(days=365)

SELECT_CALLER = select(User.id, User.role).join(SignIn).where(SignIn.id == bindparam("sign_in_id"))
IS_SIGN_IN_ACTIVE = exists().where(SignIn.id == bindparam("sign_in_id"))


class SignInEndedError(UnauthenticatedError):
    def __init__(self) -> None:
        super().__init__("The token's sign-in has ended.")


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    sign_in_id: UUID
    role: Role

    @property
    def is_platform_admin(self) -> bool:
        return self.role is Role.PLATFORM_ADMIN


async def authenticate_token(
    resources: Resources, token: str, audiences: Sequence[Audience] = (Audience.ACCESS,)
) -> Caller:
    """Resolve a bearer token in one round trip, and release the connection."""
    sign_in_id = decode_sign_in_id(resources.settings, token, audiences)
    async with resources.database.read() as session:
        row = (await session.execute(SELECT_CALLER, {"sign_in_id": sign_in_id})).first()
    if row is None:
        raise SignInEndedError
    return Caller(user_id=row.id, sign_in_id=sign_in_id, role=row.role)


def issue_tokens(
    session: AsyncSession, settings: Settings, sign_in_id: UUID, predecessor_hash: bytes | None
) -> Tokens:
    refresh_token = create_random_token()
    session.add(
        RefreshToken(
            token_hash=hash_token(refresh_token),
            sign_in_id=sign_in_id,
            predecessor_hash=predecessor_hash,
        )
    )
    return Tokens(
        access_token=create_bearer_token(settings, sign_in_id, Audience.ACCESS),
        refresh_token=refresh_token,
        poll_token=create_bearer_token(settings, sign_in_id, Audience.POLL),
    )


async def create_sign_in(session: AsyncSession, settings: Settings, user_id: UUID) -> Tokens:
    sign_in = SignIn(user_id=user_id)
    session.add(sign_in)
    await session.flush()
    return issue_tokens(session, settings, sign_in.id, predecessor_hash=None)


async def rotate_refresh_token(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> tuple[UUID, Tokens]:
    """Exchange `refresh_token` for new tokens, and return them with the user's identifier.

    A token stays valid until one of its successors is used, so a lost response can be retried.
    """
    token_hash = hash_token(refresh_token)
    sign_in = await session.scalar(
        update(SignIn)
        .where(SignIn.id == RefreshToken.sign_in_id, RefreshToken.token_hash == token_hash)
        .values(refreshed_at=func.now())
        .returning(SignIn)
    )
    if sign_in is None:
        raise UnauthenticatedError("refreshToken is unknown or superseded.")
    await session.execute(
        delete(RefreshToken).where(
            RefreshToken.sign_in_id == sign_in.id,
            RefreshToken.token_hash != token_hash,
            RefreshToken.predecessor_hash.is_distinct_from(token_hash),
        )
    )
    return sign_in.user_id, issue_tokens(session, settings, sign_in.id, token_hash)


async def end_sign_in(session: AsyncSession, refresh_token: str) -> None:
    await session.execute(
        delete(SignIn).where(
            SignIn.id == RefreshToken.sign_in_id,
            RefreshToken.token_hash == hash_token(refresh_token),
        )
    )


async def set_push_token(session: AsyncSession, caller: Caller, push_token: str | None) -> None:
    await session.execute(
        update(SignIn).where(SignIn.id == caller.sign_in_id).values(push_token=push_token)
    )


async def delete_idle_sign_ins(session: AsyncSession) -> None:
    await session.execute(
        delete(SignIn).where(SignIn.refreshed_at < func.now() - SIGN_IN_IDLE_LIFETIME)
    )
