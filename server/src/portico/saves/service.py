from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlmodel import Session, col, delete, func, select

from portico.accounts.models import User
from portico.accounts.users import lock_user
from portico.core.clock import get_uk_today
from portico.core.errors import ConflictError, NotFoundError
from portico.events.schemas import EventSummary
from portico.events.summaries import list_event_summaries
from portico.media.store import MediaStore
from portico.saves.models import Save
from portico.saves.schemas import SaveResponse, SaveTarget, SaveTargetType
from portico.venues.access import lock_venue_id
from portico.venues.models import Venue
from portico.venues.pages import list_venue_pages
from portico.venues.schemas import VenueResponse, VenueSummary
from portico.venues.summaries import fetch_venue_summaries, select_venue_summaries

MAX_SAVE_COUNT = 2000

TargetSummary = VenueSummary | EventSummary


def fetch_target_summaries(
    session: Session, media: MediaStore, saves: Sequence[Save]
) -> dict[UUID, TargetSummary]:
    """Return the visible targets by save id: a client can give an event the id of a venue."""
    venue_save_ids = {save.venue_id: save.id for save in saves if save.venue_id}
    event_save_ids = {save.event_id: save.id for save in saves if save.event_id}
    all_venues = select_venue_summaries(media, start_date=get_uk_today())
    venues = fetch_venue_summaries(
        session, all_venues.where(col(Venue.id).in_(list(venue_save_ids)))
    )
    events = list_event_summaries(session, media, list(event_save_ids))
    return {
        **{venue_save_ids[venue.id]: venue for venue in venues},
        **{event_save_ids[event.id]: event for event in events},
    }


def build_save_response(save: Save, summary: TargetSummary) -> SaveResponse:
    venue = summary if isinstance(summary, VenueSummary) else None
    return SaveResponse(
        id=save.id,
        target_type=SaveTargetType.VENUE if venue else SaveTargetType.EVENT,
        target_id=summary.id,
        created_at=save.created_at,
        venue=venue,
        event=summary if isinstance(summary, EventSummary) else None,
    )


def list_saves(session: Session, media: MediaStore, *, user: User) -> list[SaveResponse]:
    saves = session.exec(
        select(Save)
        .where(Save.user_id == user.id)
        .order_by(col(Save.created_at).desc(), col(Save.id))
    ).all()
    summaries = fetch_target_summaries(session, media, saves)
    return [build_save_response(save, summaries[save.id]) for save in saves if save.id in summaries]


def list_saved_venue_pages(
    session: Session, media: MediaStore, *, user: User
) -> list[VenueResponse]:
    venue_ids = session.exec(select(Venue.id).join(Save).where(Save.user_id == user.id)).all()
    return list_venue_pages(session, media, venue_ids)


def count_followers(session: Session, venue_id: UUID) -> int:
    return session.exec(select(func.count()).where(Save.venue_id == venue_id)).one()


def resolve_target(session: Session, target: SaveTarget) -> SaveTarget:
    """A phone can still hold the id of a venue that has been merged into another."""
    if target.target_type != SaveTargetType.VENUE:
        return target
    return target.model_copy(update={"target_id": lock_venue_id(session, target.target_id)})


def is_save_of(user: User, target: SaveTarget) -> ColumnElement[bool]:
    column = Save.venue_id if target.target_type == SaveTargetType.VENUE else Save.event_id
    return and_(col(Save.user_id) == user.id, col(column) == target.target_id)


def check_save_count(session: Session, media: MediaStore, user: User) -> None:
    """Count only listed saves: the user cannot remove one whose target is hidden or has ended."""
    row_count = session.exec(select(func.count()).where(Save.user_id == user.id)).one()
    if row_count >= MAX_SAVE_COUNT and len(list_saves(session, media, user=user)) >= MAX_SAVE_COUNT:
        raise ConflictError(f"user already has {MAX_SAVE_COUNT} saves", code="save_limit_reached")


def create_save(
    session: Session, media: MediaStore, *, user: User, target: SaveTarget
) -> SaveResponse:
    lock_user(session, user)
    target = resolve_target(session, target)
    save = session.exec(select(Save).where(is_save_of(user, target))).first()
    if save is None:
        check_save_count(session, media, user)
        save = (
            Save(user_id=user.id, venue_id=target.target_id)
            if target.target_type == SaveTargetType.VENUE
            else Save(user_id=user.id, event_id=target.target_id)
        )
    summary = fetch_target_summaries(session, media, [save]).get(save.id)
    if summary is None:
        raise NotFoundError(f"{target.target_type} {target.target_id} does not exist")
    session.add(save)
    session.commit()
    return build_save_response(save, summary)


def delete_save(session: Session, *, user: User, target: SaveTarget) -> None:
    # The lock orders this after a save that is still in progress when its request has timed out.
    lock_user(session, user)
    session.exec(delete(Save).where(is_save_of(user, resolve_target(session, target))))
    session.commit()
