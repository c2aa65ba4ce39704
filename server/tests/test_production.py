import json
import logging
from uuid import uuid4

import pytest
import uvicorn
from fastapi.testclient import TestClient
from sqlalchemy import text

from portico.core.development_mark import DEVELOPMENT_MARK
from portico.live.channels import Channel, get_channel_name
from portico.production import create_production_app, create_production_worker
from portico.push.sender import PushPayload
from tests.support.clients import reserve_port


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, settings):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("PUBLIC_BASE_URL", "https://portico.example")
    monkeypatch.setenv("SESSION_SECRET", "abcdefghijklmnopqrstuvwxyz0123456789")


@pytest.fixture
def development_mark(context):
    def set_comment(comment):
        with context.engine.begin() as connection:
            name = context.engine.url.database
            connection.execute(text(f"COMMENT ON DATABASE {name} IS '{comment}'"))

    set_comment(DEVELOPMENT_MARK)
    yield
    set_comment("")


@pytest.mark.parametrize("url", ["https://portico.example", "http://127.0.0.1:8000"])
def test_app_starts_with_https_or_loopback(monkeypatch, url):
    monkeypatch.setenv("PUBLIC_BASE_URL", url)

    assert TestClient(create_production_app()).get("/health").status_code == 200


@pytest.mark.parametrize("create_entry", [create_production_app, create_production_worker])
@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SESSION_SECRET", ""),
        ("SESSION_SECRET", "too-short-0123456789"),
        ("SESSION_SECRET", "development-" * 3),
        ("SESSION_SECRET", "a" * 40 + "b"),
        ("PUBLIC_BASE_URL", "http://portico.example"),
        ("PUBLIC_BASE_URL", "portico.example"),
        ("TRUSTED_PROXIES", "*"),
        ("DATABASE_URL", "malformed"),
        ("DATABASE_URL", "postgresql://127.0.0.1:{port}/absent"),
        ("DATABASE_URL", "postgresql://user:p@ss:word@127.0.0.1:{port}/absent"),
        ("REDIS_URL", "malformed"),
        ("REDIS_URL", "redis://:pass/word@127.0.0.1:{port}"),
        ("REDIS_URL", "redis://127.0.0.1:{port}"),
    ],
)
def test_invalid_variable_stops_start_up_in_one_line(
    monkeypatch, capsys, create_entry, name, value
):
    with reserve_port() as port:
        monkeypatch.setenv(name, value.format(port=port))

        with pytest.raises(SystemExit):
            create_entry()

    [line] = capsys.readouterr().err.splitlines()
    assert name in line


def test_failed_start_up_has_the_status_that_stops_uvicorn(monkeypatch):
    monkeypatch.setenv("SESSION_SECRET", "")

    with pytest.raises(SystemExit) as raised:
        create_production_app()

    assert raised.value.code == 3


@pytest.mark.usefixtures("development_mark")
def test_development_database_stops_start_up(capsys):
    with pytest.raises(SystemExit):
        create_production_app()

    assert "DATABASE_URL names a development database" in capsys.readouterr().err


def test_access_log_flag_is_overridden():
    options = {"access_log": True, "log_level": "info", "log_config": None}

    uvicorn.Config(create_production_app, factory=True, **options).load()

    assert not logging.getLogger("uvicorn.access").isEnabledFor(logging.INFO)


def test_push_is_published_on_the_namespaced_channel():
    context = create_production_app().state.context
    payload = PushPayload(title="Title", body="Body", venue_id=uuid4(), event_id=None, link=None)
    with context.redis.pubsub() as subscription:
        subscription.subscribe(get_channel_name(context.settings, Channel.PUSH))
        subscription.get_message(timeout=5)

        context.push_sender.send(["device"], payload)

        delivery = json.loads(subscription.get_message(timeout=5)["data"])
    assert delivery == {"tokens": ["device"], "payload": payload.model_dump(mode="json")}
