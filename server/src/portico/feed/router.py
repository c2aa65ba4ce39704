from typing import Annotated

from fastapi import APIRouter, Query

from portico.accounts.dependencies import AuthenticatedUser
from portico.core.dependencies import AppContext, DatabaseSession, Media
from portico.feed import service
from portico.feed.schemas import FeedPage, FeedQuery, FeedReadRequest, FeedReadResponse

router = APIRouter(tags=["feed"])

ALL_ITEMS_REQUEST = FeedReadRequest()


@router.get("/feed")
def list_feed(
    session: DatabaseSession,
    media: Media,
    user: AuthenticatedUser,
    query: Annotated[FeedQuery, Query()],
) -> FeedPage:
    """List 20 items, newest first. Hidden content and ended events are omitted."""
    return service.list_feed(session, media, user=user, cursor=query.cursor)


@router.post("/feed/read")
def mark_feed_read(
    session: DatabaseSession,
    context: AppContext,
    user: AuthenticatedUser,
    body: FeedReadRequest = ALL_ITEMS_REQUEST,
) -> FeedReadResponse:
    """Mark the items in `ids` as read, or every item if there is no `ids`."""
    service.mark_items_read(session, context, user=user, item_ids=body.ids)
    return FeedReadResponse(unread_count=service.count_unread_items(session, user=user))
