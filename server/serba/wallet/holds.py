"""A hold is a pending history row whose amount sits in the user's HOLD account.

The caller serializes access by locking the hold's order or withdrawal. Capture and release share one posting
reference, so the ledger also refuses a second resolution.
"""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType
from serba.ledger.service import Line
from serba.wallet.models import TransactionStatus, WalletTransaction
from serba.wallet.postings import TransactionDetails, add_transaction, post_lines, require_spendable_amount

HOLD_BY_ID = (
    select(WalletTransaction).where(WalletTransaction.id == bindparam("id")).execution_options(populate_existing=True)
)


def get_hold_lines(user_id: UUID, amount: int) -> list[Line]:
    return [Line(AccountType.BALANCE, -amount, user_id), Line(AccountType.HOLD, amount, user_id)]


def get_resolution_reference(hold: WalletTransaction) -> str:
    return f"hold:{hold.id}:resolution"


async def get_open_hold(uow: UnitOfWork, hold_id: UUID) -> WalletTransaction:
    hold = (await uow.session.scalars(HOLD_BY_ID, {"id": hold_id})).one()
    if hold.status != TransactionStatus.PENDING:
        raise ValueError(f"hold_id={hold_id} is already resolved with status={hold.status}")
    return hold


async def record_hold(uow: UnitOfWork, *, user_id: UUID, amount: int, details: TransactionDetails) -> WalletTransaction:
    """The caller has locked the wallet and checked that it can spend `amount`."""
    hold = add_transaction(uow, user_id, -amount, details, TransactionStatus.PENDING)
    await post_lines(uow, f"hold:{hold.id}", get_hold_lines(user_id, amount))
    return hold


async def create_hold(uow: UnitOfWork, *, user_id: UUID, amount: int, details: TransactionDetails) -> WalletTransaction:
    await require_spendable_amount(uow, user_id, amount)
    return await record_hold(uow, user_id=user_id, amount=amount, details=details)


async def adjust_hold(uow: UnitOfWork, hold: WalletTransaction, *, amount: int) -> None:
    increase = amount - hold.amount
    if increase > 0:
        await require_spendable_amount(uow, hold.user_id, increase)
    hold.amount = amount
    await post_lines(uow, f"hold:{hold.id}:adjustment:{uuid4()}", get_hold_lines(hold.user_id, increase))


async def capture_hold(uow: UnitOfWork, hold: WalletTransaction, *, lines: list[Line]) -> None:
    """Distribute the held amount to `lines`, which sum to it."""
    hold.status = TransactionStatus.SUCCESS
    await post_lines(uow, get_resolution_reference(hold), [Line(AccountType.HOLD, -hold.amount, hold.user_id), *lines])


async def release_hold(uow: UnitOfWork, hold: WalletTransaction) -> None:
    hold.status = TransactionStatus.FAILED
    await post_lines(uow, get_resolution_reference(hold), get_hold_lines(hold.user_id, -hold.amount))
