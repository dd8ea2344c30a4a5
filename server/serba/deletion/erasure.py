"""Which step erases which table. A test fails for a table that refers to a user and is not named here."""

from collections.abc import Awaitable, Callable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from serba.bills.erasure import erase_bill_data
from serba.deletion import account_erasure, copy_erasure, order_erasure
from serba.deletion.references import select_party_order_ids
from serba.dramas.progress import erase_watch_progress
from serba.drivers.models import DriverProfile
from serba.infrastructure.database import with_row_lock
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.service import lock_account
from serba.orders.models import Order
from serba.safety.erasure import erase_safety_data
from serba.support.erasure import erase_support_data
from serba.support.models import SupportTicket
from serba.users.models import User
from serba.users.service import lock_user


class ErasureStep(NamedTuple):
    run: Callable[[UnitOfWork, UUID], Awaitable[None]]
    table_names: tuple[str, ...]


# The audit step comes first, because it finds entries through rows that later steps delete.
ERASURE_STEPS = (
    ErasureStep(copy_erasure.erase_audit_texts, ("audit_entries",)),
    ErasureStep(copy_erasure.erase_stored_responses, ("idempotency_keys",)),
    ErasureStep(copy_erasure.erase_notifications, ("pending_notifications",)),
    ErasureStep(order_erasure.erase_orders, ("orders",)),
    ErasureStep(order_erasure.erase_order_records, ("offers", "order_incidents", "chat_messages")),
    ErasureStep(order_erasure.erase_driver_data, ("driver_profiles", "driver_vehicles", "driver_last_positions")),
    ErasureStep(erase_bill_data, ("saved_bills", "bill_inquiries", "bill_payments")),
    ErasureStep(erase_watch_progress, ("watch_progress",)),
    ErasureStep(erase_safety_data, ("emergency_contacts", "safety_alerts", "pending_sms")),
    ErasureStep(erase_support_data, ("support_tickets", "support_messages")),
    ErasureStep(account_erasure.erase_wallet_data, ("wallet_transactions", "withdrawals", "wallet_security")),
    ErasureStep(
        account_erasure.erase_credentials, ("user_sessions", "push_tokens", "biometric_credentials", "sms_codes")
    ),
    ErasureStep(account_erasure.erase_profile, ("users", "addresses")),
)

RETAINED_TABLES = {
    "ledger_entries": "Append-only amounts under the anonymous id",
    "ledger_user_accounts": "Totals of the ledger entries",
    "topups": "Amounts and single-use payment codes",
    "qr_payments": "Amounts and the merchant",
    "job_earnings": "Amounts",
    "promo_redemptions": "A keyed hash of the phone number, so that a promo's limit survives re-registration",
    "deletion_requests": "The dates of the request and the erasure",
}


async def lock_personal_data(uow: UnitOfWork, user_id: UUID) -> User:
    """Take the locks that other transactions take before the wallet's, in their order, to prevent deadlocks."""
    orders = select_party_order_ids(user_id).order_by(Order.id)
    await uow.session.execute(with_row_lock(orders))
    await uow.session.execute(with_row_lock(select(SupportTicket.id).where(SupportTicket.user_id == user_id)))
    await uow.session.execute(with_row_lock(select(DriverProfile.user_id).where(DriverProfile.user_id == user_id)))
    await lock_account(uow, user_id)
    return await lock_user(uow, user_id)


async def erase_personal_data(uow: UnitOfWork, user_id: UUID) -> None:
    for step in ERASURE_STEPS:
        await step.run(uow, user_id)
