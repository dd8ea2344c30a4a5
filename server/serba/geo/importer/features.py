"""Reads the features that tiles and the place index need from an OpenStreetMap extract."""

from dataclasses import dataclass, field
from pathlib import Path

import osmium
import shapely
from osmium.osm import Area, Node, Way

from serba.geo.errors import MapImportError
from serba.geo.importer.tags import ROAD_LAYERS, PlaceType, get_aliases, get_area_layer, get_line_layer, get_place_type
from serba.geo.places.areas import NamedArea
from serba.geo.tiles.style import Shape

# Villages, districts and cities, which are the parts of an address.
ADDRESS_ADMIN_LEVELS = {"5", "6", "7"}
FEATURE_KEYS = ("name", "highway", "railway", "waterway", "natural", "leisure", "landuse", "shop", "amenity")


@dataclass(frozen=True, slots=True)
class PointOfInterest:
    name: str
    aliases: list[str]
    place_type: PlaceType
    street_address: str
    point: shapely.Point


@dataclass
class MapFeatures:
    """Geometries are in degrees, longitude first."""

    shapes: list[Shape] = field(default_factory=list)
    points_of_interest: list[PointOfInterest] = field(default_factory=list)
    areas: list[NamedArea] = field(default_factory=list)
    street_aliases: dict[str, set[str]] = field(default_factory=dict)

    @property
    def roads(self) -> list[Shape]:
        return [shape for shape in self.shapes if shape.layer in ROAD_LAYERS]


def read_features(extract_path: Path) -> MapFeatures:
    features = MapFeatures()
    try:
        processor = osmium.FileProcessor(extract_path).with_areas().with_filter(osmium.filter.KeyFilter(*FEATURE_KEYS))
        for osm_object in processor:
            if isinstance(osm_object, Node):
                _add_point_of_interest(features, dict(osm_object.tags), shapely.Point(osm_object.lon, osm_object.lat))
            elif isinstance(osm_object, Way):
                _add_way(features, osm_object)
            elif isinstance(osm_object, Area):
                _add_area(features, osm_object)
    except RuntimeError as error:
        raise MapImportError(f"extract_path={extract_path} is not a readable OpenStreetMap file: {error}") from error
    if not features.roads:
        raise MapImportError(f"extract_path={extract_path} contains no roads")
    return features


def _add_way(features: MapFeatures, way: Way) -> None:
    tags = dict(way.tags)
    layer = get_line_layer(tags)
    if layer is None:
        return
    # A way that crosses the extract's edge refers to nodes that the file lacks.
    positions = [(node.lon, node.lat) for node in way.nodes if node.location.valid()]
    if len(positions) < 2:
        return
    name = tags.get("name", "")
    features.shapes.append(Shape(layer, shapely.LineString(positions), name))
    if name and (aliases := get_aliases(tags)):
        features.street_aliases.setdefault(name, set()).update(aliases)


def _add_area(features: MapFeatures, area: Area) -> None:
    tags = dict(area.tags)
    polygons = [
        shapely.Polygon(
            [(node.lon, node.lat) for node in outer_ring],
            [[(node.lon, node.lat) for node in inner_ring] for inner_ring in area.inner_rings(outer_ring)],
        )
        for outer_ring in area.outer_rings()
    ]
    if not polygons:
        return
    if (layer := get_area_layer(tags)) is not None:
        features.shapes.extend(Shape(layer, polygon) for polygon in polygons)
    if tags.get("boundary") == "administrative" and tags.get("admin_level") in ADDRESS_ADMIN_LEVELS and "name" in tags:
        features.areas.append(NamedArea(tags["name"], shapely.MultiPolygon(polygons)))
    _add_point_of_interest(features, tags, max(polygons, key=lambda polygon: polygon.area).point_on_surface())


def _add_point_of_interest(features: MapFeatures, tags: dict[str, str], point: shapely.Point) -> None:
    place_type = get_place_type(tags)
    if place_type is None:
        return
    street = tags.get("addr:street", "")
    house_number = tags.get("addr:housenumber", "")
    street_address = f"{street} No. {house_number}" if street and house_number[:1].isdigit() else street
    features.points_of_interest.append(
        PointOfInterest(tags["name"].strip(), get_aliases(tags), place_type, street_address, point)
    )
