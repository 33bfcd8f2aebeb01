from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shelflight.models.base import Base, PrimaryKey, Timestamp


class Photo(Base):
    """An uploaded image. Its file is `<key>.jpg` in the media directory."""

    __tablename__ = "photos"

    key: Mapped[PrimaryKey]
    # Null for a product's image whose uploader deleted their account.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("product_requests.id", ondelete="SET NULL"), index=True
    )
    index_in_request: Mapped[int | None]
    created_at: Mapped[Timestamp]
