from typing import Annotated

from pydantic import Field
from sqlalchemy import ColumnElement, case, select

from serba.backoffice.actions import Action
from serba.backoffice.columns import Column, create_user_column
from serba.backoffice.record_view import MenuSection, RecordView, Tab
from serba.backoffice.search import match_user
from serba.deletion.blockers import match_blocked_requests, match_investigated_user
from serba.deletion.models import DeletionRequest
from serba.deletion.service import end_grace_period, record_final_payout
from serba.infrastructure.schemas import Amount, RequestModel, Text
from serba.ledger.models import UserAccount

BALANCE = select(UserAccount.balance).where(UserAccount.user_id == DeletionRequest.user_id).scalar_subquery()
IS_PENDING = DeletionRequest.erased_at.is_(None)
IS_INVESTIGATED = IS_PENDING & match_investigated_user(DeletionRequest.user_id)


class FinalPayoutForm(RequestModel):
    amount: Amount = Field(description="The whole balance, in rupiah.")
    bank_reference: Annotated[Text, Field(min_length=1, max_length=64)]


class DeletionView(RecordView, model=DeletionRequest):
    slug = "deletions"
    name = "Deletion request"
    icon = "user-x"
    menu_section = MenuSection.OPERATIONS
    search_hint = "Name or phone"
    empty_message = "No deletion requests here."
    ordering = (DeletionRequest.due_at,)
    tabs = (
        Tab("pending", "Pending", IS_PENDING),
        Tab(
            "money-arrived",
            "Money arrived",
            match_blocked_requests,
            dashboard_label="Money on accounts being deleted",
            is_urgent=True,
        ),
        Tab("investigated", "Open alert or freeze", IS_INVESTIGATED, dashboard_label="Postponed erasures"),
        Tab("erased", "Erased", ~IS_PENDING),
    )
    list_columns = (
        Column("Requested", DeletionRequest.created_at),
        create_user_column("User", DeletionRequest.user_id),
        Column("Due", DeletionRequest.due_at),
        Column("Balance", BALANCE, "money"),
        Column("To be given up", DeletionRequest.forfeit_amount, "money"),
        Column("Erased", DeletionRequest.erased_at),
    )
    details_columns = (
        Column("Postponed", case((IS_INVESTIGATED, "Until the safety alert is resolved and the wallet is not frozen"))),
    )
    record_actions = (
        Action(
            "erase",
            "Erase now",
            lambda uow, request, form: end_grace_period(uow, request.user_id),
            "Erasure runs within a minute of the due time.",
            description=(
                "The user's personal data is removed for good, and the user can no longer cancel. "
                "For a driver, erasure waits until 24 hours after the last job, because a tip may still arrive."
            ),
            condition=IS_PENDING & ~IS_INVESTIGATED & (DeletionRequest.forfeit_amount >= BALANCE),
            is_destructive=True,
        ),
        Action(
            "record-payout",
            "Record payout",
            lambda uow, request, form: record_final_payout(uow, request.user_id, amount=form.amount),
            "The payout is recorded.",
            description=(
                "Money arrived after the request, which postpones erasure. Contact the user, who can sign in and "
                "cancel the request to use it. Or transfer the balance to the user's bank account and record that here."
            ),
            form_model=FinalPayoutForm,
            condition=~IS_INVESTIGATED & (DeletionRequest.forfeit_amount < BALANCE),
            error_messages={"partial_payout": "The amount must be the whole balance of Rp{balance}."},
        ),
    )

    def get_search_condition(self, term: str) -> ColumnElement[bool]:
        return match_user(DeletionRequest.user_id, term)


VIEWS = [DeletionView]
