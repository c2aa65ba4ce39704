"""Recognises a renamed museum by its website, whose host often keeps the former name."""

from urllib.parse import urlsplit

from portico.importers.additions import LARGE_SITE_METRES
from portico.importers.clusters import Cluster
from portico.importers.spatial_grid import SpatialGrid
from portico.importers.websites import get_host


def is_named_in_host(museum: Cluster, host: str) -> bool:
    return any(
        name.core_words - museum.town_words and name.core_text in host.replace("-", "")
        for name in museum.names
    )


def find_former_museum(addition: Cluster, grid: SpatialGrid[Cluster]) -> Cluster | None:
    # A part of a museum has a page on the museum's website, and not its home page.
    if urlsplit(addition.website or "").path != "/":
        return None
    host = get_host(addition.website)
    for museum, _ in grid.find_neighbours(addition.point, LARGE_SITE_METRES):
        if museum.is_unmatched and is_named_in_host(museum, host):
            return museum
    return None


def merge_renamed_museums(clusters: list[Cluster]) -> list[Cluster]:
    """Move the records of each addition that is a renamed museum into that museum's cluster."""
    grid = SpatialGrid(clusters)
    remaining_clusters = []
    for cluster in clusters:
        museum = None if cluster.museum else find_former_museum(cluster, grid)
        if museum is None:
            remaining_clusters.append(cluster)
            continue
        for map_object in cluster.objects:
            museum.add_object(map_object)
        museum.wikidata_item = cluster.wikidata_item or museum.wikidata_item
    return remaining_clusters
