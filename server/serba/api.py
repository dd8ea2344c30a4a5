from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware import Middleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from serba.backoffice.application import mount_back_office
from serba.infrastructure.connectivity import check_connections
from serba.infrastructure.discovery import import_modules
from serba.infrastructure.error_handlers import PayloadTooLargeMiddleware, add_error_handlers
from serba.infrastructure.openapi import ERROR_RESPONSES
from serba.infrastructure.request_logging import RequestLoggingMiddleware
from serba.infrastructure.resources import Resources
from serba.infrastructure.storage import MEDIA_PATH, MediaFiles, get_file_path
from serba.realtime.hub import EventHub

MAX_BODY_BYTES = 1024 * 1024


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    await check_connections(app.state.resources)
    async with EventHub(app.state.resources) as app.state.event_hub:
        yield
    await app.state.resources.close()


def create_api() -> FastAPI:
    """Return the routes without resources, which is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Serba API",
        version="1.0.0",
        lifespan=run_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        middleware=[
            Middleware(RequestLoggingMiddleware),
            Middleware(PayloadTooLargeMiddleware),
            Middleware(RequestBodyLimitMiddleware, MAX_BODY_BYTES),
        ],
        openapi_url=None,
        # Serba has its own logs and metrics. FastAPI would look for an OpenTelemetry provider on every request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    add_error_handlers(app)
    for module in import_modules("serba", "*routes.py"):
        app.include_router(module.router)
    return app


def create_app(resources: Resources) -> FastAPI:
    app = create_api()
    app.state.resources = resources
    media_directory = get_file_path(resources.settings, "public")
    media_directory.mkdir(parents=True, exist_ok=True)
    app.mount(MEDIA_PATH, MediaFiles(directory=media_directory))
    mount_back_office(app, resources)
    return app
