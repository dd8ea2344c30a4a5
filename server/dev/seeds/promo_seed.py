from dev.daily_promos import ensure_daily_promos
from serba.infrastructure.unit_of_work import UnitOfWork


async def seed_data(uow: UnitOfWork) -> None:
    await ensure_daily_promos(uow)
