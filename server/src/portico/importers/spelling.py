"""Undoes mechanical title-casing, only where the right spelling is certain."""

import re

# The words are matched only inside a phrase, so "Steam: The Museum" keeps its article.
CONNECTIVE_PATTERN = re.compile(
    r"(?<=[\w')] )(and|at|by|for|in|of|on|to|upon|with)( the| a)?(?= )", re.I
)
INITIALISM_PATTERN = re.compile(
    r"\b(V&a|Fc|Gc|Hms|Ii|Iii|Mcc|Ps|Raf|Rnli|Ss|Tv|Wh)\b|\b[A-Z](\.[a-z])+\."
)
MC_PREFIX_PATTERN = re.compile(r"(?<=\bMc)[a-z](?=[a-z]{2})")
PROXIMITY_PATTERN = re.compile(r"^(nr\.?|near|by) ", re.I)


def correct_name_case(name: str) -> str:
    """Return "V&A Museum of Childhood" for "V&a Museum Of Childhood"."""
    name = CONNECTIVE_PATTERN.sub(lambda match: match.group().lower(), name)
    for pattern in (INITIALISM_PATTERN, MC_PREFIX_PATTERN):
        name = pattern.sub(lambda match: match.group().upper(), name)
    return name


def parse_town(text: str) -> tuple[str, str]:
    """Return (preposition, town): ("near", "Westbury") for "nr Westbury"."""
    town = PROXIMITY_PATTERN.sub("", text)
    return "in" if town == text else "near", re.sub(r"\bnr\b\.?", "near", town)
