from celery import Celery
from celery.schedules import crontab

from portico.core.context import Context
from portico.core.database import open_session
from portico.hours.service import refresh_all_opening_intervals

REFRESH_INTERVALS_TASK = "hours.refresh_intervals"


def register_hours_tasks(worker: Celery, context: Context) -> None:
    @worker.task(name=REFRESH_INTERVALS_TASK, shared=False)
    def refresh_intervals() -> None:
        with open_session(context.engine) as session:
            refresh_all_opening_intervals(session)

    worker.add_periodic_task(crontab(hour=0, minute=1), refresh_intervals.s())
