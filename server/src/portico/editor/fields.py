"""Field types and rules that the editor's forms share."""

from datetime import date
from typing import Annotated, Any

from pydantic import BeforeValidator, Field
from pydantic.alias_generators import to_camel

from portico.core.errors import InvalidRequestError
from portico.core.field_errors import MESSAGE_TEMPLATES
from portico.core.schemas import RequestModel


def collapse_whitespace(value: object) -> object:
    """Text pasted into a single-line field can contain tabs, line breaks and repeated spaces."""
    return " ".join(value.split()) if isinstance(value, str) else value


Title = Annotated[str, Field(min_length=3, max_length=120), BeforeValidator(collapse_whitespace)]
Name = Annotated[str, Field(min_length=1, max_length=200), BeforeValidator(collapse_whitespace)]
Description = Annotated[str, Field(max_length=4000)]


class InvalidFieldError(InvalidRequestError):
    """For a rule that needs stored values, which a request model's validator cannot see."""

    def __init__(self, field_name: str, reason: str, *, user_message: str) -> None:
        super().__init__(f"{field_name} {reason}", field_errors={field_name: user_message})


class VersionedRequest(RequestModel):
    expected_version: int | None = Field(default=None, exclude=True)
    """The `version` that the form loaded. If it is stale: 409, code `version_conflict`."""


class PatchRequest(VersionedRequest):
    def get_values(self, fields_model: type[RequestModel]) -> dict[str, Any]:
        """Return the fields that were sent. Null resets one to its default in `fields_model`."""
        values = self.model_dump(exclude_unset=True, by_alias=False)
        for name in [name for name, value in values.items() if value is None]:
            field = fields_model.model_fields[name]
            if field.is_required():
                raise InvalidFieldError(
                    to_camel(name), "must not be null", user_message=MESSAGE_TEMPLATES["missing"]
                )
            values[name] = field.default
        return values


def validate_date_order(start_date: date | None, end_date: date | None) -> None:
    if start_date and end_date and end_date < start_date:
        raise InvalidFieldError(
            "endDate",
            f"{end_date} is before startDate {start_date}",
            user_message="The end date must not be before the start date.",
        )
