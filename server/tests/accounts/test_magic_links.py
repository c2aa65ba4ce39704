from datetime import timedelta

import pytest
from sqlmodel import select

from portico.accounts.models import MagicLink, User
from tests.support.accounts import EMAIL, request_link, request_link_token, verify_link
from tests.support.clients import get_error, send_concurrently
from tests.support.factories import create_user

LINK_ROUTES = ["/auth/magic-link/verify", "/auth/magic-link/inspect"]


def test_request_answers_identically_for_known_and_unknown_addresses(client, session):
    create_user(session, email=EMAIL)

    responses = [request_link(client), request_link(client, "new@example.com")]

    assert [(item.status_code, item.json()) for item in responses] == [
        (202, {"expiresInMinutes": 15})
    ] * 2


def test_request_creates_no_account(client, session):
    request_link(client)

    assert session.exec(select(User)).all() == []


def test_link_ignores_the_host_header(client, deliveries):
    client.post("/auth/magic-link", json={"email": EMAIL}, headers={"Host": "other.example"})

    [mail] = deliveries.list_deliveries("emails")
    assert 'href="https://portico.example/sign-in?token=' in mail["html"]


def test_token_is_not_stored(client, session):
    token = request_link_token(client)

    assert token not in session.exec(select(MagicLink)).one().model_dump_json()


def test_first_redemption_creates_an_account_and_a_session(client):
    token = verify_link(client, request_link_token(client)).json()["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == "ann@example.com"


def test_address_ignores_case_and_surrounding_spaces(client, session):
    user = create_user(session, email="ann@example.com")

    response = verify_link(client, request_link_token(client, " Ann@Example.COM "))

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize("path", LINK_ROUTES)
def test_unknown_token_is_invalid(client, path):
    assert get_error(client.post(path, json={"token": "unknown"})) == (401, "link_invalid")


@pytest.mark.parametrize("path", LINK_ROUTES)
def test_redeemed_link_is_used(client, path):
    token = request_link_token(client)
    verify_link(client, token)

    assert get_error(client.post(path, json={"token": token})) == (401, "link_used")


@pytest.mark.parametrize("path", LINK_ROUTES)
def test_link_expires_after_15_minutes(client, clock, path):
    token = request_link_token(client)
    clock.shift(timedelta(minutes=15))

    assert get_error(client.post(path, json={"token": token})) == (401, "link_expired")


def test_inspection_names_the_account(client):
    response = client.post("/auth/magic-link/inspect", json={"token": request_link_token(client)})

    assert response.json() == {"email": "ann@example.com"}


def test_inspection_leaves_the_link_valid(client):
    token = request_link_token(client)

    client.post("/auth/magic-link/inspect", json={"token": token}).raise_for_status()

    assert verify_link(client, token).status_code == 200


def test_link_survives_a_mail_scanner(client):
    token = request_link_token(client)

    for method in ("HEAD", "GET"):
        assert client.request(method, "/sign-in", params={"token": token}).status_code == 200

    assert verify_link(client, token).status_code == 200


def test_new_link_leaves_the_earlier_one_valid(client):
    token = request_link_token(client)
    request_link(client)

    assert verify_link(client, token).status_code == 200


def test_concurrent_redemptions_create_one_session(client):
    token = request_link_token(client)

    assert send_concurrently(lambda: verify_link(client, token), 6) == [200] + [401] * 5


def test_concurrent_first_redemptions_of_two_links_share_one_account(client, session):
    tokens = [request_link_token(client), request_link_token(client)]

    assert send_concurrently(lambda: verify_link(client, tokens.pop()), 2) == [200, 200]
    assert session.exec(select(User.email)).all() == ["ann@example.com"]
