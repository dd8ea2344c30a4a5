from uuid import UUID

from sqlalchemy import delete

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.support.models import SupportTicket


async def erase_support_data(uow: UnitOfWork, user_id: UUID) -> None:
    """Delete the tickets with their messages. Refunds stay in the ledger and the wallet history."""
    await uow.session.execute(delete(SupportTicket).where(SupportTicket.user_id == user_id))
