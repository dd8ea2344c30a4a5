"""The statement of a restaurant or a QR merchant, read from the ledger."""

import asyncio
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Uuid, case, cast, func, select

from serba.backoffice.formatting import format_short_id
from serba.catalogue_import.workbooks import create_workbook
from serba.infrastructure.clock import get_day_start
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType, LedgerEntry
from serba.ledger.service import select_balance
from serba.wallet.models import WalletTransaction

HEADERS = ("Time", "Name", "Description", "Reference", "Amount (Rp)", "Balance (Rp)")
# A captured hold's reference is `hold:<id>:resolution`, and the hold names its order.
HOLD_ID = case((LedgerEntry.reference.startswith("hold:"), cast(func.split_part(LedgerEntry.reference, ":", 2), Uuid)))


def describe_entry(reference: str, held_order_id: UUID | None) -> tuple[str, str]:
    """Return the description and the reference that the payee can look up."""
    match reference.split(":", 2):
        case ["payout", _, bank_reference]:
            return "Payout", bank_reference
        case ["hold", *_] if held_order_id:
            return "Order", format_short_id(held_order_id)
        case ["order", order_id, "restaurant_compensation"]:
            return "Compensation for a cancelled order", format_short_id(UUID(order_id))
        case ["order", order_id, _]:
            return "Order", format_short_id(UUID(order_id))
        case ["qr_payment", payment_id]:
            return "QR payment", format_short_id(UUID(payment_id))
        case _:
            return "Adjustment", reference


async def create_statement(
    uow: UnitOfWork, account_type: AccountType, owner_id: UUID, *, name: str, first_day: date, last_day: date
) -> bytes:
    timezone = uow.settings.timezone
    start = get_day_start(first_day, timezone)
    end = get_day_start(last_day + timedelta(days=1), timezone)
    is_owned = (LedgerEntry.account_type == account_type) & (LedgerEntry.owner_id == owner_id)
    opening_statement = select_balance(account_type, owner_id).where(LedgerEntry.created_at < start)
    balance = int(await uow.session.scalar(opening_statement) or 0)
    entries = await uow.session.execute(
        select(LedgerEntry.created_at, LedgerEntry.reference, LedgerEntry.amount, WalletTransaction.ref_id)
        .outerjoin(WalletTransaction, WalletTransaction.id == HOLD_ID)
        .where(is_owned, LedgerEntry.created_at >= start, LedgerEntry.created_at < end)
        .order_by(LedgerEntry.created_at, LedgerEntry.reference)
    )
    rows: list[tuple[object, ...]] = [(first_day, name, "Opening balance", None, None, balance)]
    for created_at, reference, amount, held_order_id in entries:
        balance += amount
        local_time = created_at.astimezone(timezone).replace(tzinfo=None)
        rows.append((local_time, name, *describe_entry(reference, held_order_id), amount, balance))
    rows.append((last_day, name, "Closing balance", None, None, balance))
    return await asyncio.to_thread(create_workbook, HEADERS, rows)
