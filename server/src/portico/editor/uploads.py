"""Receives the image of a venue or of an event."""

from collections.abc import Callable, Coroutine, Mapping
from typing import Annotated, Any, BinaryIO

from fastapi import Depends, Request, Response, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute
from sqlmodel import Session

from portico.accounts.dependencies import BEARER_SCHEME, get_principal
from portico.accounts.models import User
from portico.core.dependencies import acquire_session, get_context
from portico.core.errors import TooLargeError
from portico.core.ids import parse_path_id
from portico.events.access import get_editable_event
from portico.venues.access import get_editable_venue

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def check_edit_permission(session: Session, user: User, path_params: Mapping[str, str]) -> None:
    if "event_id" in path_params:
        get_editable_event(session, user, parse_path_id(path_params["event_id"]))
    else:
        get_editable_venue(session, user, parse_path_id(path_params["venue_id"]))


async def authorize_upload(request: Request) -> None:
    """Use a separate session, so that a slow upload holds no database connection."""
    context, credentials = await get_context(request), await BEARER_SCHEME(request)
    async with acquire_session(request, context) as session:
        principal = await run_in_threadpool(get_principal, session, context, credentials)
        await run_in_threadpool(check_edit_permission, session, principal.user, request.path_params)


class UploadRoute(APIRoute):
    """Refuses a caller before the body is read. FastAPI buffers a form before any dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            await authorize_upload(request)
            request.state.max_body_bytes = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
            return await handle_request(request)

        return handle_upload


async def get_uploaded_file(file: UploadFile) -> BinaryIO:
    if file.size is not None and file.size > MAX_UPLOAD_BYTES:
        raise TooLargeError(
            f"file exceeds {MAX_UPLOAD_BYTES} bytes",
            field_errors={"file": "Choose a photo of 5 MB or less."},
        )
    return file.file


UploadedFile = Annotated[BinaryIO, Depends(get_uploaded_file)]
"""The multipart part `file`, not yet decoded. Its route must be an `UploadRoute`."""
