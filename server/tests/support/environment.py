"""The addresses of PostgreSQL and Redis, and the settings of a server under test."""

import os
import socket
import uuid
from contextlib import contextmanager

from redis import Redis

POSTGRES_URL = os.environ.get("DATABASE_URL", "postgresql://postgres@localhost:5432/postgres")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379")
PUBLIC_URL = "https://berm.example"


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


@contextmanager
def create_redis_key_prefix():
    """Yield a unique prefix, and delete its keys afterwards."""
    prefix = f"berm-test-{uuid.uuid4().hex}"
    yield prefix
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"*{prefix}*", count=10_000):
            redis.delete(key)


def build_environment(database_url, redis_key_prefix, smtp_url, temporary_directory):
    media_directory = temporary_directory / "media"
    media_directory.mkdir(exist_ok=True)
    return {
        "DATABASE_URL": database_url,
        "DATABASE_POOL_SIZE": "5",
        "REDIS_URL": REDIS_URL,
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "SMTP_URL": smtp_url,
        "PUBLIC_URL": PUBLIC_URL,
        "JWT_SECRET": "a-secret-that-only-the-test-suite-uses",
        "MEDIA_DIRECTORY": str(media_directory),
        "AUTH_RATE_LIMIT": "1000/minute",
    }
