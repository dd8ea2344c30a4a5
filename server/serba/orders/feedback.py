"""The customer's rating and tip."""

from uuid import UUID

from sqlalchemy import bindparam, update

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
from serba.wallet.postings import add_transaction, post_lines, require_spendable_amount

UPDATE_EARNING = (
    update(JobEarning).where(JobEarning.order_id == bindparam("job_id")).execution_options(dml_strategy="core_only")
)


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
    await require_spendable_amount(uow, customer_id, amount)

    await uow.session.execute(UPDATE_EARNING, {"job_id": order.id, "tip": amount})
    add_transaction(uow, driver_id, amount, details)
    add_transaction(uow, customer_id, -amount, details)
    lines = [Line(AccountType.BALANCE, -amount, customer_id), Line(AccountType.BALANCE, amount, driver_id)]
    await post_lines(uow, f"order:{order.id}:tip", lines)
    order.tip = amount
    publish_order(uow, order)
    notify_driver(uow, order, TIP_RECEIVED)
    return order
