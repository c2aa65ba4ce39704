import pytest
from alembic import command
from sqlalchemy import inspect

from dev.database import create_alembic_config, create_temporary_database, migrate_database
from portico.core.database import create_database_engine
from tests.support.clients import reserve_port


def test_migrations_match_the_models(settings):
    config = create_alembic_config(settings.database_url)
    messages = []
    config.print_stdout = messages.append

    command.check(config)

    assert messages == ["No new upgrade operations detected."]


def test_downgrade_drops_every_table():
    with create_temporary_database("portico_test") as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        table_names = inspect(create_database_engine(database_url)).get_table_names()

    assert sorted(table_names) == ["alembic_version", "spatial_ref_sys"]


def test_unreachable_database_stops_the_migration_in_one_line():
    with reserve_port() as port, pytest.raises(SystemExit, match="Cannot connect to DATABASE_URL"):
        migrate_database(f"postgresql://127.0.0.1:{port}/absent")
