import asyncio
from contextlib import ExitStack
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import delete

from portico.accounts.models import UserSession
from portico.live.connection import MAX_QUEUED_FRAME_COUNT, LiveConnection
from portico.live.hub import LiveHub
from portico.live.publisher import publish_update
from portico.live.schemas import LiveHeartbeatFrame, LiveTopic
from tests.support.clients import create_client_with
from tests.support.factories import create_user

CLAIM_UPDATE = {"type": "update", "topics": ["claim"]}
FEED_UPDATE = {"type": "update", "topics": ["feed"]}


@pytest.fixture
def connect_socket(client):
    with ExitStack() as stack:

        def connect_with_headers(headers, push_token=None):
            socket = stack.enter_context(client.websocket_connect("/live"))
            authenticate_socket(socket, headers, push_token)
            return socket

        yield connect_with_headers


@pytest.fixture
def heartbeat_socket(settings, follower, sign_in):
    with (
        create_client_with(settings, live_heartbeat_interval_seconds=0.05) as client,
        client.websocket_connect("/live") as socket,
    ):
        authenticate_socket(socket, sign_in(follower))
        yield socket


def authenticate_socket(socket, headers, push_token=None):
    token = headers["Authorization"].removeprefix("Bearer ")
    socket.send_json({"token": token, "pushToken": push_token})
    assert socket.receive_json()["type"] == "ready"


def receive_close_code(socket):
    messages = (socket.receive() for _ in range(200))
    return next(message["code"] for message in messages if "code" in message)


def receive_pending_frames(socket, context, user):
    """Return the frames that precede a sentinel update, which this function publishes."""
    publish_update(context, user_ids=[user.id], topics=[LiveTopic.CLAIM])
    return list(iter(socket.receive_json, CLAIM_UPDATE))


def test_update_reaches_only_recipients(
    context, session, follower, sign_in, connect_socket, post_message, process_outbox
):
    other_user = create_user(session)
    follower_socket = connect_socket(sign_in(follower))
    other_socket = connect_socket(sign_in(other_user))

    post_message()
    process_outbox()

    assert receive_pending_frames(follower_socket, context, follower) == [FEED_UPDATE]
    assert receive_pending_frames(other_socket, context, other_user) == []


def test_push_reaches_only_the_owner_of_the_token(
    context, session, follower, sign_in, connect_socket, register_token, post_event, process_outbox
):
    other_user = create_user(session)
    follower_socket = connect_socket(sign_in(follower), "phone")
    other_socket = connect_socket(register_token(other_user), "phone")
    register_token(follower)

    post_event()
    process_outbox()

    _, push_frame = receive_pending_frames(follower_socket, context, follower)
    assert (push_frame["type"], push_frame["payload"]["body"]) == ("push", "Block Printing")
    assert receive_pending_frames(other_socket, context, other_user) == []


def test_open_socket_holds_no_database_connection(context, follower, sign_in, connect_socket):
    connect_socket(sign_in(follower))

    assert context.engine.pool.checkedout() == 0


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [
        ({"text": '{"token": "invalid"}'}, 4401),
        ({"text": "{}"}, 4400),
        ({"text": "hello"}, 4400),
        ({"text": f'{{"token": "{"a" * 5000}"}}'}, 4400),
        ({"bytes": b"\x00"}, 4400),
    ],
)
def test_invalid_first_frame_closes_the_socket(client, frame, expected_code):
    with client.websocket_connect("/live") as socket:
        socket.send({"type": "websocket.receive", **frame})

        assert socket.receive()["code"] == expected_code


def test_missing_first_frame_closes_the_socket(settings):
    with (
        create_client_with(settings, live_authentication_timeout_seconds=0.01) as client,
        client.websocket_connect("/live") as socket,
    ):
        assert socket.receive()["code"] == 4408


def test_openapi_document_has_the_frames(app):
    assert {"LiveAuthFrame", "LivePushFrame"} <= app.openapi()["components"]["schemas"].keys()


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
def test_revocation_closes_the_socket(client, follower, sign_in, connect_socket, method, path):
    headers = sign_in(follower)
    socket = connect_socket(headers)

    client.request(method, path, headers=headers)

    assert socket.receive()["code"] == 4401


def test_password_change_closes_only_the_other_sockets(
    client, context, follower, sign_in, connect_socket
):
    headers = sign_in(follower)
    own_socket = connect_socket(headers)
    other_socket = connect_socket(sign_in(follower))

    client.put("/me/password", json={"password": "a new password"}, headers=headers)

    assert other_socket.receive()["code"] == 4401
    assert receive_pending_frames(own_socket, context, follower) == []


def test_idle_socket_receives_heartbeats(heartbeat_socket):
    assert heartbeat_socket.receive_json() == {"type": "heartbeat"}


def test_unpublished_revocation_closes_the_socket(session, heartbeat_socket):
    session.exec(delete(UserSession))
    session.commit()

    assert receive_close_code(heartbeat_socket) == 4401


def test_expiry_closes_the_socket(clock, heartbeat_socket):
    clock.shift(timedelta(days=91))

    assert receive_close_code(heartbeat_socket) == 4401


def test_full_queue_closes_only_its_own_connection(context):
    async def overflow_one_queue():
        hub = LiveHub(context)
        slow, fast = (LiveConnection(uuid4(), uuid4(), None) for _ in range(2))
        with hub.register_connection(slow), hub.register_connection(fast):
            for _ in range(MAX_QUEUED_FRAME_COUNT + 2):
                hub.send_to_all(LiveHeartbeatFrame(type="heartbeat"))
                fast.frames.get_nowait()
        return slow.close_code.result(), fast.close_code.done()

    assert asyncio.run(overflow_one_queue()) == (1013, False)
