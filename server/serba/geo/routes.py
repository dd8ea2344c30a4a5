from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query, Response

from serba.auth.dependencies import get_current_session
from serba.geo.builds import read_manifest
from serba.geo.places import service as place_service
from serba.geo.schemas import (
    MAX_LOCATION_TEXT_LENGTH,
    Coordinates,
    Latitude,
    Longitude,
    MapManifest,
    PlaceResponse,
)
from serba.geo.tiles.service import read_tile
from serba.infrastructure.dependencies import ResourcesDep
from serba.infrastructure.pagination import Page

TileIndex = Annotated[int, Path(ge=0, le=2**24)]

TILE_CACHE_CONTROL = "public, max-age=86400"

router = APIRouter(tags=["geo"])


@router.get("/places", dependencies=[Depends(get_current_session)])
async def search_places(
    resources: ResourcesDep,
    query: Annotated[str, Query(max_length=MAX_LOCATION_TEXT_LENGTH)],
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> Page[PlaceResponse]:
    """Return the ten best matches. With both `lat` and `lng`, nearer places rank higher."""
    origin = None if lat is None or lng is None else Coordinates(lat=lat, lng=lng)
    return Page(items=place_service.search_places(resources.settings, query=query, origin=origin))


@router.get("/places/reverse", dependencies=[Depends(get_current_session)])
async def reverse_geocode(resources: ResourcesDep, lat: Latitude, lng: Longitude) -> PlaceResponse:
    return place_service.reverse_geocode(resources.settings, point=Coordinates(lat=lat, lng=lng))


@router.get("/map/manifest")
async def get_map_manifest(resources: ResourcesDep) -> MapManifest:
    return read_manifest(resources.settings.map_directory)


@router.get("/map/tiles/{z}/{x}/{y}.png", response_class=Response, responses={200: {"content": {"image/png": {}}}})
async def get_map_tile(resources: ResourcesDep, z: TileIndex, x: TileIndex, y: TileIndex) -> Response:
    tile = read_tile(resources.settings, zoom=z, x=x, y=y)
    return Response(tile, media_type="image/png", headers={"Cache-Control": TILE_CACHE_CONTROL})
