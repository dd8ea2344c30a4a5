from sqlalchemy import bindparam, func, select

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import UserAccount
from serba.wallet.models import TransactionStatus
from serba.wallet.topups.models import Topup

BALANCE_CAP = 20_000_000

PENDING_TOPUP_AMOUNT = select(func.sum(Topup.amount)).where(
    Topup.user_id == bindparam("user_id"),
    Topup.status == TransactionStatus.PENDING,
    Topup.expires_at > bindparam("now"),
)


def get_receivable_amount(account: UserAccount, pending_topup_amount: int | None) -> int:
    return max(0, BALANCE_CAP - account.balance - account.held_amount - int(pending_topup_amount or 0))


async def calculate_receivable_amount(uow: UnitOfWork, account: UserAccount) -> int:
    """Return how much a top-up or an incoming transfer may add. Lock `account` first to enforce the result."""
    pending_amount = await uow.session.scalar(PENDING_TOPUP_AMOUNT, {"user_id": account.user_id, "now": uow.now})
    return get_receivable_amount(account, pending_amount)
