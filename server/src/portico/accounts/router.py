from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks
from sqlmodel import Session

from portico.accounts import magic_links, passwords, sessions, users
from portico.accounts.dependencies import AuthenticatedPrincipal, AuthenticatedUser
from portico.accounts.models import User
from portico.accounts.rate_limits import limit_password_failures, record_link_request
from portico.accounts.schemas import (
    MagicLinkAccount,
    MagicLinkReceipt,
    MagicLinkRequest,
    MagicLinkToken,
    PasswordCredentials,
    PasswordUpdate,
    SessionResponse,
    UserResponse,
    UserUpdate,
)
from portico.core.client_address import ClientAddress
from portico.core.dependencies import AppContext, DatabaseSession
from portico.core.settings import Settings
from portico.live.publisher import publish_revocation
from portico.mail.sender import send_mail_or_log_failure

router = APIRouter(tags=["accounts"])


def start_session(session: Session, settings: Settings, user: User) -> SessionResponse:
    token = sessions.create_session_token(session, settings, user=user)
    return SessionResponse(token=token, user=users.build_user_response(session, user))


@router.post("/auth/magic-link", status_code=HTTPStatus.ACCEPTED)
def request_magic_link(
    session: DatabaseSession,
    context: AppContext,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
    body: MagicLinkRequest,
) -> MagicLinkReceipt:
    """Mail a single-use sign-in link. The response is the same with or without an account."""
    record_link_request(context.rate_limiter, email=body.email, client_address=client_address)
    token = magic_links.create_magic_link(session, email=body.email)
    message = magic_links.render_magic_link_mail(context.settings, email=body.email, token=token)
    background_tasks.add_task(send_mail_or_log_failure, context.mail_sender, message)
    return MagicLinkReceipt(expires_in_minutes=magic_links.LINK_LIFETIME_MINUTES)


@router.post("/auth/magic-link/inspect")
def inspect_magic_link(session: DatabaseSession, body: MagicLinkToken) -> MagicLinkAccount:
    """Name a link's account without consuming the link. Fails as verification does."""
    return MagicLinkAccount(email=magic_links.lock_valid_link(session, token=body.token).email)


@router.post("/auth/magic-link/verify")
def verify_magic_link(
    session: DatabaseSession, context: AppContext, body: MagicLinkToken
) -> SessionResponse:
    """Redeem a link. Fails with 401 and `link_invalid`, `link_used` or `link_expired`."""
    user = magic_links.redeem_magic_link(session, token=body.token)
    return start_session(session, context.settings, user)


@router.post("/auth/password")
def sign_in_with_password(
    session: DatabaseSession,
    context: AppContext,
    client_address: ClientAddress,
    body: PasswordCredentials,
) -> SessionResponse:
    """Fails with 401 and `invalid_credentials`, whether or not the account exists."""
    limiter = context.rate_limiter
    with limit_password_failures(limiter, email=body.email, client_address=client_address):
        user = passwords.authenticate_password(session, email=body.email, password=body.password)
    return start_session(session, context.settings, user)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(
    session: DatabaseSession, context: AppContext, principal: AuthenticatedPrincipal
) -> None:
    sessions.revoke_session(session, user_session=principal.user_session)
    publish_revocation(context, user_id=principal.user.id)


@router.get("/me")
def get_me(session: DatabaseSession, user: AuthenticatedUser) -> UserResponse:
    return users.build_user_response(session, user)


@router.patch("/me")
def update_me(session: DatabaseSession, user: AuthenticatedUser, body: UserUpdate) -> UserResponse:
    users.update_user(session, user=user, update=body)
    return users.build_user_response(session, user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_me(session: DatabaseSession, context: AppContext, user: AuthenticatedUser) -> None:
    users.delete_user(session, user=user)
    publish_revocation(context, user_id=user.id)


@router.put("/me/password", status_code=HTTPStatus.NO_CONTENT)
def set_password(
    session: DatabaseSession,
    context: AppContext,
    principal: AuthenticatedPrincipal,
    body: PasswordUpdate,
) -> None:
    """Revokes the other sessions. An old session gets 403 and `recent_sign_in_required`."""
    passwords.set_password(session, principal=principal, password=body.password)
    publish_revocation(context, user_id=principal.user.id)
