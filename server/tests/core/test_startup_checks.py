import pytest
from redis import Redis
from sqlalchemy import make_url

from dev.database import create_database_if_missing, drop_database
from portico.core.errors import ConfigurationError
from portico.core.startup_checks import check_redis
from portico.production import create_production_app, create_production_worker
from tests.support.clients import reserve_port
from tests.support.datasets import invoke_import


@pytest.fixture
def closed_port():
    with reserve_port() as port:
        yield port


@pytest.fixture
def unmigrated_database_url(settings):
    url = make_url(settings.database_url)
    database_url = url.set(database=f"{url.database}_empty").render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    yield database_url
    drop_database(database_url)


def test_unreachable_database_names_variable_and_remedy(closed_port, tmp_path):
    result = invoke_import(f"postgresql://127.0.0.1:{closed_port}/portico", tmp_path)

    [line] = result.stderr.splitlines()
    assert line.startswith("Cannot connect to DATABASE_URL (")
    assert line.endswith("start PostgreSQL, or correct the variable.")
    assert result.exit_code == 1


def test_unmigrated_database_names_the_remedy(unmigrated_database_url, tmp_path):
    result = invoke_import(unmigrated_database_url, tmp_path)

    [line] = result.stderr.splitlines()
    assert line.endswith("run `alembic upgrade head`.")
    assert result.exit_code == 1


@pytest.mark.parametrize("create_entry", [create_production_app, create_production_worker])
def test_production_refuses_an_unmigrated_database(
    monkeypatch, capsys, unmigrated_database_url, create_entry
):
    monkeypatch.setenv("DATABASE_URL", unmigrated_database_url)
    monkeypatch.setenv("SESSION_SECRET", "abcdefghijklmnopqrstuvwxyz0123456789")

    with pytest.raises(SystemExit):
        create_entry()

    assert "run `alembic upgrade head`" in capsys.readouterr().err


def test_malformed_database_url_names_the_variable(tmp_path):
    result = invoke_import("malformed", tmp_path)

    assert result.stderr.startswith("DATABASE_URL is invalid")


def test_unset_dataset_directory_names_the_variable(settings):
    result = invoke_import(settings.database_url, dataset_directory="")

    assert result.stderr.startswith("DATASET_DIRECTORY is not set")


def test_unreachable_redis_names_variable_and_remedy(closed_port):
    with pytest.raises(ConfigurationError, match=r"REDIS_URL .*: start Redis"):
        check_redis(Redis.from_url(f"redis://127.0.0.1:{closed_port}"))
