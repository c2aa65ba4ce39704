"""The API while PostgreSQL or Redis is down, and after it returns."""

import pytest

from dev.processes import create_cluster, kill_process
from portico.accounts.sessions import create_session_token
from tests.support.clients import create_client_with, get_error, reserve_port
from tests.support.database_proxy import DatabaseProxy
from tests.support.events import create_event
from tests.support.factories import YORK, create_user, create_venue


@pytest.fixture
def browse_routes(session, sign_in):
    """Return a function that requests the browsing routes as a user, and returns the responses."""
    venue = create_venue(session)
    area = f"lat={YORK.lat}&lng={YORK.lng}"
    paths = (
        *(f"/venues?{area}", f"/venues/{venue.id}", "/venues/suggestions?q=test", "/places?q=york"),
        *(f"/events/latest?{area}", f"/events/{create_event(session, venue).id}"),
        *("/saves", "/feed", "/health"),
    )
    headers = sign_in(create_user(session))
    return lambda client: [client.get(path, headers=headers) for path in paths]


@pytest.fixture
def start_proxy(context, request):
    def start_at_port(port=0):
        proxy = DatabaseProxy(context.engine, port)
        request.addfinalizer(proxy.stop)
        return proxy

    return start_at_port


@pytest.fixture
def proxy(start_proxy):
    return start_proxy()


@pytest.fixture
def client(settings, proxy, browse_routes):
    """A client of an API that has pooled connections through `proxy`."""
    with create_client_with(settings, database_url=proxy.database_url) as client:
        for response in browse_routes(client):
            response.raise_for_status()
        yield client


def test_routes_answer_503_while_postgresql_is_down(client, proxy, browse_routes):
    proxy.stop()

    assert set(map(get_error, browse_routes(client))) == {(503, "service_unavailable")}


def test_socket_is_told_to_reconnect_while_postgresql_is_down(client, proxy, session, settings):
    token = create_session_token(session, settings, user=create_user(session))
    proxy.stop()

    with client.websocket_connect("/live") as socket:
        socket.send_json({"token": token})

        assert socket.receive()["code"] == 1013


def test_routes_recover_after_a_postgresql_outage(client, proxy, start_proxy, browse_routes):
    proxy.stop()
    browse_routes(client)

    start_proxy(proxy.port)

    assert {response.status_code for response in browse_routes(client)} == {200}


def test_postgresql_restart_between_requests_fails_none(client, proxy, start_proxy, browse_routes):
    proxy.stop()
    start_proxy(proxy.port)

    assert {response.status_code for response in browse_routes(client)} == {200}


def test_browsing_works_while_redis_is_down(settings, browse_routes):
    with create_cluster(settings) as cluster:
        redis_process = cluster.start_redis()
        with create_client_with(settings, redis_url=cluster.redis_url) as client:
            kill_process(redis_process)

            assert {response.status_code for response in browse_routes(client)} == {200}


def test_sign_out_works_while_redis_is_down(settings, session, sign_in):
    headers = sign_in(create_user(session))

    with reserve_port() as port:
        client = create_client_with(settings, redis_url=f"redis://127.0.0.1:{port}")

        assert client.post("/auth/sign-out", headers=headers).status_code == 204
