"""The money of an order: its hold, and the postings at its end."""

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType
from serba.ledger.service import Line, lock_accounts, record_posting
from serba.orders.models import JobEarning, Order
from serba.orders.transitions import set_order_status
from serba.orders.values import POST_PICKUP_JOB_STATUSES, OrderStatus, PaymentMethod, RestaurantStatus
from serba.pricing.schemas import OrderKind
from serba.wallet.holds import adjust_hold, capture_hold, create_hold, get_open_hold, release_hold
from serba.wallet.models import TransactionSource, TransactionType
from serba.wallet.postings import TransactionDetails, add_transaction, get_charge_lines, post_lines


def describe_transaction(order: Order, transaction_type: TransactionType) -> TransactionDetails:
    title = order.pickup.text if order.kind == OrderKind.FOOD else order.dropoff.text
    return TransactionDetails(
        transaction_type, TransactionSource(order.kind), order.id, variant=order.vehicle, title=title
    )


async def hold_order_total(uow: UnitOfWork, order: Order) -> None:
    """Make a wallet order's hold equal its total, whether or not it has one yet."""
    if order.payment_method != PaymentMethod.WALLET:
        return
    details = describe_transaction(order, TransactionType.PAYMENT)
    if order.total == 0:
        await release_order_hold(uow, order)
        order.hold_id = None
    elif order.hold_id is None:
        order.hold_id = (await create_hold(uow, user_id=order.user_id, amount=order.total, details=details)).id
    else:
        hold = await get_open_hold(uow, order.hold_id)
        await adjust_hold(uow, hold, amount=order.total)
        hold.title = details.title


async def release_order_hold(uow: UnitOfWork, order: Order) -> None:
    if order.hold_id:
        await release_hold(uow, await get_open_hold(uow, order.hold_id))


async def compensate_restaurant(uow: UnitOfWork, order: Order) -> None:
    """Owe the restaurant a confirmed order that will not be delivered, unless the driver paid it at pickup."""
    is_confirmed = order.restaurant_status in (RestaurantStatus.CONFIRMED, RestaurantStatus.READY)
    is_paid_by_driver = order.cash_to_advance > 0 and order.status in POST_PICKUP_JOB_STATUSES
    if is_confirmed and not is_paid_by_driver:
        lines = [
            Line(AccountType.COMPENSATION, -order.subtotal),
            Line(AccountType.RESTAURANT, order.subtotal, order.restaurant_id),
        ]
        await record_posting(uow, f"order:{order.id}:restaurant_compensation", lines)


async def create_driver_lines(uow: UnitOfWork, order: Order, job_earning: JobEarning) -> list[Line]:
    """Add the driver's history row, and return the lines for the earning minus the cash kept."""
    driver_id = job_earning.driver_id
    wallet_change = job_earning.earning - job_earning.cash_kept
    if wallet_change > 0:
        add_transaction(uow, driver_id, wallet_change, describe_transaction(order, TransactionType.EARNING))
        return [Line(AccountType.BALANCE, wallet_change, driver_id)]
    balance_line, debt_line = await get_charge_lines(uow, driver_id, -wallet_change)
    # The part that becomes debt gets its history row when it is repaid.
    if balance_line.amount:
        add_transaction(uow, driver_id, balance_line.amount, describe_transaction(order, TransactionType.COMMISSION))
    return [balance_line, debt_line]


async def complete_order(uow: UnitOfWork, order: Order) -> None:
    """Capture the hold, and pay the driver, the restaurant and the platform in one posting."""
    driver_id = order.get_driver_id()
    # Without autoflush, one UPDATE of the order covers a delivery and its completion.
    with uow.session.no_autoflush:
        await lock_accounts(uow, [order.user_id, driver_id])
        hold = await get_open_hold(uow, order.hold_id) if order.hold_id else None
    job_earning = JobEarning(
        order_id=order.id,
        driver_id=driver_id,
        earning=order.earning,
        cash_kept=order.cash_to_collect - order.cash_to_advance,
        created_at=uow.now,
    )
    lines = [
        *await create_driver_lines(uow, order, job_earning),
        Line(AccountType.REVENUE, order.fare - order.earning),
        Line(AccountType.PROMOTIONS, -order.discount),
        Line(AccountType.RESTAURANT, order.subtotal - order.cash_to_advance, order.restaurant_id),
    ]
    if hold:
        await capture_hold(uow, hold, lines=lines)
    else:
        await post_lines(uow, f"order:{order.id}:settlement", lines)
    uow.session.add(job_earning)
    set_order_status(uow, order, OrderStatus.COMPLETED)
