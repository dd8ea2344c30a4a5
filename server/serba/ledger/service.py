from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, bindparam, func, insert, select

from serba.infrastructure.database import with_row_lock
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType, LedgerEntry, UserAccount

USER_ACCOUNT_TYPES = {AccountType.BALANCE, AccountType.HOLD, AccountType.COMMISSION_DEBT}

# Lock in user_id order to prevent deadlocks.
LOCK_ACCOUNTS = with_row_lock(
    select(UserAccount).where(UserAccount.user_id.in_(bindparam("user_ids"))).order_by(UserAccount.user_id)
)
# Entries never change and reference no other row, so they need neither objects nor a flush.
INSERT_ENTRIES = insert(LedgerEntry).execution_options(dml_strategy="raw", autoflush=False)


class Line(NamedTuple):
    """A positive `amount` credits the account and a negative one debits it."""

    account_type: AccountType
    amount: int
    owner_id: UUID | None = None


def open_account(uow: UnitOfWork, user_id: UUID) -> None:
    uow.session.add(UserAccount(user_id=user_id))


async def lock_accounts(uow: UnitOfWork, user_ids: Iterable[UUID]) -> dict[UUID, UserAccount]:
    """Lock until the transaction ends. A transaction that changes several users locks them all in its first call."""
    required_ids = set(user_ids)
    locked_accounts: dict[UUID, UserAccount] = uow.session.info.setdefault("locked_accounts", {})
    if missing_ids := required_ids - locked_accounts.keys():
        accounts = await uow.session.scalars(LOCK_ACCOUNTS, {"user_ids": list(missing_ids)})
        locked_accounts |= {account.user_id: account for account in accounts}
    return {user_id: locked_accounts[user_id] for user_id in required_ids}


async def lock_account(uow: UnitOfWork, user_id: UUID) -> UserAccount:
    return (await lock_accounts(uow, [user_id]))[user_id]


def apply_line(account: UserAccount, line: Line) -> None:
    match line.account_type:
        case AccountType.BALANCE:
            account.balance += line.amount
        case AccountType.HOLD:
            account.held_amount += line.amount
        case AccountType.COMMISSION_DEBT:
            account.commission_debt -= line.amount
    account.version += 1


async def record_posting(uow: UnitOfWork, reference: str, lines: list[Line]) -> list[UserAccount]:
    """Append a balanced posting and return the changed user accounts. A repeated `reference` fails the transaction."""
    if total := sum(line.amount for line in lines):
        raise ValueError(f"Posting reference={reference} sums to {total}, not 0")
    nonzero_lines = [line for line in lines if line.amount]
    user_lines = [
        (line.owner_id, line) for line in nonzero_lines if line.owner_id and line.account_type in USER_ACCOUNT_TYPES
    ]
    accounts = await lock_accounts(uow, (user_id for user_id, _ in user_lines))
    for user_id, line in user_lines:
        apply_line(accounts[user_id], line)
    now = uow.now
    entries = [
        {"reference": reference, "line_index": index, "created_at": now, **line._asdict()}
        for index, line in enumerate(nonzero_lines)
    ]
    if entries:
        await uow.session.execute(INSERT_ENTRIES, entries)
    return list(accounts.values())


def select_balance(account_type: AccountType, owner_id: UUID | SQLColumnExpression[UUID] | None) -> Select[int]:
    """Sum the entries of an account that has no stored balance."""
    return select(func.coalesce(func.sum(LedgerEntry.amount), 0)).where(
        LedgerEntry.account_type == account_type, LedgerEntry.owner_id == owner_id
    )


async def calculate_balance(uow: UnitOfWork, account_type: AccountType, owner_id: UUID | None = None) -> int:
    return int(await uow.session.scalar(select_balance(account_type, owner_id)) or 0)
