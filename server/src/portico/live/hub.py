import asyncio
import logging
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from typing import TypeVar

from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import Session

from portico.accounts.sessions import find_active_session_ids
from portico.core.context import Context
from portico.core.database import open_session
from portico.live.channels import Channel, PushBroadcast, RevocationBroadcast, UpdateBroadcast
from portico.live.connection import LiveConnection
from portico.live.schemas import (
    CloseCode,
    LiveHeartbeatFrame,
    LivePushFrame,
    LiveUpdateFrame,
    ServerFrame,
)
from portico.push.service import get_user_ids_by_token

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")


class LiveHub:
    """Routes broadcasts to the sockets of one API process."""

    def __init__(self, context: Context) -> None:
        self._context = context
        self._connections_by_user_id: dict[str, set[LiveConnection]] = {}

    @contextmanager
    def register_connection(self, connection: LiveConnection) -> Iterator[None]:
        user_id = str(connection.user_id)
        connections = self._connections_by_user_id.setdefault(user_id, set())
        connections.add(connection)
        try:
            yield
        finally:
            connections.remove(connection)
            if not connections:
                del self._connections_by_user_id[user_id]

    async def run_query(self, query: Callable[[Session], ResultT]) -> ResultT:
        """Run `query` in a thread, and return its database connection to the pool."""

        def run_in_session() -> ResultT:
            with open_session(self._context.engine) as session:
                return query(session)

        return await asyncio.to_thread(run_in_session)

    def send_to_all(self, frame: ServerFrame) -> None:
        for connection in self._list_all_connections():
            connection.enqueue_frame(frame)

    async def dispatch_broadcast(self, channel: Channel, data: bytes) -> None:
        match channel:
            case Channel.UPDATE:
                self._send_update(UpdateBroadcast.model_validate_json(data))
            case Channel.PUSH:
                await self._send_push(PushBroadcast.model_validate_json(data))
            case Channel.REVOCATION:
                user_id = str(RevocationBroadcast.model_validate_json(data).user_id)
                await self._close_revoked_connections(self._list_user_connections(user_id))

    async def run_heartbeat(self) -> None:
        """Each interval also detects expired sessions, and revocations that Redis dropped."""
        while True:
            await asyncio.sleep(self._context.settings.live_heartbeat_interval_seconds)
            self.send_to_all(LiveHeartbeatFrame(type="heartbeat"))
            try:
                await self._close_revoked_connections(self._list_all_connections())
            except SQLAlchemyError as error:
                logger.error("Session check of live sockets failed: %s", type(error).__name__)

    def _list_all_connections(self) -> list[LiveConnection]:
        return [item for items in self._connections_by_user_id.values() for item in items]

    def _list_user_connections(self, user_id: str) -> list[LiveConnection]:
        return list(self._connections_by_user_id.get(user_id, ()))

    def _send_update(self, broadcast: UpdateBroadcast) -> None:
        frame = LiveUpdateFrame(type="update", topics=broadcast.topics)
        for user_id in broadcast.user_ids:
            for connection in self._list_user_connections(user_id):
                connection.enqueue_frame(frame)

    async def _send_push(self, broadcast: PushBroadcast) -> None:
        tokens = set(broadcast.tokens)
        candidates = {
            connection: connection.push_token
            for connection in self._list_all_connections()
            if connection.push_token in tokens
        }
        if not candidates:
            return
        # Ownership is read now: a token can be registered, or move, after its socket connects.
        user_ids = await self.run_query(
            lambda session: get_user_ids_by_token(session, set(candidates.values()))
        )
        for connection, token in candidates.items():
            if user_ids.get(token) == connection.user_id:
                connection.enqueue_frame(LivePushFrame(type="push", payload=broadcast.payload))

    async def _close_revoked_connections(self, connections: Sequence[LiveConnection]) -> None:
        if not connections:
            return
        session_ids = [connection.session_id for connection in connections]
        active_ids = await self.run_query(
            lambda session: find_active_session_ids(session, session_ids)
        )
        for connection in connections:
            if connection.session_id not in active_ids:
                connection.request_close(CloseCode.UNAUTHENTICATED)
