"""Password reset links: single-use, expiring, and stored as hashes."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import PasswordReset, User
from berm.auth.passwords import hash_password
from berm.auth.schemas import ResetPasswordRequest
from berm.auth.service import enforce_auth_limit, replace_password_hash
from berm.auth.tokens import create_random_token, hash_token
from berm.errors import ApiError, ErrorCode
from berm.resources import Resources

SEND_RESET_MAIL_JOB = "send_reset_mail"
RESET_TOKEN_LIFETIME = timedelta(hours=1)
# How long the mail for a request is retried.
REQUEST_LIFETIME = timedelta(days=1)


class InvalidResetTokenError(ApiError):
    default_code = ErrorCode.INVALID_RESET_TOKEN

    def __init__(self) -> None:
        super().__init__("token is unknown, used or expired.")


async def create_reset_request(session: AsyncSession, email: str) -> UUID:
    """Record the request without reading `users`, so that its timing reveals nothing."""
    reset = PasswordReset(email=email)
    session.add(reset)
    await session.flush()
    return reset.id


async def issue_reset_token(session: AsyncSession, reset_id: UUID) -> tuple[str, str] | None:
    """Return the email and a new token, or None if the mail was sent or there is no account."""
    is_unsent_request = (PasswordReset.id == reset_id) & PasswordReset.sent_at.is_(None)
    token = create_random_token()
    email = await session.scalar(
        update(PasswordReset)
        .where(is_unsent_request, PasswordReset.email == User.email)
        .values(token_hash=hash_token(token), expires_at=func.now() + RESET_TOKEN_LIFETIME)
        .returning(PasswordReset.email)
    )
    if email is None:
        await session.execute(delete(PasswordReset).where(is_unsent_request))
        return None
    return email, token


async def mark_reset_sent(session: AsyncSession, reset_id: UUID) -> None:
    await session.execute(
        update(PasswordReset).where(PasswordReset.id == reset_id).values(sent_at=func.now())
    )


def select_token_owner(token: str) -> Select[UUID]:
    return (
        select(User.id)
        .join(PasswordReset, PasswordReset.email == User.email)
        .where(PasswordReset.token_hash == hash_token(token), PasswordReset.expires_at > func.now())
    )


async def get_token_email(session: AsyncSession, token: str) -> str:
    email = await session.scalar(select_token_owner(token).with_only_columns(User.email))
    if email is None:
        raise InvalidResetTokenError
    return email


async def reset_password(
    resources: Resources, request: ResetPasswordRequest, client_address: str
) -> None:
    await enforce_auth_limit(resources, "reset", request.token, client_address)
    password_hash = await hash_password(request.password)
    async with resources.database.begin() as session:
        user_id = await session.scalar(select_token_owner(request.token).with_for_update())
        if user_id is None:
            raise InvalidResetTokenError
        await replace_password_hash(session, user_id, password_hash, kept_sign_in_id=None)


async def delete_expired_resets(session: AsyncSession) -> None:
    is_link_expired = PasswordReset.sent_at.is_not(None) & (PasswordReset.expires_at < func.now())
    is_undeliverable = PasswordReset.sent_at.is_(None) & (
        PasswordReset.created_at < func.now() - REQUEST_LIFETIME
    )
    await session.execute(delete(PasswordReset).where(or_(is_link_expired, is_undeliverable)))
