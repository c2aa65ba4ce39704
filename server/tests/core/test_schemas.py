import pytest
from pydantic import ValidationError

from portico.core.errors import UserInputError
from portico.core.schemas import RequestModel, normalize_https_url


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("https://museum.example/visit", "https://museum.example/visit"),
        ("https://museum.example/visit\u200b", "https://museum.example/visit"),
        ("HTTPS://museum.example", "https://museum.example"),
        ("www.museum.example/visit", "https://www.museum.example/visit"),
    ],
)
def test_https_url_is_accepted_as_people_type_it(text, expected):
    assert normalize_https_url(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "javascript:alert(1)",
        "http://museum.example",
        "https://bank.example@other.example",
        "tickets",
    ],
)
def test_unsafe_or_malformed_url_is_refused(text):
    with pytest.raises(UserInputError):
        normalize_https_url(text)


def test_url_that_encoding_makes_too_long_is_refused():
    with pytest.raises(UserInputError, match="shorter"):
        normalize_https_url("https://museum.example/" + "é" * 400)


def test_nul_character_in_a_list_is_refused():
    class TagRequest(RequestModel):
        tags: list[str]

    with pytest.raises(ValidationError, match="invisible characters"):
        TagRequest(tags=["a\x00b"])
