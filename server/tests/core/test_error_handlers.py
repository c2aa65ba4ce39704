import json
from uuid import uuid4

import pytest

from tests.support.clients import create_client_with, get_error, reserve_port
from tests.support.factories import create_user

JSON_HEADERS = {"Content-Type": "application/json"}
VALID_FIELDS = {
    "id": str(uuid4()),
    "email": "ann@example.com",
    "password": "password",
    "text": "Lovely",
    "label": "York",
    "lat": 54,
    "lng": -1,
    "radiusMiles": 5,
}
MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"text": ',
    "invalid_utf8": b'{"text": "\xff"}',
    "nested_arrays": b"[" * 50_000 + b"]" * 50_000,
    "nested_field": b'{"text":' * 500 + b"1" + b"}" * 500,
    "long_integer": b'{"text": ' + b"9" * 10_000 + b"}",
    "not_a_number": b'{"text": NaN}',
}


@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
def test_malformed_json_is_an_invalid_request(client, body):
    response = client.post("/feedback", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("character", ["\x00", "\ud800"], ids=["nul", "lone_surrogate"])
@pytest.mark.parametrize(
    ("path", "field"),
    [
        ("/feedback", "text"),
        ("/feedback", "email"),
        ("/auth/magic-link", "email"),
        ("/auth/magic-link/verify", "token"),
        ("/auth/password", "password"),
        ("/areas", "label"),
        ("/areas", "id"),
        ("/areas", "lat"),
        ("/saves", "targetType"),
    ],
)
def test_unstorable_character_is_a_field_error(client, session, sign_in, path, field, character):
    body = json.dumps(VALID_FIELDS | {field: f"a{character}b@example.com"})

    response = client.post(path, content=body, headers=JSON_HEADERS | sign_in(create_user(session)))

    assert response.status_code == 422
    assert field in response.json()["fieldErrors"]


@pytest.mark.parametrize("path", ["/unknown", "/venues/malformed-id"])
def test_unknown_path_is_not_found(client, path):
    assert get_error(client.get(path)) == (404, "not_found")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/organisers/{}/events"),
        ("POST", "/events/{}/cancel"),
        ("POST", "/moderation/claims/{}/approve"),
        ("POST", "/moderation/feedback/{}/resolve"),
    ],
)
def test_unknown_id_is_not_found(client, session, sign_in, method, path):
    headers = sign_in(create_user(session, is_moderator=True))

    response = client.request(method, path.format(uuid4()), headers=headers)

    assert get_error(response) == (404, "not_found")


def test_unsupported_method_has_the_error_shape(client):
    assert get_error(client.put("/feedback")) == (405, "method_not_allowed")


def test_unreachable_database_is_service_unavailable(settings):
    with reserve_port() as port:
        client = create_client_with(settings, database_url=f"postgresql://127.0.0.1:{port}/absent")

        assert get_error(client.get("/health")) == (503, "service_unavailable")
