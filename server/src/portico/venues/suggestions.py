"""Suggests venues by name, in a session of the `SearchPool`.

The statements are built once, because building one takes longer than executing it.
"""

from datetime import date
from difflib import get_close_matches
from functools import cache, lru_cache
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    literal_column,
    or_,
)
from sqlmodel import Session, col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from portico.core.clock import get_uk_today
from portico.core.tables import Visibility
from portico.core.text import normalize_search_text
from portico.media.store import MediaStore
from portico.venues.models import Venue
from portico.venues.summaries import select_venue_summaries

MAX_SUGGESTION_COUNT = 10
MAX_WORD_COUNT = 12
MIN_DISTINCTIVE_LENGTH = 4
# People add, omit and misspell these words, and most names hold one.
GENERIC_WORDS = ("and", "centre", "gallery", "museum", "of", "the")
GENERIC_WORD_SIMILARITY = 0.82
ABBREVIATIONS = {"v and a": "victoria and albert museum"}

SEARCH_NAME = col(Venue.search_name)
VISIBLE_VENUE_IDS = (
    select(Venue.id).where(Venue.status == Visibility.ACTIVE).limit(MAX_SUGGESTION_COUNT)
)
TIE_BREAKERS = (func.length(SEARCH_NAME), SEARCH_NAME, col(Venue.id))


def is_generic_word(word: str) -> bool:
    if len(word) <= MIN_DISTINCTIVE_LENGTH:
        return word in GENERIC_WORDS
    return bool(get_close_matches(word, GENERIC_WORDS, cutoff=GENERIC_WORD_SIMILARITY))


def list_distinctive_words(text: str) -> list[str]:
    """Return the words that are not generic, or none if they are too short to identify a venue."""
    words = [word for word in text.split() if not is_generic_word(word)]
    return words if len("".join(words)) >= MIN_DISTINCTIVE_LENGTH else []


def has_word_prefix(prefix: ColumnElement[str]) -> ColumnElement[bool]:
    return SEARCH_NAME.startswith(prefix) | SEARCH_NAME.contains(" " + prefix)


@cache
def select_prefix_matches(prefix_count: int) -> SelectOfScalar[UUID]:
    text, full_name = bindparam("text", type_=Text), bindparam("full_name", type_=Text)
    prefixes = [bindparam(f"prefix_{index}", type_=Text) for index in range(prefix_count)]
    is_full_name = SEARCH_NAME.in_([full_name, "the " + full_name])
    # Some of the words may name the town: "railway museum york".
    has_every_prefix = and_(
        or_(*map(has_word_prefix, prefixes)),
        *(has_word_prefix(prefix) | col(Venue.town).istartswith(prefix) for prefix in prefixes),
    )
    return VISIBLE_VENUE_IDS.where(is_full_name | has_every_prefix).order_by(
        is_full_name.desc(),
        has_word_prefix(text).desc(),
        col(Venue.prominence).desc(),
        (SEARCH_NAME.startswith(text) | SEARCH_NAME.startswith("the " + text)).desc(),
        *TIE_BREAKERS,
    )


@cache
def select_similar_names() -> SelectOfScalar[UUID]:
    distinctive_text = bindparam("distinctive_text", type_=Text)
    return VISIBLE_VENUE_IDS.where(SEARCH_NAME.bool_op("%>")(distinctive_text)).order_by(
        func.word_similarity(distinctive_text, SEARCH_NAME).desc(),
        col(Venue.prominence).desc(),
        func.similarity(bindparam("text", type_=Text), SEARCH_NAME).desc(),
        *TIE_BREAKERS,
    )


@lru_cache(maxsize=1)
def select_summary_list(media: MediaStore, start_date: date) -> Select[bytes]:
    venue_ids = bindparam("venue_ids", type_=ARRAY(Uuid))
    summaries = (
        select_venue_summaries(media, start_date=start_date)
        .where(col(Venue.id) == any_(venue_ids))
        .order_by(func.array_position(venue_ids, Venue.id))
        .subquery()
    )
    items = func.coalesce(func.json_agg(summaries.table_valued()), literal_column("'[]'"))
    return select(func.json_build_object("items", items))


def find_venue_ids(session: Session, text: str) -> list[UUID]:
    """Return the venues whose words start with those of `text` or, failing that, resemble them."""
    words = list_distinctive_words(text)
    prefixes = words or [text]
    parameters = {
        "text": text,
        "full_name": ABBREVIATIONS.get(text.removesuffix(" museum"), text),
        "distinctive_text": " ".join(words),
        **{f"prefix_{index}": prefix for index, prefix in enumerate(prefixes)},
    }
    venue_ids = list(session.exec(select_prefix_matches(len(prefixes)), params=parameters))
    if venue_ids or not words:
        return venue_ids
    return list(session.exec(select_similar_names(), params=parameters))


def suggest_venues_as_json(session: Session, media: MediaStore, search_text: str) -> bytes:
    """Return a serialized `VenueSummaryList`."""
    words = normalize_search_text(search_text.strip("& ")).removeprefix("the ").split()
    venue_ids = find_venue_ids(session, " ".join(words[:MAX_WORD_COUNT])) if words else []
    statement = select_summary_list(media, get_uk_today())
    return session.connection().execute(statement, {"venue_ids": venue_ids}).scalar_one()
