import secrets
from contextlib import suppress
from typing import Annotated

from fastapi import APIRouter, Header, Response
from prometheus_client import CONTENT_TYPE_LATEST, generate_latest
from redis.exceptions import RedisError

from serba.infrastructure.dependencies import ResourcesDep
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.metrics import load_task_metrics

router = APIRouter(include_in_schema=False)


@router.get("/metrics")
async def get_metrics(resources: ResourcesDep, authorization: Annotated[str, Header()] = "") -> Response:
    """Prometheus sends METRICS_TOKEN as a bearer token. For anyone else the path does not exist."""
    token = resources.settings.metrics_token
    if token is None or not secrets.compare_digest(
        authorization.encode(), f"Bearer {token.get_secret_value()}".encode()
    ):
        raise NotFoundError(resource="path")
    with suppress(RedisError):
        await load_task_metrics(resources)
    return Response(generate_latest(), media_type=CONTENT_TYPE_LATEST)
