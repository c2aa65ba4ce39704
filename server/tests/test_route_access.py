"""Calls every write route, and every restricted read route, as each caller with no permission."""

from collections import defaultdict
from uuid import uuid4

import pytest
from fastapi.routing import APIRoute, iter_route_contexts

from tests.support.events import create_event
from tests.support.factories import create_owner, create_user, create_venue

PUBLIC_ROUTES = {
    *("request_magic_link", "inspect_magic_link", "verify_magic_link", "sign_in_with_password"),
    *("create_feedback", "create_correction"),
}
USER_ROUTES = {
    *("sign_out", "update_me", "delete_me", "set_password"),
    *("create_area", "delete_area", "create_save", "delete_save", "create_claim"),
    *("mark_feed_read", "register_push_token", "unregister_push_token"),
}
OWNER_ROUTES = {
    *("get_venue_editor", "update_venue", "update_venue_hours"),
    *("upload_venue_photo", "reorder_venue_photos", "delete_venue_photo"),
    *("create_feature", "update_feature", "delete_feature"),
    *("create_organiser", "update_organiser", "delete_organiser"),
    *("create_event", "update_event", "cancel_event", "upload_event_image", "delete_event_image"),
    *("create_message", "list_venue_messages"),
}
MODERATOR_ROUTES = {
    *("get_moderation_counts", "create_venue", "list_venue_owners", "remove_venue_owner"),
    *("list_pending_claims", "approve_claim", "reject_claim"),
    *("list_pending_corrections", "apply_correction", "dismiss_correction"),
    *("list_feedback", "resolve_feedback"),
    *("list_hidden_content", "hide_content", "restore_content"),
}
RESTRICTED_ROUTES = OWNER_ROUTES | MODERATOR_ROUTES
CLASSIFIED_ROUTES = PUBLIC_ROUTES | USER_ROUTES | RESTRICTED_ROUTES


@pytest.fixture
def routes(app):
    return [
        route
        for route in iter_route_contexts(app.routes)
        if isinstance(route.original_route, APIRoute)
        and (
            route.methods - {"GET", "HEAD"}
            or route.path.startswith("/moderation")
            or route.name in OWNER_ROUTES
        )
    ]


@pytest.fixture
def venue(session):
    venue = create_venue(session)
    create_owner(session, venue)
    return venue


@pytest.fixture
def create_headers(client, session, sign_in, venue):
    def create_removed_owner_headers():
        owner = create_owner(session, venue)
        headers = sign_in(owner)
        client.delete(
            f"/moderation/venues/{venue.id}/owners/{owner.id}",
            headers=sign_in(create_user(session, is_moderator=True)),
        ).raise_for_status()
        return headers

    factories = {
        "signed_out": dict,
        "visitor": lambda: sign_in(create_user(session)),
        "other_owner": lambda: sign_in(create_owner(session, create_venue(session))),
        "removed_owner": create_removed_owner_headers,
    }
    return lambda caller: factories[caller]()


def test_every_write_route_is_classified(routes):
    assert sorted(route.name for route in routes) == sorted(CLASSIFIED_ROUTES)


@pytest.mark.parametrize(
    ("caller", "expected"),
    [
        ("signed_out", dict.fromkeys(USER_ROUTES | RESTRICTED_ROUTES, 401)),
        ("visitor", dict.fromkeys(RESTRICTED_ROUTES, 403)),
        ("other_owner", dict.fromkeys(RESTRICTED_ROUTES, 403)),
        ("removed_owner", dict.fromkeys(RESTRICTED_ROUTES, 403)),
    ],
)
def test_routes_refuse_a_caller_without_permission(
    client, session, routes, venue, create_headers, caller, expected
):
    ids = defaultdict(uuid4, venue_id=venue.id, event_id=create_event(session, venue).id)

    # Each request has a new caller, because two of the routes end the caller's session.
    status_codes = {
        route.name: client.request(
            method, route.path.format_map(ids), json={}, headers=create_headers(caller)
        ).status_code
        for route in routes
        for method in route.methods
    }

    assert {name: code for name, code in status_codes.items() if code in (401, 403)} == expected
