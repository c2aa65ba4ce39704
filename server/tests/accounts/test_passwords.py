from datetime import timedelta

import pytest

from tests.support.accounts import EMAIL, create_password_user, post_password
from tests.support.clients import get_error
from tests.support.factories import create_user


def put_password(client, headers, password="a new password"):
    return client.put("/me/password", json={"password": password}, headers=headers)


def test_new_password_signs_in(client, session, sign_in):
    put_password(client, sign_in(create_user(session, email=EMAIL)))

    assert post_password(client, password="a new password").json()["user"]["hasPassword"] is True


def test_password_is_stored_as_argon2id(client, session, sign_in):
    user = create_user(session)

    put_password(client, sign_in(user))

    session.refresh(user)
    assert user.password_hash.startswith("$argon2id$")


@pytest.mark.parametrize("email", [EMAIL, "no-password@example.com", "unknown@example.com"])
def test_failure_does_not_reveal_the_account(client, session, email):
    create_password_user(session)
    create_user(session, email="no-password@example.com")

    response = post_password(client, email, "incorrect")

    assert response.status_code == 401
    assert response.json() == {
        "code": "invalid_credentials",
        "message": "email or password is incorrect",
        "fieldErrors": {},
    }


def test_password_keeps_its_surrounding_spaces(client, session):
    create_password_user(session, " spaced password ")

    assert post_password(client, password=" spaced password ").status_code == 200


def test_password_matches_in_either_unicode_form(client, session):
    create_password_user(session, "caf\u00e9 password")

    assert post_password(client, password="cafe\u0301 password").status_code == 200


@pytest.mark.parametrize(
    ("length", "expected"),
    [(7, "Use at least 8 characters."), (129, "Use no more than 128 characters.")],
)
def test_password_length_is_bounded(client, session, sign_in, length, expected):
    response = put_password(client, sign_in(create_user(session)), "x" * length)

    assert response.json()["fieldErrors"] == {"password": expected}


def test_setting_a_password_requires_a_recent_sign_in(client, session, sign_in, clock):
    headers = sign_in(create_user(session))
    clock.shift(timedelta(minutes=16))

    assert get_error(put_password(client, headers)) == (403, "recent_sign_in_required")


def test_setting_a_password_revokes_only_the_users_other_sessions(client, session, sign_in):
    user = create_user(session)
    all_headers = [sign_in(user), sign_in(user), sign_in(create_user(session))]

    put_password(client, all_headers[0])

    statuses = [client.get("/me", headers=headers).status_code for headers in all_headers]
    assert statuses == [200, 401, 200]
