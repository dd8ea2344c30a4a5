from serba.bills.products import import_products
from serba.infrastructure.unit_of_work import UnitOfWork


async def seed_data(uow: UnitOfWork) -> None:
    await import_products(uow)
