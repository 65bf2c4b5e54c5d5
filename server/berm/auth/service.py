"""Accounts and their passwords.

The functions that hash a password open their own sessions, so that no connection is held meanwhile.
"""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import PasswordReset, Role, SignIn, User
from berm.auth.passwords import hash_password, verify_password
from berm.auth.schemas import LoginRequest, RegisterRequest, Tokens
from berm.auth.sign_ins import Caller, create_sign_in
from berm.errors import (
    ConflictError,
    ErrorCode,
    FieldErrorCode,
    InvalidInputError,
    UnauthenticatedError,
)
from berm.mail.service import delete_queued_mails
from berm.resources import Resources

# Riders at a track often share one network address.
ADDRESS_LIMIT_MULTIPLIER = 10


async def enforce_address_limit(resources: Resources, action: str, client_address: str) -> None:
    limit = resources.settings.auth_rate_limit
    await resources.rate_limiter.enforce_limit(
        limit, f"{action} by address", client_address, multiplier=ADDRESS_LIMIT_MULTIPLIER
    )


async def enforce_subject_limit(resources: Resources, action: str, subject: object) -> None:
    await resources.rate_limiter.enforce_limit(resources.settings.auth_rate_limit, action, subject)


async def enforce_auth_limit(
    resources: Resources, action: str, subject: str, client_address: str
) -> None:
    await enforce_address_limit(resources, action, client_address)
    await enforce_subject_limit(resources, action, subject)


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email.strip().lower()))


async def register_user(
    resources: Resources, request: RegisterRequest, client_address: str
) -> tuple[UUID, Tokens]:
    await enforce_auth_limit(resources, "registration", request.email, client_address)
    password_hash = await hash_password(request.password)
    async with resources.database.begin() as session:
        user_id = await session.scalar(
            insert(User)
            .values(
                email=request.email, display_name=request.display_name, password_hash=password_hash
            )
            .on_conflict_do_nothing()
            .returning(User.id)
        )
        if user_id is None:
            raise ConflictError(
                "email already has an account.", fields={"email": FieldErrorCode.EMAIL_TAKEN}
            )
        return user_id, await create_sign_in(session, resources.settings, user_id)


def create_credentials_error() -> UnauthenticatedError:
    return UnauthenticatedError("email or password is wrong.", code=ErrorCode.INVALID_CREDENTIALS)


async def verify_credentials(
    resources: Resources, request: LoginRequest, client_address: str
) -> User:
    await enforce_auth_limit(resources, "sign-in", request.email, client_address)
    async with resources.database.read() as session:
        user = await find_user_by_email(session, request.email)
    is_valid = await verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise create_credentials_error()
    return user


async def sign_in_user(
    resources: Resources, request: LoginRequest, client_address: str
) -> tuple[UUID, Tokens]:
    user = await verify_credentials(resources, request, client_address)
    async with resources.database.begin() as session:
        # A password change since the verification must not leave this device signed in.
        current_hash = await session.scalar(
            select(User.password_hash).where(User.id == user.id).with_for_update(read=True)
        )
        if current_hash != user.password_hash:
            raise create_credentials_error()
        return user.id, await create_sign_in(session, resources.settings, user.id)


async def confirm_password(resources: Resources, caller: Caller, password: str, field: str) -> None:
    """Raise an error on `field` unless `password` is the caller's."""
    await enforce_subject_limit(resources, "password confirmation", caller.user_id)
    async with resources.database.read() as session:
        password_hash = await session.scalar(
            select(User.password_hash).where(User.id == caller.user_id)
        )
    if not await verify_password(password, password_hash):
        raise InvalidInputError(f"{field} is wrong.", fields={field: FieldErrorCode.WRONG_PASSWORD})


async def replace_password_hash(
    session: AsyncSession, user_id: UUID, password_hash: str, kept_sign_in_id: UUID | None
) -> None:
    """Store `password_hash`, and revoke the reset links and the other sign-ins."""
    email = await session.scalar(
        update(User)
        .where(User.id == user_id)
        .values(password_hash=password_hash)
        .returning(User.email)
    )
    await session.execute(delete(PasswordReset).where(PasswordReset.email == email))
    await session.execute(
        delete(SignIn).where(SignIn.user_id == user_id, SignIn.id != kept_sign_in_id)
    )


async def change_password(
    resources: Resources, caller: Caller, current_password: str, new_password: str
) -> None:
    await confirm_password(resources, caller, current_password, "currentPassword")
    password_hash = await hash_password(new_password)
    async with resources.database.begin() as session:
        await replace_password_hash(session, caller.user_id, password_hash, caller.sign_in_id)


async def delete_user(session: AsyncSession, user_id: UUID) -> None:
    email = await session.scalar(delete(User).where(User.id == user_id).returning(User.email))
    if email:
        await session.execute(delete(PasswordReset).where(PasswordReset.email == email))
        await delete_queued_mails(session, email)


async def grant_platform_admin(session: AsyncSession, email: str) -> bool:
    """Return whether `email` has an account."""
    user = await find_user_by_email(session, email)
    if user is not None:
        user.role = Role.PLATFORM_ADMIN
    return user is not None
