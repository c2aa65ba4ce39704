from celery import Celery

from portico.core.clock import UK_TIME_ZONE
from portico.core.settings import Settings


def create_task_queue(settings: Settings) -> Celery:
    task_queue = Celery("portico", broker=settings.redis_url)
    task_queue.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            # With emulated acknowledgements, a Kombu 5.7 worker exits if Redis stops during one.
            # Redelivery comes from the outbox sweep instead.
            "ack_emulation": False,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        timezone=UK_TIME_ZONE.key,
    )
    return task_queue
