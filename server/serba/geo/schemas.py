from enum import StrEnum
from typing import Annotated

from pydantic import Field

from serba.infrastructure.schemas import RequestModel, ResponseModel, Text

# The range of the Web Mercator projection and of Redis's geospatial index.
MAX_LATITUDE = 85.05
MAX_LONGITUDE = 180
MAX_LOCATION_TEXT_LENGTH = 300

Latitude = Annotated[float, Field(ge=-MAX_LATITUDE, le=MAX_LATITUDE)]
Longitude = Annotated[float, Field(ge=-MAX_LONGITUDE, le=MAX_LONGITUDE)]


class Vehicle(StrEnum):
    MOTORCYCLE = "motorcycle"
    CAR = "car"


class Coordinates(RequestModel):
    lat: Latitude
    lng: Longitude


class Location(Coordinates):
    text: Annotated[Text, Field(min_length=1, max_length=MAX_LOCATION_TEXT_LENGTH)]


class RouteStep(ResponseModel):
    maneuver_type: str = Field(description="OSRM maneuver type, such as depart, turn, roundabout or arrive.")
    maneuver_modifier: str | None = Field(description="OSRM direction, such as left, slight right or uturn.")
    street_name: str
    distance_meters: int = Field(description="Distance from this maneuver to the next.")
    location: Coordinates


class PlaceCategory(StrEnum):
    STREET = "street"
    AREA = "area"
    STATION = "station"
    BUS_STOP = "bus_stop"
    AIRPORT = "airport"
    MALL = "mall"
    HOSPITAL = "hospital"
    EDUCATION = "education"
    WORSHIP = "worship"
    FOOD = "food"
    SHOP = "shop"
    HOTEL = "hotel"
    PARK = "park"
    LANDMARK = "landmark"
    OFFICE = "office"
    OTHER = "other"


class PlaceResponse(ResponseModel):
    name: str
    address: str
    category: PlaceCategory
    lat: float
    lng: float
    distance_meters: int | None = Field(description="Straight-line distance from the request's lat and lng.")


class MapBounds(ResponseModel):
    south: float
    west: float
    north: float
    east: float


class MapManifest(ResponseModel):
    version: str
    extract_digest: str = Field(description="SHA-256 of the imported extract.")
    bounds: MapBounds
    center: Coordinates
    min_zoom: int
    max_zoom: int
    tile_size: int
    is_sample: bool
