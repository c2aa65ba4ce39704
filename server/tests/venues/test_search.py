from uuid import uuid4

import pytest

from portico.core.tables import Visibility
from portico.venues.models import VenuePhoto
from portico.venues.schemas import VenueSearchResponse
from tests.support.factories import build_daily_hours, create_owner, create_venue, insert_row
from tests.support.queries import count_queries
from tests.support.search import search_venue_names, search_venues


def test_search_lists_nearest_first(client, session):
    create_venue(session, "Far", distance_miles=1.04)
    create_venue(session, "Near", distance_miles=1.01)

    assert search_venue_names(client) == ["Near", "Far"]


def test_search_breaks_distance_ties_by_name(client, session):
    create_venue(session, "Beta")
    create_venue(session, "Alpha")

    assert search_venue_names(client) == ["Alpha", "Beta"]


def test_search_sorts_names_regardless_of_case_and_accents(client, session):
    for index, name in enumerate(["Zoo", "Éire", "apple"]):
        create_venue(session, name, distance_miles=index)

    assert search_venue_names(client, sort="name") == ["apple", "Éire", "Zoo"]


def test_search_filters_by_range_before_rounding(client, session):
    create_venue(session, "Inside", distance_miles=1.999)
    create_venue(session, "Outside", distance_miles=2.001)

    assert search_venue_names(client, miles=2) == ["Inside"]


def test_search_rounds_distance_to_one_decimal(client, session):
    create_venue(session, distance_miles=1.26)

    assert search_venues(client).json()["items"][0]["distanceMiles"] == 1.3


@pytest.mark.parametrize(
    ("attributes", "parameters"),
    [
        ({"type": "gallery"}, {"type": ["gallery", "other"]}),
        ({"subject": "railways"}, {"subject": "railways"}),
        ({"admission": "free"}, {"freeAdmission": True}),
        ({"step_free": "yes"}, {"stepFree": True}),
    ],
)
def test_search_filters_by_attribute(client, session, attributes, parameters):
    create_venue(session, "Match", **attributes)
    create_venue(session, "Other")

    assert search_venue_names(client, **parameters) == ["Match"]


@pytest.mark.parametrize("search_text", ["soane's", " SOANES ", "museum soane"])
def test_search_filters_by_name_as_people_type_it(client, session, search_text):
    create_venue(session, "Sir John Soane’s Museum")
    create_venue(session, "Other Museum")

    assert search_venue_names(client, q=search_text) == ["Sir John Soane’s Museum"]


@pytest.mark.parametrize("search_text", ["%", "_", "'", "🎨"])
def test_search_treats_special_characters_as_text(client, session, search_text):
    create_venue(session)

    assert search_venue_names(client, q=search_text) == []


def test_search_omits_hidden_venue(client, session):
    create_venue(session, status=Visibility.HIDDEN)

    assert search_venues(client).json() == {"items": [], "totalCount": 0, "unknownHoursCount": 0}


def test_search_counts_matches_beyond_limit(client, session):
    create_venue(session)
    create_venue(session)

    body = search_venues(client, limit=1).json()

    assert (len(body["items"]), body["totalCount"]) == (1, 2)


def test_search_marks_only_owned_venue_as_verified(client, session):
    create_owner(session, create_venue(session, "Owned"))
    create_venue(session, "Unowned")

    assert [item["verified"] for item in search_venues(client).json()["items"]] == [True, False]


def test_search_returns_the_cover_photo(client, session):
    venue = create_venue(session)
    photo = insert_row(session, VenuePhoto(venue_id=venue.id, image_id=uuid4(), sort_index=0))

    thumbnail_url = search_venues(client).json()["items"][0]["thumbnailUrl"]

    assert thumbnail_url == f"https://portico.example/media/{photo.image_id}/row.jpg"


def test_search_refuses_point_outside_uk(client):
    response = search_venues(client, lat=48.857, lng=2.352)

    assert (response.status_code, response.json()["code"]) == (422, "outside_uk")


@pytest.mark.parametrize(
    ("name", "value"),
    [("miles", 80), ("lat", "nan"), ("type", "zoo"), ("q", "a\x00b"), ("openDate", "2029-01-01")],
)
def test_search_names_the_invalid_parameter(client, name, value):
    response = search_venues(client, **{name: value})

    assert response.status_code == 422
    assert [path.split(".")[0] for path in response.json()["fieldErrors"]] == [name]


def test_search_output_equals_the_declared_response_model(client, session):
    create_venue(session, rules={"hours": build_daily_hours("10:00-17:00")})
    create_venue(session)

    body = search_venues(client).json()

    assert VenueSearchResponse.model_validate(body).model_dump(mode="json") == body


def test_search_is_one_statement(client, context, session):
    create_venue(session, rules={"hours": build_daily_hours("10:00-17:00")})

    assert count_queries(context.search_pool.engine, lambda: search_venues(client, open="now")) == 1
