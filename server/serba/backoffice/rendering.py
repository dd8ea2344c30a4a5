"""Access to the process's resources and templates from a back office request."""

from contextlib import AbstractAsyncContextManager

from starlette.requests import Request
from starlette.responses import Response

from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import UnitOfWork, open_unit_of_work


def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


def open_transaction(request: Request) -> AbstractAsyncContextManager[UnitOfWork]:
    return open_unit_of_work(get_resources(request))


async def render_page(request: Request, template_name: str, *, status_code: int = 200, **context: object) -> Response:
    response: Response = await request.app.state.templates.TemplateResponse(
        request, template_name, context, status_code
    )
    return response
