from sqlalchemy import URL, Engine, create_engine, make_url
from sqlmodel import Session, func, select

CONNECT_TIMEOUT_SECONDS = 3
CONNECT_ARGUMENTS = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    # PostGIS's cost estimates trigger JIT compilation, which takes longer than the queries.
    "options": "-c jit=off",
}


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int = 5) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        # Parameters hold coordinates, search text and addresses, which must not reach the logs.
        hide_parameters=True,
        pool_pre_ping=True,
        connect_args=CONNECT_ARGUMENTS,
    )


def open_session(engine: Engine) -> Session:
    return Session(engine, expire_on_commit=False)


def acquire_advisory_lock(session: Session, key: str) -> None:
    """Block other callers with the same `key` until the transaction ends."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
