from alembic import command

from dev.database import create_alembic_config


def test_migrations_match_the_models(settings):
    config = create_alembic_config(settings.database_url)
    messages = []
    config.print_stdout = messages.append

    command.check(config)

    assert messages == ["No new upgrade operations detected."]
