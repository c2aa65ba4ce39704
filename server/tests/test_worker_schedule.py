import pytest
from celery.beat import Scheduler

from portico.accounts.tasks import PURGE_CREDENTIALS_TASK
from portico.hours.tasks import REFRESH_INTERVALS_TASK
from portico.worker import create_worker


# In 2027, British Summer Time lasts from 28 March to 31 October.
@pytest.mark.parametrize(
    ("task_name", "start_time", "expected_due_time"),
    [
        (REFRESH_INTERVALS_TASK, "2027-01-13T10:00Z", "2027-01-14T00:01Z"),
        (REFRESH_INTERVALS_TASK, "2027-03-28T00:01Z", "2027-03-28T23:01Z"),
        (REFRESH_INTERVALS_TASK, "2027-10-30T23:01Z", "2027-11-01T00:01Z"),
        (PURGE_CREDENTIALS_TASK, "2027-03-27T03:30Z", "2027-03-28T02:30Z"),
        (PURGE_CREDENTIALS_TASK, "2027-10-30T02:30Z", "2027-10-31T03:30Z"),
    ],
)
def test_nightly_task_follows_uk_time(context, clock, task_name, start_time, expected_due_time):
    clock.move_to(start_time)
    entries = Scheduler(create_worker(context)).schedule.values()
    [entry] = [entry for entry in entries if entry.task == task_name]

    clock.move_to(expected_due_time)
    assert entry.is_due().is_due
    clock.shift(-1)
    assert not entry.is_due().is_due
