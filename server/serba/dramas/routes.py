from uuid import UUID

from fastapi import APIRouter

from serba.auth.dependencies import CurrentUser
from serba.dramas import progress, service
from serba.dramas.schemas import ProgressUpdate, TitleHighlights, TitleResponse
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.pagination import Page, PageRequestDep

router = APIRouter(prefix="/titles", tags=["dramas"])


@router.get("")
async def list_titles(user: CurrentUser, uow: UnitOfWorkDep, page: PageRequestDep) -> Page[TitleResponse]:
    return await service.list_titles(uow, user_id=user.id, page=page)


@router.get("/highlights")
async def get_title_highlights(user: CurrentUser, uow: UnitOfWorkDep) -> TitleHighlights:
    return await service.get_highlights(uow, user.id)


@router.get("/{title_id}")
async def get_title(title_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> TitleResponse:
    return await service.get_title(uow, user_id=user.id, title_id=title_id)


@router.put("/{title_id}/progress", status_code=204)
async def save_watch_progress(title_id: UUID, body: ProgressUpdate, user: CurrentUser, uow: UnitOfWorkDep) -> None:
    await progress.save_progress(uow, user_id=user.id, title_id=title_id, update=body)
