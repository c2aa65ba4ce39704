import pytest

from tests.support.accounts import (
    create_password_user,
    get_last_link_token,
    post_password,
    request_link,
    verify_link,
)
from tests.support.clients import (
    create_client_at,
    create_client_with,
    get_error,
    reserve_port,
    send_concurrently,
)


@pytest.fixture
def client_without_redis(context):
    with reserve_port() as port:
        yield create_client_with(context.settings, redis_url=f"redis://127.0.0.1:{port}")


def guess_passwords(client, guess_count):
    for _ in range(guess_count):
        post_password(client, password="incorrect")


def test_correct_passwords_are_not_counted(client, session):
    create_password_user(session)

    assert {post_password(client).status_code for _ in range(12)} == {200}


def test_parallel_guesses_cannot_exceed_the_limit(client):
    assert send_concurrently(lambda: post_password(client), 16) == [401] * 10 + [429] * 6


def test_correct_password_does_not_reset_the_failure_count(client, session):
    create_password_user(session)
    guess_passwords(client, 9)
    post_password(client)
    guess_passwords(client, 1)

    assert get_error(post_password(client)) == (429, "rate_limited")


def test_one_client_cannot_block_password_sign_in_for_another(app, client, session):
    create_password_user(session)
    guess_passwords(create_client_at(app, "192.0.2.1"), 51)

    assert post_password(client).status_code == 200


def test_guesses_from_many_clients_share_the_address_limit(app, client):
    for index in range(5):
        guess_passwords(create_client_at(app, f"192.0.2.{index}"), 10)

    assert post_password(client).status_code == 429


def test_sixth_link_request_gets_retry_after(client):
    responses = [request_link(client) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]
    assert int(responses[-1].headers["Retry-After"]) in range(2, 601)


def test_one_client_cannot_block_link_requests_for_another(app, client):
    other_client = create_client_at(app, "192.0.2.1")
    for _ in range(20):
        request_link(other_client)

    assert request_link(client).status_code == 202


def test_exhausted_address_limit_leaves_a_valid_link(app, client):
    for index in range(15):
        request_link(create_client_at(app, f"192.0.2.{index}"))

    assert request_link(client).status_code == 429
    assert verify_link(client, get_last_link_token(client)).status_code == 200


def test_addresses_of_one_ipv6_network_share_a_limit(app, context):
    responses = [request_link(create_client_at(app, f"2001:db8::{index}")) for index in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


def test_redis_keys_hold_no_address(client, context):
    request_link(client)

    keys = context.redis.keys(f"{context.settings.redis_namespace}:limits*")
    assert [b"example.com" in key or b"127.0.0.1" in key for key in keys] == [False] * 3


@pytest.mark.parametrize("send_request", [post_password, request_link])
def test_sign_in_is_unavailable_without_redis(client_without_redis, send_request):
    assert get_error(send_request(client_without_redis)) == (503, "service_unavailable")


def test_feedback_works_without_redis(client_without_redis):
    assert client_without_redis.post("/feedback", json={"text": "Lovely"}).status_code == 201
