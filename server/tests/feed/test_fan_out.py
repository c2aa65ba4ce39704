import pytest

from portico.saves.models import Save
from tests.support.events import create_event
from tests.support.factories import YORK, create_user, get_latitude_north_of_york, insert_row
from tests.support.feed import create_area, create_follower


def list_reasons(page):
    return [(item["kind"], item["reason"], item["areaLabel"]) for item in page["items"]]


def test_follower_with_matching_areas_gets_one_item(session, follower, post_event, get_feed):
    create_area(session, follower)
    create_area(session, follower, distance_miles=1)

    post_event()

    assert list_reasons(get_feed(follower)) == [("newEvent", "savedVenue", None)]


def test_item_names_the_nearest_containing_area(session, post_event, get_feed):
    user = create_user(session)
    create_area(session, user, "Haxby", distance_miles=4)
    create_area(session, user, "York", distance_miles=1)

    post_event()

    assert list_reasons(get_feed(user)) == [("newEvent", "savedArea", "York")]


@pytest.mark.parametrize(
    ("distance_miles", "radius_miles", "expected_count"),
    [(4.99, 5, 1), (5.01, 5, 0), (49.99, 50, 1), (50.01, 50, 0)],
)
def test_area_matches_within_its_own_radius(
    session, post_event, get_feed, distance_miles, radius_miles, expected_count
):
    user = create_user(session)
    create_area(session, user, distance_miles=distance_miles, radius_miles=radius_miles)

    post_event()

    assert len(get_feed(user)["items"]) == expected_count


def test_event_elsewhere_matches_areas_by_its_own_point(session, post_event, get_feed):
    user = create_user(session)
    create_area(session, user, "York")
    create_area(session, user, "Helmsley", distance_miles=20)

    post_event(locationText="Town Hall", lat=get_latitude_north_of_york(20), lng=YORK.lng)

    assert list_reasons(get_feed(user)) == [("newEvent", "savedArea", "Helmsley")]


def test_message_reaches_only_followers(session, follower, post_message, get_feed):
    area_user = create_user(session)
    create_area(session, area_user)

    post_message()

    assert list_reasons(get_feed(follower)) == [("message", "savedVenue", None)]
    assert get_feed(area_user)["items"] == []


def test_cancellation_reaches_only_the_savers_of_the_event_once(
    client, session, venue, follower, owner_headers, get_feed
):
    event = create_event(session, venue)
    saver = create_user(session)
    insert_row(session, Save(user_id=saver.id, event_id=event.id))

    for _ in range(2):
        client.post(f"/events/{event.id}/cancel", headers=owner_headers).raise_for_status()

    assert list_reasons(get_feed(saver)) == [("eventCancelled", "savedEvent", None)]
    assert get_feed(follower)["items"] == []


@pytest.mark.parametrize(("post_name", "field_name"), [("message", "text"), ("event", "title")])
def test_edited_retry_is_applied_without_a_second_fan_out(
    request, session, venue, follower, process_outbox, get_feed, post_name, field_name
):
    send_post = request.getfixturevalue(f"post_{post_name}")
    post_id = send_post().json()["id"]
    process_outbox()
    later_follower = create_follower(session, venue)

    send_post(id=post_id, **{field_name: "Edited"})

    assert [item[post_name][field_name] for item in get_feed(follower)["items"]] == ["Edited"]
    assert get_feed(later_follower)["items"] == []
