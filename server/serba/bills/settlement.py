"""Ends a pending payment exactly once, whichever of a reply, a status check, a callback or an operator comes first."""

import logging
from uuid import UUID

from sqlalchemy import ColumnElement, select

from serba.bills.errors import BillPaymentNotPendingError
from serba.bills.models import BillPayment, BillPaymentStatus
from serba.bills.payments import get_transaction_details
from serba.bills.schemas import BillPaymentResponse, BillUpdateEvent
from serba.infrastructure.database import with_row_lock
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType
from serba.ledger.service import Line
from serba.notifications.models import NotificationChannel
from serba.notifications.service import NotificationTemplate, format_rupiah, queue_notification
from serba.providers.biller import PaymentResult
from serba.wallet.models import TransactionType
from serba.wallet.postings import add_transaction, post_lines

logger = logging.getLogger(__name__)

STATUSES_BY_RESULT = {"success": BillPaymentStatus.SUCCESS, "failed": BillPaymentStatus.REFUNDED}
NOTIFICATIONS_BY_STATUS = {
    BillPaymentStatus.SUCCESS: NotificationTemplate(
        NotificationChannel.WALLET,
        screen="BillReceipt",
        indonesian=("Pembayaran berhasil", "{name} sudah dibayar, total {total}. Ketuk untuk lihat buktinya."),
        english=("Payment successful", "{total} for {name} was paid. Tap to see the receipt."),
    ),
    BillPaymentStatus.REFUNDED: NotificationTemplate(
        NotificationChannel.WALLET,
        screen="BillReceipt",
        indonesian=("Dana dikembalikan", "Pembayaran {name} gagal. {total} sudah kembali ke saldomu."),
        english=("Payment refunded", "The payment for {name} failed. {total} is back in your balance."),
    ),
}


async def lock_payment(uow: UnitOfWork, condition: ColumnElement[bool]) -> BillPayment:
    payment = await uow.session.scalar(with_row_lock(select(BillPayment).where(condition)))
    if payment is None:
        raise NotFoundError(resource="bill_payment")
    return payment


async def refund_payment(uow: UnitOfWork, payment: BillPayment) -> None:
    add_transaction(uow, payment.user_id, payment.total, get_transaction_details(payment, TransactionType.REFUND))
    lines = [
        Line(AccountType.BILLER, -payment.amount),
        Line(AccountType.REVENUE, -payment.admin_fee),
        Line(AccountType.BALANCE, payment.total, payment.user_id),
    ]
    await post_lines(uow, f"bill:{payment.id}:refund", lines)


def notify_payer(uow: UnitOfWork, payment: BillPayment) -> None:
    uow.publish_event(payment.user_id, BillUpdateEvent(data=BillPaymentResponse.model_validate(payment)))
    queue_notification(
        uow,
        payment.user_id,
        NOTIFICATIONS_BY_STATUS[payment.status],
        screen_params={"paymentId": str(payment.id)},
        name=payment.title,
        total=format_rupiah(payment.total),
    )


async def settle_payment(uow: UnitOfWork, payment: BillPayment, result: PaymentResult) -> None:
    """Apply a success or a failure to a locked, pending payment."""
    payment.status = STATUSES_BY_RESULT[result.status]
    payment.settled_at = uow.now
    if payment.status == BillPaymentStatus.SUCCESS:
        payment.token = result.token
        payment.details = payment.details | result.details.model_dump(exclude_defaults=True)
    else:
        payment.failure_reason = result.failure_reason
        await refund_payment(uow, payment)
    notify_payer(uow, payment)


def is_awaiting_token(payment: BillPayment) -> bool:
    """A success can precede its token. Erasure also clears the token, together with the customer number."""
    return payment.status == BillPaymentStatus.SUCCESS and payment.token is None and payment.customer_number != ""


async def apply_payment_result(uow: UnitOfWork, result: PaymentResult) -> None:
    """Settle the payment if `result` is definite. A settled payment never changes status."""
    if result.status not in STATUSES_BY_RESULT:
        return
    payment = await lock_payment(uow, BillPayment.reference == result.reference)
    if payment.status == BillPaymentStatus.PENDING:
        await settle_payment(uow, payment, result)
    elif payment.status != STATUSES_BY_RESULT[result.status]:
        payment.has_conflicting_result = True
        logger.error(
            "The biller reports %s for payment_id=%s with status=%s", result.status, payment.id, payment.status
        )
    elif result.token and is_awaiting_token(payment):
        payment.token = result.token
        notify_payer(uow, payment)


async def resolve_payment(
    uow: UnitOfWork, *, payment_id: UUID, is_successful: bool, token: str | None = None
) -> BillPayment:
    """Settle a stuck payment with the result that an operator obtained from the biller."""
    payment = await lock_payment(uow, BillPayment.id == payment_id)
    if payment.status != BillPaymentStatus.PENDING:
        raise BillPaymentNotPendingError(payment_id=payment.id, status=payment.status)
    result = PaymentResult(reference=payment.reference, status="success" if is_successful else "failed", token=token)
    await settle_payment(uow, payment, result)
    return payment


async def close_payment_conflict(uow: UnitOfWork, payment_id: UUID) -> None:
    """Record that an operator has reconciled a conflicting result with the biller."""
    (await lock_payment(uow, BillPayment.id == payment_id)).has_conflicting_result = False
