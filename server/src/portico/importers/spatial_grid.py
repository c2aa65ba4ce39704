"""An in-memory spatial index, which keeps matching linear in the number of venues."""

import math
from collections import defaultdict
from collections.abc import Iterable, Iterator
from itertools import product
from typing import Generic, Protocol, TypeVar

from portico.core.geography import Point
from portico.places.distance import METRES_PER_DEGREE, measure_distance_metres


class Located(Protocol):
    @property
    def point(self) -> Point: ...


ItemT = TypeVar("ItemT", bound=Located)


def is_in_uk_bounds(point: Point) -> bool:
    return 49 < point.lat < 61 and -9 < point.lng < 2


class SpatialGrid(Generic[ItemT]):
    def __init__(self, items: Iterable[ItemT], *, cell_metres: float = 2000) -> None:
        self.cell_degrees = cell_metres / METRES_PER_DEGREE
        self.cells: defaultdict[tuple[int, int], list[ItemT]] = defaultdict(list)
        for item in items:
            self.add_item(item)

    def get_cell(self, lat: float, lng: float) -> tuple[int, int]:
        return math.floor(lat / self.cell_degrees), math.floor(lng / self.cell_degrees)

    def add_item(self, item: ItemT) -> None:
        self.cells[self.get_cell(*item.point)].append(item)

    def find_neighbours(self, point: Point, radius_metres: float) -> Iterator[tuple[ItemT, float]]:
        """Yield each item within `radius_metres` of `point`, with its distance in metres."""
        lat_margin = radius_metres / METRES_PER_DEGREE
        lng_margin = lat_margin / math.cos(math.radians(point.lat))
        south, west = self.get_cell(point.lat - lat_margin, point.lng - lng_margin)
        north, east = self.get_cell(point.lat + lat_margin, point.lng + lng_margin)
        for cell in product(range(south, north + 1), range(west, east + 1)):
            for item in self.cells.get(cell, ()):
                distance_metres = measure_distance_metres(point, item.point)
                if distance_metres <= radius_metres:
                    yield item, distance_metres
