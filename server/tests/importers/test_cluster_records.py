import pytest

from portico.importers.cluster_records import choose_spelling
from portico.importers.clusters import Cluster
from portico.importers.open_street_map import MapObject
from tests.support.datasets import build_element


@pytest.mark.parametrize(
    ("object_name", "expected_name"),
    [
        ("Keelman’s Museum", "Keelman’s Museum"),
        ("Keelman’s Museum Keelman’s Museum", "Keelmans Museum"),
    ],
)
def test_choose_spelling(object_name, expected_name):
    map_object = MapObject.model_validate(build_element(object_name))
    cluster = Cluster(map_object.point, objects=[map_object])

    assert choose_spelling("Keelmans Museum", cluster) == expected_name
