"""Fixtures for real processes that reach PostgreSQL and Redis through proxies.

The `client` and `factory` fixtures bypass the proxies, so they work during an outage.
"""

import pytest

from tests.faults.proxy import run_proxy
from tests.support.processes import open_deployment


@pytest.fixture
async def postgres_proxy(environment):
    async with run_proxy(environment["DATABASE_URL"], default_port=5432) as proxy:
        yield proxy


@pytest.fixture
async def redis_proxy(environment):
    async with run_proxy(environment["REDIS_URL"], default_port=6379) as proxy:
        yield proxy


@pytest.fixture
async def deployment(postgres_proxy, redis_proxy, tmp_path):
    variables = {
        "DATABASE_URL": postgres_proxy.url,
        "REDIS_URL": redis_proxy.url,
        # A heartbeat would deliver a notice even if the worker or Redis never recovered.
        "NOTICE_HEARTBEAT_SECONDS": "3600",
    }
    async with open_deployment(variables, tmp_path) as deployment:
        yield deployment


@pytest.fixture
async def api(deployment):
    return await deployment.start_api()
