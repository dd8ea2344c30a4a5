from uuid import uuid4

from fastapi import APIRouter

from dev.operators import OPERATOR_PASSWORD, ensure_operator
from serba.infrastructure.dependencies import UnitOfWorkDep

router = APIRouter()


@router.post("/operators")
async def create_test_operator(uow: UnitOfWorkDep) -> dict[str, str]:
    """Each browser test gets its own account, and so its own sign-in limit."""
    email = f"operator-{uuid4().hex[:8]}@serba.test"
    await ensure_operator(uow, email)
    return {"email": email, "password": OPERATOR_PASSWORD}
