from uuid import UUID

from sqlalchemy import bindparam, select

from serba.infrastructure.database import with_row_lock
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.users.errors import AddressLimitReachedError
from serba.users.models import Address, User
from serba.users.schemas import AddressRequest, ProfileUpdate

MAX_ADDRESS_COUNT = 20

USER_BY_PHONE = select(User).where(User.phone == bindparam("phone"))
LOCK_USER = with_row_lock(select(User).where(User.id == bindparam("id")))


async def find_user_by_phone(uow: UnitOfWork, phone: str) -> User | None:
    return await uow.session.scalar(USER_BY_PHONE, {"phone": phone})


async def lock_user(uow: UnitOfWork, user_id: UUID) -> User:
    return (await uow.session.scalars(LOCK_USER, {"id": user_id})).one()


def update_profile(user: User, update: ProfileUpdate) -> None:
    user.name = update.name or user.name
    user.language = update.language or user.language
    if update.is_ride_code_enabled is not None:
        user.is_ride_code_enabled = update.is_ride_code_enabled
    if "email" in update.model_fields_set:
        user.email = update.email


async def list_addresses(uow: UnitOfWork, user_id: UUID) -> list[Address]:
    return list(
        await uow.session.scalars(select(Address).where(Address.user_id == user_id).order_by(Address.created_at))
    )


async def get_address(uow: UnitOfWork, *, user_id: UUID, address_id: UUID) -> Address:
    address = await uow.session.scalar(select(Address).where(Address.id == address_id, Address.user_id == user_id))
    if address is None:
        raise NotFoundError(resource="address")
    return address


async def create_address(uow: UnitOfWork, *, user_id: UUID, request: AddressRequest) -> Address:
    """Return an identical address if there is one, so that a retry after a lost response adds no duplicate."""
    await lock_user(uow, user_id)
    addresses = await list_addresses(uow, user_id)
    for address in addresses:
        if all(getattr(address, field_name) == value for field_name, value in request):
            return address
    if len(addresses) >= MAX_ADDRESS_COUNT:
        raise AddressLimitReachedError(max_count=MAX_ADDRESS_COUNT)
    address = Address(user_id=user_id, created_at=uow.now, **dict(request))
    uow.session.add(address)
    await uow.session.flush()
    return address
