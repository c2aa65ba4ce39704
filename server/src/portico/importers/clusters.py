"""A cluster is the set of source records that describe one venue."""

from collections import defaultdict
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field
from typing import Protocol, Self, TypeVar

from portico.core.geography import Point
from portico.importers.map_tags import get_website
from portico.importers.mapping_museums import Museum
from portico.importers.models import SourceKey
from portico.importers.names import (
    ART_WORDS,
    Name,
    Similarity,
    compare_names,
    list_index_terms,
    list_words,
    parse_names,
)
from portico.importers.open_street_map import MapObject, Tags
from portico.importers.spatial_grid import Located, SpatialGrid
from portico.importers.websites import normalize_website
from portico.importers.wikidata import WikidataItem

# Mapping Museums' points are often postcode centroids, so a closer name may lie further away.
MATCH_RADII_METRES = {
    Similarity.EQUAL_AND_LONG: 35_000,
    Similarity.EQUAL: 5000,
    Similarity.EQUAL_CORE: 2000,
    Similarity.SUBSET: 700,
    Similarity.SHARED_WORD: 120,
}
SAME_SITE_METRES = 300
MAX_RADIUS_METRES = max(MATCH_RADII_METRES.values())


class Named(Located, Protocol):
    @property
    def names(self) -> list[Name]: ...


NamedT = TypeVar("NamedT", bound=Named)


@dataclass(eq=False)
class Cluster:
    point: Point
    names: list[Name] = field(default_factory=list)
    town_words: frozenset[str] = frozenset()
    museum: Museum | None = None
    objects: list[MapObject] = field(default_factory=list)
    """The first one gives the name and the point, and its tags take precedence."""
    wikidata_item: WikidataItem | None = None

    @classmethod
    def from_name(cls, name: str, town: str, point: Point, museum: Museum | None = None) -> Self:
        return cls(point, parse_names(name), frozenset(list_words(town)), museum)

    def add_object(self, map_object: MapObject) -> None:
        if not self.objects:
            self.point = map_object.point
            self.names = self.names + map_object.names
        self.objects.append(map_object)

    def compare_with(self, item: Named) -> Similarity:
        return compare_names(self.names, item.names, self.town_words)

    @property
    def tags(self) -> Tags:
        return {key: value for item in reversed(self.objects) for key, value in item.tags.items()}

    @property
    def has_conflicting_hours(self) -> bool:
        return len({item.tags.get("opening_hours") for item in self.objects} - {None}) > 1

    @property
    def website(self) -> str | None:
        item = self.wikidata_item
        return get_website(self.tags) or (normalize_website(item.website) if item else None)

    @property
    def is_closed(self) -> bool:
        return self.museum is not None and not self.museum.is_open

    @property
    def is_unmatched(self) -> bool:
        """Return whether this is an open museum without an OpenStreetMap object."""
        return not self.objects and not self.is_closed

    @property
    def is_art_venue(self) -> bool:
        if self.museum is None:
            return self.objects[0].is_gallery
        is_art_subject = self.museum.subject_matter.lower().startswith("arts")
        return is_art_subject or any(name.words & ART_WORDS for name in self.names)

    @property
    def source_keys(self) -> list[SourceKey]:
        museum_keys = [self.museum.source_key] if self.museum else []
        return museum_keys + [item.source_key for item in self.objects]


def is_close_match(_cluster: Cluster, _item: object, similarity: Similarity, metres: float) -> bool:
    if similarity >= Similarity.EQUAL:
        return metres <= MATCH_RADII_METRES[Similarity.EQUAL]
    return similarity >= Similarity.SUBSET and metres <= SAME_SITE_METRES


def find_matches(
    clusters: Sequence[Cluster], items: Sequence[Named]
) -> Iterator[tuple[Cluster, int, Similarity, float]]:
    """Yield (cluster, item index, similarity, metres) for each pair within its match radius."""
    # One grid per word, so that a dense city costs no comparison of unrelated names.
    grids: defaultdict[str, SpatialGrid[Cluster]] = defaultdict(
        lambda: SpatialGrid([], cell_metres=MAX_RADIUS_METRES)
    )
    for cluster in clusters:
        for term in list_index_terms(cluster.names):
            grids[term].add_item(cluster)
    for index, item in enumerate(items):
        neighbours: dict[Cluster, float] = {}
        for term in list_index_terms(item.names):
            if term in grids:
                neighbours.update(grids[term].find_neighbours(item.point, MAX_RADIUS_METRES))
        for cluster, metres in neighbours.items():
            similarity = cluster.compare_with(item)
            if similarity and metres <= MATCH_RADII_METRES[similarity]:
                yield cluster, index, similarity, metres


def rank_match(cluster: Cluster, similarity: Similarity, metres: float) -> tuple[float, ...]:
    """Lower is better. A reopened museum precedes its closed predecessor."""
    is_distant = metres > MATCH_RADII_METRES[Similarity.EQUAL_CORE]
    is_partial = similarity < Similarity.EQUAL_CORE
    return is_distant, is_partial, cluster.is_closed, -similarity, metres


def pair_best_matches(
    clusters: Sequence[Cluster],
    items: Sequence[NamedT],
    is_acceptable: Callable[[Cluster, NamedT, Similarity, float], bool],
) -> Iterator[tuple[Cluster, NamedT]]:
    """Pair one-to-one: best first."""
    candidates = [
        (rank_match(cluster, similarity, metres), cluster, index)
        for cluster, index, similarity, metres in find_matches(clusters, items)
        if is_acceptable(cluster, items[index], similarity, metres)
    ]
    paired_clusters: set[Cluster] = set()
    paired_indexes: set[int] = set()
    for _, cluster, index in sorted(candidates, key=lambda candidate: candidate[0]):
        if cluster not in paired_clusters and index not in paired_indexes:
            paired_clusters.add(cluster)
            paired_indexes.add(index)
            yield cluster, items[index]
