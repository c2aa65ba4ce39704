from datetime import timedelta
from io import BytesIO

import pytest

from portico.features.models import Feature
from portico.feed.models import FeedItem
from portico.messages.models import Message
from portico.saves.models import Save
from tests.support.clients import get_error
from tests.support.events import create_event
from tests.support.factories import YORK, create_owner, create_user, insert_row
from tests.support.images import encode_image
from tests.support.moderation import create_photo, list_items, post_correction, post_visibility

EVENT_PATHS = {
    *("/events", "/events/latest", "/events/{event.id}", "/e/{event.id}", "/feed", "/saves"),
    "/organisers/{event.organiser_id}/events",
}
VENUE_PAGE_PATHS = {"/venues/{venue.id}", "/saves/venue-pages"}
VENUE_PATHS = VENUE_PAGE_PATHS | {"/venues", "/venues/suggestions", "/v/{venue.id}", "/saves"}
PATHS_BY_TARGET_TYPE = {
    "venue": VENUE_PATHS | EVENT_PATHS,
    "event": VENUE_PAGE_PATHS | EVENT_PATHS,
    "photo": VENUE_PATHS | {"/feed"},
    "feature": VENUE_PAGE_PATHS,
    "message": {"/feed"},
}


@pytest.fixture
def rows(session, context, venue):
    create_owner(session, venue)
    image_ids = [context.media.save_image(BytesIO(encode_image())) for _ in range(2)]
    return {
        "venue": venue,
        "event": create_event(session, venue, "Lantern Night", image_id=image_ids[0]),
        "photo": create_photo(session, venue, image_id=image_ids[1]),
        "feature": insert_row(session, Feature(venue_id=venue.id, kind="tour", title="Roof Tour")),
        "message": insert_row(session, Message(venue_id=venue.id, text="Late opening")),
    }


@pytest.fixture
def find_paths_showing(client, session, sign_in, venue, rows):
    """Return a function that lists the paths at which a follower sees one of `rows`."""
    user = create_user(session)
    session.add(Save(user_id=user.id, venue_id=venue.id))
    session.add(Save(user_id=user.id, event_id=rows["event"].id))
    for kind, row in (("newEvent", rows["event"]), ("message", rows["message"])):
        values = {"kind": kind, "ref_id": row.id, "reason": "savedVenue"}
        insert_row(session, FeedItem(user_id=user.id, venue_id=venue.id, **values))
    client.headers.update(sign_in(user))
    client.params = YORK._asdict() | {"q": "Test"}
    texts = {
        "venue": "Test Museum",
        "event": "Lantern Night",
        "photo": str(rows["photo"].image_id),
        "feature": "Roof Tour",
        "message": "Late opening",
    }
    return lambda target_type: {
        path
        for path in PATHS_BY_TARGET_TYPE["venue"]
        if texts[target_type] in client.get(path.format_map(rows)).text
    }


@pytest.mark.parametrize("target_type", PATHS_BY_TARGET_TYPE)
def test_hidden_content_is_absent_from_every_list_page_and_feed(
    moderator_client, rows, find_paths_showing, target_type
):
    post_visibility(moderator_client, "hide", target_type, rows[target_type])

    assert find_paths_showing(target_type) == set()


@pytest.mark.parametrize(("target_type", "expected"), PATHS_BY_TARGET_TYPE.items())
def test_restored_content_returns(
    moderator_client, rows, find_paths_showing, target_type, expected
):
    post_visibility(moderator_client, "hide", target_type, rows[target_type])

    post_visibility(moderator_client, "restore", target_type, rows[target_type])

    assert find_paths_showing(target_type) == expected


def test_hidden_list_describes_each_row(moderator_client, rows):
    for target_type, row in rows.items():
        post_visibility(moderator_client, "hide", target_type, row)

    items = list_items(moderator_client, "/moderation/hidden")

    assert [(item["targetType"], item["title"] or item["text"]) for item in items] == [
        ("event", "Lantern Night"),
        ("feature", "Roof Tour"),
        ("message", "Late opening"),
        ("photo", None),
        ("venue", "Test Museum"),
    ]


@pytest.mark.parametrize(
    ("target_type", "expected"),
    [("photo", [404, 200]), ("event", [200, 404]), ("venue", [404, 404])],
)
def test_hidden_image_is_not_served(client, moderator_client, rows, target_type, expected):
    post_visibility(moderator_client, "hide", target_type, rows[target_type])

    paths = [f"/media/{rows[name].image_id}/hero.jpg?signature=é" for name in ("photo", "event")]

    assert [client.get(path).status_code for path in paths] == expected


@pytest.mark.parametrize(("day_count", "expected_status"), [(1, 200), (2, 404)])
def test_signed_url_serves_a_hidden_image_until_it_expires(
    client, moderator_client, clock, rows, day_count, expected_status
):
    post_visibility(moderator_client, "hide", "photo", rows["photo"])
    [item] = list_items(moderator_client, "/moderation/hidden")

    clock.shift(timedelta(days=day_count))

    assert client.get(item["imageUrl"]).status_code == expected_status


def test_thirteenth_photo_cannot_be_restored(moderator_client, session, venue):
    photo = create_photo(session, venue, status="hidden")
    for _ in range(12):
        create_photo(session, venue)

    response = post_visibility(moderator_client, "restore", "photo", photo)

    assert get_error(response) == (409, "limit_reached")


def test_target_of_another_type_is_not_found(moderator_client, venue):
    assert post_visibility(moderator_client, "hide", "event", venue).status_code == 404


@pytest.mark.parametrize("target_type", ["event", "photo", "message"])
def test_applied_report_hides_its_target(client, moderator_client, venue, rows, target_type):
    [photo_url] = client.get(f"/venues/{venue.id}").json()["photos"]
    ids = {"eventId": str(rows["event"].id), "messageId": str(rows["message"].id)}
    post_correction(client, f"{target_type}Report", photoUrl=photo_url, **ids)
    [report] = list_items(moderator_client, "/moderation/corrections")

    moderator_client.post(f"/moderation/corrections/{report['id']}/apply")

    assert report["target"]["targetId"] == str(rows[target_type].id)
    assert list_items(moderator_client, "/moderation/hidden") == [report["target"]]


@pytest.mark.parametrize("target_type", ["photo", "venue"])
def test_editor_still_shows_a_hidden_photo(client, moderator_client, venue, rows, target_type):
    post_visibility(moderator_client, "hide", target_type, rows[target_type])

    [photo] = moderator_client.get(f"/venues/{venue.id}/editor").json()["photos"]

    assert client.get(photo["thumbnailUrl"]).status_code == 200


@pytest.mark.parametrize("target_type", ["event", "venue"])
def test_editor_still_shows_the_image_of_a_hidden_event(
    client, moderator_client, venue, rows, target_type
):
    post_visibility(moderator_client, "hide", target_type, rows[target_type])

    [event] = moderator_client.get(f"/venues/{venue.id}/editor").json()["events"]

    urls = [event["image"], event["cardImageUrl"], event["thumbnailUrl"]]
    assert [client.get(url).status_code for url in urls] == [200, 200, 200]
