from collections import defaultdict
from uuid import uuid4

import pytest

from tests.support.events import create_event
from tests.support.factories import create_owner, create_venue

EDITOR_TAGS = {"editor", "events", "features", "organisers", "photos"}


@pytest.mark.parametrize(("is_signed_in", "expected_status"), [(False, 401), (True, 403)])
def test_editor_routes_refuse_a_caller_who_does_not_own_the_venue(
    app, client, session, sign_in, venue, is_signed_in, expected_status
):
    headers = sign_in(create_owner(session, create_venue(session))) if is_signed_in else {}
    ids = defaultdict(uuid4, venue_id=venue.id, event_id=create_event(session, venue).id)

    status_codes = {
        client.request(method, path.format_map(ids), json={}, headers=headers).status_code
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
        if EDITOR_TAGS.intersection(operation.get("tags", []))
        and (method != "get" or path.endswith("/editor"))
    }

    assert status_codes == {expected_status}
