"""Convert every failure to the `{code, message, details}` response."""

import logging
from collections.abc import Sequence

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from serba.infrastructure import errors
from serba.infrastructure.connectivity import DATABASE_OUTAGE_ERRORS, REDIS_OUTAGE_ERRORS
from serba.infrastructure.idempotency import RepeatedRequestError
from serba.infrastructure.request_logging import REQUEST_ID_HEADER
from serba.providers.errors import InvalidSignatureError, ProviderError

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELDS = 20


def create_error_response(error: errors.ApiError) -> JSONResponse:
    details = jsonable_encoder(error.serialize_details())
    response = JSONResponse({"code": error.code, "message": str(error), "details": details}, error.status_code)
    if isinstance(error, errors.RateLimitedError):
        response.headers["Retry-After"] = str(error.details["retry_after_seconds"])
    return response


def convert_http_exception(request: Request, exception: HTTPException) -> errors.ApiError:
    match exception.status_code:
        case 404:
            return errors.NotFoundError(resource="path")
        case 405:
            return errors.MethodNotAllowedError(method=request.method)
        case 413:
            return errors.PayloadTooLargeError()
        case _:
            return errors.InvalidRequestError(fields={"body": exception.detail})


def format_field_path(location: Sequence[str | int]) -> str:
    """An unknown field's name comes from the client, and can hold a lone surrogate that UTF-8 cannot encode."""
    return ".".join(map(str, location)).encode(errors="backslashreplace").decode()


class PayloadTooLargeMiddleware:
    """Replace the plain-text 413 that Starlette's body limit sends without calling exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                await create_error_response(errors.PayloadTooLargeError())(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


async def handle_outage(request: Request, error: Exception) -> JSONResponse:
    """A connection can fail during the commit, so the client must treat the outcome as unknown."""
    dependency = "DATABASE_URL" if isinstance(error, DATABASE_OUTAGE_ERRORS) else "REDIS_URL"
    logger.warning("dependency=%s is unavailable", dependency, exc_info=error)
    return create_error_response(errors.ServiceUnavailableError(dependency=dependency))


def add_error_handlers(app: FastAPI) -> None:
    for error_type in (*DATABASE_OUTAGE_ERRORS, *REDIS_OUTAGE_ERRORS):
        app.add_exception_handler(error_type, handle_outage)

    @app.exception_handler(errors.ApiError)
    async def handle_api_error(request: Request, error: errors.ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RepeatedRequestError)
    async def replay_response(request: Request, error: RepeatedRequestError) -> JSONResponse:
        return JSONResponse(error.body, error.status_code)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        # The offending input is omitted because it can be a PIN or a code.
        fields = {format_field_path(item["loc"]): item["msg"] for item in error.errors()[:MAX_REPORTED_FIELDS]}
        return create_error_response(errors.InvalidRequestError(fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, exception: HTTPException) -> JSONResponse:
        response = create_error_response(convert_http_exception(request, exception))
        response.headers.update(exception.headers or {})
        return response

    @app.exception_handler(InvalidSignatureError)
    async def handle_invalid_signature(request: Request, error: InvalidSignatureError) -> JSONResponse:
        return create_error_response(errors.UnauthorizedError())

    @app.exception_handler(ProviderError)
    async def handle_provider_error(request: Request, error: ProviderError) -> JSONResponse:
        logger.warning("%s", error)
        return create_error_response(errors.ServiceUnavailableError(dependency=error.provider_name))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        # This handler runs outside every middleware, so it adds the header itself.
        response = create_error_response(errors.InternalError())
        response.headers[REQUEST_ID_HEADER] = request.scope["request_id"]
        return response
