import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from portico.core.text import normalize_search_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("King’s Lynn", "kings lynn"),
        (" Saint  Albans", "st albans"),
        ("Stoke-on-Trent", "stoke on trent"),
        ("York 🏰", "york"),
        ("V&A", "v and a"),
        ("Ynys Môn", "ynys mon"),
    ],
)
def test_normalize_search_text(text, expected):
    assert normalize_search_text(text) == expected


@given(st.text())
def test_normalized_text_holds_no_wildcard(text):
    assert re.fullmatch(r"[a-z0-9 ]*", normalize_search_text(text))
