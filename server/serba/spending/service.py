"""Spending is what the user paid for completed orders (wallet or cash, with tips), bills and QR merchants.

A payment counts in the month in which it was made, and its later tip or refund counts with it.
"""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Subquery,
    Text,
    bindparam,
    cast,
    func,
    literal,
    select,
    union_all,
)

from serba.bills.models import BillPayment, BillPaymentStatus
from serba.infrastructure.clock import get_day_start
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders.models import Order
from serba.orders.values import OrderStatus
from serba.spending.schemas import ServiceSpending, SpendingService, SpendingSummary
from serba.users.models import User
from serba.wallet.qr.models import QrPayment
from serba.wallet.refunds import sum_refunds


def select_payments(user_id: ColumnElement[UUID]) -> Subquery:
    order_amount = Order.total + func.coalesce(Order.tip, 0)
    orders = select(
        cast(Order.kind, Text).label("service"),
        (order_amount - sum_refunds(user_id, Order.id)).label("amount"),
        Order.discount,
        Order.created_at,
    ).where(Order.user_id == user_id, Order.status == OrderStatus.COMPLETED)
    bills = select(
        literal(SpendingService.BILL.value),
        BillPayment.total - sum_refunds(user_id, BillPayment.id),
        literal(0),
        BillPayment.created_at,
    ).where(BillPayment.user_id == user_id, BillPayment.status == BillPaymentStatus.SUCCESS)
    qr_payments = select(
        literal(SpendingService.QR_PAYMENT.value),
        QrPayment.amount + QrPayment.tip + QrPayment.fee,
        literal(0),
        QrPayment.created_at,
    ).where(QrPayment.user_id == user_id)
    return union_all(orders, bills, qr_payments).subquery()


def select_totals_by_service() -> Select[str, int, int, int]:
    payments = select_payments(bindparam("user_id"))
    amount = func.sum(payments.c.amount).label("amount")
    return (
        select(
            payments.c.service,
            amount,
            func.count().label("payment_count"),
            func.sum(payments.c.discount).label("discount"),
        )
        .where(payments.c.created_at >= bindparam("start"), payments.c.created_at < bindparam("end"))
        .group_by(payments.c.service)
        .order_by(amount.desc(), payments.c.service)
    )


TOTALS_BY_SERVICE = select_totals_by_service()


async def summarize_spending(uow: UnitOfWork, user: User, month: str | None) -> SpendingSummary:
    timezone = uow.settings.timezone
    first_day = date.fromisoformat(f"{month}-01") if month else uow.today.replace(day=1)
    next_first_day = (first_day + timedelta(days=31)).replace(day=1)
    start, end = get_day_start(first_day, timezone), get_day_start(next_first_day, timezone)

    rows = (await uow.session.execute(TOTALS_BY_SERVICE, {"user_id": user.id, "start": start, "end": end})).all()

    return SpendingSummary(
        month=f"{first_day:%Y-%m}",
        previous_month=f"{first_day - timedelta(days=1):%Y-%m}" if user.created_at < start else None,
        next_month=f"{next_first_day:%Y-%m}" if end <= uow.now else None,
        total=sum(int(row.amount) for row in rows),
        promo_savings=sum(int(row.discount) for row in rows),
        services=[ServiceSpending.model_validate(row) for row in rows],
    )
