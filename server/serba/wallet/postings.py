"""Every change of a wallet: the ledger posting, the history row and the `wallet:update` event."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType, UserAccount
from serba.ledger.service import Line, lock_account, record_posting
from serba.wallet.errors import InsufficientBalanceError
from serba.wallet.freeze import require_active_wallet
from serba.wallet.models import TransactionSource, TransactionStatus, TransactionType, WalletTransaction
from serba.wallet.schemas import WalletTotals, WalletUpdateEvent


@dataclass(frozen=True)
class TransactionDetails:
    """The descriptive columns of a WalletTransaction."""

    type: TransactionType
    source: TransactionSource
    ref_id: UUID
    variant: str | None = None
    title: str | None = None
    note: str | None = None
    counterparty_id: UUID | None = None


def add_transaction(
    uow: UnitOfWork,
    user_id: UUID,
    signed_amount: int,
    details: TransactionDetails,
    status: TransactionStatus = TransactionStatus.SUCCESS,
) -> WalletTransaction:
    """Add a history row. The caller posts the matching ledger lines in the same unit of work."""
    transaction = WalletTransaction(
        id=uuid4(),
        user_id=user_id,
        amount=abs(signed_amount),
        is_credit=signed_amount > 0,
        status=status,
        created_at=uow.now,
        **vars(details),
    )
    uow.session.add(transaction)
    return transaction


async def repay_commission_debt(uow: UnitOfWork, account: UserAccount, reference: str) -> None:
    amount = min(account.balance, account.commission_debt)
    if amount <= 0:
        return
    user_id = account.user_id
    lines = [Line(AccountType.BALANCE, -amount, user_id), Line(AccountType.COMMISSION_DEBT, amount, user_id)]
    await record_posting(uow, f"{reference}:debt_repayment:{user_id}", lines)
    details = TransactionDetails(TransactionType.COMMISSION, TransactionSource.COMMISSION_DEBT, ref_id=user_id)
    add_transaction(uow, user_id, -amount, details)


async def post_lines(uow: UnitOfWork, reference: str, lines: list[Line]) -> None:
    """Record a posting, repay commission debt from any credit in it, and notify the affected users' sockets."""
    for account in await record_posting(uow, reference, lines):
        await repay_commission_debt(uow, account, reference)
        uow.publish_event(account.user_id, WalletUpdateEvent(data=WalletTotals.model_validate(account)))


def check_balance(account: UserAccount, amount: int) -> None:
    if account.balance < amount:
        raise InsufficientBalanceError(balance=account.balance, missing_amount=amount - account.balance)


async def require_spendable_amount(uow: UnitOfWork, user_id: UUID, amount: int) -> None:
    """Lock the wallet, and refuse if it is frozen or its balance is below `amount`."""
    account = await lock_account(uow, user_id)
    await require_active_wallet(uow, user_id)
    check_balance(account, amount)


async def get_charge_lines(uow: UnitOfWork, user_id: UUID, amount: int) -> list[Line]:
    """Return lines that take `amount` from the balance; what the balance cannot cover becomes commission debt."""
    covered_amount = min(amount, (await lock_account(uow, user_id)).balance)
    return [
        Line(AccountType.BALANCE, -covered_amount, user_id),
        Line(AccountType.COMMISSION_DEBT, covered_amount - amount, user_id),
    ]


async def credit_wallet(
    uow: UnitOfWork,
    *,
    user_id: UUID,
    amount: int,
    from_account: AccountType,
    reference: str,
    details: TransactionDetails,
) -> WalletTransaction:
    """Pay a user from a platform account. Neither a freeze nor the balance cap refuses money that the user is owed."""
    transaction = add_transaction(uow, user_id, amount, details)
    await post_lines(uow, reference, [Line(from_account, -amount), Line(AccountType.BALANCE, amount, user_id)])
    return transaction


async def debit_wallet(
    uow: UnitOfWork, *, user_id: UUID, credit_lines: list[Line], reference: str, details: TransactionDetails
) -> WalletTransaction:
    """Pay the sum of `credit_lines` from a user's balance. If a line credits another user, lock both first."""
    amount = sum(line.amount for line in credit_lines)
    await require_spendable_amount(uow, user_id, amount)
    transaction = add_transaction(uow, user_id, -amount, details)
    await post_lines(uow, reference, [Line(AccountType.BALANCE, -amount, user_id), *credit_lines])
    return transaction
