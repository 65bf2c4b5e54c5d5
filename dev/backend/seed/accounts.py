"""The test logins, and the invented riders behind the ratings."""

import json
import secrets
from datetime import UTC, datetime, timedelta
from itertools import product
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from berm.auth.models import Role, User
from berm.auth.passwords import hash_password

LOGINS = json.loads((Path(__file__).parents[2] / "logins.json").read_text(encoding="utf-8"))
FIRST_NAMES = (
    *("Dani", "Lucía", "Pablo", "Irene", "Hugo", "Carla", "Tom", "Sofía"),
    *("Iker", "Elena", "Rubén", "Noa", "Jorge", "Inês", "Marc", "Paula"),
)
INITIALS = "RMSGBLCPTVAFNH"
# An inbox holds only the notices sent since its account was created.
ACCOUNT_AGE = timedelta(days=400)


async def insert_users(session: AsyncSession, names: dict[str, str], password: str) -> list[User]:
    """Create an account for each email address and display name in `names`."""
    password_hash = await hash_password(password)
    created_at = datetime.now(UTC) - ACCOUNT_AGE
    users = [
        User(email=email, display_name=name, password_hash=password_hash, created_at=created_at)
        for email, name in names.items()
    ]
    session.add_all(users)
    await session.flush()
    return users


async def create_logins(session: AsyncSession) -> dict[str, User]:
    """Return the accounts of logins.json by their keys."""
    accounts = LOGINS["accounts"]
    names = {account["email"]: account["displayName"] for account in accounts.values()}
    users = await insert_users(session, names, LOGINS["password"])
    logins = dict(zip(accounts, users, strict=True))
    logins["moderator"].role = Role.PLATFORM_ADMIN
    return logins


async def create_riders(session: AsyncSession) -> list[User]:
    """Create accounts that nobody can sign in to."""
    names = {
        f"rider{index}@example.org": f"{first_name} {initial}."
        for index, (initial, first_name) in enumerate(product(INITIALS, FIRST_NAMES), start=1)
    }
    return await insert_users(session, names, secrets.token_urlsafe())
