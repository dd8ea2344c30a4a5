from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from serba.auth.dependencies import get_current_session
from serba.geo.schemas import Coordinates, Latitude, Longitude
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.pagination import Page, PageRequestDep
from serba.restaurants.models import Cuisine
from serba.restaurants.schemas import MenuResponse, NearbyRestaurant
from serba.restaurants.search import search_restaurants
from serba.restaurants.service import get_restaurant, load_menu

MAX_QUERY_LENGTH = 100

router = APIRouter(prefix="/restaurants", tags=["restaurants"], dependencies=[Depends(get_current_session)])


@router.get("")
async def list_restaurants(
    lat: Latitude,
    lng: Longitude,
    page: PageRequestDep,
    uow: UnitOfWorkDep,
    query: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)] = "",
    cuisine: Cuisine | None = None,
) -> Page[NearbyRestaurant]:
    """List the restaurants within 10 km, nearest first. `query` searches restaurant and dish names."""
    return await search_restaurants(uow, origin=Coordinates(lat=lat, lng=lng), query=query, cuisine=cuisine, page=page)


@router.get("/{restaurant_id}/menu")
async def get_menu(restaurant_id: UUID, uow: UnitOfWorkDep) -> MenuResponse:
    return await load_menu(uow, await get_restaurant(uow, restaurant_id))
