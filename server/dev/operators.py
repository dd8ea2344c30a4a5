"""The development login of the back office."""

from serba.backoffice.operators import create_operator, find_operator
from serba.infrastructure.unit_of_work import UnitOfWork

OPERATOR_EMAIL = "operator@serba.test"
OPERATOR_PASSWORD = "development-only"


async def ensure_operator(uow: UnitOfWork, email: str = OPERATOR_EMAIL) -> None:
    if await find_operator(uow, email) is None:
        await create_operator(uow, email=email, name="Putri Handayani", password=OPERATOR_PASSWORD)
