import pytest
from fastapi.routing import iter_route_contexts

from berm.main import create_api
from tests.contract.permission_table import CALLERS, RULES
from tests.factories import build_bearer_headers


async def send_request(client, scenario, rule, headers):
    method, path_template = rule.route.split()
    parameters = scenario.path_parameters | {"track_id": scenario.track_ids[rule.track_state]}
    path = path_template.format_map(parameters)
    return await client.request(method, path, params=rule.query, json=rule.json, headers=headers)


@pytest.fixture
async def caller_headers(caller, factory, track_admin):
    if caller == "anonymous":
        return {}
    if caller == "track_admin":
        return track_admin.headers
    account = await factory.create_account(role=caller if caller == "platform_admin" else "rider")
    if caller == "other_track_admin":
        await factory.create_track(admin=account)
    return account.headers


def test_table_covers_every_http_route():
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(create_api().routes)
        for method in route.methods or ()
    }

    assert {rule.route for rule in RULES} == routes


@pytest.mark.parametrize(
    ("rule", "caller", "expected_status"),
    [
        pytest.param(rule, caller, status, id=f"{rule.route}, {rule.track_state}, {caller}")
        for rule in RULES
        for caller, status in zip(CALLERS, rule.statuses, strict=True)
    ],
)
async def test_route_gives_the_caller_its_status(
    client, scenario, caller_headers, rule, expected_status
):
    response = await send_request(client, scenario, rule, caller_headers)

    assert response.status_code == expected_status, response.text


async def test_poll_token_opens_only_the_updates_route(client, scenario, platform_admin):
    headers = build_bearer_headers(platform_admin.tokens.poll_token)
    protected_rules = [rule for rule in RULES if rule.statuses[CALLERS.index("anonymous")] == 401]

    opened_routes = [
        rule.route
        for rule in protected_rules
        if (await send_request(client, scenario, rule, headers)).status_code != 401
    ]

    assert opened_routes == ["GET /notices/updates"]
