from uuid import uuid4

import pytest

from tests.support.clients import get_error, send_concurrently
from tests.support.factories import create_user

AREA_ID = "00000000-0000-4000-8000-000000000001"
YORK_AREA = {"id": AREA_ID, "label": "York", "lat": 53.959, "lng": -1.082, "radiusMiles": 5}


@pytest.fixture
def headers(session, sign_in):
    return sign_in(create_user(session))


def post_area(client, headers, **overrides):
    return client.post("/areas", json=YORK_AREA | overrides, headers=headers)


def list_labels(client, headers):
    return [item["label"] for item in client.get("/areas", headers=headers).json()["items"]]


def test_created_area_is_returned(client, headers):
    assert post_area(client, headers).json() == YORK_AREA | {"createdAt": "2027-01-13T10:00:00Z"}


def test_areas_are_listed_newest_first(client, headers, clock):
    post_area(client, headers)
    clock.shift(1)
    post_area(client, headers, id=str(uuid4()), label="Leeds")

    assert list_labels(client, headers) == ["Leeds", "York"]


def test_edited_retry_updates_the_area(client, headers):
    post_area(client, headers)
    post_area(client, headers, label="Central York")

    assert list_labels(client, headers) == ["Central York"]


def test_another_users_id_is_a_conflict(client, headers, session, sign_in):
    post_area(client, headers)

    response = post_area(client, sign_in(create_user(session)), label="Leeds")

    assert get_error(response) == (409, "conflict")
    assert list_labels(client, headers) == ["York"]


def test_area_outside_the_uk_is_refused(client, headers):
    assert get_error(post_area(client, headers, lat=48.857, lng=2.352)) == (422, "outside_uk")


def test_concurrent_requests_cannot_exceed_the_maximum(client, headers):
    statuses = send_concurrently(lambda: post_area(client, headers, id=str(uuid4())), 53)

    assert statuses == [201] * 50 + [409] * 3


def test_deletion_is_idempotent(client, headers):
    post_area(client, headers)

    statuses = [client.delete(f"/areas/{AREA_ID}", headers=headers).status_code for _ in range(2)]

    assert (statuses, list_labels(client, headers)) == ([204, 204], [])


def test_another_user_cannot_list_the_area(client, headers, session, sign_in):
    post_area(client, headers).raise_for_status()

    assert list_labels(client, sign_in(create_user(session))) == []


def test_another_user_cannot_delete_the_area(client, headers, session, sign_in):
    post_area(client, headers)

    client.delete(f"/areas/{AREA_ID}", headers=sign_in(create_user(session)))

    assert list_labels(client, headers) == ["York"]
