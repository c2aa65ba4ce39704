from collections.abc import Iterable, Sequence

from psycopg import sql
from sqlmodel import Session


def copy_rows(
    session: Session,
    table_name: str,
    column_names: Sequence[str],
    rows: Iterable[Sequence[object]],
) -> None:
    """Stream `rows` into a table with COPY, in the session's transaction."""
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    session.flush()
    with session.connection().connection.cursor().copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
