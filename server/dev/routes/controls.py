from datetime import date, datetime
from typing import Annotated

from fastapi import APIRouter, Request
from pydantic import Field

from dev.daily_promos import ensure_daily_promos
from dev.resources import DevResourcesDep
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.schemas import RequestModel, ResponseModel

router = APIRouter()


class SimulationState(RequestModel):
    is_enabled: bool


class ClockRequest(RequestModel):
    advance_seconds: Annotated[float, Field(ge=0)]


class ClockResponse(ResponseModel):
    now: datetime
    today: date


@router.get("/simulation")
async def get_simulation(request: Request) -> SimulationState:
    return SimulationState(is_enabled=request.app.state.simulation.is_enabled)


@router.put("/simulation")
async def set_simulation(body: SimulationState, request: Request) -> SimulationState:
    if body.is_enabled:
        request.app.state.simulation.start()
    else:
        await request.app.state.simulation.stop()
    return body


@router.post("/clock")
async def advance_clock(body: ClockRequest, resources: DevResourcesDep, uow: UnitOfWorkDep) -> ClockResponse:
    resources.clock.advance(body.advance_seconds)
    await ensure_daily_promos(uow)
    return ClockResponse(now=resources.clock.now(), today=resources.get_today())
