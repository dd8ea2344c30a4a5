"""The places file of a map build."""

import json
from collections.abc import Sequence
from dataclasses import astuple, dataclass
from pathlib import Path

import shapely
from pydantic_core import from_json

from serba.geo.places.areas import NamedArea
from serba.geo.schemas import Coordinates, PlaceCategory


@dataclass(frozen=True, slots=True)
class Place:
    category: PlaceCategory
    name: str
    aliases: Sequence[str]
    address: str
    lat: float
    lng: float
    importance: float

    @property
    def coordinates(self) -> Coordinates:
        return Coordinates(lat=self.lat, lng=self.lng)


def write_places_file(path: Path, places: Sequence[Place], areas: Sequence[NamedArea]) -> None:
    content = {
        "places": [astuple(place) for place in places],
        "areas": [(area.name, shapely.to_wkt(area.geometry)) for area in areas],
    }
    path.write_text(json.dumps(content), encoding="utf-8")


def read_places_file(path: Path) -> tuple[list[Place], list[NamedArea]]:
    # Repeated categories and addresses become one string each.
    content = from_json(path.read_bytes(), cache_strings=True)
    # All empty tuples are one object.
    places = [
        Place(PlaceCategory(category), name, tuple(aliases), *fields)
        for category, name, aliases, *fields in content["places"]
    ]
    return places, [NamedArea(name, shapely.from_wkt(wkt)) for name, wkt in content["areas"]]
