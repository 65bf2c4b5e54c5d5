"""Signed bearer tokens (access and poll), and random tokens (refresh and reset)."""

import hashlib
import secrets
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

import jwt

from berm.config import Settings
from berm.errors import UnauthenticatedError

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


class Audience(StrEnum):
    ACCESS = "access"
    # The background task's read-only credential. It lasts as long as its sign-in.
    POLL = "poll"


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)


def create_bearer_token(settings: Settings, sign_in_id: UUID, audience: Audience) -> str:
    claims: dict[str, Any] = {"sid": str(sign_in_id), "aud": audience}
    if audience is Audience.ACCESS:
        claims["exp"] = datetime.now(UTC) + ACCESS_TOKEN_LIFETIME
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_sign_in_id(settings: Settings, token: str, audiences: Sequence[Audience]) -> UUID:
    try:
        claims = jwt.decode(token, load_signing_key(settings), [ALGORITHM], audience=audiences)
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("The bearer token is invalid or expired.") from None
    return UUID(claims["sid"])


def create_random_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()
