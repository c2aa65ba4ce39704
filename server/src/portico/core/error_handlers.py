import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from portico.core.errors import (
    DomainError,
    InvalidRequestError,
    NotFoundError,
    ServiceUnavailableError,
    TooLargeError,
)
from portico.core.field_errors import format_user_message, get_field_path
from portico.core.schemas import ErrorResponse

logger = logging.getLogger(__name__)

# FastAPI answers 400 for a body that it cannot parse; the contract reports that as 422.
DOMAIN_ERRORS_BY_STATUS: dict[int, type[DomainError]] = {
    HTTPStatus.BAD_REQUEST: InvalidRequestError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: TooLargeError,
}


def build_json_response(
    status: int, body: ErrorResponse, headers: Mapping[str, str] | None
) -> JSONResponse:
    return JSONResponse(body.model_dump(), status_code=status, headers=headers)


def build_error_response(error: DomainError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), field_errors=error.field_errors)
    return build_json_response(error.status, body, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        if any(details["loc"][0] == "path" for details in error.errors()):
            return build_error_response(NotFoundError("path holds a malformed id"))
        details_by_path = {get_field_path(details): details for details in error.errors()}
        message = "; ".join(f"{path}: {item['msg']}" for path, item in details_by_path.items())
        field_errors = {path: format_user_message(item) for path, item in details_by_path.items()}
        return build_error_response(InvalidRequestError(message, field_errors=field_errors))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        if error_class := DOMAIN_ERRORS_BY_STATUS.get(error.status_code):
            return build_error_response(error_class(error.detail))
        code = HTTPStatus(error.status_code).name.lower()
        body = ErrorResponse(code=code, message=error.detail, field_errors={})
        return build_json_response(error.status_code, body, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_: Request, error: OperationalError) -> JSONResponse:
        logger.error("PostgreSQL operation failed: %s", type(error.orig).__name__)
        return build_error_response(ServiceUnavailableError("PostgreSQL is unavailable"))
