"""Schemathesis sends valid and invalid requests to a real API process."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from berm.openapi import build_document
from tests.support.environment import build_environment, create_redis_key_prefix
from tests.support.processes import open_deployment

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
RATE_LIMIT_NAMES = ["AUTH", "NEW_TRACK", "CLAIM", "REPORT"]

schema = schemathesis.openapi.from_dict(
    build_document(), config=schemathesis.Config.from_dict({"seed": 1})
)


@pytest.fixture(scope="module")
async def base_url(session_database_url, tmp_path_factory):
    directory = tmp_path_factory.mktemp("api")
    with create_redis_key_prefix() as prefix:
        variables = build_environment(session_database_url, prefix, "smtp://127.0.0.1", directory)
        variables |= {f"{name}_RATE_LIMIT": "10000/minute" for name in RATE_LIMIT_NAMES}
        async with open_deployment(variables, directory) as deployment:
            yield (await deployment.start_api()).url


@schema.parametrize()
@settings(
    max_examples=10,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
@pytest.mark.usefixtures("anyio_backend")
def test_response_conforms_to_the_document(case, base_url, scenario, platform_admin):
    # Random identifiers would only ever get 404.
    case.path_parameters = {name: scenario.path_parameters[name] for name in case.path_parameters}

    response = case.call(base_url=base_url, headers=platform_admin.headers, timeout=60)

    case.validate_response(response, checks=CHECKS)
