"""Base classes and field types of the request and response models."""

import re
from typing import Annotated, Generic, TypeVar

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    HttpUrl,
    ValidationError,
    field_validator,
)
from pydantic.alias_generators import to_camel

from portico.core.errors import UserInputError

ItemT = TypeVar("ItemT")

MAX_URL_LENGTH = 2000


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
    )


class RequestModel(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False)

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        # PostgreSQL cannot store or compare U+0000.
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\x00" in item for item in items):
            raise UserInputError("Remove the invisible characters from this text.")
        return value


class ItemList(ApiModel, Generic[ItemT]):
    items: list[ItemT]


class ErrorResponse(ApiModel):
    code: str
    message: str
    """Technical text. The app chooses its own by `code`."""
    field_errors: dict[str, str]
    """Text for the user, by dotted field path, such as `hours.0.close`."""


def normalize_https_url(text: str) -> str:
    """Accept an https URL, or a bare host as people type it ("www.example.org/visit")."""
    # Text copied from an e-mail or a web page can hold zero-width characters.
    text = re.sub(r"[\u200b-\u200f\u2060\ufeff]", "", text)
    has_scheme = re.match(r"[a-z][a-z0-9+-]*:", text, re.IGNORECASE) is not None
    invalid_url_error = UserInputError("Enter a web address that starts with https://")
    try:
        url = HttpUrl(text if has_scheme else f"https://{text}")
    except ValidationError as error:
        raise invalid_url_error from error
    has_credentials = url.username is not None or url.password is not None
    if url.scheme != "https" or has_credentials or "." not in (url.host or ""):
        raise invalid_url_error
    normalized_url = str(url) if text.endswith("/") else str(url).removesuffix("/")
    # Percent-encoding lengthens a URL, and a stored one is validated again on the next edit.
    if len(normalized_url) > MAX_URL_LENGTH:
        raise UserInputError("Enter a shorter web address.")
    return normalized_url


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


TimeOfDay = Annotated[str, Field(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]
SearchText = Annotated[str, Field(max_length=200)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
HttpsUrl = Annotated[str, Field(max_length=MAX_URL_LENGTH), AfterValidator(normalize_https_url)]
OptionalHttpsUrl = Annotated[HttpsUrl | None, BeforeValidator(convert_blank_to_none)]


class TextQuery(RequestModel):
    q: SearchText
