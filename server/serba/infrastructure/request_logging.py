import logging
from http import HTTPMethod, HTTPStatus
from time import perf_counter
from uuid import uuid4

from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

from serba.infrastructure.metrics import REQUEST_DURATION

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"


def record_request(scope: Scope, status: int, duration_seconds: float) -> None:
    """Name the route by its template, because a path or query can hold a share token, a search or a position."""
    route = scope.get("root_path") or getattr(scope.get("route"), "path", "unmatched")
    method = scope["method"] if scope["method"] in HTTPMethod else "OTHER"
    REQUEST_DURATION.labels(method, route, status).observe(duration_seconds)
    fields = {"method": method, "route": route, "status": status, "duration_ms": round(duration_seconds * 1000, 1)}
    logger.info("Request finished", extra=fields)


class RequestLoggingMiddleware:
    """Gives each request an id, which its response and all its log lines carry."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = scope["request_id"] = uuid4().hex
        bind_contextvars(request_id=request_id)
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = perf_counter()
        status = HTTPStatus.INTERNAL_SERVER_ERROR.value
        response_time = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status, response_time
            if message["type"] == "http.response.start":
                status, response_time = message["status"], perf_counter()
                message["headers"] = [*message["headers"], (REQUEST_ID_HEADER.lower().encode(), request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            # After the response, so that the client does not wait for the log line.
            record_request(scope, status, (response_time or perf_counter()) - start_time)
