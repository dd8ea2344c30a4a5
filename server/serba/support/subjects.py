"""What a report is about, and the reasons that fit it."""

from uuid import UUID

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders.models import Order
from serba.orders.queries import PARTY_ORDER_WITHOUT_USERS
from serba.orders.settlement import describe_transaction
from serba.support.models import TicketReason as Reason
from serba.support.schemas import SupportSubject
from serba.wallet.models import TransactionSource, TransactionType, WalletTransaction
from serba.wallet.service import get_transaction

CUSTOMER_REASONS = {
    TransactionSource.RIDE: [Reason.WRONG_CHARGE, Reason.DRIVER_CONDUCT, Reason.LOST_ITEM],
    TransactionSource.FOOD: [
        Reason.WRONG_ITEMS,
        Reason.DAMAGED,
        Reason.NOT_RECEIVED,
        Reason.WRONG_CHARGE,
        Reason.DRIVER_CONDUCT,
    ],
    TransactionSource.COURIER: [Reason.NOT_RECEIVED, Reason.DAMAGED, Reason.WRONG_CHARGE, Reason.DRIVER_CONDUCT],
    TransactionSource.BILL: [Reason.NOT_RECEIVED, Reason.WRONG_CHARGE, Reason.UNRECOGNIZED],
}
DRIVER_REASONS = [Reason.WRONG_CHARGE, Reason.MONEY_NOT_RECEIVED, Reason.CUSTOMER_CONDUCT]
WALLET_REASONS = [Reason.MONEY_NOT_RECEIVED, Reason.WRONG_CHARGE, Reason.UNRECOGNIZED]
ACCOUNT_REASONS = [Reason.WALLET_FROZEN, Reason.UNRECOGNIZED, Reason.APP_PROBLEM]


def describe_account(uow: UnitOfWork, user_id: UUID) -> SupportSubject:
    return SupportSubject(
        subject_id=user_id,
        source=None,
        ref_id=user_id,
        variant=None,
        title=None,
        amount=0,
        occurred_at=uow.now,
        reasons=[*ACCOUNT_REASONS, Reason.OTHER],
    )


def describe_order(order: Order, user_id: UUID) -> SupportSubject:
    details = describe_transaction(order, TransactionType.PAYMENT)
    reasons = CUSTOMER_REASONS[details.source] if order.user_id == user_id else DRIVER_REASONS
    return SupportSubject(
        subject_id=order.id,
        source=details.source,
        ref_id=order.id,
        variant=details.variant,
        title=details.title,
        amount=order.total,
        occurred_at=order.created_at,
        reasons=[*reasons, Reason.OTHER],
    )


def describe_wallet_transaction(transaction: WalletTransaction) -> SupportSubject:
    reasons = WALLET_REASONS
    if transaction.type == TransactionType.PAYMENT:
        reasons = CUSTOMER_REASONS.get(transaction.source, WALLET_REASONS)
    return SupportSubject(
        subject_id=transaction.id,
        source=transaction.source,
        ref_id=transaction.ref_id,
        variant=transaction.variant,
        title=transaction.title,
        amount=transaction.amount,
        occurred_at=transaction.created_at,
        reasons=[*reasons, Reason.OTHER],
    )


async def get_subject(uow: UnitOfWork, *, user_id: UUID, subject_id: UUID) -> SupportSubject:
    """Describe the user's account, an order of which the user is a party, or one of the user's wallet transactions."""
    if subject_id == user_id:
        return describe_account(uow, user_id)
    if order := await uow.session.scalar(PARTY_ORDER_WITHOUT_USERS, {"id": subject_id, "user_id": user_id}):
        return describe_order(order, user_id)
    return describe_wallet_transaction(await get_transaction(uow, user_id=user_id, transaction_id=subject_id))
