"""Goodwill refunds, paid by the platform. Drivers, restaurants and billers keep what they received."""

from uuid import uuid4

from sqlalchemy import exists, select

from serba.bills.models import BillPayment, BillPaymentStatus
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType
from serba.ledger.service import lock_account
from serba.orders.models import Order, OrderIncident
from serba.orders.values import IncidentType, OrderStatus, PaymentMethod
from serba.support.errors import RefundExceedsPaymentError
from serba.support.models import SupportTicket
from serba.wallet.models import TransactionSource, TransactionType
from serba.wallet.postings import TransactionDetails, credit_wallet
from serba.wallet.refunds import sum_refunds


async def is_cash_unpaid(uow: UnitOfWork, order: Order) -> bool:
    if order.payment_method != PaymentMethod.CASH:
        return False
    incident = exists().where(
        OrderIncident.order_id == order.id, OrderIncident.type == IncidentType.CUSTOMER_DID_NOT_PAY
    )
    return bool(await uow.session.scalar(select(incident)))


async def get_paid_amount(uow: UnitOfWork, ticket: SupportTicket) -> int:
    """Return what the ticket's user paid for a successful bill or a completed order, and 0 for anything else."""
    if ticket.source == TransactionSource.BILL:
        payment = await uow.session.get_one(BillPayment, ticket.ref_id)
        return payment.total if payment.status == BillPaymentStatus.SUCCESS else 0
    order = await uow.session.get(Order, ticket.ref_id)
    if order is None or order.user_id != ticket.user_id or order.status != OrderStatus.COMPLETED:
        return 0
    return 0 if await is_cash_unpaid(uow, order) else order.total


async def calculate_refundable_amount(uow: UnitOfWork, ticket: SupportTicket) -> int:
    """Count refunds by order or bill, because an order and its transactions can each have a ticket."""
    refunded_amount = await uow.session.scalar(select(sum_refunds(ticket.user_id, ticket.ref_id)))
    return max(0, await get_paid_amount(uow, ticket) - int(refunded_amount or 0))


async def refund_ticket(uow: UnitOfWork, ticket: SupportTicket, *, amount: int) -> None:
    if amount <= 0:
        raise ValueError(f"amount={amount} is not positive")
    # The wallet lock serializes the refunds of all tickets of this user.
    await lock_account(uow, ticket.user_id)
    refundable_amount = await calculate_refundable_amount(uow, ticket)
    if ticket.source is None or amount > refundable_amount:
        raise RefundExceedsPaymentError(amount=amount, refundable_amount=refundable_amount)
    await credit_wallet(
        uow,
        user_id=ticket.user_id,
        amount=amount,
        from_account=AccountType.COMPENSATION,
        reference=f"support:{ticket.id}:refund:{uuid4()}",
        details=TransactionDetails(TransactionType.REFUND, ticket.source, ticket.ref_id, ticket.variant, ticket.title),
    )
