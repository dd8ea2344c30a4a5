"""CSRF tokens and response headers."""

import secrets

from starlette.datastructures import FormData, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

CSRF_FIELD_NAME = "csrf_token"
CONTENT_SECURITY_POLICY = "default-src 'self'; img-src 'self' data:; form-action 'self'; frame-ancestors 'none'"


def get_csrf_token(request: Request) -> str:
    if CSRF_FIELD_NAME not in request.session:
        request.session[CSRF_FIELD_NAME] = secrets.token_urlsafe()
    return str(request.session[CSRF_FIELD_NAME])


async def read_verified_form(request: Request, *, max_files: int = 0) -> FormData:
    """The only way in which the back office reads a POST, so none passes without the session's CSRF token."""
    form_data = await request.form(max_files=max_files)
    if not secrets.compare_digest(str(form_data.get(CSRF_FIELD_NAME)).encode(), get_csrf_token(request).encode()):
        raise HTTPException(403, "This form has expired. Go back, reload the page and try again.")
    return form_data


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
                headers["X-Content-Type-Options"] = "nosniff"
                headers["Referrer-Policy"] = "same-origin"
                if "/static" not in scope["path"]:
                    headers["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, send_with_headers)
