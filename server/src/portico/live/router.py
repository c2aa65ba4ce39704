from http import HTTPStatus

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from portico.core.dependencies import AppContext
from portico.live.schemas import LiveFrames
from portico.live.sockets import serve_socket

router = APIRouter(tags=["live"])


@router.websocket("/live")
async def connect_live_socket(websocket: WebSocket, context: AppContext) -> None:
    await websocket.accept()
    try:
        close_code = await serve_socket(websocket, websocket.state.live_hub, context.settings)
        await websocket.close(close_code)
    except* WebSocketDisconnect:
        pass


# OpenAPI omits WebSocket routes, so this route declares the frames for the app's generated types.
@router.get("/live", status_code=HTTPStatus.NO_CONTENT, responses={"1XX": {"model": LiveFrames}})
async def declare_live_frames() -> None:
    """A WebSocket; without an upgrade, this does nothing. The client sends only `LiveAuthFrame`.

    Close codes: 4401, the session is invalid, revoked or expired, so do not reconnect with it;
    4400, the first frame is malformed; 4408, it is late; 1013, reconnect later.
    """
