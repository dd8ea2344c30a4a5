from dev.logins import LOGINS, ensure_user
from serba.infrastructure.unit_of_work import UnitOfWork


async def seed_data(uow: UnitOfWork) -> None:
    for login in LOGINS:
        await ensure_user(uow, phone=login.phone, name=login.name, balance=login.balance)
