"""Turns a quote into an order."""

from uuid import UUID, uuid4

from sqlalchemy import and_, bindparam, or_, select

from serba.infrastructure.errors import InvalidRequestError
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.service import lock_account
from serba.orders import errors, rules
from serba.orders.dispatch import start_search
from serba.orders.handover_codes import assign_handover_code
from serba.orders.models import IS_ACTIVE_ORDER, Order
from serba.orders.quote_store import Quote, get_valid_quote
from serba.orders.schemas import CourierContacts, OrderRequest
from serba.orders.settlement import hold_order_total
from serba.orders.transitions import publish_order
from serba.orders.values import CourierDetail, OrderStatus, RestaurantStatus, TimelineEntry
from serba.pricing.schemas import OrderKind
from serba.promos.redemptions import redeem_promo
from serba.restaurants.cart import verify_cart
from serba.users.models import User
from serba.users.phone_numbers import normalize_phone_number
from serba.wallet.freeze import require_no_deletion_request

# The order that used the quote, and the customer's active orders.
CONFLICTING_ORDERS = select(Order.id, Order.quote_id, Order.kind, Order.review_requested_at).where(
    or_(Order.quote_id == bindparam("quote_id"), and_(Order.user_id == bindparam("user_id"), IS_ACTIVE_ORDER))
)


def build_courier_detail(quote: Quote, contacts: CourierContacts | None) -> CourierDetail | None:
    if quote.parcel is None:
        return None
    if contacts is None:
        raise InvalidRequestError(fields={"body.courier": "Required for a courier quote"})
    return CourierDetail(
        sender_name=contacts.sender_name,
        sender_phone=normalize_phone_number(contacts.sender_phone),
        recipient_name=contacts.recipient_name,
        recipient_phone=normalize_phone_number(contacts.recipient_phone),
        size=quote.parcel.size,
        weight_kg=quote.parcel.weight_kg,
        note=contacts.note or "",
        has_handover_code=contacts.has_handover_code,
    )


def apply_quoted_trip(order: Order, quote: Quote) -> None:
    order.dropoff = quote.dropoff
    order.polyline = quote.route.polyline
    order.distance_meters = quote.route.distance_meters
    order.duration_seconds = quote.route.duration_seconds
    order.has_toll = quote.route.has_toll
    order.fare = quote.fare
    order.discount = quote.discount


def is_handover_code_requested(order: Order, request: OrderRequest) -> bool:
    if order.kind == OrderKind.COURIER:
        return request.courier is not None and request.courier.has_handover_code
    return order.kind == OrderKind.RIDE and order.customer.is_ride_code_enabled


def build_order(uow: UnitOfWork, customer: User, quote: Quote, request: OrderRequest) -> Order:
    now = uow.now
    order = Order(
        id=uuid4(),
        created_at=now,
        user_id=customer.id,
        customer=customer,
        driver=None,
        quote_id=quote.id,
        kind=quote.kind,
        vehicle=quote.vehicle,
        status=OrderStatus.SEARCHING,
        version=0,
        timeline=[TimelineEntry(status=OrderStatus.SEARCHING, created_at=now)],
        pickup=quote.pickup,
        pickup_note=request.pickup_note or None,
        dropoff_note=request.dropoff_note or None,
        is_dropoff_changed=False,
        payment_method=request.payment_method,
        fare_estimate=quote.fare,
        subtotal=quote.subtotal,
        promo_code=quote.promo_code,
        commission_pct=uow.settings.commission_pct,
        courier=build_courier_detail(quote, request.courier),
        restaurant_id=quote.restaurant_id,
        items=quote.items,
    )
    apply_quoted_trip(order, quote)
    if is_handover_code_requested(order, request):
        assign_handover_code(order)
    return order


async def require_no_conflicting_order(uow: UnitOfWork, quote: Quote) -> None:
    orders = (await uow.session.execute(CONFLICTING_ORDERS, {"quote_id": quote.id, "user_id": quote.user_id})).all()
    for order in orders:
        if order.quote_id == quote.id:
            raise errors.QuoteAlreadyUsedError(order_id=order.id)
    for order in orders:
        # After a breakdown the customer needs another ride before an operator has closed the first.
        if quote.kind == order.kind == OrderKind.RIDE and order.review_requested_at is None:
            raise errors.ActiveRideExistsError(order_id=order.id)
    if len(orders) >= rules.MAX_ACTIVE_ORDER_COUNT:
        raise errors.ActiveOrderLimitReachedError(max_count=rules.MAX_ACTIVE_ORDER_COUNT)


async def redeem_quoted_promo(uow: UnitOfWork, customer: User, quote: Quote, order_id: UUID) -> None:
    if quote.promo_code is None:
        return
    discount = await redeem_promo(
        uow, user=customer, code=quote.promo_code, service=quote.kind, total=quote.undiscounted_total, order_id=order_id
    )
    if discount != quote.discount:
        raise errors.QuoteExpiredError(quote_id=quote.id)


async def create_order(uow: UnitOfWork, customer: User, request: OrderRequest) -> Order:
    quote = await get_valid_quote(uow.resources, request.quote_id, user_id=customer.id)
    order = build_order(uow, customer, quote, request)
    if order.cash_to_advance > rules.MAX_CASH_SUBTOTAL:
        raise errors.CashLimitExceededError(subtotal=order.subtotal, max_cash_subtotal=rules.MAX_CASH_SUBTOTAL)

    # The wallet lock serializes a customer's checkouts, also for cash.
    await lock_account(uow, customer.id)
    await require_no_deletion_request(uow, customer.id)
    await require_no_conflicting_order(uow, quote)
    if quote.restaurant_id:
        await verify_cart(uow, restaurant_id=quote.restaurant_id, lines=quote.items)
    await redeem_quoted_promo(uow, customer, quote, order.id)
    await hold_order_total(uow, order)

    if order.kind == OrderKind.FOOD:
        order.restaurant_status = RestaurantStatus.PENDING
        order.next_check_at = rules.get_restaurant_deadline(order)
    else:
        start_search(uow, order)
    uow.session.add(order)
    publish_order(uow, order)
    return order
