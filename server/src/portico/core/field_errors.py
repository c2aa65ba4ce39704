"""Converts Pydantic's errors to text for the app's users."""

from pydantic_core import ErrorDetails

from portico.core.errors import UserInputError

DEFAULT_MESSAGE = "Check this and try again."
MESSAGE_TEMPLATES = {
    "missing": "Fill this in.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use no more than {max_length} characters.",
    "too_short": "Choose at least {min_length}.",
    "too_long": "Add no more than {max_length}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "enum": "Choose one of the options.",
    "date_from_datetime_parsing": "Enter a valid date.",
}


def get_field_path(error: ErrorDetails) -> str:
    source, *path = error["loc"]
    return ".".join(str(part) for part in path or [source])


def format_user_message(error: ErrorDetails) -> str:
    context = error.get("ctx", {})
    if isinstance(context.get("error"), UserInputError):
        return str(context["error"])
    if error["type"] == "string_too_short" and context["min_length"] == 1:
        return MESSAGE_TEMPLATES["missing"]
    if error["msg"].startswith("value is not a valid email address"):
        return "Enter an e-mail address, like you@example.com."
    return MESSAGE_TEMPLATES.get(error["type"], DEFAULT_MESSAGE).format(**context)
