from dev.operators import ensure_operator
from serba.infrastructure.unit_of_work import UnitOfWork


async def seed_data(uow: UnitOfWork) -> None:
    await ensure_operator(uow)
