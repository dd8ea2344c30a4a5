from datetime import datetime, timedelta

from pydantic import Field
from sqlalchemy import ColumnElement

from serba.backoffice.actions import Action
from serba.backoffice.columns import Column, create_user_column
from serba.backoffice.forms import Reason
from serba.backoffice.record_view import MenuSection, RecordView, RelatedList, Tab
from serba.backoffice.search import match_user
from serba.backoffice.views.ledger_views import TransactionView
from serba.bills.models import BillPayment, BillPaymentStatus
from serba.bills.settlement import close_payment_conflict, resolve_payment
from serba.infrastructure.schemas import Name, RequestModel
from serba.wallet.models import WalletTransaction

MAX_PENDING_DURATION = timedelta(minutes=10)
SETTLED_ERROR_MESSAGES = {"bill_payment_not_pending": "The biller has just settled this payment."}


class PaidForm(RequestModel):
    token: Name | None = Field(default=None, title="Token or serial", description="The user sees it on the receipt.")


class ConflictForm(RequestModel):
    resolution: Reason = Field(description="How it was settled with the provider. Only the audit log keeps this.")


def match_stuck_payments(now: datetime) -> ColumnElement[bool]:
    return (BillPayment.status == BillPaymentStatus.PENDING) & (BillPayment.created_at <= now - MAX_PENDING_DURATION)


class BillView(RecordView, model=BillPayment):
    slug = "bills"
    name = "Bill payment"
    icon = "bolt"
    menu_section = MenuSection.FINANCE
    search_hint = "Reference, customer number or user"
    empty_message = "No bill payments here."
    tabs = (
        Tab("all", "All"),
        Tab("stuck", "Stuck", match_stuck_payments, dashboard_label="Stuck bill payments"),
        Tab("conflicts", "Conflicts", BillPayment.has_conflicting_result, dashboard_label="Biller conflicts"),
    )
    list_columns = (
        Column("Reference", BillPayment.reference, "code"),
        Column("Time", BillPayment.created_at),
        create_user_column("User", BillPayment.user_id),
        Column("Bill", lambda payment: payment.title),
        Column("Status", BillPayment.status),
        Column("Total", lambda payment: payment.total, "money"),
    )
    details_columns = (
        Column("Customer number", BillPayment.customer_number, "code"),
        Column("Admin fee", BillPayment.admin_fee, "money"),
        Column("Token issued", BillPayment.token.is_not(None)),
        Column("Failure", BillPayment.failure_reason),
        Column("Biller reports the opposite", BillPayment.has_conflicting_result),
    )
    related_lists = (RelatedList("Transactions", TransactionView, WalletTransaction.ref_id),)
    record_actions = (
        Action(
            "mark-paid",
            "Mark as paid",
            lambda uow, payment, form: resolve_payment(
                uow, payment_id=payment.id, is_successful=True, token=form.token
            ),
            "The payment is marked as paid.",
            description="Only when the biller has confirmed that this reference was paid. The user is notified.",
            form_model=PaidForm,
            is_available=lambda payment: payment.status == BillPaymentStatus.PENDING,
            error_messages=SETTLED_ERROR_MESSAGES,
        ),
        Action(
            "refund",
            "Refund",
            lambda uow, payment, form: resolve_payment(uow, payment_id=payment.id, is_successful=False),
            "The payment is refunded.",
            description="Only when the biller has confirmed that this reference failed. The user gets the total back.",
            is_available=lambda payment: payment.status == BillPaymentStatus.PENDING,
            is_destructive=True,
            error_messages=SETTLED_ERROR_MESSAGES,
        ),
        Action(
            "close-conflict",
            "Close conflict",
            lambda uow, payment, form: close_payment_conflict(uow, payment.id),
            "The conflict is closed.",
            description="The biller reported the opposite result after this payment was settled. This moves no money.",
            form_model=ConflictForm,
            is_available=lambda payment: payment.has_conflicting_result,
        ),
    )

    def get_title(self, record: BillPayment) -> str:
        return record.title

    def get_search_condition(self, term: str) -> ColumnElement[bool]:
        # The receipt shows the reference in groups.
        reference = term.replace("-", "").upper()
        is_exact_match = (BillPayment.reference == reference) | (BillPayment.customer_number == term)
        return is_exact_match | match_user(BillPayment.user_id, term)


VIEWS = [BillView]
