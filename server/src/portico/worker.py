from celery import Celery

from portico.accounts.tasks import register_account_tasks
from portico.core.context import Context
from portico.core.task_queue import create_task_queue
from portico.feed.tasks import register_feed_tasks
from portico.hours.tasks import register_hours_tasks


def create_worker(context: Context) -> Celery:
    worker = create_task_queue(context.settings)
    register_account_tasks(worker, context)
    register_feed_tasks(worker, context)
    register_hours_tasks(worker, context)
    return worker
