"""The limits that transfers and withdrawals share."""

from uuid import UUID

from sqlalchemy import bindparam, func, select

from serba.infrastructure.clock import get_day_start
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.service import lock_account
from serba.wallet.errors import AmountAboveMaximumError, AmountBelowMinimumError, DailyLimitExceededError
from serba.wallet.models import TransactionStatus, TransactionType, WalletTransaction
from serba.wallet.schemas import TransferLimits

MIN_TRANSFER_AMOUNT = 10_000
MAX_TRANSFER_AMOUNT = 10_000_000
DAILY_TRANSFER_LIMIT = 20_000_000

SENT_AMOUNT = select(func.sum(WalletTransaction.amount)).where(
    WalletTransaction.user_id == bindparam("user_id"),
    WalletTransaction.type.in_([TransactionType.TRANSFER_OUT, TransactionType.WITHDRAWAL]),
    WalletTransaction.created_at >= bindparam("start"),
    WalletTransaction.status != TransactionStatus.FAILED,
)


async def calculate_remaining_daily_amount(uow: UnitOfWork, user_id: UUID) -> int:
    parameters = {"user_id": user_id, "start": get_day_start(uow.today, uow.settings.timezone)}
    return DAILY_TRANSFER_LIMIT - int(await uow.session.scalar(SENT_AMOUNT, parameters) or 0)


async def get_transfer_limits(uow: UnitOfWork, user_id: UUID) -> TransferLimits:
    return TransferLimits(
        min_amount=MIN_TRANSFER_AMOUNT,
        max_amount=MAX_TRANSFER_AMOUNT,
        daily_limit=DAILY_TRANSFER_LIMIT,
        remaining_amount=await calculate_remaining_daily_amount(uow, user_id),
    )


async def require_transfer_limits(uow: UnitOfWork, user_id: UUID, amount: int) -> None:
    """Lock the wallet, so that parallel requests cannot pass the daily limit together."""
    if amount < MIN_TRANSFER_AMOUNT:
        raise AmountBelowMinimumError(amount=amount, min_amount=MIN_TRANSFER_AMOUNT)
    if amount > MAX_TRANSFER_AMOUNT:
        raise AmountAboveMaximumError(amount=amount, max_amount=MAX_TRANSFER_AMOUNT)
    await lock_account(uow, user_id)
    remaining_amount = await calculate_remaining_daily_amount(uow, user_id)
    if amount > remaining_amount:
        raise DailyLimitExceededError(remaining_amount=remaining_amount, daily_limit=DAILY_TRANSFER_LIMIT)
