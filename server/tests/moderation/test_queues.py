import pytest

from tests.support.events import create_event
from tests.support.factories import create_user, create_venue
from tests.support.moderation import create_claim, list_items, post_correction, post_visibility
from tests.support.queries import count_queries


def fill_queues(client, session):
    venue = create_venue(session)
    create_claim(session, venue, create_user(session))
    create_event(session, venue, visibility="hidden")
    post_correction(client, "closed", venue)
    post_correction(client, "eventReport", eventId=str(create_event(session, venue).id))
    client.post("/feedback", json={"text": "Thanks"})
    return venue


@pytest.mark.parametrize("is_signed_in", [True, False])
@pytest.mark.parametrize(("contact_ok", "expected"), [(True, "ann@example.com"), (False, None)])
def test_feedback_shows_the_address_only_with_consent(
    client, moderator_client, session, sign_in, is_signed_in, contact_ok, expected
):
    headers = sign_in(create_user(session, email="ann@example.com")) if is_signed_in else {}
    body = {"text": "Thanks", "contactOk": contact_ok, "email": "ann@example.com"}
    client.post("/feedback", json=body, headers=headers)

    [feedback] = list_items(moderator_client, "/moderation/feedback")

    assert feedback["email"] == expected


def test_resolved_feedback_moves_to_the_resolved_list(client, moderator_client):
    feedback_id = client.post("/feedback", json={"text": "Thanks"}).json()["id"]

    moderator_client.post(f"/moderation/feedback/{feedback_id}/resolve")

    assert list_items(moderator_client, "/moderation/feedback") == []
    assert len(list_items(moderator_client, "/moderation/feedback?resolved=true")) == 1


def test_counts_omit_the_claims_and_corrections_of_a_hidden_venue(
    client, moderator_client, session
):
    fill_queues(client, session)
    post_visibility(moderator_client, "hide", "venue", fill_queues(client, session))

    counts = moderator_client.get("/moderation/counts").json()

    assert counts == {"claimCount": 1, "correctionCount": 2, "feedbackCount": 2, "hiddenCount": 3}


@pytest.mark.parametrize("queue_name", ["claims", "corrections", "feedback", "hidden"])
def test_query_count_is_independent_of_the_row_count(
    client, moderator_client, session, context, queue_name
):
    def fetch_queue():
        return list_items(moderator_client, f"/moderation/{queue_name}")

    fill_queues(client, session)
    expected = count_queries(context.engine, fetch_queue)
    fill_queues(client, session)

    assert count_queries(context.engine, fetch_queue) == expected
