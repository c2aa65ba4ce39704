import asyncio
from dataclasses import dataclass, field
from uuid import UUID

from portico.live.schemas import CloseCode, ServerFrame

MAX_QUEUED_FRAME_COUNT = 100


@dataclass(eq=False)
class LiveConnection:
    """An authenticated socket. No method awaits, so a slow client cannot block the hub."""

    user_id: UUID
    session_id: UUID
    push_token: str | None
    frames: asyncio.Queue[ServerFrame] = field(
        default_factory=lambda: asyncio.Queue(MAX_QUEUED_FRAME_COUNT)
    )
    close_code: asyncio.Future[CloseCode] = field(default_factory=asyncio.Future)

    def enqueue_frame(self, frame: ServerFrame) -> None:
        try:
            self.frames.put_nowait(frame)
        except asyncio.QueueFull:
            self.request_close(CloseCode.TRY_AGAIN_LATER)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)
