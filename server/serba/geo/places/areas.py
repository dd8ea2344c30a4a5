from collections.abc import Sequence
from dataclasses import dataclass

import shapely

ADDRESS_AREA_COUNT = 2


@dataclass(frozen=True, slots=True)
class NamedArea:
    name: str
    geometry: shapely.Geometry


class AreaIndex:
    """Administrative areas by position."""

    def __init__(self, areas: Sequence[NamedArea]) -> None:
        self._areas = sorted(areas, key=lambda area: shapely.area(area.geometry))
        self._tree = shapely.STRtree([area.geometry for area in self._areas])

    def find_area_names(self, point: shapely.Point) -> list[str]:
        """Return the names of the smallest areas that contain `point`, smallest first."""
        indexes = sorted(self._tree.query(point, predicate="intersects"))
        return list(dict.fromkeys(self._areas[index].name for index in indexes))[:ADDRESS_AREA_COUNT]
