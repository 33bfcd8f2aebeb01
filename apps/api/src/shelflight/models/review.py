from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shelflight.models.base import Base, PrimaryKey, Timestamp
from shelflight.models.product import Product
from shelflight.models.user import User


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("user_id", "product_id"),
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating"),
        Index("ix_reviews_product", "product_id", "created_at", "id"),
        Index(
            "ix_reviews_discover",
            "created_at",
            "id",
            postgresql_where=text("rating >= 4 AND NOT hidden"),
        ),
    )

    id: Mapped[PrimaryKey]
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    rating: Mapped[int]
    text: Mapped[str]
    hidden: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]

    product: Mapped[Product] = relationship(lazy="raise")
    author: Mapped[User] = relationship(lazy="raise")


class ReviewReport(Base):
    """A report that awaits a curator. Hiding or dismissing the review deletes its reports."""

    __tablename__ = "review_reports"

    review_id: Mapped[UUID] = mapped_column(
        ForeignKey("reviews.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
