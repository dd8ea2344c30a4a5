"""The signed-in user's profile. These routes need authentication, which the `users` layer cannot import."""

from uuid import UUID

from fastapi import APIRouter

from serba.auth.dependencies import CurrentUser
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.pagination import Page
from serba.users import service
from serba.users.schemas import AddressRequest, AddressResponse, ProfileResponse, ProfileUpdate

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
async def get_profile(user: CurrentUser) -> ProfileResponse:
    return ProfileResponse.model_validate(user)


@router.patch("")
async def update_profile(body: ProfileUpdate, user: CurrentUser) -> ProfileResponse:
    service.update_profile(user, body)
    return ProfileResponse.model_validate(user)


@router.get("/addresses")
async def list_addresses(user: CurrentUser, uow: UnitOfWorkDep) -> Page[AddressResponse]:
    addresses = await service.list_addresses(uow, user.id)
    return Page(items=[AddressResponse.model_validate(address) for address in addresses])


@router.post("/addresses", status_code=201)
async def create_address(body: AddressRequest, user: CurrentUser, uow: UnitOfWorkDep) -> AddressResponse:
    return AddressResponse.model_validate(await service.create_address(uow, user_id=user.id, request=body))


@router.put("/addresses/{address_id}")
async def update_address(
    address_id: UUID, body: AddressRequest, user: CurrentUser, uow: UnitOfWorkDep
) -> AddressResponse:
    address = await service.get_address(uow, user_id=user.id, address_id=address_id)
    address.assign_values(dict(body))
    return AddressResponse.model_validate(address)


@router.delete("/addresses/{address_id}", status_code=204)
async def delete_address(address_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> None:
    await uow.session.delete(await service.get_address(uow, user_id=user.id, address_id=address_id))
