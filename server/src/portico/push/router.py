from http import HTTPStatus

from fastapi import APIRouter

from portico.accounts.dependencies import AuthenticatedPrincipal
from portico.core.dependencies import DatabaseSession
from portico.push import service
from portico.push.schemas import PushTokenCreate

router = APIRouter(tags=["push"])


@router.post("/me/push-tokens", status_code=HTTPStatus.NO_CONTENT)
def register_push_token(
    session: DatabaseSession, principal: AuthenticatedPrincipal, body: PushTokenCreate
) -> None:
    """Set this session's one push token. The token leaves any other session or account."""
    service.replace_push_token(session, user_session=principal.user_session, token=body.token)


@router.delete("/me/push-tokens", status_code=HTTPStatus.NO_CONTENT)
def unregister_push_token(session: DatabaseSession, principal: AuthenticatedPrincipal) -> None:
    """Remove this session's push token. Sign-out also does."""
    service.replace_push_token(session, user_session=principal.user_session, token=None)
