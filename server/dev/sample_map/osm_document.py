from collections.abc import Iterable
from itertools import groupby
from pathlib import Path

import osmium
from osmium.osm import mutable

type LngLat = tuple[float, ...]
type Tags = dict[str, str]

COORDINATE_DECIMALS = 7


class OsmDocument:
    """Collects OpenStreetMap objects. Ways that share a coordinate share its node, which makes it a junction."""

    def __init__(self) -> None:
        self._node_ids: dict[LngLat, int] = {}
        self._node_tags: dict[int, Tags] = {}
        self._ways: list[mutable.Way] = []
        self._relations: list[mutable.Relation] = []

    def add_node(self, position: LngLat, tags: Tags | None = None) -> int:
        rounded_position = tuple(round(value, COORDINATE_DECIMALS) for value in position)
        node_id = self._node_ids.setdefault(rounded_position, len(self._node_ids) + 1)
        if tags:
            self._node_tags[node_id] = tags
        return node_id

    def add_way(self, positions: Iterable[LngLat], tags: Tags) -> int:
        way_id = len(self._ways) + 1
        node_ids = [node_id for node_id, _ in groupby(self.add_node(position) for position in positions)]
        self._ways.append(mutable.Way(id=way_id, nodes=node_ids, tags=tags))
        return way_id

    def add_relation(self, members: list[tuple[str, int, str]], tags: Tags) -> None:
        """Each member is (type letter, id, role)."""
        self._relations.append(mutable.Relation(id=len(self._relations) + 1, members=members, tags=tags))

    def write_file(self, output_path: Path) -> None:
        with osmium.SimpleWriter(output_path, overwrite=True) as writer:
            for (lng, lat), node_id in self._node_ids.items():
                writer.add_node(mutable.Node(id=node_id, location=(lng, lat), tags=self._node_tags.get(node_id, {})))
            for way in self._ways:
                writer.add_way(way)
            for relation in self._relations:
                writer.add_relation(relation)
