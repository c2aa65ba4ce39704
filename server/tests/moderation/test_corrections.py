from uuid import uuid4

import pytest

from dev.seed.gazetteer import seed_gazetteer
from tests.support.clients import get_error, send_concurrently
from tests.support.factories import YORK, build_daily_hours, create_user, create_venue
from tests.support.moderation import apply_correction, list_items, post_correction

QUEUE_PATH = "/moderation/corrections"
REQUEST_ID = str(uuid4())
MISSING_VENUE = {"name": "Keel House", "type": "museum", "town": "York"} | YORK._asdict()


def test_applied_hours_make_the_venue_open(client, moderator_client, venue):
    rules = {"hours": build_daily_hours("09:00-17:00")}

    apply_correction(moderator_client, "hours", venue, openingRules=rules)

    [item] = list_items(client, "/venues", params=YORK._asdict() | {"open": "now"})
    assert item["name"] == "Test Museum"


def test_applied_correction_leaves_the_venue_unverified(client, moderator_client, venue):
    apply_correction(moderator_client, "hours", venue, openingRules={"hours": []})

    assert client.get(f"/venues/{venue.id}").json()["verified"] is False


def test_queue_shows_the_hours_before_and_after(client, moderator_client, session):
    venue = create_venue(session, rules={"hours": build_daily_hours("10:00-16:00")})
    post_correction(
        client, "hours", venue, openingRules={"hours": build_daily_hours("09:00-17:00")}
    )

    [item] = list_items(moderator_client, QUEUE_PATH)

    assert [item[name]["hours"][0]["open"] for name in ("before", "after")] == ["10:00", "09:00"]


def test_queue_shows_the_website_before_and_after(client, moderator_client, venue):
    post_correction(client, "website", venue, website=" Keels.example ")

    [item] = list_items(moderator_client, QUEUE_PATH)

    assert (item["before"], item["after"]) == (
        "https://www.museum.example",
        "https://keels.example",
    )


@pytest.mark.parametrize(("kind", "expected_status"), [("closed", 404), ("other", 200)])
def test_only_a_closure_hides_the_venue(client, moderator_client, venue, kind, expected_status):
    apply_correction(moderator_client, kind, venue, text="See the notice")

    assert client.get(f"/venues/{venue.id}").status_code == expected_status


@pytest.mark.parametrize("action", ["apply", "dismiss"])
def test_decided_correction_leaves_the_queue(client, moderator_client, venue, action):
    correction_id = post_correction(client, "other", venue, text="See the notice").json()["id"]

    moderator_client.post(f"{QUEUE_PATH}/{correction_id}/{action}")

    assert list_items(moderator_client, QUEUE_PATH) == []


def test_queue_names_the_venue_that_a_merge_keeps(client, moderator_client, session, venue):
    survivor = create_venue(session, "Keel House")
    post_correction(client, "duplicate", venue, duplicateOfVenueId=str(survivor.id))

    [item] = list_items(moderator_client, QUEUE_PATH)

    assert (item["venue"]["name"], item["duplicateOf"]["name"]) == ("Test Museum", "Keel House")


def test_dismissed_correction_cannot_be_applied(client, moderator_client, venue):
    path = f"{QUEUE_PATH}/{post_correction(client, 'closed', venue).json()['id']}"

    moderator_client.post(f"{path}/dismiss")

    assert get_error(moderator_client.post(f"{path}/apply")) == (409, "already_decided")


def test_concurrent_decisions_add_a_missing_venue_once(client, moderator_client, session):
    seed_gazetteer(session)
    session.commit()
    path = f"{QUEUE_PATH}/{post_correction(client, 'missingVenue', **MISSING_VENUE).json()['id']}"

    status_codes = send_concurrently(lambda: moderator_client.post(f"{path}/apply"), 3)

    [item] = list_items(client, "/venues", params=YORK._asdict())
    assert status_codes == [200, 409, 409]
    assert item["name"] == "Keel House"


def test_failed_application_leaves_the_correction_pending(client, moderator_client):
    correction_id = post_correction(client, "missingVenue", **MISSING_VENUE).json()["id"]

    # The gazetteer is empty, so the venue's nation cannot be resolved.
    response = moderator_client.post(f"{QUEUE_PATH}/{correction_id}/apply")

    [item] = list_items(moderator_client, QUEUE_PATH)
    assert (response.status_code, item["after"]["name"]) == (503, "Keel House")


def test_missing_venue_outside_the_uk_is_refused(client):
    response = post_correction(client, "missingVenue", **MISSING_VENUE | {"lat": 48.9})

    assert get_error(response) == (422, "outside_uk")


def test_concurrent_retries_store_one_correction(client, moderator_client, venue):
    status_codes = send_concurrently(
        lambda: post_correction(client, "closed", venue, id=REQUEST_ID), 3
    )

    assert (status_codes, len(list_items(moderator_client, QUEUE_PATH))) == ([201, 201, 201], 1)


def test_edited_retry_is_not_applied_unseen(client, moderator_client, venue):
    receipt = post_correction(client, "website", venue, id=REQUEST_ID, website="a.example").json()
    post_correction(client, "website", venue, id=REQUEST_ID, website="b.example")

    response = moderator_client.post(f"{QUEUE_PATH}/{receipt['id']}/apply")

    [item] = list_items(moderator_client, QUEUE_PATH)
    assert (response.status_code, item["after"]) == (404, "https://b.example")


def test_another_users_id_is_a_conflict(client, moderator_client, session, sign_in, venue):
    post_correction(moderator_client, "closed", venue, id=REQUEST_ID)
    client.headers.update(sign_in(create_user(session)))

    assert post_correction(client, "closed", venue, id=REQUEST_ID).status_code == 409


def test_field_error_path_omits_the_kind(client, venue):
    response = post_correction(client, "website", venue, website="javascript:alert(1)")

    expected = {"website": "Enter a web address that starts with https://"}
    assert response.json()["fieldErrors"] == expected


@pytest.mark.parametrize("kind", ["unknown", None, ["hours"], "other", "hours"])
def test_unknown_or_incomplete_kind_is_refused(client, venue, kind):
    assert post_correction(client, kind, venue).status_code == 422


def test_venue_cannot_duplicate_itself(client, venue):
    response = post_correction(client, "duplicate", venue, duplicateOfVenueId=str(venue.id))

    assert response.json()["fieldErrors"] == {"duplicateOfVenueId": "Choose a different venue."}


@pytest.mark.parametrize(
    "photo_url",
    ["", f"https://portico.example/media/{REQUEST_ID}/hero.jpg"],
    ids=["empty", "unknown"],
)
def test_report_of_an_unknown_photo_is_not_found(client, photo_url):
    assert post_correction(client, "photoReport", photoUrl=photo_url).status_code == 404


def test_corrections_are_limited_per_client(client, venue):
    status_codes = [post_correction(client, "closed", venue).status_code for _ in range(61)]

    assert status_codes[-2:] == [201, 429]


def test_corrections_are_limited_per_user(client, session, sign_in, venue):
    client.headers.update(sign_in(create_user(session)))

    status_codes = [post_correction(client, "closed", venue).status_code for _ in range(31)]

    assert status_codes[-2:] == [201, 429]
