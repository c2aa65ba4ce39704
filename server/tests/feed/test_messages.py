import json

import pytest

from tests.support.clients import get_error, send_concurrently
from tests.support.factories import create_owner
from tests.support.feed import build_message_body


def test_message_of_280_emoji_is_accepted(post_message):
    assert post_message(text="🎨" * 280).json()["text"] == "🎨" * 280


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("text", "🎨" * 281),
        ("text", " \n "),
        ("text", "a\x00b"),
        ("text", "\ud83c"),
        ("link", "http://example.org"),
        ("link", "javascript:alert(1)"),
    ],
    ids=["too long", "blank", "NUL", "lone surrogate", "http", "javascript"],
)
def test_invalid_value_is_a_field_error(client, venue, owner_headers, field_name, value):
    response = client.post(
        f"/venues/{venue.id}/messages",
        content=json.dumps(build_message_body(**{field_name: value})),
        headers=owner_headers | {"Content-Type": "application/json"},
    )

    assert list(response.json()["fieldErrors"]) == [field_name]


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_messages_require_an_owner(client, venue, follower, sign_in, method):
    path = f"/venues/{venue.id}/messages"

    response = client.request(method, path, json=build_message_body(), headers=sign_in(follower))

    assert response.status_code == 403


def test_id_of_another_owner_is_a_conflict(client, session, venue, sign_in, post_message):
    body = build_message_body(id=post_message().json()["id"])
    headers = sign_in(create_owner(session, venue))

    response = client.post(f"/venues/{venue.id}/messages", json=body, headers=headers)

    assert response.status_code == 409


def test_messages_are_listed_newest_first(client, clock, venue, owner_headers, post_message):
    post_message(text="First")
    clock.shift(60)
    post_message(text="Second")

    body = client.get(f"/venues/{venue.id}/messages", headers=owner_headers).json()

    assert [item["text"] for item in body["items"]] == ["Second", "First"]


@pytest.mark.usefixtures("follower")
def test_list_has_the_counts_that_the_form_shows(client, venue, owner_headers, post_message):
    post_message()

    body = client.get(f"/venues/{venue.id}/messages", headers=owner_headers).json()

    assert (body["followerCount"], body["dailyLimit"], body["remainingCount"]) == (1, 5, 4)


def test_concurrent_posts_respect_the_daily_limit(post_message):
    assert send_concurrently(post_message, 8) == [201] * 5 + [429] * 3


def test_retry_is_accepted_at_the_daily_limit(post_message):
    message_ids = [post_message().json()["id"] for _ in range(5)]

    assert post_message(id=message_ids[-1]).status_code == 201


def test_refusal_gives_the_seconds_until_uk_midnight(clock, post_message):
    clock.move_to("2027-04-01T22:30:00Z")
    send_concurrently(post_message, 5)

    refusal = post_message()

    assert (*get_error(refusal), refusal.headers["Retry-After"]) == (429, "rate_limited", "1800")


def test_daily_limit_resets_at_uk_midnight(clock, post_message):
    clock.move_to("2027-04-01T22:59:59Z")
    send_concurrently(post_message, 5)
    clock.shift(1)

    assert post_message().status_code == 201
