from sqlmodel import Session, col, func

from portico.core.clock import get_uk_today
from portico.core.text import normalize_search_text
from portico.media.store import MediaStore
from portico.venues.models import Venue
from portico.venues.schemas import VenueSummary
from portico.venues.summaries import fetch_venue_summaries, select_venue_summaries

MAX_SUGGESTION_COUNT = 10


def suggest_venues(session: Session, media: MediaStore, search_text: str) -> list[VenueSummary]:
    normalized_text = normalize_search_text(search_text)
    statement = (
        select_venue_summaries(media, start_date=get_uk_today())
        .where(col(Venue.search_name).bool_op("%>")(normalized_text))
        .order_by(func.similarity(Venue.search_name, normalized_text).desc(), col(Venue.name))
        .limit(MAX_SUGGESTION_COUNT)
    )
    return fetch_venue_summaries(session, statement)
