"""The development API: the production app with fake providers, /dev routes and simulators."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from starlette.middleware.cors import CORSMiddleware

from dev.resources import create_dev_resources
from dev.simulation import Simulation
from serba.api import create_app
from serba.infrastructure.discovery import import_modules

resources = create_dev_resources()


@asynccontextmanager
async def run_simulation(app: FastAPI) -> AsyncIterator[None]:
    app.state.simulation = Simulation(resources)
    if resources.settings.is_simulation_enabled:
        app.state.simulation.start()
    yield
    await app.state.simulation.stop()


dev_router = APIRouter(prefix="/dev", lifespan=run_simulation, include_in_schema=False)
for module in import_modules("dev.routes", "*.py"):
    dev_router.include_router(module.router)

api = create_app(resources)
api.include_router(dev_router)
# The browser preview runs on Metro's origin. Wrapping the app also adds the headers to 500 responses.
app = CORSMiddleware(api, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"])
