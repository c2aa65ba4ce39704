"""A database comment that keeps demo data and real data apart."""

from sqlalchemy import text
from sqlmodel import Session

DEVELOPMENT_MARK = "Portico development database"


def has_development_mark(session: Session) -> bool:
    comment = session.scalar(
        text(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database"
            " WHERE datname = current_database()"
        )
    )
    return bool(comment == DEVELOPMENT_MARK)
