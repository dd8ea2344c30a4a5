"""Compares the database with what the clients were told and what the vendor recorded."""

from collections import Counter
from datetime import timedelta

from sqlalchemy import func, select

from serba.bills.models import BillPayment, BillPaymentStatus
from serba.ledger.models import UserAccount
from serba.orders.models import IS_ACTIVE_ORDER, Order
from serba.wallet.models import TransactionStatus, TransactionType, WalletTransaction
from serba.wallet.topups.models import Topup

EARNING_PCT = 80
ID_QUERIES_BY_KIND = {
    "transfer": select(WalletTransaction.id).filter_by(type=TransactionType.TRANSFER_OUT),
    # The top-ups that funded the wallets expired at their creation.
    "topup": select(Topup.id).where(Topup.expires_at > Topup.created_at + timedelta(hours=1)),
    "bill": select(BillPayment.id),
    "ride": select(Order.id).filter_by(kind="ride"),
    "food": select(Order.id).filter_by(kind="food"),
}


async def count_unfinished_rows(session):
    statements = {
        "orders": select(func.count(Order.id)).where(IS_ACTIVE_ORDER, Order.review_requested_at.is_(None)),
        "topups": select(func.count(Topup.id)).filter_by(status=TransactionStatus.PENDING),
        "bills": select(func.count(BillPayment.id)).filter_by(status=BillPaymentStatus.PENDING),
    }
    return {name: await session.scalar(statement) for name, statement in statements.items()}


async def load_stored_ids(session):
    return {kind: sorted(map(str, await session.scalars(query))) for kind, query in ID_QUERIES_BY_KIND.items()}


def list_acknowledged_ids(operations):
    return {
        kind: sorted(operation.result["id"] for operation in operations if operation.result and operation.kind == kind)
        for kind in ID_QUERIES_BY_KIND
    }


async def load_net_balances(session):
    accounts = await session.scalars(select(UserAccount))
    return Counter({account.user_id: account.balance - account.commission_debt for account in accounts})


async def load_held_amounts(session):
    return Counter(dict((await session.execute(select(UserAccount.user_id, UserAccount.held_amount))).all()))


def calculate_expected_holds(orders):
    held_amounts = Counter()
    for order in orders:
        if order.is_active and order.review_requested_at and order.payment_method == "wallet":
            held_amounts[order.user_id] += order.total
    return held_amounts


def iterate_order_changes(operation, order):
    """The amounts come from the acknowledgement; only the final status and the driver come from the database."""
    fare, total = operation.result["fare"], operation.result["total"]
    is_cash = operation.request["paymentMethod"] == "cash"
    if not is_cash and order.status not in ("cancelled", "no_driver"):
        yield operation.customer.id, -total
    if order.status == "completed":
        yield order.driver_id, fare * EARNING_PCT // 100 - (fare if is_cash else 0)


def calculate_expected_balances(workload, orders, initial_balance):
    balances = Counter({customer.id: initial_balance for customer in workload.customers})
    user_ids_by_phone = {customer.phone: customer.id for customer in workload.customers}
    orders_by_id = {str(order.id): order for order in orders}
    for operation in filter(lambda operation: operation.result, workload.operations):
        user_id, request, result = operation.customer.id, operation.request, operation.result
        match operation.kind:
            case "transfer":
                balances[user_id] -= request["amount"]
                balances[user_ids_by_phone[request["recipientPhone"]]] += request["amount"]
            case "topup" if workload.vendor.charges[result["id"]]["status"] == "success":
                balances[user_id] += request["amount"]
            case "bill" if workload.vendor.bill_payments[result["reference"]]["status"] == "success":
                balances[user_id] -= result["amount"] + result["adminFee"]
            case "ride" | "food":
                for changed_user_id, amount in iterate_order_changes(operation, orders_by_id[result["id"]]):
                    balances[changed_user_id] += amount
    return balances
