from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from portico.accounts.dependencies import AuthenticatedUser
from portico.core.dependencies import DatabaseSession, Media
from portico.saves import service
from portico.saves.schemas import SaveList, SaveResponse, SaveTarget, VenuePageList

router = APIRouter(tags=["saves"])


@router.get("/saves")
def list_saves(session: DatabaseSession, media: Media, user: AuthenticatedUser) -> SaveList:
    """List the caller's saves, newest first, without hidden targets and ended events."""
    return SaveList(items=service.list_saves(session, media, user=user))


@router.get("/saves/venue-pages")
def list_saved_venue_pages(
    session: DatabaseSession, media: Media, user: AuthenticatedUser
) -> VenuePageList:
    """List the page of every saved venue, for the app's offline cache."""
    return VenuePageList(items=service.list_saved_venue_pages(session, media, user=user))


@router.post("/saves", status_code=HTTPStatus.CREATED)
def create_save(
    session: DatabaseSession, media: Media, user: AuthenticatedUser, body: SaveTarget
) -> SaveResponse:
    """Save a target, or return its existing save. The 2,001st gets `save_limit_reached`."""
    return service.create_save(session, media, user=user, target=body)


@router.delete("/saves", status_code=HTTPStatus.NO_CONTENT)
def delete_save(
    session: DatabaseSession, user: AuthenticatedUser, target: Annotated[SaveTarget, Query()]
) -> None:
    """Succeeds also when the target is not saved."""
    service.delete_save(session, user=user, target=target)
