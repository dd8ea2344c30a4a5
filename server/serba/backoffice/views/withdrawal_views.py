from datetime import datetime, timedelta
from typing import Literal

from sqlalchemy import ColumnElement

from serba.backoffice.actions import Action
from serba.backoffice.columns import Column, create_user_column
from serba.backoffice.formatting import format_short_id
from serba.backoffice.forms import FormError
from serba.backoffice.record_view import MenuSection, RecordView, Tab
from serba.backoffice.search import match_short_id, match_user
from serba.backoffice.views.bill_views import ConflictForm
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.providers.payment_gateway import PayoutStatus
from serba.wallet.models import TransactionStatus
from serba.wallet.withdrawals.models import Withdrawal
from serba.wallet.withdrawals.service import apply_payout_status, close_withdrawal_conflict

MAX_PENDING_DURATION = timedelta(minutes=30)


def match_stuck_withdrawals(now: datetime) -> ColumnElement[bool]:
    return (Withdrawal.status == TransactionStatus.PENDING) & (Withdrawal.created_at <= now - MAX_PENDING_DURATION)


async def settle_withdrawal(uow: UnitOfWork, withdrawal: Withdrawal, status: Literal["success", "failed"]) -> None:
    await apply_payout_status(uow, PayoutStatus(reference=withdrawal.id, status=status, amount=withdrawal.amount))
    if withdrawal.status != status:
        raise FormError(form="The gateway has just reported the opposite result.")


class WithdrawalView(RecordView, model=Withdrawal):
    slug = "withdrawals"
    name = "Withdrawal"
    icon = "building-bank"
    menu_section = MenuSection.FINANCE
    search_hint = "ID, name or phone"
    empty_message = "No withdrawals here."
    tabs = (
        Tab("all", "All"),
        Tab("stuck", "Stuck", match_stuck_withdrawals, dashboard_label="Stuck withdrawals"),
        Tab("conflicts", "Conflicts", Withdrawal.has_conflicting_result, dashboard_label="Withdrawal conflicts"),
    )
    list_columns = (
        Column("Withdrawal", lambda withdrawal: format_short_id(withdrawal.id), "code"),
        Column("Time", Withdrawal.created_at),
        create_user_column("User", Withdrawal.user_id),
        Column("Bank", lambda withdrawal: withdrawal.bank.upper()),
        Column("Status", Withdrawal.status),
        Column("Amount", Withdrawal.amount, "money"),
    )
    details_columns = (
        Column("Account number", Withdrawal.account_number, "code"),
        Column("Account holder", Withdrawal.holder_name),
        Column("Gateway reference", Withdrawal.id, "code"),
        Column("Gateway reports the opposite", Withdrawal.has_conflicting_result),
    )
    record_actions = (
        Action(
            "mark-sent",
            "Mark as sent",
            lambda uow, withdrawal, form: settle_withdrawal(uow, withdrawal, "success"),
            "The withdrawal is marked as sent.",
            description="Only when the gateway has confirmed that the bank received it. The user is notified.",
            is_available=lambda withdrawal: withdrawal.status == TransactionStatus.PENDING,
        ),
        Action(
            "return",
            "Return the money",
            lambda uow, withdrawal, form: settle_withdrawal(uow, withdrawal, "failed"),
            "The money is back in the user's wallet.",
            description="Only when the gateway has confirmed that it will not send it, or the user is paid twice.",
            is_available=lambda withdrawal: withdrawal.status == TransactionStatus.PENDING,
            is_destructive=True,
        ),
        Action(
            "close-conflict",
            "Close conflict",
            lambda uow, withdrawal, form: close_withdrawal_conflict(uow, withdrawal.id),
            "The conflict is closed.",
            description="The gateway reported the opposite result after this withdrawal ended. This moves no money.",
            form_model=ConflictForm,
            is_available=lambda withdrawal: withdrawal.has_conflicting_result,
        ),
    )

    def get_search_condition(self, term: str) -> ColumnElement[bool]:
        return match_short_id(Withdrawal.id, term) | match_user(Withdrawal.user_id, term)


VIEWS = [WithdrawalView]
