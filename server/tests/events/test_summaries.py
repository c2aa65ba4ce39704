from datetime import UTC, date, datetime

import pytest

from portico.events.summaries import list_event_summaries
from tests.support.events import create_event
from tests.support.factories import create_venue


@pytest.mark.parametrize(("hour", "minute", "expected_count"), [(22, 59, 1), (23, 0, 0)])
def test_event_is_visible_until_uk_midnight(context, session, clock, hour, minute, expected_count):
    event = create_event(session, create_venue(session), end_date=date(2027, 7, 18))
    clock.move_to(datetime(2027, 7, 18, hour, minute, tzinfo=UTC))

    assert len(list_event_summaries(session, context.media, [event.id])) == expected_count


def test_hidden_event_is_not_visible(context, session):
    event = create_event(session, create_venue(session), visibility="hidden")

    assert list_event_summaries(session, context.media, [event.id]) == []


def test_event_held_elsewhere_is_hidden_with_its_posting_venue(context, session):
    venue = create_venue(session, status="hidden")
    event = create_event(session, venue, lat=54.0, lng=-1.0, location_text="Village hall")

    assert list_event_summaries(session, context.media, [event.id]) == []
