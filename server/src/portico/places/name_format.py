"""Reduces the ways to write a place's name to one."""

import re

from portico.core.text import normalize_search_text

STATION_SUFFIX_PATTERN = re.compile(
    r"( (dlr|metro|rail|railway|spt|station|stn|subway|train|tube|underground))+\b", re.IGNORECASE
)
OPTIONAL_WORDS_PATTERN = re.compile(
    r"^((near|the|isle of|island of|lake|mount|county|co) )+"
    r"| (island|national park|(city|town) centre)$"
)


def format_station_name(name: str) -> str:
    """Return "York station" for "York Railway Station" and for "York"."""
    return f"{STATION_SUFFIX_PATTERN.sub('', name)} station"


def normalize_place_name(text: str) -> str:
    """Return "kings cross station" for "King's Cross tube" and "Kings Cross train station"."""
    return STATION_SUFFIX_PATTERN.sub(" station", normalize_search_text(text))


def remove_optional_words(name: str) -> str:
    """Return "skye" for "the isle of skye". `name` is normalised."""
    return OPTIONAL_WORDS_PATTERN.sub("", name)
