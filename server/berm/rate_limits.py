"""Rate limits that all API processes share through Redis."""

import hashlib
import logging
import math
import time

import limits
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError
from redis.asyncio import ConnectionPool

from berm.config import Settings
from berm.errors import RateLimitedError

logger = logging.getLogger(__name__)


class RateLimiter:
    def __init__(self, settings: Settings, connection_pool: ConnectionPool) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:limits",
            connection_pool=connection_pool,  # type: ignore[arg-type]  # documented, not annotated
        )
        self._strategy = FixedWindowRateLimiter(storage)

    async def enforce_limit(
        self, limit: str, action: str, subject: object, *, multiplier: int = 1
    ) -> None:
        """Count one `action` by `subject`, and raise RateLimitedError past `limit` ("5/day").

        Without Redis, the request passes.
        """
        item = limits.parse(limit)
        item.amount *= multiplier
        # Hashed, so that Redis holds no email or network address.
        subject_hash = hashlib.sha256(str(subject).encode()).hexdigest()
        try:
            if await self._strategy.hit(item, action, subject_hash):
                return
            window = await self._strategy.get_window_stats(item, action, subject_hash)
        except RedisError as error:
            logger.warning("Rate limit for %s not enforced: Redis failed: %s", action, error)
            return
        retry_seconds = max(1, math.ceil(window.reset_time - time.time()))
        raise RateLimitedError(
            f"The limit of {item} for {action} was exceeded.",
            headers={"Retry-After": str(retry_seconds)},
        )
