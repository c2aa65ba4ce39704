from datetime import UTC, datetime
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlmodel import update

from portico.events.models import Event
from portico.feed.cursors import decode_cursor, encode_cursor
from portico.messages.models import Message
from portico.venues.models import Venue, VenuePhoto
from tests.support.factories import create_user, insert_row
from tests.support.feed import create_message_item
from tests.support.queries import count_queries


def test_feed_requires_a_session(client):
    assert client.get("/feed").status_code == 401


def test_message_item_has_what_its_row_shows(session, venue, follower, post_message, get_feed):
    photo = insert_row(session, VenuePhoto(venue_id=venue.id, image_id=uuid4(), sort_index=0))
    message_id = post_message(link="museum.example/boats").json()["id"]

    [item] = get_feed(follower)["items"]

    del item["id"]
    assert item == {
        "kind": "message",
        "refId": message_id,
        "venueId": str(venue.id),
        "read": False,
        "createdAt": "2027-01-13T10:00:00Z",
        "reason": "savedVenue",
        "areaLabel": None,
        "venueName": "Test Museum",
        "venueSubject": "general",
        "venueThumbnailUrl": f"https://portico.example/media/{photo.image_id}/row.jpg",
        "event": None,
        "message": {"text": "The boat hall reopens.", "link": "https://museum.example/boats"},
    }


def test_event_item_has_the_event_summary(client, follower, post_event, get_feed):
    organiser_id = post_event().json()["organiserId"]

    [item] = get_feed(follower)["items"]

    assert [item["event"]] == client.get(f"/organisers/{organiser_id}/events").json()["items"]


def test_pages_list_each_item_once_newest_first(session, clock, venue, follower, get_feed):
    items = []
    for index in range(40):
        clock.shift(1 if index % 7 == 0 else 0)
        items.append(create_message_item(session, follower, venue))
    items.sort(key=lambda item: (item.created_at, item.id), reverse=True)

    first_page = get_feed(follower)
    clock.shift(1)
    create_message_item(session, follower, venue)
    last_page = get_feed(follower, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert listed_ids == [str(item.id) for item in items]
    assert last_page["nextCursor"] is None


@given(st.datetimes(timezones=st.just(UTC)), st.uuids())
def test_cursor_round_trips(created_at, item_id):
    assert decode_cursor(encode_cursor(created_at, item_id)) == (created_at, item_id)


@pytest.mark.parametrize("cursor", ["next", "1_2", "\x00", f"{'9' * 30}_{'a' * 32}"])
def test_malformed_cursor_is_refused(client, follower, sign_in, cursor):
    response = client.get("/feed", params={"cursor": cursor}, headers=sign_in(follower))

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("column", "expected_kinds"),
    [(Venue.status, []), (Event.visibility, ["message"]), (Message.visibility, ["newEvent"])],
)
def test_hidden_content_leaves_the_feed_even_if_posts_share_an_id(
    session, follower, post_event, post_message, process_outbox, get_feed, column, expected_kinds
):
    post_message(id=post_event().json()["id"])
    process_outbox()

    session.exec(update(column.class_).values({column: "hidden"}))
    session.commit()

    page = get_feed(follower)
    assert [item["kind"] for item in page["items"]] == expected_kinds
    assert page["unreadCount"] == len(expected_kinds)


@pytest.mark.parametrize(("hour", "expected_count"), [(22, 1), (23, 0)])
def test_event_leaves_the_feed_when_it_ends(
    clock, follower, post_event, get_feed, hour, expected_count
):
    post_event(startDate="2027-07-18", endDate="2027-07-18")

    clock.move_to(datetime(2027, 7, 18, hour, tzinfo=UTC))

    assert len(get_feed(follower)["items"]) == expected_count


def test_query_count_is_independent_of_the_item_count(
    context, follower, post_event, post_message, process_outbox, get_feed
):
    empty_feed_count = count_queries(context.engine, lambda: get_feed(follower))
    for _ in range(3):
        post_event()
        post_message()
    process_outbox()

    assert count_queries(context.engine, lambda: get_feed(follower)) == empty_feed_count


def test_marking_ids_changes_only_those_items(client, session, venue, follower, sign_in, get_feed):
    item = create_message_item(session, follower, venue, "First")
    create_message_item(session, follower, venue, "Second")

    client.post("/feed/read", json={"ids": [str(item.id)]}, headers=sign_in(follower))

    read_by_text = {item["message"]["text"]: item["read"] for item in get_feed(follower)["items"]}
    assert read_by_text == {"First": True, "Second": False}


@pytest.mark.parametrize(("body", "expected_count"), [(None, 0), ({}, 0), ({"ids": []}, 1)])
def test_only_a_request_without_ids_marks_everything(
    client, session, venue, follower, sign_in, body, expected_count
):
    create_message_item(session, follower, venue)

    response = client.post("/feed/read", json=body, headers=sign_in(follower))

    assert response.json() == {"unreadCount": expected_count}


def test_item_of_another_user_stays_unread(client, session, venue, follower, sign_in, get_feed):
    item = create_message_item(session, follower, venue)

    client.post("/feed/read", json={"ids": [str(item.id)]}, headers=sign_in(create_user(session)))

    assert get_feed(follower)["unreadCount"] == 1
