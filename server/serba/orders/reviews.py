"""An operator's decisions on orders."""

from typing import Literal
from uuid import UUID

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType
from serba.ledger.service import lock_accounts
from serba.orders.cancellation import cancel_locked_order
from serba.orders.errors import OrderNotCancellableError, OrderNotUnderReviewError
from serba.orders.models import Order
from serba.orders.queries import lock_order
from serba.orders.settlement import complete_order, describe_transaction
from serba.orders.values import CancelCause
from serba.wallet.models import TransactionType
from serba.wallet.postings import credit_wallet


async def resolve_order(
    uow: UnitOfWork,
    order_id: UUID,
    *,
    outcome: Literal["complete", "cancel"],
    reimbursement: int = 0,
    reason: str | None = None,
) -> Order:
    """End a queued order, and pay its driver `reimbursement` from the platform. The customer sees `reason`."""
    if reimbursement < 0:
        raise ValueError(f"reimbursement={reimbursement} is negative")
    order = await lock_order(uow, order_id)
    if not order.is_under_review:
        raise OrderNotUnderReviewError(order_id=order.id)

    await lock_accounts(uow, [order.user_id, order.get_driver_id()])
    if outcome == "complete":
        await complete_order(uow, order)
    else:
        await cancel_locked_order(uow, order, CancelCause.OPERATOR, reason)
    if reimbursement:
        order.reimbursement = reimbursement
        await credit_wallet(
            uow,
            user_id=order.get_driver_id(),
            amount=reimbursement,
            from_account=AccountType.COMPENSATION,
            reference=f"order:{order.id}:reimbursement",
            details=describe_transaction(order, TransactionType.REFUND),
        )
    return order


async def cancel_order_as_operator(uow: UnitOfWork, order_id: UUID, *, reason: str) -> Order:
    """Cancel an active order in any status, without charging the customer."""
    order = await lock_order(uow, order_id)
    if not order.is_active:
        raise OrderNotCancellableError(status=order.status)
    await cancel_locked_order(uow, order, CancelCause.OPERATOR, reason)
    return order
