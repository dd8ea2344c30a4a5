from fastapi import APIRouter

from serba.auth.dependencies import CurrentSession
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.notifications import service
from serba.notifications.schemas import PushTokenRequest

router = APIRouter(tags=["notifications"])


@router.put("/me/push-token", status_code=204)
async def register_push_token(body: PushTokenRequest, user_session: CurrentSession, uow: UnitOfWorkDep) -> None:
    await service.register_push_token(uow, session_id=user_session.id, token=body.token, platform=body.platform)
