"""The life cycle of one WebSocket."""

import asyncio

import anyio
from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from portico.accounts.sessions import authenticate_token
from portico.core.errors import TooLargeError, UnauthenticatedError
from portico.core.settings import Settings
from portico.live.connection import LiveConnection
from portico.live.hub import LiveHub
from portico.live.schemas import CloseCode, LiveAuthFrame, LiveReadyFrame

MAX_AUTH_FRAME_LENGTH = 4096


async def receive_frame(websocket: WebSocket) -> str:
    """Return the next frame's text, which is empty for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def authenticate_socket(
    websocket: WebSocket, hub: LiveHub, settings: Settings
) -> LiveConnection:
    async with asyncio.timeout(settings.live_authentication_timeout_seconds):
        text = await receive_frame(websocket)
    if len(text) > MAX_AUTH_FRAME_LENGTH:
        raise TooLargeError(f"first frame exceeds {MAX_AUTH_FRAME_LENGTH} characters")
    frame = LiveAuthFrame.model_validate_json(text)
    async with websocket.app.state.connection_semaphore:
        user, user_session = await hub.run_query(
            lambda session: authenticate_token(session, settings, token=frame.token)
        )
    return LiveConnection(user.id, user_session.id, frame.push_token)


async def send_frames(websocket: WebSocket, connection: LiveConnection) -> None:
    while True:
        frame = await connection.frames.get()
        await websocket.send_text(frame.model_dump_json())


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_frame(websocket)


async def serve_socket(websocket: WebSocket, hub: LiveHub, settings: Settings) -> CloseCode:
    """Return the code to close with, or raise `WebSocketDisconnect`, alone or in a group."""
    try:
        connection = await authenticate_socket(websocket, hub, settings)
    except TimeoutError:
        return CloseCode.AUTHENTICATION_TIMEOUT
    except (TooLargeError, ValidationError):
        return CloseCode.INVALID_FRAME
    except UnauthenticatedError:
        return CloseCode.UNAUTHENTICATED
    except OperationalError:
        return CloseCode.TRY_AGAIN_LATER

    interval = settings.live_heartbeat_interval_seconds
    connection.enqueue_frame(LiveReadyFrame(type="ready", heartbeat_interval_seconds=interval))
    with hub.register_connection(connection):
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(send_frames, websocket, connection)
            tasks.start_soon(wait_for_disconnect, websocket)
            await connection.close_code
            tasks.cancel_scope.cancel()
    return connection.close_code.result()
