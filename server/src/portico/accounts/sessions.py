from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

import jwt
from sqlalchemy import ARRAY, Uuid, any_, literal
from sqlmodel import Session, col, delete, select

from portico.accounts.models import User, UserSession
from portico.core.clock import get_utc_now
from portico.core.errors import UnauthenticatedError
from portico.core.settings import Settings

SESSION_LIFETIME = timedelta(days=90)
JWT_ALGORITHM = "HS256"


class Principal(NamedTuple):
    user: User
    user_session: UserSession


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.session_secret.get_secret_value(), JWT_ALGORITHM)


def create_session_token(session: Session, settings: Settings, *, user: User) -> str:
    user_session = UserSession(user_id=user.id, expires_at=get_utc_now() + SESSION_LIFETIME)
    session.add(user_session)
    session.commit()
    claims = {"sid": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, load_signing_key(settings), JWT_ALGORITHM)


def authenticate_token(session: Session, settings: Settings, *, token: str) -> Principal:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("session token is invalid or expired") from error

    statement = select(User, UserSession).join(UserSession)
    row = session.exec(statement.where(UserSession.id == UUID(claims["sid"]))).first()
    if row is None:
        raise UnauthenticatedError("session is revoked")
    return Principal(*row)


def find_active_session_ids(session: Session, session_ids: Sequence[UUID]) -> set[UUID]:
    # One array parameter, because a statement can have at most 65,535 parameters.
    statement = select(UserSession.id).where(
        col(UserSession.id) == any_(literal(session_ids, ARRAY(Uuid))),
        UserSession.expires_at > get_utc_now(),
    )
    return set(session.exec(statement))


def lock_user_session(session: Session, user_session: UserSession) -> None:
    """Block the revocation of `user_session`, and other lockers, until the transaction ends."""
    statement = select(UserSession.id).where(UserSession.id == user_session.id)
    if session.exec(statement.with_for_update(key_share=True)).first() is None:
        raise UnauthenticatedError("session is revoked")


def revoke_session(session: Session, *, user_session: UserSession) -> None:
    session.exec(delete(UserSession).where(col(UserSession.id) == user_session.id))
    session.commit()
