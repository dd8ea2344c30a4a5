from uuid import UUID

from fastapi import APIRouter

from serba.auth.dependencies import CurrentUser, IdempotencyDep
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.pagination import Page, PageRequestDep
from serba.orders import cancellation, checkout, dropoff_changes, feedback, queries, tracking
from serba.orders.schemas import (
    CancellationRequest,
    DropoffChangeRequest,
    FrequentDestination,
    OrderRequest,
    OrderResponse,
    OrderRoute,
    RatingRequest,
    TipRequest,
)
from serba.orders.serialization import build_order_response, build_order_responses, serialize_order
from serba.orders.values import OrderRole
from serba.pricing.schemas import OrderKind

router = APIRouter(tags=["orders"])


@router.post("/orders", status_code=201)
async def create_order(
    body: OrderRequest, user: CurrentUser, uow: UnitOfWorkDep, idempotency: IdempotencyDep
) -> OrderResponse:
    await idempotency.claim_key(body)
    order = await checkout.create_order(uow, user, body)
    return await idempotency.store_response(serialize_order(order, OrderRole.CUSTOMER, uow.now))


@router.get("/orders")
async def list_orders(
    page: PageRequestDep,
    user: CurrentUser,
    uow: UnitOfWorkDep,
    state: queries.OrderState | None = None,
    kind: OrderKind | None = None,
) -> Page[OrderResponse]:
    """The orders that the user placed, newest first."""
    orders, next_cursor = await queries.list_orders(uow, customer_id=user.id, state=state, kind=kind, page=page)
    return Page(items=await build_order_responses(uow.resources, orders, OrderRole.CUSTOMER), next_cursor=next_cursor)


@router.get("/orders/frequent-destinations")
async def list_frequent_destinations(user: CurrentUser, uow: UnitOfWorkDep) -> Page[FrequentDestination]:
    return Page(items=await queries.list_frequent_destinations(uow, user.id))


@router.get("/orders/{order_id}")
async def get_order(order_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> OrderResponse:
    order = await queries.get_party_order(uow, order_id=order_id, user_id=user.id)
    return await build_order_response(uow.resources, order, queries.get_role(order, user.id))


@router.get("/orders/{order_id}/route")
async def get_order_route(order_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> OrderRoute:
    """The route from the driver's position to the next stop."""
    order = await queries.get_party_order(uow, order_id=order_id, user_id=user.id, include_users=False)
    return await tracking.get_remaining_route(uow, order, queries.get_role(order, user.id))


@router.post("/orders/{order_id}/cancel")
async def cancel_order(
    order_id: UUID, user: CurrentUser, uow: UnitOfWorkDep, body: CancellationRequest | None = None
) -> OrderResponse:
    reason = body.reason if body else None
    order = await cancellation.cancel_order(uow, order_id=order_id, customer_id=user.id, reason=reason)
    return serialize_order(order, OrderRole.CUSTOMER, uow.now)


@router.post("/orders/{order_id}/dropoff")
async def change_dropoff(
    order_id: UUID, body: DropoffChangeRequest, user: CurrentUser, uow: UnitOfWorkDep, idempotency: IdempotencyDep
) -> OrderResponse:
    await idempotency.claim_key(body)
    order = await dropoff_changes.change_dropoff(uow, order_id=order_id, customer_id=user.id, quote_id=body.quote_id)
    return await idempotency.store_response(serialize_order(order, OrderRole.CUSTOMER, uow.now))


@router.post("/orders/{order_id}/rating")
async def rate_order(order_id: UUID, body: RatingRequest, user: CurrentUser, uow: UnitOfWorkDep) -> OrderResponse:
    order = await feedback.rate_order(uow, order_id=order_id, customer_id=user.id, rating=body.rating)
    return serialize_order(order, OrderRole.CUSTOMER, uow.now)


@router.post("/orders/{order_id}/tip")
async def tip_order(
    order_id: UUID, body: TipRequest, user: CurrentUser, uow: UnitOfWorkDep, idempotency: IdempotencyDep
) -> OrderResponse:
    await idempotency.claim_key(body)
    order = await feedback.tip_order(uow, order_id=order_id, customer_id=user.id, amount=body.amount)
    return await idempotency.store_response(serialize_order(order, OrderRole.CUSTOMER, uow.now))
