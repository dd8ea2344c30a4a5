from math import ceil
from uuid import UUID

from sqladmin.authentication import AuthenticationBackend
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from serba.backoffice import operators
from serba.backoffice.rendering import open_transaction, render_page
from serba.backoffice.security import read_verified_form
from serba.backoffice.urls import BASE_PATH, DASHBOARD_URL, SIGN_IN_URL
from serba.infrastructure.errors import RateLimitedError
from serba.infrastructure.hashing import compute_keyed_hash
from serba.infrastructure.settings import Settings
from serba.safety.alerts import count_open_alerts

MAX_EMAIL_LENGTH = 254


class OperatorAuthentication(AuthenticationBackend):
    """The signed cookie holds a session id; the session itself is a row, so it can be revoked."""

    def __init__(self, settings: Settings) -> None:
        super().__init__(
            compute_keyed_hash(settings, "backoffice-cookie"),
            session_cookie="serba_operator",
            max_age=int(operators.SESSION_LIFETIME.total_seconds()),
            path=BASE_PATH,
            https_only=settings.public_url.startswith("https://"),
        )

    async def login(self, request: Request) -> Response:
        form_data = await read_verified_form(request)
        email = str(form_data.get("email", ""))[:MAX_EMAIL_LENGTH]
        password = str(form_data.get("password", ""))
        client_address = request.client.host if request.client else ""
        try:
            async with open_transaction(request) as uow:
                session_id = await operators.sign_in(uow, email=email, password=password, client_address=client_address)
        except RateLimitedError as error:
            minutes = ceil(int(str(error.details["retry_after_seconds"])) / 60)
            message = f"Too many attempts. Try again in {minutes} min."
            return await render_page(request, "sqladmin/login.html", status_code=429, email=email, error=message)
        if session_id is None:
            message = "The email or password is wrong."
            return await render_page(request, "sqladmin/login.html", status_code=401, email=email, error=message)

        # Clearing also replaces the CSRF token that existed before sign-in.
        request.session.clear()
        request.session["session_id"] = str(session_id)
        return RedirectResponse(DASHBOARD_URL, 303)

    async def logout(self, request: Request) -> Response:
        await read_verified_form(request)
        if session_id := request.session.get("session_id"):
            async with open_transaction(request) as uow:
                await operators.sign_out(uow, UUID(session_id))
        request.session.clear()
        return RedirectResponse(SIGN_IN_URL, 303)

    async def authenticate(self, request: Request) -> Response | bool:
        if session_id := request.session.get("session_id"):
            async with open_transaction(request) as uow:
                request.state.operator = await operators.find_signed_in_operator(uow, UUID(session_id))
                request.state.open_alert_count = await count_open_alerts(uow)
            if request.state.operator:
                return True
        return RedirectResponse(SIGN_IN_URL, 303)
