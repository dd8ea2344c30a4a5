from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.errors import UnauthorizedError
from serba.infrastructure.pagination import Page, PageRequestDep
from serba.ledger.models import AccountType
from serba.ledger.service import calculate_balance
from serba.orders.food import confirm_food_order, mark_food_ready, reject_food_order
from serba.orders.queries import OrderState
from serba.partner import service
from serba.partner.keys import authenticate_partner
from serba.partner.schemas import MenuItemUpdate, PartnerBalance, PartnerOrder, RejectionRequest, RestaurantUpdate
from serba.restaurants.models import Restaurant
from serba.restaurants.opening_hours import get_local_time
from serba.restaurants.schemas import MenuItemResponse, MenuResponse, RestaurantResponse
from serba.restaurants.service import get_menu_item, load_menu, serialize_restaurant

router = APIRouter(prefix="/partner", tags=["partner"])
key_scheme = HTTPBearer(scheme_name="PartnerKey", auto_error=False)


async def get_current_restaurant(
    uow: UnitOfWorkDep, credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(key_scheme)]
) -> Restaurant:
    if credentials is None:
        raise UnauthorizedError()
    return await authenticate_partner(uow, credentials.credentials)


CurrentRestaurant = Annotated[Restaurant, Depends(get_current_restaurant)]


@router.get("/orders")
async def list_partner_orders(
    restaurant: CurrentRestaurant, page: PageRequestDep, uow: UnitOfWorkDep, state: OrderState | None = None
) -> Page[PartnerOrder]:
    return await service.list_restaurant_orders(uow, restaurant_id=restaurant.id, state=state, page=page)


@router.get("/orders/{order_id}")
async def get_partner_order(order_id: UUID, restaurant: CurrentRestaurant, uow: UnitOfWorkDep) -> PartnerOrder:
    order = await service.get_restaurant_order(uow, restaurant_id=restaurant.id, order_id=order_id)
    return PartnerOrder.model_validate(order)


@router.post("/orders/{order_id}/confirm")
async def confirm_partner_order(order_id: UUID, restaurant: CurrentRestaurant, uow: UnitOfWorkDep) -> PartnerOrder:
    return PartnerOrder.model_validate(await confirm_food_order(uow, restaurant_id=restaurant.id, order_id=order_id))


@router.post("/orders/{order_id}/ready")
async def mark_partner_order_ready(order_id: UUID, restaurant: CurrentRestaurant, uow: UnitOfWorkDep) -> PartnerOrder:
    return PartnerOrder.model_validate(await mark_food_ready(uow, restaurant_id=restaurant.id, order_id=order_id))


@router.post("/orders/{order_id}/reject")
async def reject_partner_order(
    order_id: UUID, body: RejectionRequest, restaurant: CurrentRestaurant, uow: UnitOfWorkDep
) -> PartnerOrder:
    order = await reject_food_order(uow, restaurant_id=restaurant.id, order_id=order_id, reason=body.reason)
    return PartnerOrder.model_validate(order)


@router.patch("/restaurant")
async def update_partner_restaurant(
    body: RestaurantUpdate, restaurant: CurrentRestaurant, uow: UnitOfWorkDep
) -> RestaurantResponse:
    restaurant.is_accepting_orders = body.is_accepting_orders
    return serialize_restaurant(restaurant, get_local_time(uow))


@router.get("/menu")
async def get_partner_menu(restaurant: CurrentRestaurant, uow: UnitOfWorkDep) -> MenuResponse:
    return await load_menu(uow, restaurant)


@router.patch("/menu-items/{menu_item_id}")
async def update_partner_menu_item(
    menu_item_id: UUID, body: MenuItemUpdate, restaurant: CurrentRestaurant, uow: UnitOfWorkDep
) -> MenuItemResponse:
    menu_item = await get_menu_item(uow, restaurant_id=restaurant.id, menu_item_id=menu_item_id)
    service.update_menu_item(menu_item, body)
    return MenuItemResponse.model_validate(menu_item)


@router.get("/balance")
async def get_partner_balance(restaurant: CurrentRestaurant, uow: UnitOfWorkDep) -> PartnerBalance:
    return PartnerBalance(amount_owed=await calculate_balance(uow, AccountType.RESTAURANT, restaurant.id))
