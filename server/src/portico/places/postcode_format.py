"""Parses postcodes as people type them."""

import re
from typing import NamedTuple

OUTWARD_PATTERN = r"[A-Z]{1,2}[0-9][A-Z0-9]?"
INWARD_PATTERN = r"[0-9][A-Z]{2}"
PARTIAL_INWARD_PATTERN = r"([0-9][A-Z]{0,2})?"
OUTWARD_LENGTHS = (4, 3, 2)
TO_LETTERS = str.maketrans("01", "OI")
TO_DIGITS = str.maketrans("OI", "01")


class PostcodePrefix(NamedTuple):
    outward: str
    inward: str

    def __str__(self) -> str:
        return f"{self.outward} {self.inward}"


def normalize_postcode(text: str) -> str | None:
    """Return "LE5 2EL" for "le52el", or None if `text` is not a complete postcode."""
    match = re.fullmatch(f"({OUTWARD_PATTERN})({INWARD_PATTERN})", "".join(text.upper().split()))
    return " ".join(match.groups()) if match else None


def correct_confusable_characters(outward: str, inward: str) -> PostcodePrefix:
    """Exchange O with 0, and I with 1, wherever the position admits only one of the two."""
    return PostcodePrefix(
        outward[:1].translate(TO_LETTERS)
        + outward[1:2].replace("0", "O")
        + outward[2:].translate(TO_DIGITS),
        inward[:1].translate(TO_DIGITS) + inward[1:],
    )


def parse_postcode_prefixes(normalized_text: str) -> list[PostcodePrefix]:
    """Return each reading of the text as the start of a postcode: "m11" is M11, or M1 1."""
    text = normalized_text.upper()
    if not re.search("[0-9]", text):
        return []
    # A complete postcode may be part of an address.
    if match := re.search(rf"\b{OUTWARD_PATTERN} ?{INWARD_PATTERN}\b", text):
        text = match.group()

    characters = text.replace(" ", "")
    candidates = (
        correct_confusable_characters(characters[:length], characters[length:])
        for length in OUTWARD_LENGTHS
        if length <= len(characters)
    )
    prefixes = [
        prefix
        for prefix in candidates
        if re.fullmatch(f"{OUTWARD_PATTERN} {PARTIAL_INWARD_PATTERN}", str(prefix))
    ]
    return [prefix for prefix in prefixes if len(prefix.outward) == text.find(" ")] or prefixes
