from redis import Redis, RedisError
from sqlalchemy import Engine, text
from sqlalchemy.exc import OperationalError

from portico.core.errors import ConfigurationError
from portico.tables import metadata


def check_database(engine: Engine) -> None:
    try:
        with engine.connect() as connection:
            has_postgis = connection.scalar(
                text("SELECT EXISTS (SELECT FROM pg_available_extensions WHERE name = 'postgis')")
            )
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise ConfigurationError(
            f"Cannot connect to DATABASE_URL ({cause}): start PostgreSQL, or correct the variable."
        ) from error
    if not has_postgis:
        raise ConfigurationError(
            "The server at DATABASE_URL has no PostGIS: install it, or name a server that has it."
        )


def check_schema(engine: Engine) -> None:
    statement = text(
        "SELECT table_name || '.' || column_name FROM information_schema.columns"
        " WHERE table_schema = current_schema()"
    )
    with engine.connect() as connection:
        stored_names = set(connection.scalars(statement))
    expected_names = {str(column) for table in metadata.tables.values() for column in table.c}
    if missing_names := expected_names - stored_names:
        raise ConfigurationError(
            f"The database at DATABASE_URL has no column {min(missing_names)}:"
            " run `alembic upgrade head`."
        )


def check_redis(redis: Redis) -> None:
    try:
        redis.ping()
    except RedisError as error:
        raise ConfigurationError(
            f"Cannot connect to REDIS_URL ({error}): start Redis, or correct the variable."
        ) from error
