import pytest

from portico.importers.map_tags import build_visitor_details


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
