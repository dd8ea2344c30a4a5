"""An order as one party may see it."""

from datetime import datetime
from typing import Any

from serba.infrastructure.clock import get_remaining_seconds
from serba.infrastructure.resources import Resources
from serba.orders import rules
from serba.orders.models import Order
from serba.orders.schemas import FoodDetail, Handover, Job, OrderDriver, OrderFields, OrderResponse, TipOptions
from serba.orders.tracking import get_driver_locations
from serba.orders.values import OrderRole, OrderStatus, RestaurantStatus

# Shared, because Pydantic would deep-copy a default value for every order.
TIP_OPTIONS = TipOptions()
COPIED_FIELD_NAMES = tuple(OrderFields.model_fields)


def serialize_driver(order: Order) -> OrderDriver | None:
    if order.driver is None:
        return None
    return OrderDriver(
        name=order.driver.name,
        plate=order.driver_plate or "",
        vehicle=order.vehicle,
        vehicle_model=order.driver_vehicle_model or "",
        rating=order.driver_rating,
    )


def serialize_handover(order: Order, role: OrderRole) -> Handover | None:
    if order.handover_code is None or not order.is_active or order.is_under_review:
        return None
    return Handover(
        code=order.handover_code if role == OrderRole.CUSTOMER else None,
        is_due=rules.is_handover_code_due(order),
        attempts_left=order.handover_attempts_left,
    )


def get_customer_permissions(order: Order, now: datetime) -> dict[str, Any]:
    can_share = rules.can_share(order)
    return {
        "can_cancel": rules.can_customer_cancel(order),
        "can_change_dropoff": rules.can_change_dropoff(order),
        "can_share": can_share,
        "is_shared": can_share and order.share_token is not None,
        "can_rate": rules.can_rate(order, now),
        "can_tip": rules.can_tip(order, now),
    }


def convert_to_driver_view(response: OrderResponse, order: Order, now: datetime) -> None:
    response.job = Job(
        is_active=order.has_active_job,
        next_status=rules.get_next_job_status(order),
        earning=order.earning,
        cash_to_collect=order.cash_to_collect,
        cash_to_advance=order.cash_to_advance,
        can_cancel=rules.can_driver_cancel(order),
        can_report_problem=rules.can_report_problem(order),
        no_show_in_seconds=rules.get_no_show_seconds(order, now),
    )
    # A driver sees only the average, so that a customer can rate honestly.
    response.rating = None
    if order.courier and not order.has_active_job:
        response.courier = order.courier.model_copy(update={"sender_phone": None, "recipient_phone": None})


def serialize_order(order: Order, role: OrderRole, now: datetime) -> OrderResponse:
    """Return the order without `driver_location`, which needs Redis."""
    is_searching = order.status == OrderStatus.SEARCHING
    search_deadline = order.search_deadline if is_searching else None
    awaits_restaurant = is_searching and order.restaurant_status == RestaurantStatus.PENDING
    response = OrderResponse(
        **{name: getattr(order, name) for name in COPIED_FIELD_NAMES},
        **(get_customer_permissions(order, now) if role == OrderRole.CUSTOMER else {}),
        role=role,
        tip_options=TIP_OPTIONS,
        customer_name=order.customer.name,
        food=FoodDetail(restaurant_id=order.restaurant_id, items=order.items) if order.restaurant_id else None,
        driver=serialize_driver(order),
        handover=serialize_handover(order, role),
        search_remaining_seconds=get_remaining_seconds(search_deadline, now) if search_deadline else None,
        restaurant_remaining_seconds=(
            get_remaining_seconds(rules.get_restaurant_deadline(order), now) if awaits_restaurant else None
        ),
    )
    if role == OrderRole.DRIVER:
        convert_to_driver_view(response, order, now)
    return response


async def build_order_responses(resources: Resources, orders: list[Order], role: OrderRole) -> list[OrderResponse]:
    locations = await get_driver_locations(resources, orders)
    now = resources.clock.now()
    responses = [serialize_order(order, role, now) for order in orders]
    for response in responses:
        response.driver_location = locations.get(response.id)
    return responses


async def build_order_response(resources: Resources, order: Order, role: OrderRole) -> OrderResponse:
    return (await build_order_responses(resources, [order], role))[0]
