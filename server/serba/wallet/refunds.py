from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from serba.wallet.models import TransactionType, WalletTransaction


def sum_refunds(
    user_id: UUID | SQLColumnExpression[UUID], ref_id: UUID | SQLColumnExpression[UUID]
) -> ColumnElement[int]:
    """Return a subquery for the amount that the user was refunded for the order or bill `ref_id`."""
    refunds = select(func.coalesce(func.sum(WalletTransaction.amount), 0)).where(
        WalletTransaction.ref_id == ref_id,
        WalletTransaction.user_id == user_id,
        WalletTransaction.type == TransactionType.REFUND,
    )
    return refunds.scalar_subquery()
