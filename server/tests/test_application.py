"""Start-up, CORS and the answers that all routes share."""

import json

import pytest

from berm.config import MAX_BODY_BYTES
from berm.main import create_app
from tests.factories import build_track_body
from tests.support.environment import find_free_port

PREVIEW_ORIGIN = "http://localhost:8090"
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "REDIS_URL", "SMTP_URL", "PUBLIC_URL", "JWT_SECRET", "MEDIA_DIRECTORY"]
)
def test_start_names_a_missing_setting(environment, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        create_app()


@pytest.mark.parametrize(("name", "value"), [("JWT_SECRET", "hunter2"), ("AUTH_RATE_LIMIT", "10")])
def test_start_names_an_invalid_setting(environment, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as exit_info:
        create_app()

    assert "hunter2" not in str(exit_info.value)


@pytest.mark.parametrize(
    ("environment_overrides", "expected_origin"),
    [
        ({"CORS_ORIGINS": "[]"}, None),
        ({"CORS_ORIGINS": json.dumps([PREVIEW_ORIGIN])}, PREVIEW_ORIGIN),
    ],
)
async def test_only_a_configured_origin_is_allowed(client, expected_origin):
    response = await client.get("/health", headers={"Origin": PREVIEW_ORIGIN})

    assert response.headers.get("Access-Control-Allow-Origin") == expected_origin


@pytest.mark.parametrize(
    "environment_overrides", [{"DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/berm"}]
)
async def test_unreachable_database_gives_503(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_unknown_path_gets_an_error_response(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_oversized_body_is_refused_with_the_limit(client):
    response = await client.post("/auth/login", json={"email": "x" * MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
    assert "64 KB" in response.json()["message"]


async def test_oversized_chunked_body_is_refused_before_its_end(client):
    async def generate_endless_body():
        while True:
            yield b" " * 1024

    response = await client.post(
        "/auth/login", content=generate_endless_body(), headers=JSON_HEADERS
    )

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b"[]", b"[" * 50_000], ids=len)
async def test_malformed_json_is_a_client_error(client, content):
    response = await client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert response.json()["code"] in {"validation_failed", "bad_request"}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        *(
            pytest.param(field, f"abc{character}", id=f"{label} in {field}")
            for field in ["name", "description", "hoursNote", "phone", "email", "website"]
            for label, character in [("NUL", "\x00"), ("lone surrogate", "\ud800")]
        ),
        ("lat", float("nan")),
        ("lng", float("inf")),
    ],
)
async def test_value_that_postgresql_cannot_store_is_a_field_error(client, rider, field, value):
    content = json.dumps(build_track_body(**{field: value}))

    response = await client.post("/tracks", content=content, headers=rider.headers | JSON_HEADERS)

    assert response.json()["fields"] == {field: "invalid"}


@pytest.mark.parametrize("character", ["\x00", "\ud800"], ids=["NUL", "lone surrogate"])
async def test_password_that_cannot_be_hashed_is_a_field_error(client, rider, character):
    content = json.dumps({"email": rider.email, "password": f"password{character}"})

    response = await client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert response.json()["fields"] == {"password": "invalid"}


@pytest.mark.parametrize(("emoji_count", "expected_status"), [(80, 201), (81, 422)])
async def test_length_limit_counts_code_points(client, rider, emoji_count, expected_status):
    body = build_track_body(name="🏁" * emoji_count)

    response = await client.post("/tracks", json=body, headers=rider.headers)

    assert response.status_code == expected_status


async def test_personal_response_is_not_cacheable(client, rider):
    response = await client.get("/me", headers=rider.headers)

    assert response.headers["Cache-Control"] == "no-store"


async def test_unsatisfiable_range_gets_an_error_response(client):
    response = await client.get("/static/logo.svg", headers={"Range": "bytes=1000000-"})

    assert (response.status_code, response.json()["code"]) == (416, "bad_request")
    assert response.headers["Content-Range"].startswith("bytes */")
