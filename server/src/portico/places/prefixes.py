from sqlalchemy import ColumnElement, SQLColumnExpression

MAX_RESULT_COUNT = 10


def has_prefix(
    search_key: SQLColumnExpression[str], prefix: str | ColumnElement[str]
) -> ColumnElement[bool]:
    """Match by range: unlike LIKE, a range uses the index in a prepared statement too."""
    return (search_key >= prefix) & (search_key < prefix + "~")
