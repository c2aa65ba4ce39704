"""Decides whether two sources' names denote the same venue."""

import re
from difflib import SequenceMatcher
from enum import IntEnum
from functools import lru_cache
from itertools import product
from typing import NamedTuple

from portico.core.text import normalize_search_text

STOP_WORDS = {"a", "and", "at", "for", "in", "ltd", "of", "on", "the", "y"}
SYNONYMS = {
    "amgueddfa": "museum",
    "center": "centre",
    "galleries": "gallery",
    "oriel": "gallery",
    # A venue that is named after the monarch is renamed with each reign.
    "queens": "kings",
    "scottish": "scotland",
    "welsh": "wales",
}
ART_WORDS = frozenset({"art", "gallery", "studio"})
GENERIC_WORDS = ART_WORDS | {
    *("centre", "collection", "community", "district", "exhibition", "experience", "heritage"),
    *("historic", "historical", "history", "house", "local", "museum", "room", "society"),
    *("town", "trust", "village", "visitor", "workshop"),
}
MIN_FUZZY_WORD_LENGTH = 5
MIN_LONG_NAME_WORD_COUNT = 3
STEM_LENGTH = 6
MIN_WORD_SIMILARITY = 0.85
NAME_SEPARATOR_PATTERN = re.compile(r" [-–] |[/:;(),]")


class Name(NamedTuple):
    phrase: str
    """The words in order, each between spaces."""
    words: frozenset[str]
    core_words: frozenset[str]
    """The words that are not generic."""
    core_text: str
    """The core words without spaces, so that "Water Mill" equals "Watermill"."""


class Similarity(IntEnum):
    NONE = 0
    SHARED_WORD = 1
    SUBSET = 2
    EQUAL_CORE = 3
    EQUAL = 4
    EQUAL_AND_LONG = 5


def list_words(text: str) -> list[str]:
    words = (SYNONYMS.get(word, word) for word in normalize_search_text(text).split())
    return [word.removesuffix("s") or word for word in words if word not in STOP_WORDS]


def parse_name(text: str) -> Name:
    words = list_words(text)
    core_words = [word for word in words if word not in GENERIC_WORDS]
    return Name(
        f" {' '.join(words)} ", frozenset(words), frozenset(core_words), "".join(core_words)
    )


def parse_names(*texts: str) -> list[Name]:
    """Parse each of `texts` whole, and then without its subtitle or parenthesis."""
    titles = (NAME_SEPARATOR_PATTERN.split(text)[0] for text in texts)
    names = map(parse_name, dict.fromkeys([*texts, *titles]))
    return [name for name in names if name.words]


def list_index_terms(names: list[Name]) -> list[str]:
    """Return the terms of which a similar name has at least one."""
    terms = (term for name in names for term in (*name.core_words, name.core_text))
    return sorted({term[:STEM_LENGTH] for term in terms})


@lru_cache(maxsize=4096)
def is_word_variant(first: str, second: str) -> bool:
    if first[:STEM_LENGTH] == second[:STEM_LENGTH]:
        return True
    is_long = min(len(first), len(second)) >= MIN_FUZZY_WORD_LENGTH
    return is_long and SequenceMatcher(None, first, second).ratio() >= MIN_WORD_SIMILARITY


def compare_name_pair(first: Name, second: Name, town_words: frozenset[str]) -> Similarity:
    if first.words == second.words:
        if not first.core_words:
            return Similarity.SUBSET
        is_long = len(first.words) >= MIN_LONG_NAME_WORD_COUNT
        return Similarity.EQUAL_AND_LONG if is_long else Similarity.EQUAL
    shared_words = {
        word
        for word, other in product(first.core_words, second.core_words)
        if word[0] == other[0] and is_word_variant(word, other)
    }
    min_count, max_count = sorted((len(first.core_words), len(second.core_words)))
    distinctive_words = shared_words - town_words
    if min_count and (len(shared_words) == max_count or first.core_text == second.core_text):
        # A town's gallery and its museum have only the town's name in common.
        is_same_kind = first.words.isdisjoint(ART_WORDS) == second.words.isdisjoint(ART_WORDS)
        if is_same_kind or first.words & second.words & GENERIC_WORDS:
            return Similarity.EQUAL_CORE
        if not distinctive_words:
            return Similarity.NONE
        has_other_kind = "museum" in first.words | second.words
        return Similarity.SHARED_WORD if has_other_kind else Similarity.SUBSET
    if not distinctive_words:
        is_contained = first.words < second.words or second.words < first.words
        return Similarity.SHARED_WORD if shared_words and is_contained else Similarity.NONE
    is_subset = len(shared_words) >= max(2, min(min_count, max_count * 0.6))
    is_subphrase = min(len(first.words), len(second.words)) >= 2 and (
        first.phrase in second.phrase or second.phrase in first.phrase
    )
    if is_subset or is_subphrase or first.core_words - town_words == second.core_words - town_words:
        return Similarity.SUBSET
    return Similarity.SHARED_WORD


def compare_names(first: list[Name], second: list[Name], town_words: frozenset[str]) -> Similarity:
    """`town_words` name the locality, which unrelated neighbours also have in their names."""
    similarities = (compare_name_pair(*pair, town_words) for pair in product(first, second))
    return max(similarities, default=Similarity.NONE)
