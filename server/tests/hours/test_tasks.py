from datetime import date

from sqlmodel import func, select

from portico.hours.models import OpeningInterval
from portico.hours.tasks import REFRESH_INTERVALS_TASK
from portico.worker import create_worker
from tests.support.factories import build_daily_hours, create_venue


def test_refresh_task_moves_the_resolved_year_forward(context, session, clock):
    create_venue(session, rules={"hours": build_daily_hours("10:00-17:00")})
    clock.move_to("2027-02-01T00:01:00Z")

    create_worker(context).tasks[REFRESH_INTERVALS_TASK]()

    date_range = select(func.min(OpeningInterval.date), func.max(OpeningInterval.date))
    assert session.exec(date_range).one() == (date(2027, 2, 1), date(2028, 2, 15))
