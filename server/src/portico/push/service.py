import logging
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from portico.accounts.models import UserSession
from portico.accounts.sessions import lock_user_session
from portico.push.models import PushToken
from portico.push.sender import PushPayload, PushSender

logger = logging.getLogger(__name__)


def replace_push_token(session: Session, *, user_session: UserSession, token: str | None) -> None:
    """Give `token` to `user_session`, taking it from any other. None removes the session's."""
    lock_user_session(session, user_session)
    session.exec(delete(PushToken).where(col(PushToken.session_id) == user_session.id))
    if token is not None:
        values = {
            "session_id": user_session.id,
            "user_id": user_session.user_id,
            "expires_at": user_session.expires_at,
        }
        session.exec(
            insert(PushToken)
            .values(token=token, **values)
            .on_conflict_do_update(index_elements=["token"], set_=values)
        )
    session.commit()


def get_user_ids_by_token(session: Session, tokens: Collection[str]) -> dict[str, UUID]:
    statement = select(PushToken.token, PushToken.user_id)
    return dict(session.exec(statement.where(col(PushToken.token).in_(tokens))).all())


def send_push_or_log_failure(
    sender: PushSender, tokens: Sequence[str], payload: PushPayload
) -> None:
    try:
        sender.send(tokens, payload)
    except Exception as error:
        # The exception's text can hold tokens.
        logger.error("Push to %d tokens failed: %s", len(tokens), type(error).__name__)
