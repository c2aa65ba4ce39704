"""The production entries.

API: `uvicorn portico.production:create_production_app --factory`
Worker: `python -m portico.production worker --beat`, or any other Celery arguments
"""

import logging
import sys
from urllib.parse import urlsplit

from celery import Celery
from fastapi import FastAPI
from uvicorn.config import STARTUP_FAILURE

from portico.core.context import Context, create_context
from portico.core.database import open_session
from portico.core.development_mark import has_development_mark
from portico.core.errors import ConfigurationError
from portico.core.settings import Settings, read_settings
from portico.core.startup_checks import check_database, check_redis, check_schema
from portico.mail.smtp_sender import SmtpMailSender
from portico.main import create_app
from portico.push.live_sender import LivePushSender
from portico.worker import create_worker

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTER_COUNT = 8
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


def check_session_secret(secret: str) -> None:
    is_repetition = secret in (secret * 2)[1:-1]
    has_few_characters = len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTER_COUNT
    if len(secret) < MIN_SECRET_LENGTH or is_repetition or has_few_characters:
        raise ConfigurationError(
            f"SESSION_SECRET must be at least {MIN_SECRET_LENGTH} random characters:"
            " generate it with `openssl rand -hex 32`."
        )


def check_public_base_url(public_base_url: str) -> None:
    url = urlsplit(public_base_url)
    allowed_schemes = ("http", "https") if url.hostname in LOOPBACK_HOSTS else ("https",)
    if not url.hostname or url.scheme not in allowed_schemes:
        raise ConfigurationError(
            f"PUBLIC_BASE_URL must be this server's https:// address, got {public_base_url!r}."
        )


def create_checked_context(settings: Settings) -> Context:
    check_session_secret(settings.session_secret.get_secret_value())
    check_public_base_url(settings.public_base_url)
    context = create_context(
        settings, mail_sender=SmtpMailSender(settings), push_sender=LivePushSender(settings)
    )
    check_database(context.engine)
    check_schema(context.engine)
    check_redis(context.redis)
    with open_session(context.engine) as session:
        if has_development_mark(session):
            raise ConfigurationError(
                "DATABASE_URL names a development database, which has demo accounts: name another."
            )
    # Celery forks after this, and its child processes must not share a connection.
    context.engine.dispose()
    return context


def create_context_or_exit() -> Context:
    try:
        return create_checked_context(read_settings())
    except ConfigurationError as error:
        print(error, file=sys.stderr)
        # After any other status, `uvicorn --workers` restarts the process indefinitely.
        sys.exit(STARTUP_FAILURE)


def disable_request_logs() -> None:
    """Request URLs hold coordinates, search text and sign-in tokens.

    uvicorn configures logging before it calls the factory, so this overrides its flags.
    """
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.asgi").disabled = True
    logging.getLogger("uvicorn.error").addFilter(
        lambda record: '"WebSocket ' not in str(record.msg)
    )


def create_production_app() -> FastAPI:
    disable_request_logs()
    return create_app(create_context_or_exit())


def create_production_worker() -> Celery:
    return create_worker(create_context_or_exit())


if __name__ == "__main__":
    create_production_worker().start(sys.argv[1:])
