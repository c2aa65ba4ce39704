from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 128 * 1024


class BodyLimitMiddleware:
    """Refuses an oversized body before it is buffered.

    A route can raise `request.state.max_body_bytes` before it reads the body.
    Starlette's own middleware has one limit and answers in plain text, not as `ErrorResponse`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        connection = HTTPConnection(scope)
        connection.state.max_body_bytes = MAX_JSON_BODY_BYTES
        received_byte_count = 0

        def check_size(byte_count: int) -> None:
            limit = connection.state.max_body_bytes
            if byte_count > limit:
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"request body exceeds {limit} bytes"
                )

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_size(int(connection.headers.get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_size(received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)
