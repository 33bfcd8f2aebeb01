import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shelflight.auth.identity import VerifiedIdentity
from shelflight.auth.schemas import MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH
from shelflight.models.user import User, UserSession

SESSION_LIFETIME = timedelta(days=90)
DEFAULT_DISPLAY_NAME = "Shopper"


def get_or_create_user(session: Session, identity: VerifiedIdentity) -> User:
    session.execute(
        insert(User)
        .values(auth_subject=identity.auth_subject, display_name=_build_display_name(identity.name))
        .on_conflict_do_nothing()
    )
    return session.scalars(select(User).where(User.auth_subject == identity.auth_subject)).one()


def issue_token(session: Session, user: User) -> str:
    """Start a session for `user`, and delete their expired ones."""
    session.execute(
        delete(UserSession).where(
            UserSession.user_id == user.id, UserSession.expires_at <= func.now()
        )
    )
    token = secrets.token_urlsafe(32)
    session.execute(
        insert(UserSession).values(
            token_hash=_hash_token(token), user_id=user.id, expires_at=func.now() + SESSION_LIFETIME
        )
    )
    return token


def find_user_by_token(session: Session, token: str) -> User | None:
    return session.scalar(
        select(User)
        .join(UserSession)
        .where(UserSession.token_hash == _hash_token(token), UserSession.expires_at > func.now())
    )


def revoke_token(session: Session, token: str) -> None:
    session.execute(delete(UserSession).where(UserSession.token_hash == _hash_token(token)))


def _hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def _build_display_name(provider_name: str | None) -> str:
    name = (provider_name or "")[:MAX_DISPLAY_NAME_LENGTH].strip()
    return name if len(name) >= MIN_DISPLAY_NAME_LENGTH else DEFAULT_DISPLAY_NAME
