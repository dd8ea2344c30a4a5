"""The limits that transfers and withdrawals share."""

from uuid import UUID

from sqlalchemy import bindparam, func, select

from serba.infrastructure.clock import get_day_start
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.service import lock_account
from serba.wallet.errors import AmountAboveMaximumError, AmountBelowMinimumError, DailyLimitExceededError
from serba.wallet.freeze import WALLET_STATE, check_wallet_state
from serba.wallet.models import TransactionStatus, TransactionType, WalletTransaction
from serba.wallet.postings import check_balance
from serba.wallet.schemas import TransferLimits

MIN_TRANSFER_AMOUNT = 10_000
MAX_TRANSFER_AMOUNT = 10_000_000
DAILY_TRANSFER_LIMIT = 20_000_000

SENT_AMOUNT = select(func.sum(WalletTransaction.amount)).where(
    WalletTransaction.user_id == bindparam("id"),
    WalletTransaction.type.in_([TransactionType.TRANSFER_OUT, TransactionType.WITHDRAWAL]),
    WalletTransaction.created_at >= bindparam("start"),
    WalletTransaction.status != TransactionStatus.FAILED,
)
SENDER_STATE = WALLET_STATE.add_columns(SENT_AMOUNT.scalar_subquery())


def get_sender_parameters(uow: UnitOfWork, user_id: UUID) -> dict[str, object]:
    return {"id": user_id, "start": get_day_start(uow.today, uow.settings.timezone)}


def get_remaining_daily_amount(sent_amount: int | None) -> int:
    return DAILY_TRANSFER_LIMIT - int(sent_amount or 0)


async def get_transfer_limits(uow: UnitOfWork, user_id: UUID) -> TransferLimits:
    sent_amount = await uow.session.scalar(SENT_AMOUNT, get_sender_parameters(uow, user_id))
    return TransferLimits(
        min_amount=MIN_TRANSFER_AMOUNT,
        max_amount=MAX_TRANSFER_AMOUNT,
        daily_limit=DAILY_TRANSFER_LIMIT,
        remaining_amount=get_remaining_daily_amount(sent_amount),
    )


async def require_transferable_amount(uow: UnitOfWork, user_id: UUID, amount: int) -> None:
    """Check the limits, the freeze and the balance under the wallet lock, which serializes parallel requests."""
    if amount < MIN_TRANSFER_AMOUNT:
        raise AmountBelowMinimumError(amount=amount, min_amount=MIN_TRANSFER_AMOUNT)
    if amount > MAX_TRANSFER_AMOUNT:
        raise AmountAboveMaximumError(amount=amount, max_amount=MAX_TRANSFER_AMOUNT)
    account = await lock_account(uow, user_id)
    rows = await uow.session.execute(SENDER_STATE, get_sender_parameters(uow, user_id))
    deletion_requested_at, security, sent_amount = rows.one()
    remaining_amount = get_remaining_daily_amount(sent_amount)
    if amount > remaining_amount:
        raise DailyLimitExceededError(remaining_amount=remaining_amount, daily_limit=DAILY_TRANSFER_LIMIT)
    check_wallet_state(deletion_requested_at, security, uow.now)
    check_balance(account, amount)
