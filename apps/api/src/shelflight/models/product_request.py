from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shelflight.models.base import Base, PrimaryKey, Timestamp
from shelflight.models.photo import Photo
from shelflight.models.product import Product


class RequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class ProductRequest(Base):
    __tablename__ = "product_requests"
    __table_args__ = (
        Index(
            "ix_product_requests_pending", "created_at", postgresql_where=text("status = 'pending'")
        ),
    )

    id: Mapped[PrimaryKey]
    # Null for a decided request whose author deleted their account.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    brand: Mapped[str | None]
    store: Mapped[str | None]
    notes: Mapped[str]
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.PENDING)
    reject_reason: Mapped[str | None]
    product_id: Mapped[UUID | None] = mapped_column(ForeignKey("products.id"), unique=True)
    created_at: Mapped[Timestamp]

    product: Mapped[Product | None] = relationship(lazy="raise")
    photos: Mapped[list[Photo]] = relationship(lazy="raise", order_by=Photo.index_in_request)
