"""The public tracking page. Its only credential is the token in the path."""

from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.responses import FileResponse, HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.errors import NotFoundError
from serba.orders.rules import can_share
from serba.orders.sharing import SHARE_PATH, find_shared_order
from serba.orders.values import OrderStatus
from serba.safety.share_page.texts import TEXTS_BY_LANGUAGE, choose_language
from serba.safety.share_page.trip_view import build_trip_view
from serba.users.models import Language

STATIC_FILES = {path.name: path for path in (Path(__file__).parent / "static").iterdir()}
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

router = APIRouter(prefix=SHARE_PATH, include_in_schema=False)
templates = Environment(
    loader=PackageLoader("serba.safety.share_page"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_page(name: str, language: Language, status_code: int, **values: object) -> HTMLResponse:
    html = templates.get_template(name).render(
        language=language, texts=TEXTS_BY_LANGUAGE[language], static_path=f"{SHARE_PATH}/static", **values
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)


@router.get("/static/{name}")
async def get_share_page_file(name: str) -> FileResponse:
    if name not in STATIC_FILES:
        raise NotFoundError(resource="file")
    return FileResponse(STATIC_FILES[name], headers={"Cache-Control": "public, max-age=3600"})


@router.get("/{token}")
async def get_share_page(
    token: str, uow: UnitOfWorkDep, accept_language: Annotated[str, Header()] = ""
) -> HTMLResponse:
    language = choose_language(accept_language)
    order = await find_shared_order(uow, token)
    if order is None:
        return render_page("ended.html", language, 404, ending="unknown")
    if not can_share(order):
        is_fulfilled = order.status in (OrderStatus.DELIVERED, OrderStatus.COMPLETED)
        return render_page("ended.html", language, 410, ending=order.kind if is_fulfilled else "cancelled")
    return render_page("trip.html", language, 200, trip=await build_trip_view(uow.resources, order))
