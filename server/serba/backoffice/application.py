"""Mounts the back office. Each module `views/*_views.py` exports its views as `VIEWS`."""

from pathlib import Path

from sqladmin import Admin
from sqladmin.authentication import login_required
from starlette.applications import Starlette
from starlette.middleware import Middleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.responses import Response
from starlette.staticfiles import StaticFiles

from serba.backoffice import columns, urls
from serba.backoffice.authentication import OperatorAuthentication
from serba.backoffice.dashboard import load_dashboard
from serba.backoffice.formatting import format_label, format_money
from serba.backoffice.forms import BYTES_PER_MEGABYTE, MAX_VIDEO_BYTES
from serba.backoffice.record_view import MenuSection, RecordView
from serba.backoffice.rendering import open_transaction, render_page
from serba.backoffice.security import SecurityHeadersMiddleware, get_csrf_token
from serba.backoffice.views.audit_views import AUDIT_LIST
from serba.infrastructure.discovery import import_modules
from serba.infrastructure.resources import Resources

PACKAGE_DIRECTORY = Path(__file__).parent
# Only a signed-in operator's request is parsed for files.
MAX_BODY_BYTES = MAX_VIDEO_BYTES + BYTES_PER_MEGABYTE


class BackOffice(Admin):
    @login_required
    async def index(self, request: Request) -> Response:
        async with open_transaction(request) as uow:
            dashboard = await load_dashboard(uow, [view for view in self.views if isinstance(view, RecordView)])
        return await render_page(request, "dashboard.html", status_code=200, **dashboard)


def mount_back_office(app: Starlette, resources: Resources) -> None:
    # SQLAdmin gets the engine because it would reconfigure a shared session factory.
    back_office = BackOffice(
        app,
        resources.engine,
        base_url=urls.BASE_PATH,
        title="Serba back office",
        templates_dir=str(PACKAGE_DIRECTORY / "templates"),
        authentication_backend=OperatorAuthentication(resources.settings),
        middlewares=[Middleware(SecurityHeadersMiddleware), Middleware(RequestBodyLimitMiddleware, MAX_BODY_BYTES)],
    )
    back_office.admin.state.resources = resources
    back_office.admin.state.templates = back_office.templates
    back_office.admin.state.audit_list = AUDIT_LIST
    back_office.admin.mount("/static", StaticFiles(directory=PACKAGE_DIRECTORY / "static"))
    back_office.admin.add_route("/logout", back_office.logout, methods=["POST"])
    back_office.templates.env.globals.update(
        urls=urls, menu_sections=MenuSection, get_csrf_token=get_csrf_token, get_record_id=columns.get_record_id
    )
    back_office.templates.env.filters.update(label=format_label, money=format_money)
    for module in import_modules("serba.backoffice.views", "*_views.py"):
        for view in module.VIEWS:
            # SQLAdmin derives the identity from the model, which would allow one view per model.
            view.identity = view.slug
            back_office.add_view(view)
