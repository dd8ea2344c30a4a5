"""The sample's main roads, rivers, parks and places, at approximate coordinates. Geometries are in degrees."""

import csv
from dataclasses import dataclass
from pathlib import Path

import shapely
from shapely.geometry.base import BaseGeometry

from dev.sample_map.osm_document import Tags
from serba.geo.distance import METERS_PER_DEGREE

FEATURES_PATH = Path(__file__).parent / "features.csv"
BOUNDARY = shapely.box(106.77, -6.245, 106.88, -6.135)
# One meter in degrees. Near the equator it serves for both axes.
METER = 1 / METERS_PER_DEGREE


@dataclass(frozen=True)
class Feature:
    tags: Tags
    geometry: BaseGeometry


def read_sample_features() -> list[Feature]:
    with FEATURES_PATH.open(encoding="utf-8", newline="") as features_file:
        return [_parse_row(row) for row in csv.DictReader(features_file)]


def _parse_row(row: dict[str, str]) -> Feature:
    tags = dict(tag.split("=") for tag in row["tags"].split(";"))
    if row["name"]:
        tags["name"] = row["name"]
    return Feature(tags, shapely.from_wkt(row["geometry"]))
