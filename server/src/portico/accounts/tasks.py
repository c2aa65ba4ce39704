from datetime import timedelta

from celery import Celery
from celery.schedules import crontab
from sqlmodel import col, delete

from portico.accounts.models import MagicLink, UserSession
from portico.core.clock import get_utc_now
from portico.core.context import Context
from portico.core.database import open_session

PURGE_CREDENTIALS_TASK = "accounts.purge_expired_credentials"
# A link that is opened the next morning is reported as expired, not as invalid.
EXPIRED_LINK_RETENTION = timedelta(days=1)


def register_account_tasks(worker: Celery, context: Context) -> None:
    @worker.task(name=PURGE_CREDENTIALS_TASK, shared=False)
    def purge_expired_credentials() -> None:
        now = get_utc_now()
        link_cutoff = now - EXPIRED_LINK_RETENTION
        with open_session(context.engine) as session:
            session.exec(delete(MagicLink).where(col(MagicLink.expires_at) <= link_cutoff))
            session.exec(delete(UserSession).where(col(UserSession.expires_at) <= now))
            session.commit()

    worker.add_periodic_task(crontab(hour=3, minute=30), purge_expired_credentials.s())
