from dev.drivers import SAMPLE_VEHICLES, ensure_driver
from dev.logins import DRIVER_LOGIN, ensure_user
from serba.infrastructure.unit_of_work import UnitOfWork


async def seed_data(uow: UnitOfWork) -> None:
    user = await ensure_user(uow, phone=DRIVER_LOGIN.phone, name=DRIVER_LOGIN.name, balance=DRIVER_LOGIN.balance)
    for sample in SAMPLE_VEHICLES.values():
        await ensure_driver(uow, user, sample)
