from uuid import UUID

from pydantic import Field
from sqlalchemy import ScalarSelect, SQLColumnExpression, select

from serba.backoffice.actions import Action
from serba.backoffice.columns import Column, create_reference_column, create_user_column
from serba.backoffice.formatting import format_short_id
from serba.backoffice.forms import Reason
from serba.backoffice.record_view import MenuSection, RecordView, Tab
from serba.infrastructure.schemas import RequestModel
from serba.orders.handover_codes import waive_handover_code
from serba.orders.models import HAS_LOCKED_HANDOVER_CODE, IS_ACTIVE_JOB, Order
from serba.safety.alerts import resolve_alert
from serba.safety.models import SafetyAlert
from serba.users.models import User


class ResolutionForm(RequestModel):
    note: Reason = Field(title="What was done", description="Only operators see this.", exclude=True)


class WaiverForm(RequestModel):
    reason: Reason = Field(description="How you confirmed the handover. Only operators see this.")


def select_phone(user_id: SQLColumnExpression[UUID | None]) -> ScalarSelect[str | None]:
    return select(User.phone).where(User.id == user_id).scalar_subquery()


def format_position(alert: SafetyAlert) -> str | None:
    return None if alert.lat is None else f"{alert.lat:.5f}, {alert.lng:.5f}"


class SafetyAlertView(RecordView, model=SafetyAlert):
    slug = "safety-alerts"
    name = "Safety alert"
    icon = "shield-exclamation"
    menu_section = MenuSection.OPERATIONS
    empty_message = "No safety alerts here."
    tabs = (
        Tab("open", "Open", SafetyAlert.resolved_at.is_(None), dashboard_label="Safety alerts", is_urgent=True),
        Tab("resolved", "Resolved", SafetyAlert.resolved_at.is_not(None)),
    )
    list_columns = (
        Column("Raised", SafetyAlert.created_at),
        create_user_column("Customer", SafetyAlert.user_id),
        Column("Phone", select_phone(SafetyAlert.user_id)),
        create_user_column("Driver", SafetyAlert.driver_id),
        Column("Plate", SafetyAlert.driver_plate),
        create_reference_column("Order", "orders", SafetyAlert.order_id),
    )
    details_columns = (
        Column("Driver's phone", select_phone(SafetyAlert.driver_id)),
        Column("Position at the alert", format_position, "code"),
        Column("Emergency contact", lambda alert: alert.contact_name or "None saved, so no SMS was sent"),
        Column("Contact's phone", SafetyAlert.contact_phone),
        Column("Resolved", SafetyAlert.resolved_at),
        Column("What was done", SafetyAlert.resolution_note),
    )
    record_actions = (
        Action(
            "resolve",
            "Resolve",
            lambda uow, alert, form: resolve_alert(uow, alert.id, note=form.note),
            "The alert is resolved.",
            description="Resolve an alert only after you know that the customer is safe or that help has taken over.",
            form_model=ResolutionForm,
            is_available=lambda alert: alert.resolved_at is None,
        ),
    )


class HandoverCodeView(RecordView, model=Order):
    slug = "handover-codes"
    name = "Handover code"
    icon = "key"
    menu_section = MenuSection.OPERATIONS
    empty_message = "No driver is waiting for a code here."
    ordering = (Order.created_at,)
    tabs = (
        Tab("locked", "Locked", HAS_LOCKED_HANDOVER_CODE, dashboard_label="Locked handover codes"),
        Tab("outstanding", "All outstanding", Order.handover_code.is_not(None) & IS_ACTIVE_JOB),
    )
    list_columns = (
        Column("Service", lambda order: order.kind.capitalize()),
        create_reference_column("Order", "orders", Order.id),
        create_user_column("Customer", Order.user_id),
        create_user_column("Driver", Order.driver_id),
        Column("Status", Order.status),
        Column("Attempts left", Order.handover_attempts_left),
    )
    details_columns = (
        Column("Customer's phone", select_phone(Order.user_id)),
        Column("Driver's phone", select_phone(Order.driver_id)),
        Column("Recipient's phone", lambda order: order.courier and order.courier.recipient_phone),
    )
    record_actions = (
        Action(
            "waive",
            "Waive the code",
            lambda uow, order, form: waive_handover_code(uow, order.id, reason=form.reason),
            "The driver can continue without the code.",
            description="First call the customer or the recipient, and confirm that the driver is with them.",
            form_model=WaiverForm,
            is_available=lambda order: order.handover_code is not None and order.has_active_job,
        ),
    )

    def get_title(self, record: Order) -> str:
        return f"Handover code of order {format_short_id(record.id)}"


VIEWS = [SafetyAlertView, HandoverCodeView]
