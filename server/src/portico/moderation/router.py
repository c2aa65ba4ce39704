from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from portico.accounts.dependencies import Moderator
from portico.core.dependencies import AppContext, DatabaseSession
from portico.core.tables import Visibility
from portico.live.publisher import publish_update
from portico.live.schemas import LiveTopic
from portico.moderation import content, counts, owners
from portico.moderation.schemas import ContentList, ContentTarget, ModerationCounts, OwnerList
from portico.moderation.visibility import set_visibility

router = APIRouter(tags=["moderation"])


@router.get("/moderation/counts")
def get_moderation_counts(session: DatabaseSession, _: Moderator) -> ModerationCounts:
    return counts.get_counts(session)


@router.get("/moderation/hidden")
def list_hidden_content(session: DatabaseSession, context: AppContext, _: Moderator) -> ContentList:
    """List hidden content by venue name, including venues that an import hid as closed."""
    return ContentList(items=content.list_content(session, context, content.IS_HIDDEN))


@router.post("/moderation/hide", status_code=HTTPStatus.NO_CONTENT)
def hide_content(session: DatabaseSession, _: Moderator, body: ContentTarget) -> None:
    """Succeeds also when the target is already hidden."""
    set_visibility(session, target=body, visibility=Visibility.HIDDEN)


@router.post("/moderation/restore", status_code=HTTPStatus.NO_CONTENT)
def restore_content(session: DatabaseSession, _: Moderator, body: ContentTarget) -> None:
    """A 13th visible photo: 409, code `limit_reached`."""
    set_visibility(session, target=body, visibility=Visibility.ACTIVE)


@router.get("/moderation/venues/{venue_id}/owners")
def list_venue_owners(session: DatabaseSession, _: Moderator, venue_id: UUID) -> OwnerList:
    return OwnerList(items=owners.list_owners(session, venue_id=venue_id))


@router.delete("/moderation/venues/{venue_id}/owners/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_venue_owner(
    session: DatabaseSession, context: AppContext, _: Moderator, venue_id: UUID, user_id: UUID
) -> None:
    """Succeeds also when the user is not an owner. Removing the last owner clears `verified`."""
    owners.remove_owner(session, venue_id=venue_id, user_id=user_id)
    publish_update(context, user_ids=[user_id], topics=[LiveTopic.CLAIM])
