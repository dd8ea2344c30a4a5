from typing import Any
from uuid import UUID

import httpx
from fastapi import APIRouter
from fastapi.responses import JSONResponse
from sqlalchemy import Select, select

from dev.fake_restaurant import DEFAULT_REJECTION_REASON, RestaurantAnswer, answer_order, call_partner_api
from dev.resources import DevResources, DevResourcesDep
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.schemas import RequestModel
from serba.orders.models import Order
from serba.restaurants.models import MenuItem, Restaurant

router = APIRouter()


class RestaurantStatusRequest(RequestModel):
    status: RestaurantAnswer
    reason: str = DEFAULT_REJECTION_REASON


async def get_restaurant_id(resources: DevResources, statement: Select[Any]) -> UUID:
    """Use a session that ends here, so that no connection is held during the call to the partner API."""
    async with resources.create_session() as session:
        restaurant_id: UUID | None = await session.scalar(statement)
    if restaurant_id is None:
        raise NotFoundError(resource="restaurant")
    return restaurant_id


def forward_response(response: httpx.Response) -> JSONResponse:
    return JSONResponse(response.json(), response.status_code)


@router.post("/orders/{order_id}/restaurant-status")
async def set_restaurant_status(
    order_id: UUID, body: RestaurantStatusRequest, resources: DevResourcesDep
) -> JSONResponse:
    restaurant_id = await get_restaurant_id(resources, select(Order.restaurant_id).where(Order.id == order_id))
    response = await answer_order(
        resources, restaurant_id=restaurant_id, order_id=order_id, answer=body.status, reason=body.reason
    )
    return forward_response(response)


@router.patch("/menu-items/{menu_item_id}")
async def update_menu_item(menu_item_id: UUID, body: dict[str, Any], resources: DevResourcesDep) -> JSONResponse:
    statement = select(MenuItem.restaurant_id).where(MenuItem.id == menu_item_id)
    restaurant_id = await get_restaurant_id(resources, statement)
    return forward_response(
        await call_partner_api(resources, restaurant_id, "PATCH", f"/menu-items/{menu_item_id}", body)
    )


@router.patch("/restaurants/{restaurant_id}")
async def update_restaurant(restaurant_id: UUID, body: dict[str, Any], resources: DevResourcesDep) -> JSONResponse:
    await get_restaurant_id(resources, select(Restaurant.id).where(Restaurant.id == restaurant_id))
    return forward_response(await call_partner_api(resources, restaurant_id, "PATCH", "/restaurant", body))
