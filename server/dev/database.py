"""Creates, migrates and drops the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from portico.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from portico.core.settings import Settings
from portico.core.startup_checks import check_database

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


@contextmanager
def connect_to_maintenance_database(database_url: str) -> Iterator[Connection]:
    engine = create_engine(
        parse_database_url(database_url).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    check_database(engine)
    with engine.connect() as connection:
        yield connection


def quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))


def create_database_if_missing(database_url: str) -> None:
    with connect_to_maintenance_database(database_url) as connection:
        existing_names = connection.scalars(text("SELECT datname FROM pg_database")).all()
        if make_url(database_url).database not in existing_names:
            name = quote_database_name(connection, database_url)
            connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))


def drop_database(database_url: str) -> None:
    with connect_to_maintenance_database(database_url) as connection:
        name = quote_database_name(connection, database_url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server at DATABASE_URL."""
    url = make_url(Settings().database_url).set(database=f"{name_prefix}_{uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
