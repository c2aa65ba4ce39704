from uuid import uuid4

import pytest
from sqlmodel import select

from portico.feedback.models import Feedback
from tests.support.factories import create_user


def post_feedback(client, headers=None, **fields):
    return client.post("/feedback", json={"text": "Lovely"} | fields, headers=headers)


def test_feedback_names_its_signed_in_sender(client, session, sign_in):
    user = create_user(session)

    post_feedback(client, sign_in(user))

    assert session.exec(select(Feedback.user_id)).one() == user.id


@pytest.mark.parametrize(
    ("contact_ok", "email", "expected"),
    [
        (True, " Ann@Example.com", "ann@example.com"),
        (True, "", None),
        (False, "a@example.com", None),
    ],
)
def test_address_is_stored_only_with_consent(client, session, contact_ok, email, expected):
    post_feedback(client, contactOk=contact_ok, email=email)

    assert session.exec(select(Feedback)).one().email == expected


def test_edited_retry_replaces_the_first_attempt(client, session):
    feedback_id = str(uuid4())
    post_feedback(client, id=feedback_id)

    post_feedback(client, id=feedback_id, text="Very lovely")

    assert session.exec(select(Feedback.text)).all() == ["Very lovely"]


def test_id_of_another_sender_is_a_conflict(client, session, sign_in):
    feedback_id = str(uuid4())
    post_feedback(client, sign_in(create_user(session)), id=feedback_id)

    assert post_feedback(client, id=feedback_id).status_code == 409


def test_length_is_counted_in_code_points(client):
    assert post_feedback(client, text="🎨" * 2000).status_code == 201


@pytest.mark.parametrize(
    ("text", "expected"),
    [("  ", "Fill this in."), ("x" * 2001, "Use no more than 2000 characters.")],
    ids=["blank", "too_long"],
)
def test_invalid_text_is_a_field_error(client, text, expected):
    assert post_feedback(client, text=text).json()["fieldErrors"] == {"text": expected}


def test_feedback_is_limited_per_user(client, session, sign_in):
    headers = sign_in(create_user(session))

    assert [post_feedback(client, headers).status_code for _ in range(21)] == [201] * 20 + [429]


def test_feedback_is_limited_per_client(client):
    assert [post_feedback(client).status_code for _ in range(61)] == [201] * 60 + [429]
