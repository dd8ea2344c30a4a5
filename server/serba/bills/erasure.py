from uuid import UUID

from sqlalchemy import delete, update

from serba.bills.models import BillInquiry, BillPayment, SavedBill
from serba.infrastructure.unit_of_work import UnitOfWork


async def erase_bill_data(uow: UnitOfWork, user_id: UUID) -> None:
    """Remove customer numbers, names and tokens. Payments keep their amounts and references for the accounts."""
    await uow.session.execute(delete(SavedBill).where(SavedBill.user_id == user_id))
    await uow.session.execute(delete(BillInquiry).where(BillInquiry.user_id == user_id))
    await uow.session.execute(
        update(BillPayment)
        .where(BillPayment.user_id == user_id)
        .values(customer_number="", secondary_id=None, details={}, token=None)
    )
