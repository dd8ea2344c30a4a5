"""The customer's rating and tip."""

from uuid import UUID

from sqlalchemy import update

from serba.drivers.service import lock_driver
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType
from serba.ledger.service import Line, lock_accounts
from serba.orders import rules
from serba.orders.errors import RatingNotAllowedError, TipNotAllowedError, TipOutOfRangeError
from serba.orders.models import JobEarning, Order
from serba.orders.notifications import TIP_RECEIVED, notify_driver
from serba.orders.queries import lock_order
from serba.orders.settlement import describe_transaction
from serba.orders.transitions import publish_order
from serba.wallet.models import TransactionType
from serba.wallet.postings import add_transaction, debit_wallet


async def rate_order(uow: UnitOfWork, *, order_id: UUID, customer_id: UUID, rating: int) -> Order:
    order = await lock_order(uow, order_id, Order.user_id == customer_id)
    if not rules.can_rate(order, uow.now):
        raise RatingNotAllowedError(order_id=order.id)

    profile = await lock_driver(uow, order.get_driver_id())
    profile.rating_sum += rating
    profile.rating_count += 1
    order.rating = rating
    publish_order(uow, order)
    return order


async def tip_order(uow: UnitOfWork, *, order_id: UUID, customer_id: UUID, amount: int) -> Order:
    order = await lock_order(uow, order_id, Order.user_id == customer_id)
    if not rules.can_tip(order, uow.now):
        raise TipNotAllowedError(order_id=order.id)
    if not rules.MIN_TIP <= amount <= rules.MAX_TIP:
        raise TipOutOfRangeError(amount=amount, min_amount=rules.MIN_TIP, max_amount=rules.MAX_TIP)

    driver_id = order.get_driver_id()
    details = describe_transaction(order, TransactionType.TIP)
    await lock_accounts(uow, [customer_id, driver_id])
    add_transaction(uow, driver_id, amount, details)
    await debit_wallet(
        uow,
        user_id=customer_id,
        credit_lines=[Line(AccountType.BALANCE, amount, driver_id)],
        reference=f"order:{order.id}:tip",
        details=details,
    )
    await uow.session.execute(update(JobEarning).where(JobEarning.order_id == order.id).values(tip=amount))
    order.tip = amount
    publish_order(uow, order)
    notify_driver(uow, order, TIP_RECEIVED)
    return order
