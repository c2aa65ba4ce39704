import sys
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlmodel import select, update

from dev.fakes import FakePushSender
from portico.feed import fan_out
from portico.feed.models import OutboxEntry
from portico.messages.models import Message
from portico.saves.models import Save
from tests.support.factories import create_user, insert_row
from tests.support.feed import create_follower


@pytest.fixture
def list_pushes(process_outbox, deliveries):
    def list_field(field_name):
        process_outbox()
        return [push[field_name] for push in deliveries.list_deliveries("pushes")]

    return list_field


def test_event_push_names_the_event(venue, follower, register_token, post_event, list_pushes):
    register_token(follower)

    event_id = post_event().json()["id"]

    assert list_pushes("payload") == [
        {
            "title": "New at Test Museum",
            "body": "Block Printing",
            "venueId": str(venue.id),
            "eventId": event_id,
            "link": None,
        }
    ]


def test_event_cancelled_before_its_fan_out_pushes_only_the_cancellation(
    client, session, follower, owner_headers, register_token, post_event, list_pushes
):
    register_token(follower)
    event_id = post_event().json()["id"]
    insert_row(session, Save(user_id=follower.id, event_id=event_id))

    client.post(f"/events/{event_id}/cancel", headers=owner_headers)

    assert [payload["title"] for payload in list_pushes("payload")] == ["Cancelled by Test Museum"]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/me", {"notificationsOn": False}),
        ("DELETE", "/me/push-tokens", None),
        ("POST", "/auth/sign-out", None),
        ("DELETE", "/me", None),
    ],
)
def test_request_stops_pushes(
    client, follower, register_token, post_message, list_pushes, method, path, body
):
    client.request(method, path, json=body, headers=register_token(follower)).raise_for_status()

    post_message()

    assert list_pushes("tokens") == []


def test_expired_session_gets_no_push(clock, follower, register_token, post_message, list_pushes):
    register_token(follower)
    post_message()

    clock.shift(timedelta(days=91))

    assert list_pushes("tokens") == []


def test_token_moves_to_the_last_account(
    session, follower, register_token, post_message, list_pushes
):
    register_token(follower, "phone")
    register_token(follower, "tablet")
    register_token(create_user(session), "phone")

    post_message()

    assert list_pushes("tokens") == [["tablet"]]


def test_new_token_replaces_that_of_its_session(
    client, follower, register_token, post_message, list_pushes
):
    client.post("/me/push-tokens", json={"token": "rotated"}, headers=register_token(follower))

    post_message()

    assert list_pushes("tokens") == [["rotated"]]


def test_hidden_message_is_not_pushed(session, follower, register_token, post_message, list_pushes):
    register_token(follower)
    post_message()

    session.exec(update(Message).values(visibility="hidden"))
    session.commit()

    assert list_pushes("tokens") == []


def test_concurrent_tasks_push_each_token_once(
    monkeypatch, context, session, venue, register_token, post_message, list_pushes
):
    monkeypatch.setattr(fan_out, "RECIPIENT_BATCH_SIZE", 3)
    for token in "abcdefg":
        register_token(create_follower(session, venue), token)
    post_message()
    entry_id = session.exec(select(OutboxEntry.id)).one()

    with ThreadPoolExecutor() as executor:
        list(executor.map(fan_out.process_outbox_entry, [context] * 4, [entry_id] * 4))

    batches = list_pushes("tokens")
    assert sorted(token for batch in batches for token in batch) == list("abcdefg")


def test_tokens_are_sent_in_batches(
    monkeypatch, follower, register_token, post_message, list_pushes
):
    monkeypatch.setattr(fan_out, "PUSH_BATCH_SIZE", 2)
    for token in "abc":
        register_token(follower, token)

    post_message()

    assert [len(batch) for batch in list_pushes("tokens")] == [2, 1]


@pytest.fixture
def failing_sender(monkeypatch):
    def raise_error(_sender, tokens, _payload):
        raise ConnectionError(f"cannot send to {tokens}")

    monkeypatch.setattr(FakePushSender, "send", raise_error)


@pytest.mark.usefixtures("failing_sender")
def test_failed_send_keeps_the_feed_item(follower, register_token, post_message, get_feed):
    register_token(follower)

    post_message()

    assert len(get_feed(follower)["items"]) == 1


@pytest.mark.usefixtures("failing_sender")
def test_each_failed_batch_is_logged_without_its_tokens(
    monkeypatch, caplog, follower, register_token, post_message, process_outbox
):
    monkeypatch.setattr(fan_out, "PUSH_BATCH_SIZE", 1)
    register_token(follower, "phone")
    register_token(follower, "tablet")
    post_message()

    process_outbox()

    assert caplog.messages == ["Push to 1 tokens failed: ConnectionError"] * 2


def test_push_interrupted_by_a_worker_exit_is_sent_by_the_next_task(
    monkeypatch, follower, register_token, post_message, process_outbox, list_pushes
):
    register_token(follower)
    post_message()

    with monkeypatch.context() as patch:
        patch.setattr(FakePushSender, "send", lambda *_: sys.exit())
        with pytest.raises(SystemExit):
            process_outbox()

    assert list_pushes("tokens") == [["phone"]]
