from uuid import UUID, uuid4

from sqlalchemy import select

from serba.bills.accounts import parse_account
from serba.bills.catalogue import get_provider
from serba.bills.errors import SavedBillLimitError
from serba.bills.models import SavedBill
from serba.bills.schemas import SavedBillRequest
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.users.service import lock_user

MAX_SAVED_BILL_COUNT = 30


async def list_saved_bills(uow: UnitOfWork, user_id: UUID) -> list[SavedBill]:
    statement = select(SavedBill).where(SavedBill.user_id == user_id).order_by(SavedBill.created_at)
    return list(await uow.session.scalars(statement))


async def save_bill(uow: UnitOfWork, *, user_id: UUID, request: SavedBillRequest) -> SavedBill:
    """Add the number, or rename it if the user has already saved it."""
    account = parse_account(get_provider(request.provider_code), request.customer_number, request.secondary_id)
    await lock_user(uow, user_id)
    bills_by_key = {(bill.provider_code, bill.customer_number): bill for bill in await list_saved_bills(uow, user_id)}
    saved_bill = bills_by_key.get((account.provider.code, account.customer_number))
    if saved_bill is None:
        if len(bills_by_key) >= MAX_SAVED_BILL_COUNT:
            raise SavedBillLimitError(max_count=MAX_SAVED_BILL_COUNT)
        saved_bill = SavedBill(
            id=uuid4(),
            user_id=user_id,
            provider_code=account.provider.code,
            customer_number=account.customer_number,
            created_at=uow.now,
        )
        uow.session.add(saved_bill)
    saved_bill.secondary_id = account.secondary_id
    saved_bill.nickname = request.nickname
    return saved_bill


async def delete_saved_bill(uow: UnitOfWork, *, user_id: UUID, saved_bill_id: UUID) -> None:
    saved_bill = await uow.session.get(SavedBill, saved_bill_id)
    if saved_bill is None or saved_bill.user_id != user_id:
        raise NotFoundError(resource="saved_bill")
    await uow.session.delete(saved_bill)
