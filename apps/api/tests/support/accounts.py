from dataclasses import dataclass
from uuid import UUID, uuid4

from shelflight.auth.service import issue_token
from shelflight.models.user import User, UserRole


@dataclass
class Account:
    id: UUID
    headers: dict


def create_account(session, display_name="Shopper", role=UserRole.MEMBER):
    """Create a user with a session, and return their id and request headers."""
    user = User(auth_subject=str(uuid4()), display_name=display_name, role=role)
    session.add(user)
    session.flush()
    return Account(user.id, {"Authorization": f"Bearer {issue_token(session, user)}"})
