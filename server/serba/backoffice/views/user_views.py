from typing import Any

from pydantic import Field
from sqlalchemy import ColumnElement, ScalarSelect, exists, func, select
from sqlalchemy.orm import InstrumentedAttribute

from serba.auth.models import UserSession
from serba.auth.sessions import revoke_sessions
from serba.backoffice.actions import Action
from serba.backoffice.columns import Column
from serba.backoffice.forms import Reason
from serba.backoffice.record_view import MenuSection, RecordView, RelatedList, Tab
from serba.backoffice.search import match_user
from serba.backoffice.urls import get_details_url
from serba.backoffice.views.ledger_views import TransactionView
from serba.backoffice.views.order_views import OrderView
from serba.infrastructure.schemas import RequestModel
from serba.ledger.models import UserAccount
from serba.orders.models import Order
from serba.users.models import User
from serba.wallet.freeze import set_operator_freeze
from serba.wallet.models import WalletSecurity, WalletTransaction

IS_FROZEN = exists().where(WalletSecurity.user_id == User.id, WalletSecurity.is_frozen_by_operator)
SESSION_COUNT = select(func.count()).where(UserSession.user_id == User.id).scalar_subquery()


class AuditReasonForm(RequestModel):
    reason: Reason = Field(description="Only the audit log keeps this. Leave out names and phone numbers.")


def select_account_total(total: InstrumentedAttribute[int]) -> ScalarSelect[Any]:
    return select(total).where(UserAccount.user_id == User.id).scalar_subquery()


def get_display_name(user: User) -> str:
    return user.name or ("No name yet" if user.phone else "Erased user")


class UserView(RecordView, model=User):
    slug = "users"
    name = "User"
    icon = "users"
    menu_section = MenuSection.OPERATIONS
    search_hint = "Phone, name or email"
    empty_message = "No users here."
    tabs = (Tab("all", "All"), Tab("frozen", "Frozen wallets", IS_FROZEN))
    list_columns = (
        Column("Name", get_display_name),
        Column("Phone", User.phone),
        Column("Joined", User.created_at),
        Column("Frozen by an operator", IS_FROZEN),
        Column("Balance", select_account_total(UserAccount.balance), "money"),
    )
    details_columns = (
        Column("Held", select_account_total(UserAccount.held_amount), "money"),
        Column("Commission debt", select_account_total(UserAccount.commission_debt), "money"),
        Column("Email", User.email),
        Column("Signed-in devices", SESSION_COUNT),
        Column("Deletion requested", User.deletion_requested_at),
        Column(
            "Driver",
            lambda user: "Open the driver profile" if user.is_driver else None,
            get_url=lambda user: get_details_url("drivers", user.id),
        ),
    )
    related_lists = (
        RelatedList("Orders", OrderView, Order.user_id),
        RelatedList("Transactions", TransactionView, WalletTransaction.user_id),
        RelatedList("Jobs as a driver", OrderView, Order.driver_id),
    )
    record_actions = (
        Action(
            "unfreeze-wallet",
            "Unfreeze wallet",
            lambda uow, user, form: set_operator_freeze(uow, user_id=user.id, is_frozen=False),
            "The wallet is unfrozen.",
            description="A 30-minute freeze after wrong PINs still runs to its end.",
            form_model=AuditReasonForm,
            condition=IS_FROZEN,
        ),
        Action(
            "freeze-wallet",
            "Freeze wallet",
            lambda uow, user, form: set_operator_freeze(uow, user_id=user.id, is_frozen=True),
            "The wallet is frozen.",
            description="The wallet pays nothing out until you unfreeze it. It still receives money.",
            form_model=AuditReasonForm,
            condition=~IS_FROZEN,
            is_destructive=True,
        ),
        Action(
            "revoke-sessions",
            "Revoke sessions",
            lambda uow, user, form: revoke_sessions(uow, user.id),
            "The user is signed out on every device.",
            description="Every device is signed out at once. Whoever holds the SIM card can sign in again.",
            form_model=AuditReasonForm,
            is_destructive=True,
        ),
    )

    def get_title(self, record: User) -> str:
        return get_display_name(record)

    def get_search_condition(self, term: str) -> ColumnElement[bool]:
        return match_user(User.id, term)


VIEWS = [UserView]
