from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.safety.errors import OwnEmergencyContactError
from serba.safety.models import EmergencyContact
from serba.safety.schemas import EmergencyContactRequest
from serba.users.models import User
from serba.users.phone_numbers import normalize_phone_number


async def find_contact(uow: UnitOfWork, user_id: UUID) -> EmergencyContact | None:
    return await uow.session.get(EmergencyContact, user_id)


async def save_contact(uow: UnitOfWork, user: User, request: EmergencyContactRequest) -> EmergencyContact:
    fields = {"name": request.name, "phone": normalize_phone_number(request.phone)}
    if fields["phone"] == user.phone:
        raise OwnEmergencyContactError()
    statement = insert(EmergencyContact).values(user_id=user.id, **fields)
    upsert = statement.on_conflict_do_update(index_elements=["user_id"], set_=fields)
    return (await uow.session.scalars(upsert.returning(EmergencyContact))).one()


async def delete_contact(uow: UnitOfWork, user_id: UUID) -> None:
    await uow.session.execute(delete(EmergencyContact).where(EmergencyContact.user_id == user_id))
