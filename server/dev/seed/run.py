from sqlalchemy import text
from sqlmodel import Session, select

from dev.database import quote_database_name
from dev.seed.accounts import seed_accounts
from dev.seed.demo_files import DemoImages
from dev.seed.events import refresh_demo_dates, seed_events
from dev.seed.feed import refresh_demo_feed_dates, seed_feed
from dev.seed.gazetteer import seed_gazetteer
from dev.seed.moderation import seed_moderation
from dev.seed.venues import seed_venues
from dev.settings import DevSettings
from portico.accounts.models import User
from portico.core.development_mark import DEVELOPMENT_MARK, has_development_mark
from portico.core.errors import ConfigurationError
from portico.hours.service import refresh_all_opening_intervals
from portico.media.store import MediaStore


def mark_development_database(session: Session, database_url: str) -> None:
    if session.exec(select(User.id).limit(1)).first() is not None:
        raise ConfigurationError(
            "The database at DATABASE_URL has users and is not a development database:"
            " name another one."
        )
    connection = session.connection()
    name = quote_database_name(connection, database_url)
    connection.execute(text(f"COMMENT ON DATABASE {name} IS '{DEVELOPMENT_MARK}'"))


def seed_demo_data(session: Session, media: MediaStore, settings: DevSettings) -> None:
    """Fill a new database. In one that is already seeded, only bring dated rows up to today."""
    if not has_development_mark(session):
        mark_development_database(session, settings.database_url)
        images = DemoImages(media, settings.demo_image_directory)
        seed_gazetteer(session)
        users = seed_accounts(session)
        seed_venues(session, images, users)
        seed_events(session, media, images)
        seed_feed(session, users)
        seed_moderation(session)
        session.commit()
    refresh_demo_dates(session)
    refresh_demo_feed_dates(session)
    refresh_all_opening_intervals(session)
