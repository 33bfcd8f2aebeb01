from datetime import datetime
from uuid import UUID

from pydantic import Field

from shelflight.auth.identity import IdentityProvider
from shelflight.core.schemas import BaseSchema, RequestSchema
from shelflight.models.user import UserRole
from shelflight.nutrition.enums import Allergen

MIN_DISPLAY_NAME_LENGTH = 2
MAX_DISPLAY_NAME_LENGTH = 40


class SessionCreate(RequestSchema):
    provider: IdentityProvider
    identity_token: str = Field(min_length=1, max_length=8192)
    display_name: str | None = Field(
        default=None, description="The name for a new account. Its length never fails a sign-in."
    )


class UserResponse(BaseSchema):
    id: UUID
    display_name: str
    role: UserRole
    default_exclusions: list[Allergen]
    created_at: datetime


class SessionResponse(BaseSchema):
    token: str
    user: UserResponse
