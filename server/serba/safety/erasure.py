from uuid import UUID

from sqlalchemy import delete

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.notifications.sms_models import PendingSms
from serba.safety.contacts import delete_contact
from serba.safety.models import SafetyAlert


async def erase_safety_data(uow: UnitOfWork, user_id: UUID) -> None:
    await delete_contact(uow, user_id)
    await uow.session.execute(delete(SafetyAlert).where(SafetyAlert.user_id == user_id))
    await uow.session.execute(delete(PendingSms).where(PendingSms.user_id == user_id))
