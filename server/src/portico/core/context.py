from dataclasses import dataclass

from celery import Celery
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import Engine

from portico.core.database import create_database_engine
from portico.core.rate_limits import RateLimiter
from portico.core.search_pool import SearchPool
from portico.core.settings import Settings
from portico.core.task_queue import create_task_queue
from portico.mail.sender import MailSender
from portico.media.store import MediaStore
from portico.push.sender import PushSender

REDIS_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class Context:
    """The long-lived dependencies of an API or worker process."""

    settings: Settings
    engine: Engine
    search_pool: SearchPool
    redis: Redis
    task_queue: Celery
    rate_limiter: RateLimiter
    media: MediaStore
    mail_sender: MailSender
    push_sender: PushSender


def create_redis_client(settings: Settings) -> Redis:
    return Redis.from_url(
        settings.redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        # One retry replaces a pooled connection that a Redis restart has closed.
        retry=Retry(NoBackoff(), retries=1),
    )


def create_context(
    settings: Settings, *, mail_sender: MailSender, push_sender: PushSender
) -> Context:
    redis = create_redis_client(settings)
    return Context(
        settings=settings,
        engine=create_database_engine(settings.database_url, settings.database_pool_size),
        search_pool=SearchPool(settings.database_url),
        redis=redis,
        task_queue=create_task_queue(settings),
        rate_limiter=RateLimiter(settings, redis),
        media=MediaStore(settings.media_directory, settings.public_base_url),
        mail_sender=mail_sender,
        push_sender=push_sender,
    )
