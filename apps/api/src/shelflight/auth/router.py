from dataclasses import replace
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request

from shelflight.auth import service
from shelflight.auth.dependencies import BearerCredentials
from shelflight.auth.identity import IdentityVerifier, VerifiedIdentity
from shelflight.auth.schemas import SessionCreate, SessionResponse
from shelflight.core.dependencies import DatabaseSession

router = APIRouter(tags=["auth"])


def verify_identity(body: SessionCreate, request: Request) -> VerifiedIdentity:
    """Verify the token before the transaction opens, so a slow provider holds no connection."""
    verifier: IdentityVerifier = request.app.state.identity_verifier
    identity = verifier.verify_token(body.provider, body.identity_token)
    # Apple gives the name to the app once, and never puts it in the token.
    return replace(identity, name=body.display_name or identity.name)


@router.post("/auth/session")
def create_session(
    identity: Annotated[VerifiedIdentity, Depends(verify_identity)], session: DatabaseSession
) -> SessionResponse:
    user = service.get_or_create_user(session, identity)
    return SessionResponse(token=service.issue_token(session, user), user=user)


@router.delete("/auth/session", status_code=HTTPStatus.NO_CONTENT)
def delete_session(session: DatabaseSession, bearer: BearerCredentials) -> None:
    """Sign out. This succeeds for a session that has already ended."""
    if bearer:
        service.revoke_token(session, bearer.credentials)
