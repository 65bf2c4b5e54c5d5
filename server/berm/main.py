"""The ASGI application: `uvicorn --factory berm.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from berm import health
from berm.auth import routes as auth_routes
from berm.cache_control import NoStoreMiddleware
from berm.config import MAX_BODY_BYTES, Settings, load_settings
from berm.error_handlers import PlainTextErrorMiddleware, register_error_handlers
from berm.errors import ErrorResponse
from berm.geocoding import routes as geocoding_routes
from berm.logs import configure_logging
from berm.media import routes as media_routes
from berm.moderation import routes as moderation_routes
from berm.moderation import submission_routes
from berm.notices import routes as notice_routes
from berm.notices.relay import run_relay
from berm.pages import routes as page_routes
from berm.profile import routes as profile_routes
from berm.ratings import routes as rating_routes
from berm.resources import open_resources
from berm.tracks import media_routes as track_media_routes
from berm.tracks import routes as track_routes

ROUTERS = (
    health.router,
    track_routes.router,
    media_routes.router,
    notice_routes.router,
    rating_routes.router,
    geocoding_routes.router,
    auth_routes.router,
    profile_routes.router,
    track_media_routes.router,
    submission_routes.router,
    moderation_routes.router,
    page_routes.router,
)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with open_resources(app.state.settings) as resources:
        app.state.resources = resources
        async with run_relay(app, resources):
            yield


def create_api() -> FastAPI:
    """Declare the routes. This needs no settings, so the OpenAPI export can call it."""
    app = FastAPI(
        title="Berm",
        version=version("berm"),
        lifespan=run_lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    # FastAPI's `max_body_size` would put the limit outside the middleware that formats its error.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(PlainTextErrorMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(packages=[("berm.pages", "static")]))
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or load_settings(Settings)
    configure_logging()
    app = create_api()
    app.state.settings = settings
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=1)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
