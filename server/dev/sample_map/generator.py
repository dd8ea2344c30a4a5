"""Generates an approximate central Jakarta as an OpenStreetMap extract."""

import random
from dataclasses import replace
from pathlib import Path

import numpy as np
import shapely

from dev.sample_map.features import BOUNDARY, METER, Feature, read_sample_features
from dev.sample_map.junctions import insert_junctions, snap_road_ends
from dev.sample_map.osm_document import OsmDocument
from dev.sample_map.side_streets import SideStreetGenerator

RANDOM_SEED = 1527
RIVER_SMOOTHING_PASS_COUNT = 3
SMALL_PARK_PROBABILITY = 0.025
BLOCK_INSET = 12 * METER
FOOTPRINT_TAGS = (("shop", "mall"), ("amenity", "hospital"), ("amenity", "university"))


def write_sample_extract(output_path: Path) -> None:
    random_source = random.Random(RANDOM_SEED)
    features = read_sample_features()
    main_roads = snap_road_ends([feature for feature in features if "highway" in feature.tags])
    non_road_features = [_smooth_river(feature) for feature in features if "highway" not in feature.tags]

    side_streets = SideStreetGenerator(random_source)
    for district in _find_districts(main_roads, non_road_features):
        side_streets.fill_district(district)

    document = OsmDocument()
    for feature in [
        *insert_junctions(main_roads + side_streets.streets),
        *non_road_features,
        *_create_block_areas(side_streets.blocks, non_road_features, random_source),
        *_create_village_boundaries(non_road_features),
    ]:
        positions = [tuple(position) for position in shapely.get_coordinates(feature.geometry).tolist()]
        if len(positions) == 1:
            document.add_node(positions[0], feature.tags)
        else:
            document.add_way(positions, feature.tags)
    document.write_file(output_path)


def _smooth_river(feature: Feature) -> Feature:
    """Round a river's bends by cutting its corners (Chaikin's algorithm). Other features pass through."""
    if "waterway" not in feature.tags:
        return feature
    points = shapely.get_coordinates(feature.geometry)
    for _ in range(RIVER_SMOOTHING_PASS_COUNT):
        quarters = np.stack([points[:-1] * 3 + points[1:], points[:-1] + points[1:] * 3], axis=1) / 4
        points = np.vstack([points[0], quarters.reshape(-1, 2), points[-1]])
    return replace(feature, geometry=shapely.LineString(points))


def _find_districts(main_roads: list[Feature], non_road_features: list[Feature]) -> list[shapely.Polygon]:
    """Return the land between the main roads, without rivers, lakes and parks."""
    edges = [road.geometry for road in insert_junctions(main_roads) if road.tags["highway"] != "motorway"]
    faces = shapely.polygonize([shapely.union_all([*edges, BOUNDARY.exterior], grid_size=0.01 * METER)])
    obstacles = shapely.union_all(
        [
            feature.geometry.buffer(25 * METER, quad_segs=2)
            for feature in non_road_features
            if feature.tags.keys() & {"waterway", "leisure", "natural"}
        ]
    )
    districts = shapely.get_parts(shapely.difference(shapely.get_parts(faces), obstacles))
    return [district for district in districts if not district.buffer(-40 * METER).is_empty]


def _create_block_areas(
    blocks: list[shapely.Polygon], non_road_features: list[Feature], random_source: random.Random
) -> list[Feature]:
    """Turn the blocks of large buildings into their footprints, and a few others into parks."""
    tags_by_index = {
        index: {"leisure": "park"} for index in range(len(blocks)) if random_source.random() < SMALL_PARK_PROBABILITY
    }
    block_tree = shapely.STRtree(blocks)
    for feature in non_road_features:
        for key, value in feature.tags.items() & FOOTPRINT_TAGS:
            tags_by_index.update({index: {key: value} for index in block_tree.query(feature.geometry, "within")})
    return [
        Feature(tags, polygon.exterior)
        for index, tags in tags_by_index.items()
        for polygon in shapely.get_parts(blocks[index].buffer(-BLOCK_INSET))
        if not polygon.is_empty
    ]


def _create_village_boundaries(non_road_features: list[Feature]) -> list[Feature]:
    villages = [feature for feature in non_road_features if "place" in feature.tags]
    centers = shapely.GeometryCollection([village.geometry for village in villages])
    cells = shapely.get_parts(shapely.voronoi_polygons(centers, extend_to=BOUNDARY, ordered=True))
    return [
        Feature({"boundary": "administrative", "admin_level": "7", "name": village.tags["name"]}, cell & BOUNDARY)
        for village, cell in zip(villages, cells, strict=True)
    ]
