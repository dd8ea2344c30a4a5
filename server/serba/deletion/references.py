"""Subqueries for the rows and the people that are connected to a user."""

from uuid import UUID

from sqlalchemy import CompoundSelect, Select, or_, select, union

from serba.orders.models import Offer, Order
from serba.pricing.schemas import OrderKind
from serba.wallet.models import TransactionSource, WalletTransaction


def select_order_ids(customer_id: UUID) -> Select[UUID]:
    return select(Order.id).where(Order.user_id == customer_id)


def select_party_order_ids(user_id: UUID) -> Select[UUID]:
    return select(Order.id).where(or_(Order.user_id == user_id, Order.driver_id == user_id))


def select_shared_ref_ids(user_id: UUID) -> CompoundSelect[UUID]:
    """The `ref_id` values under which another user's history holds this user's destination or a transfer's note."""
    return union(
        select_order_ids(user_id).where(Order.kind != OrderKind.FOOD),
        select(WalletTransaction.ref_id).where(
            WalletTransaction.user_id == user_id, WalletTransaction.source == TransactionSource.TRANSFER
        ),
    )


def select_counterparty_ids(user_id: UUID) -> CompoundSelect[UUID]:
    """The other parties of the user's offers, and so of the orders, and of the user's transfers."""
    return union(
        select(Offer.driver_id).where(Offer.order_id.in_(select_order_ids(user_id))),
        select(Offer.customer_id).where(Offer.driver_id == user_id),
        select(WalletTransaction.counterparty_id).where(WalletTransaction.user_id == user_id),
    )
