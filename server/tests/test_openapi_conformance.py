"""Sends generated valid and invalid requests to every operation, signed out and in each role.

SCHEMATHESIS_EXAMPLE_COUNT=200 makes a deeper run, which also sends every boundary value.
"""

import os
from pathlib import Path

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies
from schemathesis.python import asgi

from portico.accounts.magic_links import create_magic_link
from portico.core.geography import Nation
from portico.features.models import Feature
from portico.feedback.models import Feedback
from portico.places.storage import PlaceRecord, replace_places
from portico.saves.models import Save
from tests.support.accounts import EMAIL, PASSWORD, create_password_user
from tests.support.events import create_event
from tests.support.factories import (
    YORK,
    build_daily_hours,
    create_owner,
    create_user,
    create_venue,
    insert_row,
)
from tests.support.feed import create_area, create_follower, create_message_item
from tests.support.images import encode_image
from tests.support.moderation import create_claim, create_photo, post_correction
from tests.support.redis import clear_redis_namespace

QUICK_EXAMPLE_COUNT = 6
EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", QUICK_EXAMPLE_COUNT))
SESSION_ENDING_OPERATIONS = {"POST /auth/sign-out", "DELETE /me"}
CONFIG = {
    "generation": {"with-security-parameters": False},
    "phases": {"coverage": {"enabled": EXAMPLE_COUNT > QUICK_EXAMPLE_COUNT}},
    "checks": {
        "enabled": False,
        "not_a_server_error": {"enabled": True},
        "status_code_conformance": {"enabled": True},
        "content_type_conformance": {"enabled": True},
        "response_schema_conformance": {"enabled": True},
    },
}

schema = schemathesis.openapi.from_path(
    Path(__file__).parents[1] / "openapi.json", config=schemathesis.Config.from_dict(CONFIG)
)


@pytest.fixture(scope="module")
def asgi_client(app):
    with asgi.get_client(app) as asgi_client:
        yield asgi_client
    asgi.shutdown_lifespans()


@pytest.fixture
def venue(session):
    replace_places(session, [PlaceRecord(1, "York", [], None, Nation.ENGLAND, 150_000, *YORK)])
    return create_venue(session, rules={"hours": build_daily_hours("09:00-17:00")})


@pytest.fixture
def visitor(session, venue):
    return create_follower(session, venue)


@pytest.fixture
def sign_in_each_role(session, sign_in, venue):
    def list_headers(visitor):
        users = [visitor, create_owner(session, venue), create_user(session, is_moderator=True)]
        return [{}, *map(sign_in, users)]

    return list_headers


@pytest.fixture
def role_headers(sign_in_each_role, visitor):
    return sign_in_each_role(visitor)


@pytest.fixture
def path_ids(client, session, venue, visitor):
    event = create_event(session, venue)
    insert_row(session, Save(user_id=visitor.id, event_id=event.id))
    ids = {
        "venue_id": venue.id,
        "event_id": event.id,
        "organiser_id": event.organiser_id,
        "feature_id": insert_row(session, Feature(venue_id=venue.id, kind="tour", title="Roof")).id,
        "photo_id": create_photo(session, venue).id,
        "area_id": create_area(session, visitor).id,
        "claim_id": create_claim(session, venue, visitor).id,
        "feedback_id": insert_row(session, Feedback(text="Lovely", contact_ok=False)).id,
        "correction_id": post_correction(client, "closed", venue).json()["id"],
        "user_id": create_owner(session, venue).id,
    }
    return {name: str(row_id) for name, row_id in ids.items()}


@pytest.fixture
def accepted_values(session, venue, visitor, path_ids):
    """Values for the query and body fields whose generated values would rarely reach a service."""
    return YORK._asdict() | {
        "venueId": path_ids["venue_id"],
        "targetType": "venue",
        "targetId": path_ids["venue_id"],
        "duplicateOfVenueId": str(create_venue(session).id),
        "eventId": path_ids["event_id"],
        "imageSourceEventId": path_ids["event_id"],
        "organiserId": path_ids["organiser_id"],
        "messageId": str(create_message_item(session, visitor, venue).ref_id),
        "token": create_magic_link(session, email=EMAIL),
        "password": PASSWORD,
        "file": encode_image(),
        "postcode": "YO1 7HH",
        "phone": "01632 960123",
        "hours": build_daily_hours("10:00-16:00"),
        "openDate": "2027-01-16",
        "expectedVersion": None,
        **dict.fromkeys(("email", "workEmail"), create_password_user(session).email),
        **dict.fromkeys(("website", "link", "bookingUrl"), "https://museum.example"),
    }


def replace_values(container, values):
    if not isinstance(container, dict):
        return container
    return {name: values.get(name, value) for name, value in container.items()}


@schema.parametrize()
@schema.given(keeps_generated_values=strategies.booleans())
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT, derandomize=True, suppress_health_check=list(hypothesis.HealthCheck)
)
def test_response_conforms_to_its_schema(
    case,
    keeps_generated_values,
    asgi_client,
    context,
    session,
    sign_in_each_role,
    role_headers,
    path_ids,
    accepted_values,
):
    case.path_parameters = {name: path_ids[name] for name in case.path_parameters}
    if not keeps_generated_values:
        case.query = replace_values(case.query, accepted_values)
        case.body = replace_values(case.body, accepted_values)
    if case.operation.label in SESSION_ENDING_OPERATIONS:
        role_headers = sign_in_each_role(create_user(session))
    # Rate limits would otherwise refuse most of the requests.
    clear_redis_namespace(context)

    for headers in role_headers:
        case.call_and_validate(base_url=f"http://{asgi.HOST}", session=asgi_client, headers=headers)
