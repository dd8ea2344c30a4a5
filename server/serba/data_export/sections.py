"""What the export holds. A test fails for a table that refers to a user and is not named here.

Columns are listed one by one, so that a new secret or another person's data is never exported by default.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, SQLColumnExpression, Uuid, bindparam, or_, select

from serba.auth.models import UserSession
from serba.bills.models import BillPayment, SavedBill
from serba.chat.models import ChatMessage
from serba.dramas.models import Title, WatchProgress
from serba.drivers.models import DriverLastPosition, DriverProfile, DriverVehicle
from serba.infrastructure.database import Base
from serba.ledger.models import UserAccount
from serba.orders.models import JobEarning, Offer, Order, OrderIncident
from serba.safety.models import EmergencyContact, SafetyAlert
from serba.support.models import SupportMessage, SupportTicket
from serba.users.models import Address, User
from serba.wallet.models import WalletTransaction
from serba.wallet.qr.models import QrMerchant, QrPayment
from serba.wallet.topups.models import Topup
from serba.wallet.withdrawals.models import Withdrawal

type Query = Select[*tuple[Any, ...]]

USER_ID = bindparam("user_id", type_=Uuid)
COUNTERPARTY_NAME = select(User.name).where(User.id == WalletTransaction.counterparty_id).label("counterparty_name")
MERCHANT_NAME = select(QrMerchant.name).where(QrMerchant.id == QrPayment.merchant_id).label("merchant_name")
TITLE_NAME = select(Title.name).where(Title.id == WatchProgress.title_id).label("title_name")


def select_rows(
    model: type[Base], condition: SQLColumnExpression[bool], column_names: str, extras: Sequence[Any] = ()
) -> Query:
    """Select the space-separated `column_names` and `extras`, ordered by the first column."""
    columns = [model.__table__.c[name] for name in column_names.split()]
    return select(*columns, *extras).where(condition).order_by(columns[0])


# Each has at most one row.
RECORD_SECTIONS = {
    "profile": select_rows(
        User,
        User.id == USER_ID,
        "id created_at name phone email language biometric_enabled is_ride_code_enabled deletion_requested_at",
    ),
    "wallet": select_rows(UserAccount, UserAccount.user_id == USER_ID, "balance held_amount commission_debt"),
    "emergency_contact": select_rows(EmergencyContact, EmergencyContact.user_id == USER_ID, "name phone"),
    "driver": select_rows(
        DriverProfile, DriverProfile.user_id == USER_ID, "vehicle services suspension_reason rating_sum rating_count"
    ),
    "last_driver_position": select_rows(
        DriverLastPosition, DriverLastPosition.driver_id == USER_ID, "last_seen_at last_lat last_lng"
    ),
}

LIST_SECTIONS = {
    "sessions": select_rows(UserSession, UserSession.user_id == USER_ID, "created_at"),
    "addresses": select_rows(Address, Address.user_id == USER_ID, "created_at label text note lat lng"),
    "orders": select_rows(
        Order,
        Order.user_id == USER_ID,
        "created_at id kind vehicle status timeline pickup pickup_note dropoff dropoff_note distance_meters items "
        "courier payment_method subtotal fare discount promo_code tip rating cancel_reason",
    ),
    "chat_messages": select_rows(
        ChatMessage,
        or_(ChatMessage.sender_id == USER_ID, ChatMessage.recipient_id == USER_ID),
        "created_at order_id text",
        [(ChatMessage.sender_id == USER_ID).label("is_sent_by_me")],
    ),
    "transactions": select_rows(
        WalletTransaction,
        WalletTransaction.user_id == USER_ID,
        "created_at type status amount is_credit source ref_id title note",
        [COUNTERPARTY_NAME],
    ),
    "topups": select_rows(Topup, Topup.user_id == USER_ID, "created_at id amount method channel status"),
    "withdrawals": select_rows(
        Withdrawal, Withdrawal.user_id == USER_ID, "created_at id amount bank account_number holder_name status"
    ),
    "qr_payments": select_rows(
        QrPayment, QrPayment.user_id == USER_ID, "created_at id amount tip fee bill_number", [MERCHANT_NAME]
    ),
    "bill_payments": select_rows(
        BillPayment,
        BillPayment.user_id == USER_ID,
        "created_at id reference category provider_code customer_number secondary_id product_name details amount "
        "admin_fee status token",
    ),
    "saved_bills": select_rows(
        SavedBill, SavedBill.user_id == USER_ID, "created_at nickname provider_code customer_number secondary_id"
    ),
    "watch_progress": select_rows(
        WatchProgress, WatchProgress.user_id == USER_ID, "watched_at episode_no position_s", [TITLE_NAME]
    ),
    "safety_alerts": select_rows(
        SafetyAlert, SafetyAlert.user_id == USER_ID, "created_at order_id contact_name contact_phone lat lng"
    ),
    "support_tickets": select_rows(
        SupportTicket, SupportTicket.user_id == USER_ID, "created_at id source ref_id title amount reason status"
    ),
    "support_messages": select_rows(
        SupportMessage,
        SupportMessage.ticket_id.in_(select(SupportTicket.id).where(SupportTicket.user_id == USER_ID)),
        "created_at ticket_id is_from_operator text refund_amount",
    ),
    "vehicles": select_rows(
        DriverVehicle, DriverVehicle.driver_id == USER_ID, "created_at vehicle model plate approval rejection_reason"
    ),
    "job_offers": select_rows(Offer, Offer.driver_id == USER_ID, "created_at order_id status"),
    "job_earnings": select_rows(
        JobEarning, JobEarning.driver_id == USER_ID, "created_at order_id earning cash_kept tip"
    ),
    "job_incidents": select_rows(OrderIncident, OrderIncident.driver_id == USER_ID, "created_at order_id type note"),
}

OMITTED_TABLES = {
    "biometric_credentials": "Secrets",
    "push_tokens": "Secrets",
    "sms_codes": "Secrets",
    "wallet_security": "Attempt counters",
    "ledger_entries": "Shown as transactions",
    "promo_redemptions": "Shown as the orders' promo codes",
    "deletion_requests": "Shown in the profile",
    "bill_inquiries": "Temporary",
    "idempotency_keys": "Temporary copies of exported rows",
    "pending_notifications": "Temporary copies of exported rows",
    "pending_sms": "Temporary copies of exported rows",
    "audit_entries": "The operators' own records",
}
