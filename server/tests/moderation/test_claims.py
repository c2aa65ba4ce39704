import json
from datetime import timedelta

import pytest

from portico.live.channels import Channel, get_channel_name
from tests.support.clients import get_error, send_concurrently
from tests.support.factories import create_owner, create_user, create_venue
from tests.support.moderation import create_claim, list_items, merge_venues


@pytest.fixture
def claimant(session, client, sign_in):
    user = create_user(session, email="curator@museum.example")
    client.headers.update(sign_in(user))
    return user


@pytest.fixture
def claim_path(session, venue, claimant):
    return f"/moderation/claims/{create_claim(session, venue, claimant).id}"


def post_claim(client, venue, **overrides):
    body = {"venueId": str(venue.id), "role": "Curator", "workEmail": "info@museum.example"}
    return client.post("/claims", json=body | overrides)


def list_claim_states(client):
    return [claim["state"] for claim in list_items(client, "/claims")]


def test_new_claim_is_pending(client, venue, claimant):
    post_claim(client, venue, phone="+44 (0)1632 960123 ext. 4")

    assert list_claim_states(client) == ["pending"]


def test_concurrent_claims_store_one(client, venue, claimant):
    assert send_concurrently(lambda: post_claim(client, venue), 3) == [201, 409, 409]


def test_owner_cannot_claim_the_venue(client, session, sign_in, venue):
    client.headers.update(sign_in(create_owner(session, venue)))

    assert get_error(post_claim(client, venue)) == (409, "already_owner")


def test_invalid_claim_gets_field_errors(client, venue, claimant):
    response = post_claim(client, venue, role=" ", workEmail="info", phone="none")

    assert set(response.json()["fieldErrors"]) == {"role", "workEmail", "phone"}


def test_claims_are_rate_limited(client, venue, claimant):
    assert [post_claim(client, venue).status_code for _ in range(21)][-2:] == [409, 429]


def test_queue_lists_the_oldest_claim_first(moderator_client, session, clock, venue):
    for role in ("Newer", "Older"):
        create_claim(session, venue, create_user(session), role=role)
        clock.shift(timedelta(minutes=-1))

    claims = list_items(moderator_client, "/moderation/claims")

    assert [claim["role"] for claim in claims] == ["Older", "Newer"]


@pytest.mark.parametrize(
    ("email", "expected"), [("curator@museum.example", True), ("other@example.com", False)]
)
def test_queue_compares_the_sign_in_address_with_the_website(
    moderator_client, session, venue, email, expected
):
    user = create_user(session, email=email)
    create_claim(session, venue, user, work_email="info@museum.example")

    [claim] = list_items(moderator_client, "/moderation/claims")

    assert (claim["claimantEmail"], claim["emailMatchesWebsite"]) == (email, expected)


def test_queue_lists_the_current_owners(moderator_client, session, venue, claim_path):
    owner = create_owner(session, venue, email="director@museum.example")

    [claim] = list_items(moderator_client, "/moderation/claims")

    assert claim["owners"] == [{"userId": str(owner.id), "email": "director@museum.example"}]


def test_approval_makes_the_claimant_an_owner(client, moderator_client, venue, claim_path):
    moderator_client.post(f"{claim_path}/approve")

    assert client.get(f"/venues/{venue.id}/editor").json()["verified"] is True


@pytest.mark.parametrize(("action", "expected"), [("approve", "approved"), ("reject", "rejected")])
def test_claimant_sees_the_decision(client, moderator_client, claim_path, action, expected):
    moderator_client.post(f"{claim_path}/{action}", json={"reason": "No reply"})

    assert list_claim_states(client) == [expected]


@pytest.mark.parametrize(
    ("action", "expected_subject"),
    [("approve", "Your claim is approved"), ("reject", "We couldn’t approve your claim")],
)
def test_decision_is_mailed_to_the_sign_in_address(
    client, moderator_client, deliveries, venue, claimant, action, expected_subject
):
    claim_id = post_claim(client, venue, workEmail="info@museum.example").json()["id"]

    moderator_client.post(f"/moderation/claims/{claim_id}/{action}", json={"reason": "No reply"})

    [email] = deliveries.list_deliveries("emails")
    assert (email["to"], email["subject"]) == ("curator@museum.example", expected_subject)


def test_rejection_mails_the_reason_as_text(moderator_client, deliveries, claim_path):
    moderator_client.post(f"{claim_path}/reject", json={"reason": "No <b>reply</b>"})

    [email] = deliveries.list_deliveries("emails")
    assert "No <b>reply</b>" in email["text"]
    assert "No &lt;b&gt;reply&lt;/b&gt;" in email["html"]


@pytest.fixture
def receive_update(context):
    with context.redis.pubsub() as subscription:
        subscription.subscribe(get_channel_name(context.settings, Channel.UPDATE))
        subscription.get_message(timeout=5)
        yield lambda: json.loads(subscription.get_message(timeout=5)["data"])


def test_decision_publishes_a_live_update(moderator_client, claimant, claim_path, receive_update):
    moderator_client.post(f"{claim_path}/approve")

    assert receive_update() == {"userIds": [str(claimant.id)], "topics": ["claim"]}


def test_owner_removal_publishes_a_live_update(moderator_client, session, venue, receive_update):
    owner = create_owner(session, venue)

    moderator_client.delete(f"/moderation/venues/{venue.id}/owners/{owner.id}")

    assert receive_update() == {"userIds": [str(owner.id)], "topics": ["claim"]}


def test_merge_publishes_a_live_update(moderator_client, session, venue, receive_update):
    owner = create_owner(session, venue)

    merge_venues(moderator_client, venue, create_venue(session, "Surviving Museum"))

    assert receive_update() == {"userIds": [str(owner.id)], "topics": ["claim"]}


def test_concurrent_decisions_produce_one(moderator_client, deliveries, claim_path):
    paths = [f"{claim_path}/approve", f"{claim_path}/reject"] * 2

    status_codes = send_concurrently(
        lambda: moderator_client.post(paths.pop(), json={"reason": "No reply"}), 4
    )

    assert status_codes == [200, 409, 409, 409]
    assert len(deliveries.list_deliveries("emails")) == 1


def test_new_claim_supersedes_a_rejected_one(client, moderator_client, venue, claim_path):
    moderator_client.post(f"{claim_path}/reject", json={"reason": "No reply"})

    post_claim(client, venue)

    assert list_claim_states(client) == ["pending"]


def test_removed_owner_has_no_approved_claim(client, moderator_client, venue, claimant, claim_path):
    moderator_client.post(f"{claim_path}/approve")

    moderator_client.delete(f"/moderation/venues/{venue.id}/owners/{claimant.id}")

    assert list_claim_states(client) == []


def test_removing_the_last_owner_clears_verified(client, moderator_client, session, venue):
    create_owner(session, venue)
    [owner] = list_items(moderator_client, f"/moderation/venues/{venue.id}/owners")

    moderator_client.delete(f"/moderation/venues/{venue.id}/owners/{owner['userId']}")

    assert client.get(f"/venues/{venue.id}").json()["verified"] is False
