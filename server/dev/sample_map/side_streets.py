"""Fills the districts between the main roads with streets, by cutting each block in two until it is small."""

import math
import random
from collections import Counter
from itertools import pairwise

import numpy as np
import shapely
from shapely.ops import split

from dev.sample_map.features import METER, Feature

HECTARE = (100 * METER) ** 2
MIN_TERTIARY_ROAD_HECTARES = 70
MAX_ALLEY_HECTARES = 2.5
ONE_WAY_PROBABILITY = 0.06
STREET_NAMES = (  # noqa: SIM905 (one word per line would be 60 lines)
    "Anggrek Bambu Belimbing Bougenville Cempaka Cemara Cendana Cendrawasih Dahlia Delima Duku Durian Elang Flamboyan "
    "Gelatik Jambu Jati Kamboja Kemuning Kenanga Kenari Kepodang Ketapang Kutilang Mahoni Mangga Manggis Mawar Melati "
    "Merak Merpati Nangka Nuri Palem Pinang Rajawali Rambutan Salak Sawo Seroja Tanjung Teratai Waru Angsana Bacang "
    "Bahari Berlian Damai Harapan Intan Karya Makmur Mutiara Pelita Permata Rukun Sejahtera Swadaya Taruna Zamrud"
).split()


class SideStreetGenerator:
    def __init__(self, random_source: random.Random) -> None:
        self.streets: list[Feature] = []
        self.blocks: list[shapely.Polygon] = []
        self._random = random_source
        self._name_counts: Counter[str] = Counter()

    def fill_district(self, district: shapely.Polygon) -> None:
        self._divide_block(district, self._random.choice(STREET_NAMES), self._random.uniform(1.2, 3.2))

    def _divide_block(self, block: shapely.Polygon, name: str, min_hectares: float) -> None:
        hectares = block.area / HECTARE
        if hectares < min_hectares * self._random.uniform(0.6, 1.8):
            self.blocks.append(block)
            return
        cut = self._create_cut(block)
        parts = shapely.get_parts(split(block, cut))
        if len(parts) < 2:
            self.blocks.append(block)
            return
        for line in shapely.get_parts(shapely.line_merge(cut.intersection(block))):
            self.streets.append(Feature(self._create_tags(name, hectares), line))
        for part in parts:
            if hectares > MIN_TERTIARY_ROAD_HECTARES / 2:
                self.fill_district(part)
            else:
                self._divide_block(part, name, min_hectares)

    def _create_cut(self, block: shapely.Polygon) -> shapely.LineString:
        """Return a line across the block, mostly across its long side. Larger blocks get a more winding one."""
        corners = shapely.get_coordinates(block.oriented_envelope)[:3]
        short_side, long_side = sorted(
            (end - start for start, end in pairwise(corners)), key=lambda side: math.hypot(*side)
        )
        # Some cuts run lengthwise, which gives rows of narrow residential blocks.
        if math.hypot(*short_side) > max(110 * METER, math.hypot(*long_side) / 2.5) and self._random.random() < 0.4:
            short_side, long_side = long_side, short_side
        center = shapely.get_coordinates(block.centroid)[0] + long_side * self._random.uniform(-0.16, 0.16)
        bend = 0.03 if block.area > 12 * HECTARE else 0.008
        offsets = np.cumsum([self._random.gauss(0, bend) for _ in range(7)])
        points = [
            center + short_side * position + long_side * (offset - offsets[3])
            for position, offset in zip(np.linspace(-0.9, 0.9, 7), offsets, strict=True)
        ]
        return shapely.LineString(points)

    def _create_tags(self, name: str, hectares: float) -> dict[str, str]:
        if hectares > MIN_TERTIARY_ROAD_HECTARES:
            return {"highway": "tertiary", "name": f"Jalan {name} Raya"}
        if hectares < MAX_ALLEY_HECTARES:
            return {"highway": "living_street"}
        self._name_counts[name] += 1
        tags = {"highway": "residential", "name": f"Jalan {name} {self._name_counts[name] % 20 + 1}"}
        if hectares < 2 * MAX_ALLEY_HECTARES and self._random.random() < ONE_WAY_PROBABILITY:
            tags["oneway"] = "yes"
        return tags
