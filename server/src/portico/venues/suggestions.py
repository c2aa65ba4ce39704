"""Suggests venues by name, in a session of the `SearchPool`.

The statements are built once, because building one takes longer than executing it.
"""

import re
from collections.abc import Iterator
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
GENERIC_WORDS = ("and", "centre", "gallery", "in", "museum", "of", "the", "uk")
GENERIC_WORD_SIMILARITY = 0.82
MIN_GENERIC_PREFIX_LENGTH = 3
INITIALISM_LENGTHS = (3, 4)
# The periods inside "H.M.S."
INITIAL_PERIOD_PATTERN = re.compile(r"(?<=\b\w)\.(?=\w\b)")
ABBREVIATIONS = {"v and a": "victoria and albert museum"}

SEARCH_NAME = col(Venue.search_name)
VISIBLE_VENUE_IDS = (
    select(Venue.id).where(Venue.status == Visibility.ACTIVE).limit(MAX_SUGGESTION_COUNT)
)
TEXT_SIMILARITY = func.similarity(bindparam("text", type_=Text), SEARCH_NAME)
TIE_BREAKERS = (func.length(SEARCH_NAME), SEARCH_NAME, col(Venue.id))


def is_generic_word(word: str) -> bool:
    if len(word) < MIN_GENERIC_PREFIX_LENGTH:
        return word in GENERIC_WORDS
    if len(word) <= MIN_DISTINCTIVE_LENGTH:
        return any(generic_word.startswith(word) for generic_word in GENERIC_WORDS)
    return bool(get_close_matches(word, GENERIC_WORDS, cutoff=GENERIC_WORD_SIMILARITY))


def list_distinctive_words(text: str) -> list[str]:
    """Return the words that are not generic, or none if they are too short to identify a venue."""
    words = [word for word in text.split() if not is_generic_word(word)]
    return words if len("".join(words)) >= MIN_DISTINCTIVE_LENGTH else []


def has_word_prefix(prefix: ColumnElement[str]) -> ColumnElement[bool]:
    return SEARCH_NAME.startswith(prefix) | SEARCH_NAME.contains(" " + prefix)


def has_name_or_address_prefix(prefix: ColumnElement[str]) -> ColumnElement[bool]:
    address = " " + col(Venue.address) + " " + Venue.town
    return has_word_prefix(prefix) | address.icontains(" " + prefix)


def list_prefix_parameters(prefix_count: int) -> list[ColumnElement[str]]:
    return [bindparam(f"prefix_{index}", type_=Text) for index in range(prefix_count)]


def bind_prefixes(prefixes: list[str]) -> dict[str, str]:
    return {f"prefix_{index}": prefix for index, prefix in enumerate(prefixes)}


@cache
def select_prefix_matches(prefix_count: int) -> SelectOfScalar[UUID]:
    text, full_name = bindparam("text", type_=Text), bindparam("full_name", type_=Text)
    prefixes = list_prefix_parameters(prefix_count)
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
def select_initialism_matches(prefix_count: int) -> SelectOfScalar[UUID]:
    """Only a major museum is known by its initials."""
    return VISIBLE_VENUE_IDS.where(
        Venue.prominence > 0,
        SEARCH_NAME.regexp_match(bindparam("initials_pattern", type_=Text)),
        *map(has_name_or_address_prefix, list_prefix_parameters(prefix_count)),
    ).order_by(col(Venue.prominence).desc(), TEXT_SIMILARITY.desc(), *TIE_BREAKERS)


@cache
def select_address_matches(prefix_count: int) -> SelectOfScalar[UUID]:
    prefixes = list_prefix_parameters(prefix_count)
    return VISIBLE_VENUE_IDS.where(
        or_(*map(has_word_prefix, prefixes)), *map(has_name_or_address_prefix, prefixes)
    ).order_by(col(Venue.prominence).desc(), *TIE_BREAKERS)


@cache
def select_similar_names() -> SelectOfScalar[UUID]:
    distinctive_text = bindparam("distinctive_text", type_=Text)
    return VISIBLE_VENUE_IDS.where(SEARCH_NAME.bool_op("%>")(distinctive_text)).order_by(
        func.word_similarity(distinctive_text, SEARCH_NAME).desc(),
        col(Venue.prominence).desc(),
        TEXT_SIMILARITY.desc(),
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


def build_initials_pattern(initialism: str) -> str:
    """Return a regular expression that, for "nms", matches "national museum of scotland"."""
    return "^(the )?" + r"\w* (and |of |the )*".join(initialism)


def generate_searches(text: str) -> Iterator[tuple[SelectOfScalar[UUID], dict[str, str]]]:
    """Yield a statement and its parameters for each reading of `text`, the strictest first."""
    words = list_distinctive_words(text)
    prefixes = words or [text]
    full_name = ABBREVIATIONS.get(text.removesuffix(" museum"), text)
    name_parameters = {"text": text, "full_name": full_name, **bind_prefixes(prefixes)}
    yield select_prefix_matches(len(prefixes)), name_parameters

    first_word, _, _ = text.partition(" ")
    if len(first_word) in INITIALISM_LENGTHS:
        other_words = [word for word in words if word != first_word]
        parameters = {"text": text, "initials_pattern": build_initials_pattern(first_word)}
        yield select_initialism_matches(len(other_words)), parameters | bind_prefixes(other_words)
    address_words = words or text.split()
    if len(address_words) > 1:
        yield select_address_matches(len(address_words)), bind_prefixes(address_words)
    if words:
        yield select_similar_names(), {"text": text, "distinctive_text": " ".join(words)}


def find_venue_ids(session: Session, text: str) -> list[UUID]:
    for statement, parameters in generate_searches(text):
        if venue_ids := list(session.connection().scalars(statement, parameters)):
            return venue_ids
    return []


def suggest_venues_as_json(session: Session, media: MediaStore, search_text: str) -> bytes:
    """Return a serialized `VenueSummaryList`."""
    text = normalize_search_text(INITIAL_PERIOD_PATTERN.sub("", search_text.strip("& ")))
    words = text.removeprefix("the ").split()
    venue_ids = find_venue_ids(session, " ".join(words[:MAX_WORD_COUNT])) if words else []
    statement = select_summary_list(media, get_uk_today())
    return session.connection().execute(statement, {"venue_ids": venue_ids}).scalar_one()
