"""Faults of real Redis, worker and API processes."""

import pytest
from sqlalchemy import text
from sqlmodel import select

from dev.fakes import DeliveryLog
from dev.processes import create_cluster, kill_process, wait_for_frame, wait_until
from portico.accounts.sessions import create_session_token
from portico.feed.models import FeedItem, OutboxEntry
from portico.feed.outbox import enqueue_fan_out
from tests.support.clients import create_client_with
from tests.support.feed import build_message_body

BLOCKED_INSERT_QUERY = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
def clock():
    """Keep the real time, against which the other processes check session tokens."""


@pytest.fixture
def cluster(context):
    settings = context.settings.model_copy(update={"outbox_sweep_interval_seconds": 0.5})
    with create_cluster(settings) as cluster:
        yield cluster


@pytest.fixture
def redis_process(cluster):
    return cluster.start_redis()


@pytest.fixture
def worker_process(cluster, redis_process):
    return cluster.start_worker()


@pytest.fixture
def client(cluster, worker_process):
    return cluster.start_api()


@pytest.fixture
def follower_token(session, settings, follower):
    return create_session_token(session, settings, user=follower)


def wait_for_recipient_ids(session):
    wait_until(lambda: not session.exec(select(OutboxEntry.id)).all())
    return session.exec(select(FeedItem.user_id)).all()


def test_posts_during_a_redis_outage_are_delivered_after_it(
    cluster, redis_process, session, follower, post_event, post_message
):
    post_message()
    wait_for_recipient_ids(session)

    kill_process(redis_process)
    post_event()
    post_message().raise_for_status()
    cluster.start_redis()

    assert wait_for_recipient_ids(session) == [follower.id] * 3


def test_socket_gets_every_topic_after_a_redis_outage(cluster, redis_process, follower_token):
    socket = cluster.connect_socket(cluster.start_api(), follower_token)

    kill_process(redis_process)
    cluster.start_redis()

    assert wait_for_frame(socket, "update")["topics"] == ["feed", "claim"]


def test_worker_killed_during_the_insert_loses_and_duplicates_no_item(
    cluster, worker_process, context, session, follower, post_event
):
    with context.engine.begin() as connection:
        connection.execute(text("LOCK TABLE feed_items IN SHARE MODE"))
        post_event()
        wait_until(lambda: connection.scalar(BLOCKED_INSERT_QUERY))
        kill_process(worker_process)

    cluster.start_worker()

    assert wait_for_recipient_ids(session) == [follower.id]


def test_task_delivered_twice_creates_one_item_and_one_push(
    cluster, redis_process, settings, session, venue, follower, owner_headers, sign_in
):
    client = create_client_with(settings, redis_url=cluster.redis_url)
    context = client.app.state.context
    client.post("/me/push-tokens", json={"token": "phone"}, headers=sign_in(follower))
    path = f"/venues/{venue.id}/messages"
    client.post(path, json=build_message_body(text="Repeated"), headers=owner_headers)
    enqueue_fan_out(context, session.exec(select(OutboxEntry.id)).one())
    client.post(path, json=build_message_body(text="Sentinel"), headers=owner_headers)

    cluster.start_worker()

    log = DeliveryLog(context.settings)
    wait_until(lambda: len(log.list_deliveries("pushes")) >= 2)
    bodies = [push["payload"]["body"] for push in log.list_deliveries("pushes")]
    assert bodies == ["Repeated", "Sentinel"]
    assert wait_for_recipient_ids(session) == [follower.id] * 2


def test_client_of_one_api_process_receives_an_event_posted_to_another(
    cluster, follower_token, post_event
):
    other_api = cluster.start_api()
    socket = cluster.connect_socket(other_api, follower_token)

    event_id = post_event().json()["id"]

    assert wait_for_frame(socket, "update")["topics"] == ["feed"]
    page = other_api.get("/feed", headers={"Authorization": f"Bearer {follower_token}"}).json()
    assert [item["refId"] for item in page["items"]] == [event_id]
