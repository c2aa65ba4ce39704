from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 128 * 1024
MAX_UPLOAD_BYTES = 5 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyLimitMiddleware:
    """Refuses an oversized body before it is buffered.

    Starlette's own middleware has one limit and answers in plain text, not as `ErrorResponse`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_upload = headers.get("content-type", "").startswith("multipart/form-data")
        limit = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES if is_upload else MAX_JSON_BODY_BYTES
        received_byte_count = 0

        def check_size(byte_count: int) -> None:
            if byte_count > limit:
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"request body exceeds {limit} bytes"
                )

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_size(int(headers.get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_size(received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)
