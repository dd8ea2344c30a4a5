"""What must be settled before a deletion request, and again before erasure."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, bindparam, exists, literal, or_, select, union_all

from serba.bills.models import BillPayment, BillPaymentStatus
from serba.deletion.models import DeletionRequest
from serba.deletion.schemas import BlockerType, DeletionBlocker
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import UserAccount
from serba.orders.models import IS_ACTIVE_ORDER, Order
from serba.safety.models import SafetyAlert
from serba.wallet.models import TransactionStatus, WalletSecurity
from serba.wallet.topups.models import Topup
from serba.wallet.withdrawals.models import Withdrawal


def build_blocker_queries(
    user_id: SQLColumnExpression[UUID],
    forfeit_amount: SQLColumnExpression[int],
    now: datetime | SQLColumnExpression[datetime],
) -> dict[BlockerType, Select[UUID, int]]:
    """Each query selects the id and the amount of its blockers."""
    orders = select(Order.id, Order.total).where(IS_ACTIVE_ORDER)
    return {
        BlockerType.BALANCE: select(UserAccount.user_id, UserAccount.balance).where(
            UserAccount.user_id == user_id, UserAccount.balance > forfeit_amount
        ),
        BlockerType.COMMISSION_DEBT: select(UserAccount.user_id, UserAccount.commission_debt).where(
            UserAccount.user_id == user_id, UserAccount.commission_debt > 0
        ),
        BlockerType.ACTIVE_ORDER: orders.where(Order.user_id == user_id),
        # Includes a job under review, whose settlement still changes the driver's wallet.
        BlockerType.ACTIVE_JOB: orders.where(Order.driver_id == user_id),
        BlockerType.PENDING_TOPUP: select(Topup.id, Topup.amount).where(
            Topup.user_id == user_id, Topup.status == TransactionStatus.PENDING, Topup.expires_at > now
        ),
        BlockerType.PENDING_BILL: select(BillPayment.id, BillPayment.total).where(
            BillPayment.user_id == user_id, BillPayment.status == BillPaymentStatus.PENDING
        ),
        BlockerType.PENDING_WITHDRAWAL: select(Withdrawal.hold_id, Withdrawal.amount).where(
            Withdrawal.user_id == user_id, Withdrawal.status == TransactionStatus.PENDING
        ),
    }


BLOCKER_QUERIES = build_blocker_queries(bindparam("user_id"), bindparam("forfeit_amount"), bindparam("now"))
BLOCKERS = union_all(
    *(query.add_columns(literal(blocker_type.value)) for blocker_type, query in BLOCKER_QUERIES.items())
)


async def list_blockers(uow: UnitOfWork, user_id: UUID, *, forfeit_amount: int) -> list[DeletionBlocker]:
    """One statement, so that money moving between a blocker and the balance is seen in one of them."""
    rows = await uow.session.execute(BLOCKERS, {"user_id": user_id, "forfeit_amount": forfeit_amount, "now": uow.now})
    return [DeletionBlocker(type=blocker_type, amount=amount, ref_id=ref_id) for ref_id, amount, blocker_type in rows]


def match_blocked_requests(now: datetime) -> ColumnElement[bool]:
    """The condition for a DeletionRequest whose account has received money, before or after its erasure."""
    queries = build_blocker_queries(DeletionRequest.user_id, DeletionRequest.forfeit_amount, now)
    return or_(*(query.exists() for query in queries.values()))


def match_investigated_user(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """An open safety alert or an operator's freeze postpones erasure, which would destroy the evidence.

    It does not block the request, so a driver does not learn of a customer's alert.
    """
    is_party = or_(SafetyAlert.user_id == user_id, SafetyAlert.driver_id == user_id)
    return or_(
        exists().where(is_party, SafetyAlert.resolved_at.is_(None)),
        exists().where(WalletSecurity.user_id == user_id, WalletSecurity.is_frozen_by_operator),
    )
