import hashlib
import secrets
from datetime import timedelta

from sqlmodel import Session, select

from portico.accounts.models import MagicLink, User
from portico.accounts.users import get_or_create_user
from portico.core.clock import get_utc_now
from portico.core.errors import UnauthenticatedError
from portico.core.settings import Settings
from portico.mail.messages import render_mail
from portico.mail.sender import MailMessage

LINK_LIFETIME_MINUTES = 15
TOKEN_BYTE_COUNT = 32
SIGN_IN_PATH = "/sign-in"


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_magic_link(session: Session, *, email: str) -> str:
    """Return the new link's token. Earlier links stay valid, since anyone can request one."""
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    expires_at = get_utc_now() + timedelta(minutes=LINK_LIFETIME_MINUTES)
    session.add(MagicLink(token_hash=hash_token(token), email=email, expires_at=expires_at))
    session.commit()
    return token


def render_magic_link_mail(settings: Settings, *, email: str, token: str) -> MailMessage:
    return render_mail(
        "magic_link",
        to=email,
        subject="Sign in to Portico",
        url=f"{settings.public_base_url}{SIGN_IN_PATH}?token={token}",
        lifetime_minutes=LINK_LIFETIME_MINUTES,
    )


def lock_valid_link(session: Session, *, token: str) -> MagicLink:
    """Return the link under a row lock, so that a concurrent redemption finds it used."""
    statement = select(MagicLink).where(MagicLink.token_hash == hash_token(token))
    link = session.exec(statement.with_for_update()).first()
    if link is None:
        raise UnauthenticatedError("token matches no magic link", code="link_invalid")
    if link.used_at is not None:
        raise UnauthenticatedError("magic link is already used", code="link_used")
    if link.expires_at <= get_utc_now():
        raise UnauthenticatedError("magic link is expired", code="link_expired")
    return link


def redeem_magic_link(session: Session, *, token: str) -> User:
    """Consume the link in the caller's transaction, which must also create the session."""
    link = lock_valid_link(session, token=token)
    link.used_at = get_utc_now()
    return get_or_create_user(session, email=link.email)
