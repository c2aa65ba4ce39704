from redis import Redis, RedisError
from sqlalchemy import Engine, inspect, text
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
    if missing_names := metadata.tables.keys() - inspect(engine).get_table_names():
        raise ConfigurationError(
            f"The database at DATABASE_URL has no table {min(missing_names)}:"
            " run `alembic upgrade head`."
        )


def check_redis(redis: Redis) -> None:
    try:
        redis.ping()
    except RedisError as error:
        raise ConfigurationError(
            f"Cannot connect to REDIS_URL ({error}): start Redis, or correct the variable."
        ) from error
