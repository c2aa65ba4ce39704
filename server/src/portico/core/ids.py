from uuid import UUID

from portico.core.errors import NotFoundError


def parse_path_id(text: str) -> UUID:
    try:
        return UUID(text)
    except ValueError as error:
        raise NotFoundError("path holds a malformed id") from error
