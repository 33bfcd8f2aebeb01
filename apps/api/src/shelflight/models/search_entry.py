from uuid import UUID

from sqlalchemy import Index, SmallInteger
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from shelflight.models.base import Base


class SearchEntry(Base):
    """What search matches, filters and sorts a listed product by."""

    __tablename__ = "search_entries"
    __table_args__ = (
        Index("ix_search_entries_title", "title", postgresql_using="gin"),
        Index("ix_search_entries_document", "document", postgresql_using="gin"),
        Index("ix_search_entries_benefit_tags", "benefit_tags", postgresql_using="gin"),
        # Answers a search without keywords, in ranking order, without reading the table.
        Index(
            "ix_search_entries_filters",
            "quality_rank",
            "product_id",
            "protein_g",
            "sugar_g",
            "sodium_mg",
            postgresql_include=["conflict_mask", "benefit_tags"],
        ),
    )

    # No foreign key: products are never deleted, and checking one per row slows an import.
    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    protein_g: Mapped[float | None] = mapped_column(index=True)
    sugar_g: Mapped[float | None]
    sodium_mg: Mapped[float | None]
    # Orders equally relevant products: complete labels first, then by health score.
    quality_rank: Mapped[int] = mapped_column(SmallInteger)
    conflict_mask: Mapped[int] = mapped_column(SmallInteger)
    has_allergen_data: Mapped[bool]
    benefit_tags: Mapped[list[str]]
    # Empty for a product without a category.
    category: Mapped[str] = mapped_column(index=True)
    # The term that says what the product is: "noodle" for "Egg Noodles, Wide".
    head_noun: Mapped[str]
    # The name (weight A), and the brand, category and category group (B).
    title: Mapped[str] = mapped_column(TSVECTOR)
    # The title, the benefit tags (C) and the ingredients (D).
    document: Mapped[str] = mapped_column(TSVECTOR)
