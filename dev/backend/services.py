"""Checks that PostgreSQL and Redis answer: `python -m dev.backend.services`."""

import os

import psycopg
from redis import Redis, RedisError
from sqlalchemy import make_url

TIMEOUT_SECONDS = 3


def connect_to_postgres() -> psycopg.Connection:
    """Connect to the maintenance database of the server at DATABASE_URL."""
    return psycopg.connect(
        os.environ["DATABASE_URL"],
        dbname="postgres",
        autocommit=True,
        connect_timeout=TIMEOUT_SECONDS,
    )


def describe_failure(service_name: str, variable_name: str, error: Exception) -> str:
    address = make_url(os.environ[variable_name]).render_as_string(hide_password=True)
    cause = str(error).splitlines()[0]
    return f"{service_name} is unreachable at {address}. Start it or set {variable_name}.\n{cause}"


def require_services() -> None:
    failures = []
    try:
        connect_to_postgres().close()
    except psycopg.Error as error:
        failures.append(describe_failure("PostgreSQL", "DATABASE_URL", error))
    try:
        with Redis.from_url(os.environ["REDIS_URL"], socket_timeout=TIMEOUT_SECONDS) as redis:
            redis.ping()
    except RedisError as error:
        failures.append(describe_failure("Redis", "REDIS_URL", error))
    if failures:
        raise SystemExit("\n".join(failures))


if __name__ == "__main__":
    require_services()
