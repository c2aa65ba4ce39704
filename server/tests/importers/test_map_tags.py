import pytest

from portico.importers.map_tags import build_visitor_details, is_public_gallery


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"fee": "no", "wheelchair": "yes"}, {"admission": "free", "step_free": "yes"}),
        ({"fee": "yes", "hearing_loop": "yes"}, {"admission": "paid", "hearing_loop": "yes"}),
        ({"toilets:wheelchair": "no"}, {"accessible_toilet": "no"}),
        ({"fee": "unknown", "wheelchair": "limited"}, {}),
        ({"website": "www.keel.example/visit"}, {"website": "https://www.keel.example/visit"}),
        (
            {"contact:website": "http://a.example;http://b.example"},
            {"website": "http://a.example/"},
        ),
        ({"website": "javascript:alert(1)"}, {}),
        ({"website": "ann@keel.example"}, {}),
        ({"website": "none"}, {}),
        ({"website": "https://sites.google.com"}, {}),
    ],
)
def test_build_visitor_details(tags, expected):
    assert build_visitor_details(tags).model_dump(exclude_defaults=True) == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"website": "https://www.example.org/visit"}, True),
        ({"contact:website": "gallery.example.ac.uk"}, True),
        ({"name": "Keel Community Gallery"}, True),
        ({"operator": "York Council"}, True),
        ({"website": "https://example.com/easel.org"}, False),
        ({"name": "Easel Collective", "fee": "no", "wikidata": "Q1"}, False),
    ],
)
def test_is_public_gallery(tags, expected):
    assert is_public_gallery(tags) is expected
