from typing import Any

from fastapi import APIRouter

from serba.auth.dependencies import CurrentUser
from serba.data_export.service import export_user_data
from serba.infrastructure.dependencies import UnitOfWorkDep

router = APIRouter(tags=["profile"])


@router.get("/me/export")
async def export_data(user: CurrentUser, uow: UnitOfWorkDep) -> dict[str, Any]:
    """Return the user's data as one document, with a key for each kind of record."""
    return await export_user_data(uow, user.id)
