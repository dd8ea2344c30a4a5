from typing import Annotated

from pydantic import Field
from sqlalchemy import ColumnElement

from serba.backoffice.actions import Action
from serba.backoffice.columns import Column, create_reference_column, create_user_column
from serba.backoffice.formatting import format_short_id
from serba.backoffice.forms import Reason
from serba.backoffice.record_view import MenuSection, RecordView, RelatedList, Tab
from serba.backoffice.search import match_short_id, match_user
from serba.backoffice.views.ledger_views import TransactionView
from serba.infrastructure.schemas import RequestModel
from serba.orders.models import IS_ACTIVE_ORDER, IS_UNDER_REVIEW, Order, OrderIncident
from serba.orders.reviews import cancel_order_as_operator, resolve_order
from serba.wallet.models import WalletTransaction

MAX_REIMBURSEMENT = 1_000_000
ENDED_ERROR_MESSAGES = dict.fromkeys(("order_not_under_review", "order_not_cancellable"), "This order has just ended.")


class ReimbursementForm(RequestModel):
    reimbursement: Annotated[int, Field(ge=0, le=MAX_REIMBURSEMENT)] = Field(
        default=0, title="Reimburse the driver (Rp)", description="Serba pays this, for example for food paid in cash."
    )


class CancellationForm(RequestModel):
    reason: Reason = Field(description="The customer reads this in the app, so write it in Indonesian.")


class ReviewCancellationForm(ReimbursementForm, CancellationForm):
    pass


def describe_items(order: Order) -> str:
    return "\n".join(f"{line.qty} x {line.name}" for line in order.items)


def describe_parcel(order: Order) -> str | None:
    parcel = order.courier
    if parcel is None:
        return None
    sender, recipient = f"{parcel.sender_name} {parcel.sender_phone or ''}", parcel.recipient_name
    return f"Size {parcel.size}, {parcel.weight_kg:g} kg\nFrom {sender}\nTo {recipient} {parcel.recipient_phone or ''}"


class IncidentView(RecordView, model=OrderIncident):
    slug = "incidents"
    name = "Incident"
    icon = "alert-triangle"
    can_view_details = False
    empty_message = "No incidents."
    list_columns = (
        Column("Time", OrderIncident.created_at),
        Column("Type", OrderIncident.type),
        create_reference_column("Order", "orders", OrderIncident.order_id),
        create_user_column("Driver", OrderIncident.driver_id),
        Column("Note", OrderIncident.note),
    )


class OrderView(RecordView, model=Order):
    slug = "orders"
    name = "Order"
    icon = "receipt"
    menu_section = MenuSection.OPERATIONS
    search_hint = "Order ID, customer name or phone"
    empty_message = "No orders here."
    tabs = (
        Tab("all", "All"),
        Tab("active", "Active", IS_ACTIVE_ORDER),
        Tab("review", "Under review", IS_UNDER_REVIEW, dashboard_label="Orders under review"),
    )
    list_columns = (
        Column("Order", lambda order: format_short_id(order.id), "code"),
        Column("Placed", Order.created_at),
        Column("Service", Order.kind),
        create_user_column("Customer", Order.user_id),
        create_user_column("Driver", Order.driver_id),
        Column("Status", Order.status),
        Column("Total", lambda order: order.total, "money"),
    )
    details_columns = (
        Column("Under review since", lambda order: order.review_requested_at if order.is_under_review else None),
        Column("Last status change", lambda order: order.status_changed_at),
        Column("Payment", Order.payment_method),
        Column("Pickup", lambda order: order.pickup.text),
        Column("Drop-off", lambda order: order.dropoff.text),
        Column("Distance", lambda order: f"{order.distance_km} km"),
        Column("Plate", Order.driver_plate),
        Column("Fare", Order.fare, "money"),
        Column("Dishes subtotal", lambda order: order.subtotal or None, "money"),
        Column("Discount", lambda order: order.discount or None, "money"),
        Column("Promo", Order.promo_code),
        Column("Tip", Order.tip, "money"),
        Column("Driver pays restaurant", lambda order: order.cash_to_advance or None, "money"),
        Column("Driver reimbursed", lambda order: order.reimbursement or None, "money"),
        Column("Rating", Order.rating),
        create_reference_column("Restaurant", "restaurants", Order.restaurant_id),
        Column("Restaurant status", Order.restaurant_status),
        Column("Dishes", describe_items),
        Column("Parcel", describe_parcel),
        Column("Cancelled by", Order.cancel_cause),
        Column("Cancellation reason", Order.cancel_reason),
    )
    related_lists = (
        RelatedList("Incidents", IncidentView, OrderIncident.order_id),
        RelatedList("Transactions", TransactionView, WalletTransaction.ref_id),
    )
    record_actions = (
        Action(
            "complete-review",
            "Complete order",
            lambda uow, order, form: resolve_order(uow, order.id, outcome="complete", **dict(form)),
            "The order is completed.",
            description="The customer is charged and the driver earns the fare, as for a normal delivery. "
            "For a cash order, this assumes that the driver received the cash.",
            form_model=ReimbursementForm,
            is_available=lambda order: order.is_under_review,
            error_messages=ENDED_ERROR_MESSAGES,
        ),
        Action(
            "cancel-review",
            "Cancel order",
            lambda uow, order, form: resolve_order(uow, order.id, outcome="cancel", **dict(form)),
            "The order is cancelled.",
            description="The customer pays nothing, and the driver gets only the reimbursement.",
            form_model=ReviewCancellationForm,
            is_available=lambda order: order.is_under_review,
            is_destructive=True,
            error_messages=ENDED_ERROR_MESSAGES,
        ),
        Action(
            "cancel",
            "Cancel order",
            lambda uow, order, form: cancel_order_as_operator(uow, order.id, reason=form.reason),
            "The order is cancelled.",
            description="The customer pays nothing, and the driver earns nothing.",
            form_model=CancellationForm,
            is_available=lambda order: order.is_active and not order.is_under_review,
            is_destructive=True,
            error_messages=ENDED_ERROR_MESSAGES,
        ),
    )

    def get_search_condition(self, term: str) -> ColumnElement[bool]:
        return match_short_id(Order.id, term) | match_user(Order.user_id, term)


VIEWS = [OrderView, IncidentView]
