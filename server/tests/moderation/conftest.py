import pytest
from httpx2 import ASGITransport, AsyncClient


@pytest.fixture
async def moderation(app, platform_admin):
    """A platform administrator's client, whose paths are relative to /moderation."""
    async with AsyncClient(
        transport=ASGITransport(app),
        base_url="http://berm.test/moderation",
        headers=platform_admin.headers,
    ) as client:
        yield client


@pytest.fixture
async def pending_track(factory, track_admin):
    return await factory.create_track(admin=track_admin, name="Pinar Alto", status="pending")


@pytest.fixture
async def unclaimed_track(factory):
    return await factory.create_track(name="La Cantera")
