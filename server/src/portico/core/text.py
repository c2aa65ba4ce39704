import re

from anyascii import anyascii

WORD_REPLACEMENTS = {"&": "and", "saint": "st"}


def normalize_search_text(text: str) -> str:
    """Reduce `text` to lower-case ASCII words, so that "King’s Lynn" equals "kings lynn".

    The result holds only letters, digits and single spaces, and so no LIKE wildcard.
    """
    ascii_text = anyascii(text).lower().replace("'", "")
    words = re.findall(r"[a-z0-9]+|&", ascii_text)
    return " ".join(WORD_REPLACEMENTS.get(word, word) for word in words)
