"""Fixtures. Each test starts with empty tables, its own Redis keys and its own media directory.

Asynchronous tests run on AnyIO's pytest plugin and need no marker.
"""

import pytest
from httpx2 import ASGITransport, AsyncClient

from berm.config import Settings
from berm.main import create_app
from tests.factories import Factory
from tests.support.databases import clear_tables, create_migrated_database
from tests.support.environment import build_environment, create_redis_key_prefix
from tests.support.smtp import SmtpListener


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def session_database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture
def database_url(session_database_url):
    clear_tables(session_database_url)
    return session_database_url


@pytest.fixture
def redis_key_prefix():
    with create_redis_key_prefix() as prefix:
        yield prefix


@pytest.fixture
def smtp_listener():
    """An SMTP server at SMTP_URL. It refuses connections until its `start` is called."""
    listener = SmtpListener()
    yield listener
    listener.stop()


@pytest.fixture
def mailbox(smtp_listener):
    """The messages that the server has sent."""
    smtp_listener.start()
    return smtp_listener.messages


@pytest.fixture
def environment_overrides():
    """Override or parametrize this fixture to change a setting."""
    return {}


@pytest.fixture
def environment(
    database_url, redis_key_prefix, smtp_listener, tmp_path, environment_overrides, monkeypatch
):
    """The server's variables. They are set in os.environ, so commands and subprocesses see them."""
    variables = build_environment(database_url, redis_key_prefix, smtp_listener.url, tmp_path)
    variables |= environment_overrides
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables


@pytest.fixture
def settings(environment):
    return Settings()


@pytest.fixture
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
def database(resources):
    return resources.database


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://berm.test") as client:
        yield client


@pytest.fixture
def factory(resources):
    return Factory(resources)


@pytest.fixture
async def rider(factory):
    return await factory.create_account()


@pytest.fixture
async def track_admin(factory):
    """The administrator of `track`."""
    return await factory.create_account()


@pytest.fixture
async def platform_admin(factory):
    return await factory.create_account(role="platform_admin")


@pytest.fixture
async def track(factory, track_admin):
    """A published track."""
    return await factory.create_track(admin=track_admin)
