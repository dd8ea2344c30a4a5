from uuid import UUID

from fastapi import APIRouter

from serba.auth.dependencies import CurrentUser
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.orders import dropoff_changes, quotes
from serba.orders.quote_schemas import (
    CourierQuoteRequest,
    DropoffQuote,
    DropoffQuoteRequest,
    FoodQuote,
    FoodQuoteRequest,
    QuoteOption,
    RideQuote,
    RideQuoteRequest,
)

router = APIRouter(tags=["quotes"])


@router.post("/quotes/ride")
async def create_ride_quote(body: RideQuoteRequest, user: CurrentUser, uow: UnitOfWorkDep) -> RideQuote:
    return await quotes.create_ride_quote(uow, user, body)


@router.post("/quotes/courier")
async def create_courier_quote(body: CourierQuoteRequest, user: CurrentUser, uow: UnitOfWorkDep) -> QuoteOption:
    return await quotes.create_courier_quote(uow, user, body)


@router.post("/quotes/food")
async def create_food_quote(body: FoodQuoteRequest, user: CurrentUser, uow: UnitOfWorkDep) -> FoodQuote:
    return await quotes.create_food_quote(uow, user, body)


@router.post("/orders/{order_id}/dropoff-quotes")
async def create_dropoff_quote(
    order_id: UUID, body: DropoffQuoteRequest, user: CurrentUser, uow: UnitOfWorkDep
) -> DropoffQuote:
    return await dropoff_changes.create_dropoff_quote(uow, order_id=order_id, customer_id=user.id, dropoff=body.dropoff)
