import re
import unicodedata

from anyascii import anyascii

WORD_REPLACEMENTS = {"&": "and", "saint": "st"}
APOSTROPHE_PATTERN = re.compile(r"['`\u00b4]")


def remove_symbols(text: str) -> str:
    """Replace symbols with spaces, because `anyascii` spells an emoji out as words."""
    if text.isascii():
        return text
    return "".join(
        " " if unicodedata.category(character).startswith(("S", "Cn")) else character
        for character in text
    )


def normalize_search_text(text: str) -> str:
    """Reduce `text` to lower-case ASCII words, so that "King’s Lynn" equals "kings lynn".

    The result holds only letters, digits and single spaces, and so no LIKE wildcard.
    """
    ascii_text = anyascii(remove_symbols(APOSTROPHE_PATTERN.sub("", text)))
    words = re.findall(r"[a-z0-9]+|&", ascii_text.lower().replace("'", ""))
    return " ".join(WORD_REPLACEMENTS.get(word, word) for word in words)
