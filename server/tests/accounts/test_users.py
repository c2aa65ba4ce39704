from datetime import timedelta

import pytest
from sqlmodel import select

from portico.accounts.models import MagicLink, UserSession
from portico.accounts.tasks import PURGE_CREDENTIALS_TASK
from portico.areas.models import Area
from portico.feedback.models import Feedback
from portico.saves.models import Save
from portico.tables import metadata
from portico.worker import create_worker
from tests.support.accounts import request_link
from tests.support.factories import create_owner, create_user, create_venue, insert_row


def test_me_describes_a_new_visitor(client, session, sign_in):
    user = create_user(session, email="ann@example.com")

    assert client.get("/me", headers=sign_in(user)).json() == {
        "id": str(user.id),
        "email": "ann@example.com",
        "role": "visitor",
        "notificationsOn": True,
        "hasPassword": False,
        "ownedVenueIds": [],
        "createdAt": "2027-01-13T10:00:00Z",
    }


@pytest.mark.parametrize(("is_moderator", "expected"), [(False, "owner"), (True, "moderator")])
def test_role_is_derived(client, session, sign_in, is_moderator, expected):
    venue = create_venue(session)
    user = create_owner(session, venue, is_moderator=is_moderator)

    body = client.get("/me", headers=sign_in(user)).json()

    assert (body["role"], body["ownedVenueIds"]) == (expected, [str(venue.id)])


def test_notification_setting_is_stored(client, session, sign_in):
    headers = sign_in(create_user(session))

    client.patch("/me", json={"notificationsOn": False}, headers=headers)

    assert client.get("/me", headers=headers).json()["notificationsOn"] is False


def test_update_cannot_change_the_role(client, session, sign_in):
    body = {"notificationsOn": True, "role": "moderator", "isModerator": True}

    response = client.patch("/me", json=body, headers=sign_in(create_user(session)))

    assert response.json()["role"] == "visitor"


def test_sign_out_revokes_only_its_session(client, session, sign_in):
    user = create_user(session)
    all_headers = [sign_in(user), sign_in(user)]

    client.post("/auth/sign-out", headers=all_headers[0])

    assert [client.get("/me", headers=headers).status_code for headers in all_headers] == [401, 200]


def test_session_expires_after_90_days(client, session, sign_in, clock):
    headers = sign_in(create_user(session))
    clock.shift(timedelta(days=90))

    assert client.get("/me", headers=headers).status_code == 401


@pytest.mark.parametrize("model", [Area, MagicLink, Save, UserSession])
def test_deletion_removes_the_users_rows(client, session, sign_in, model):
    user = create_user(session)
    insert_row(session, Save(user_id=user.id, venue_id=create_venue(session).id))
    insert_row(session, Area(user_id=user.id, label="York", lat=54, lng=-1, radius_miles=5))
    request_link(client, user.email)

    client.delete("/me", headers=sign_in(user))

    assert session.exec(select(model)).all() == []


def test_deletion_unlinks_feedback(client, session, sign_in):
    user = create_user(session)
    headers = sign_in(user)
    body = {"text": "Lovely", "contactOk": True, "email": user.email}
    client.post("/feedback", json=body, headers=headers)

    client.delete("/me", headers=headers)

    feedback = session.exec(select(Feedback)).one()
    assert (feedback.text, feedback.user_id, feedback.email) == ("Lovely", None, None)


def test_deletion_of_the_last_owner_clears_verified(client, session, sign_in):
    venue = create_venue(session)

    client.delete("/me", headers=sign_in(create_owner(session, venue)))

    assert client.get(f"/venues/{venue.id}").json()["verified"] is False


def test_no_foreign_key_blocks_deletion():
    delete_rules = {
        foreign_key.ondelete
        for table in metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name in ("users", "user_sessions")
    }

    assert delete_rules == {"CASCADE", "SET NULL"}


def test_purge_removes_only_expired_sessions(context, session, sign_in, clock):
    sign_in(create_user(session))
    clock.shift(timedelta(days=90))
    active_user = create_user(session)
    sign_in(active_user)

    create_worker(context).tasks[PURGE_CREDENTIALS_TASK]()

    assert session.exec(select(UserSession.user_id)).all() == [active_user.id]


def test_purge_removes_links_a_day_after_expiry(client, context, session, clock):
    for email in ("old@example.com", "recent@example.com"):
        request_link(client, email)
        clock.shift(timedelta(hours=13))

    create_worker(context).tasks[PURGE_CREDENTIALS_TASK]()

    assert session.exec(select(MagicLink.email)).all() == ["recent@example.com"]
