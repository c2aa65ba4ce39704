"""The callers that a route can declare."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from portico.accounts.models import User
from portico.accounts.sessions import Principal, authenticate_token
from portico.core.dependencies import AppContext, DatabaseSession
from portico.core.errors import ForbiddenError, UnauthenticatedError

BEARER_SCHEME = HTTPBearer(auto_error=False)

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(BEARER_SCHEME)]


def get_principal(
    session: DatabaseSession, context: AppContext, credentials: BearerCredentials
) -> Principal:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return authenticate_token(session, context.settings, token=credentials.credentials)


AuthenticatedPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_authenticated_user(principal: AuthenticatedPrincipal) -> User:
    return principal.user


AuthenticatedUser = Annotated[User, Depends(get_authenticated_user)]


def get_optional_user(
    session: DatabaseSession, context: AppContext, credentials: BearerCredentials
) -> User | None:
    return None if credentials is None else get_principal(session, context, credentials).user


OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def get_moderator(user: AuthenticatedUser) -> User:
    if not user.is_moderator:
        raise ForbiddenError("route requires the moderator role")
    return user


Moderator = Annotated[User, Depends(get_moderator)]
