"""Domain errors. `error_handlers.py` converts them to HTTP responses."""

from http import HTTPStatus


class UserInputError(ValueError):
    """Raised in a Pydantic validator. Its text is shown to the user beside the field."""


class ConfigurationError(Exception):
    """Stops start-up. Its text names the environment variable and the remedy."""


class DomainError(Exception):
    status: HTTPStatus
    code: str

    def __init__(
        self, message: str, *, code: str | None = None, field_errors: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code or self.code
        self.field_errors = field_errors or {}
        self.headers: dict[str, str] = {}


class UnauthenticatedError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"


class ForbiddenError(DomainError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(DomainError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "conflict"


class TooLargeError(DomainError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "too_large"


class InvalidRequestError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"


class RateLimitedError(DomainError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
