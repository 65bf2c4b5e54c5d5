"""Argon2 password hashing, off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# OWASP's recommended Argon2id parameters: 19 MiB, two passes, one lane.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)
# One thread per process, so that a burst of sign-ins cannot take the CPU from other requests.
hash_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password-hash")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(hash_executor, password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Compare in the same time whether or not there is a `password_hash`."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        hash_executor, password_context.verify, password, password_hash
    )
