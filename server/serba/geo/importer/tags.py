"""Classification of OpenStreetMap tags."""

from dataclasses import dataclass, replace

from serba.geo.schemas import PlaceCategory
from serba.geo.tiles.style import Layer

type Tags = dict[str, str]


@dataclass(frozen=True, slots=True)
class PlaceType:
    category: PlaceCategory
    importance: float
    """From 0 to 1. Ranks search results and decides the first zoom level of a label."""


ALIAS_KEYS = ("alt_name", "short_name", "official_name", "loc_name", "old_name", "name:id", "name:en")
NOTABILITY_BONUS = 0.15

HIGHWAY_LAYERS = {
    "motorway": Layer.MOTORWAY,
    "trunk": Layer.PRIMARY_ROAD,
    "primary": Layer.PRIMARY_ROAD,
    "secondary": Layer.SECONDARY_ROAD,
    "tertiary": Layer.TERTIARY_ROAD,
    **dict.fromkeys(["motorway_link", "trunk_link", "primary_link", "secondary_link", "tertiary_link"], Layer.RAMP),
    **dict.fromkeys(["residential", "unclassified"], Layer.STREET),
    **dict.fromkeys(["living_street", "service"], Layer.ALLEY),
}
ROAD_LAYERS = frozenset(HIGHWAY_LAYERS.values())
WATERWAY_LAYERS = {"river": Layer.RIVER, "canal": Layer.RIVER, "stream": Layer.STREAM, "drain": Layer.STREAM}

AREA_LAYERS = [
    ("natural", {"water", "bay"}, Layer.WATER),
    ("landuse", {"reservoir", "basin", "aquaculture"}, Layer.WATER),
    ("leisure", {"park", "garden", "golf_course", "pitch", "nature_reserve"}, Layer.PARK),
    ("landuse", {"grass", "forest", "cemetery", "recreation_ground"}, Layer.PARK),
    ("natural", {"wood"}, Layer.PARK),
    ("shop", {"mall"}, Layer.BUILDING),
    ("amenity", {"hospital", "university"}, Layer.BUILDING),
    ("building", {"train_station", "stadium", "public"}, Layer.BUILDING),
]

# The first matching row applies. An empty set matches every value of the key.
PLACE_TYPES: list[tuple[str, set[str], PlaceType]] = [
    ("aeroway", {"aerodrome", "terminal"}, PlaceType(PlaceCategory.AIRPORT, 0.9)),
    ("railway", {"station", "halt"}, PlaceType(PlaceCategory.STATION, 0.85)),
    ("building", {"train_station"}, PlaceType(PlaceCategory.STATION, 0.8)),
    ("railway", {"stop"}, PlaceType(PlaceCategory.STATION, 0.7)),
    ("shop", {"mall"}, PlaceType(PlaceCategory.MALL, 0.75)),
    ("tourism", {"attraction", "museum", "zoo", "theme_park"}, PlaceType(PlaceCategory.LANDMARK, 0.75)),
    ("leisure", {"stadium"}, PlaceType(PlaceCategory.LANDMARK, 0.75)),
    ("amenity", {"hospital"}, PlaceType(PlaceCategory.HOSPITAL, 0.65)),
    ("historic", {"monument"}, PlaceType(PlaceCategory.LANDMARK, 0.6)),
    ("boundary", {"administrative"}, PlaceType(PlaceCategory.AREA, 0.6)),
    ("place", {"city", "town", "suburb", "village"}, PlaceType(PlaceCategory.AREA, 0.6)),
    ("place", {"neighbourhood", "quarter", "hamlet"}, PlaceType(PlaceCategory.AREA, 0.3)),
    ("amenity", {"university"}, PlaceType(PlaceCategory.EDUCATION, 0.55)),
    ("tourism", {"hotel", "hostel", "guest_house"}, PlaceType(PlaceCategory.HOTEL, 0.5)),
    ("amenity", {"marketplace"}, PlaceType(PlaceCategory.SHOP, 0.5)),
    ("amenity", {"bus_station"}, PlaceType(PlaceCategory.BUS_STOP, 0.45)),
    ("highway", {"bus_stop"}, PlaceType(PlaceCategory.BUS_STOP, 0.15)),
    ("leisure", {"park", "garden"}, PlaceType(PlaceCategory.PARK, 0.45)),
    ("amenity", {"place_of_worship"}, PlaceType(PlaceCategory.WORSHIP, 0.4)),
    ("amenity", {"school", "college", "kindergarten"}, PlaceType(PlaceCategory.EDUCATION, 0.3)),
    ("amenity", {"clinic", "doctors", "pharmacy"}, PlaceType(PlaceCategory.HOSPITAL, 0.3)),
    ("amenity", {"restaurant", "cafe", "fast_food", "food_court"}, PlaceType(PlaceCategory.FOOD, 0.3)),
    ("shop", set(), PlaceType(PlaceCategory.SHOP, 0.25)),
    ("office", set(), PlaceType(PlaceCategory.OFFICE, 0.25)),
    ("landuse", {"residential", "commercial", "retail"}, PlaceType(PlaceCategory.OTHER, 0.35)),
    *[
        (key, set[str](), PlaceType(PlaceCategory.OTHER, 0.2))
        for key in ("amenity", "tourism", "historic", "leisure", "building")
    ],
]


def get_line_layer(tags: Tags) -> Layer | None:
    if "highway" in tags:
        return None if tags.get("area") == "yes" else HIGHWAY_LAYERS.get(tags["highway"])
    if tags.get("tunnel", "no") != "no":
        return None
    if tags.get("railway") in {"rail", "light_rail", "subway"} and "service" not in tags:
        return Layer.RAILWAY
    return WATERWAY_LAYERS.get(tags.get("waterway", ""))


def get_area_layer(tags: Tags) -> Layer | None:
    return next((layer for key, values, layer in AREA_LAYERS if tags.get(key) in values), None)


def get_place_type(tags: Tags) -> PlaceType | None:
    name = tags.get("name", "").strip()
    # Some imports fill the name with a placeholder such as "Unnamed Park".
    if not name or name.startswith("Unnamed"):
        return None
    for key, values, place_type in PLACE_TYPES:
        if key in tags and (not values or tags[key] in values):
            if "wikidata" in tags or "heritage" in tags:
                return replace(place_type, importance=place_type.importance + NOTABILITY_BONUS)
            return place_type
    return None


def get_aliases(tags: Tags) -> list[str]:
    return [alias.strip() for key in ALIAS_KEYS if key in tags for alias in tags[key].split(";")]
