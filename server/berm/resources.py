"""The connections that one API or worker process holds."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from arq import ArqRedis
from redis import RedisError
from redis.asyncio import ConnectionPool

from berm.config import Settings
from berm.database import Database, open_database
from berm.rate_limits import RateLimiter

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class Resources:
    settings: Settings
    database: Database
    redis: ArqRedis
    rate_limiter: RateLimiter

    async def enqueue_job(self, function_name: str, row_id: UUID) -> None:
        """Queue a worker function for a committed row, unless it is already queued or running.

        A Redis failure is only logged, because each job has a periodic sweep that queues it again.
        """
        job_id = f"{self.settings.redis_key_prefix}:{function_name}:{row_id}"
        try:
            await self.redis.enqueue_job(function_name, row_id, _job_id=job_id)
        except RedisError as error:
            logger.warning("Job %s not queued: Redis failed: %s", job_id, error)


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    """Create the pools without connecting, so that a process starts during an outage."""
    redis_pool = ConnectionPool.from_url(
        str(settings.redis_url),
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    redis = ArqRedis(redis_pool, default_queue_name=settings.queue_name)
    try:
        async with open_database(settings) as database:
            yield Resources(settings, database, redis, RateLimiter(settings, redis_pool))
    finally:
        await redis_pool.aclose()
