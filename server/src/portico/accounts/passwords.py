import unicodedata
from datetime import timedelta

from passlib.context import CryptContext
from sqlmodel import Session, col, delete, select

from portico.accounts.models import User, UserSession
from portico.accounts.sessions import Principal
from portico.core.clock import get_utc_now
from portico.core.errors import ForbiddenError, UnauthenticatedError

RECENT_SIGN_IN_MINUTES = 15

# Argon2id with 19 MiB, not the default 64 MiB, which bounds the memory of concurrent sign-ins.
CRYPT_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def normalize_password(password: str) -> str:
    # Keyboards differ in whether "é" is one code point or two.
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    return CRYPT_CONTEXT.hash(normalize_password(password))


def authenticate_password(session: Session, *, email: str, password: str) -> User:
    # The shared lock lasts until the session is stored, so a concurrent password change revokes it.
    statement = select(User).where(User.email == email).with_for_update(read=True)
    user = session.exec(statement).first()
    # Given no hash, passlib verifies a dummy one, so the timing does not reveal the account.
    password_hash = user.password_hash if user else None
    is_match = CRYPT_CONTEXT.verify(normalize_password(password), password_hash)
    if user is None or not is_match:
        raise UnauthenticatedError("email or password is incorrect", code="invalid_credentials")
    return user


def set_password(session: Session, *, principal: Principal, password: str) -> None:
    user, user_session = principal
    if get_utc_now() - user_session.created_at > timedelta(minutes=RECENT_SIGN_IN_MINUTES):
        raise ForbiddenError(
            f"session is older than {RECENT_SIGN_IN_MINUTES} minutes",
            code="recent_sign_in_required",
        )
    user.password_hash = hash_password(password)
    session.flush()
    session.exec(
        delete(UserSession).where(
            col(UserSession.user_id) == user.id, col(UserSession.id) != user_session.id
        )
    )
    session.commit()
