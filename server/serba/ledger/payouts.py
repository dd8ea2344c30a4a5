"""Bank transfers that an operator made to a restaurant or a QR merchant."""

from uuid import UUID

from serba.infrastructure.database import acquire_advisory_lock
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType, LedgerEntry
from serba.ledger.service import Line, calculate_balance, record_posting


class PayoutTooLargeError(ValueError):
    def __init__(self, amount: int, balance: int) -> None:
        super().__init__(f"amount={amount} is not between 1 and balance={balance}")
        self.balance = balance


class RepeatedPayoutError(ValueError):
    pass


async def record_payout(
    uow: UnitOfWork, account_type: AccountType, owner_id: UUID, *, amount: int, bank_reference: str
) -> None:
    # Only payouts lower the balance of these accounts, so only payouts need to wait.
    await acquire_advisory_lock(uow.session, f"payout:{owner_id}")
    reference = f"payout:{owner_id}:{bank_reference.upper()}"
    if await uow.session.get(LedgerEntry, (reference, 0)):
        raise RepeatedPayoutError(f"bank_reference={bank_reference} is already recorded")
    balance = await calculate_balance(uow, account_type, owner_id)
    if not 0 < amount <= balance:
        raise PayoutTooLargeError(amount, balance)
    await record_posting(uow, reference, [Line(account_type, -amount, owner_id), Line(AccountType.PAYOUTS, amount)])
