from datetime import date
from uuid import UUID

import pytest

from dev.seed.demo_files import read_demo_records
from dev.seed.events import refresh_demo_dates
from tests.support.events import create_event
from tests.support.factories import create_venue


@pytest.mark.parametrize(
    ("version", "expected_end_date"), [(1, date(2027, 1, 19)), (2, date(2026, 6, 1))]
)
def test_only_an_unedited_demo_event_gets_new_dates(session, version, expected_end_date):
    record = next(item for item in read_demo_records("events.json") if item["endDayOffset"] == 6)
    event = create_event(
        session,
        create_venue(session),
        id=UUID(record["id"]),
        end_date=date(2026, 6, 1),
        version=version,
    )

    refresh_demo_dates(session)

    session.refresh(event)
    assert event.end_date == expected_end_date
