from typing import Literal

from fastapi import APIRouter

from serba.geo.readiness import load_map
from serba.infrastructure.connectivity import check_connections
from serba.infrastructure.dependencies import ResourcesDep
from serba.infrastructure.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ready"] = "ready"


@router.get("/health")
async def get_health(resources: ResourcesDep) -> HealthResponse:
    await check_connections(resources)
    load_map(resources.settings)
    return HealthResponse()
