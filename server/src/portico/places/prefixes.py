from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, literal_column

MAX_RESULT_COUNT = 10
# With a parameter as its limit, a generic plan expects a tenth of all matches.
RESULT_LIMIT = literal_column(str(MAX_RESULT_COUNT), Integer)


def has_prefix(
    search_key: SQLColumnExpression[str], prefix: str | ColumnElement[str]
) -> ColumnElement[bool]:
    """Match by range: unlike LIKE, a range uses the index in a prepared statement too."""
    return (search_key >= prefix) & (search_key < prefix + "~")
