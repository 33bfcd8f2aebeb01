from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shelflight.models.base import Base, PrimaryKey, Timestamp


class UserRole(StrEnum):
    MEMBER = "member"
    CURATOR = "curator"


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    auth_subject: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[UserRole] = mapped_column(default=UserRole.MEMBER)
    default_exclusions: Mapped[list[str]] = mapped_column(server_default="{}")
    created_at: Mapped[Timestamp]


class UserSession(Base):
    __tablename__ = "user_sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
