from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from shelflight.auth.service import find_user_by_token
from shelflight.core.dependencies import DatabaseSession
from shelflight.core.errors import ForbiddenError, UnauthorizedError
from shelflight.models.user import User, UserRole

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def find_current_user(session: DatabaseSession, bearer: BearerCredentials) -> User | None:
    return find_user_by_token(session, bearer.credentials) if bearer else None


OptionalUser = Annotated[User | None, Depends(find_current_user)]


async def require_user(user: OptionalUser) -> User:
    if user is None:
        raise UnauthorizedError("sign_in_required", "Sign in to continue.")
    return user


CurrentUser = Annotated[User, Depends(require_user)]


async def require_curator(user: CurrentUser) -> None:
    if user.role != UserRole.CURATOR:
        raise ForbiddenError("curator_required", "Only curators can do that.")
