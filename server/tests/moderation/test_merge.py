from uuid import uuid4

import pytest
from sqlmodel import select

from portico.claims.models import Claim
from portico.corrections.merge import REASSIGNED_COLUMNS, SEPARATELY_MERGED_COLUMNS
from portico.features.models import Feature
from portico.feed.models import FeedItem, OutboxEntry
from portico.messages.models import Message
from portico.saves.models import Save
from portico.tables import metadata
from portico.venues.models import VenueOwner, VenuePhoto
from tests.support.events import create_event
from tests.support.factories import YORK, build_daily_hours, create_user, create_venue, insert_row
from tests.support.moderation import create_photo, list_items, merge_venues, post_correction


@pytest.fixture
def duplicate(session):
    return create_venue(session, "Duplicate Museum")


def is_venue_reference(column):
    if column.foreign_keys:
        return column.references(metadata.tables["venues"].c.id)
    # The importer detects a merge by `matched_venue_id`, which therefore keeps the old id.
    return column.name.endswith("venue_id") and column.name != "matched_venue_id"


def test_merge_handles_every_reference_to_a_venue():
    columns = [column for table in metadata.tables.values() for column in table.columns]
    handled_columns = (*REASSIGNED_COLUMNS, *SEPARATELY_MERGED_COLUMNS)

    assert {str(column.expression) for column in handled_columns} == {
        str(column) for column in columns if is_venue_reference(column)
    }


@pytest.mark.parametrize(
    ("model", "values"),
    [(Save, {}), (VenueOwner, {}), (Claim, {"role": "Curator", "work_email": "a@example.com"})],
)
def test_merge_keeps_one_row_for_each_user(
    moderator_client, session, venue, duplicate, model, values
):
    first, second = create_user(session), create_user(session)
    for user, target in ((first, venue), (first, duplicate), (second, duplicate)):
        insert_row(session, model(user_id=user.id, venue_id=target.id, **values))

    merge_venues(moderator_client, duplicate, venue)

    user_ids = session.exec(select(model.user_id).filter_by(venue_id=venue.id))
    assert sorted(user_ids) == sorted([first.id, second.id])


def test_merge_moves_features_messages_and_feed_items(moderator_client, session, venue, duplicate):
    post_values = {"venue_id": duplicate.id, "kind": "message", "ref_id": uuid4()}
    rows = [
        Feature(venue_id=duplicate.id, kind="tour", title="Roof Tour"),
        Message(venue_id=duplicate.id, text="Late opening"),
        FeedItem(user_id=create_user(session).id, reason="savedVenue", **post_values),
        OutboxEntry(**post_values),
    ]
    session.add_all(rows)
    session.commit()

    merge_venues(moderator_client, duplicate, venue)

    assert {session.exec(select(type(row).venue_id)).one() for row in rows} == {venue.id}


def test_merge_moves_events_with_their_locations(
    client, moderator_client, session, venue, duplicate
):
    create_event(session, duplicate, "Talk")
    create_event(session, duplicate, "Walk", location_text="The quay", **YORK._asdict())

    merge_venues(moderator_client, duplicate, venue)

    events = list_items(client, "/events", params=YORK._asdict())
    assert [event["locationText"] for event in events] == ["Test Museum", "The quay"]


def test_merge_hides_the_photos_beyond_the_limit(moderator_client, session, venue, duplicate):
    for target in [venue, duplicate] * 7:
        create_photo(session, target)

    merge_venues(moderator_client, duplicate, venue)

    statuses = session.exec(select(VenuePhoto.status).order_by(VenuePhoto.sort_index)).all()
    assert statuses == ["active"] * 12 + ["hidden"] * 2


def test_merge_fills_only_missing_details(client, moderator_client, session, venue):
    duplicate = create_venue(session, website="https://other.example", admission="free")

    merge_venues(moderator_client, duplicate, venue)

    page = client.get(f"/venues/{venue.id}").json()
    assert (page["website"], page["admission"]) == ("https://www.museum.example", "free")


def test_merge_keeps_a_value_that_an_editor_cleared(client, moderator_client, session, venue):
    duplicate = create_venue(session, website="https://other.example")
    moderator_client.patch(f"/venues/{venue.id}", json={"website": None})

    merge_venues(moderator_client, duplicate, venue)

    assert client.get(f"/venues/{venue.id}").json()["website"] is None


@pytest.mark.parametrize(
    ("rules", "expected"), [(None, "09:00"), ({"hours": build_daily_hours("11:00-15:00")}, "11:00")]
)
def test_merge_fills_only_missing_hours(client, moderator_client, session, rules, expected):
    survivor = create_venue(session, rules=rules)
    duplicate = create_venue(session, rules={"hours": build_daily_hours("09:00-17:00")})

    merge_venues(moderator_client, duplicate, survivor)

    assert client.get(f"/venues/{survivor.id}").json()["nextOpening"]["open"] == expected


def test_pending_correction_applies_to_the_survivor(client, moderator_client, venue, duplicate):
    post_correction(client, "website", duplicate, website="https://new.example")
    merge_venues(moderator_client, duplicate, venue)
    [item] = list_items(moderator_client, "/moderation/corrections")

    moderator_client.post(f"/moderation/corrections/{item['id']}/apply")

    assert client.get(f"/venues/{venue.id}").json()["website"] == "https://new.example"


def test_merge_resolves_the_reverse_suggestion(client, moderator_client, venue, duplicate):
    post_correction(client, "duplicate", venue, duplicateOfVenueId=str(duplicate.id))

    merge_venues(moderator_client, duplicate, venue)

    assert list_items(moderator_client, "/moderation/corrections") == []


@pytest.mark.parametrize("prefix", ["/venues", "/v"])
def test_old_id_resolves_after_two_merges(
    client, moderator_client, session, venue, duplicate, prefix
):
    merge_venues(moderator_client, duplicate, venue)
    merge_venues(moderator_client, venue, create_venue(session, "Final Museum"))

    assert "Final Museum" in client.get(f"{prefix}/{duplicate.id}").text


def test_old_id_saves_the_survivor(moderator_client, venue, duplicate):
    merge_venues(moderator_client, duplicate, venue)

    moderator_client.post("/saves", json={"targetType": "venue", "targetId": str(duplicate.id)})

    assert [save["targetId"] for save in list_items(moderator_client, "/saves")] == [str(venue.id)]


def test_old_id_removes_the_moved_save(moderator_client, venue, duplicate):
    target = {"targetType": "venue", "targetId": str(duplicate.id)}
    moderator_client.post("/saves", json=target).raise_for_status()
    merge_venues(moderator_client, duplicate, venue)

    moderator_client.delete("/saves", params=target)

    assert list_items(moderator_client, "/saves") == []
