from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from serba.ledger.models import AccountType, LedgerEntry, UserAccount


def sum_entries(account_type: AccountType) -> ColumnElement[int]:
    return func.coalesce(func.sum(LedgerEntry.amount).filter(LedgerEntry.account_type == account_type), 0)


async def find_ledger_violations(session: AsyncSession) -> list[str]:
    """Describe each posting that does not sum to zero and each user whose totals differ from the entries."""
    unbalanced_references = await session.scalars(
        select(LedgerEntry.reference).group_by(LedgerEntry.reference).having(func.sum(LedgerEntry.amount) != 0)
    )
    mismatched_user_ids = await session.scalars(
        select(UserAccount.user_id)
        .outerjoin(LedgerEntry, LedgerEntry.owner_id == UserAccount.user_id)
        .group_by(UserAccount.user_id)
        .having(
            or_(
                UserAccount.balance != sum_entries(AccountType.BALANCE),
                UserAccount.held_amount != sum_entries(AccountType.HOLD),
                UserAccount.commission_debt != -sum_entries(AccountType.COMMISSION_DEBT),
            )
        )
    )
    return [
        *(f"Posting reference={reference} does not sum to 0" for reference in unbalanced_references),
        *(f"Totals of user_id={user_id} differ from the entries" for user_id in mismatched_user_ids),
    ]
