from dataclasses import fields
from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, false, text
from sqlalchemy.orm import Mapped, mapped_column

from shelflight.models.base import Base, PrimaryKey, Timestamp
from shelflight.nutrition.enums import ServingUnit
from shelflight.nutrition.label import NutrientValues


class ProductStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (
        # Holds each category in ranking order, with every column that a candidate is tested on.
        Index(
            "ix_products_alternatives",
            "category",
            "health_score",
            "sugar_g",
            "sodium_mg",
            "id",
            postgresql_include=["conflict_mask", "duplicate_key", "cholesterol_mg"],
            postgresql_where=text(
                "status = 'published' AND NOT is_discontinued"
                " AND fat_g IS NOT NULL AND sugar_g IS NOT NULL AND sodium_mg IS NOT NULL"
            ),
        ),
        Index("ix_products_drafts", "updated_at", postgresql_where=text("status = 'draft'")),
        Index(
            "ix_products_image_photo_key",
            "image_photo_key",
            postgresql_where=text("image_photo_key IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    barcode: Mapped[str | None] = mapped_column(unique=True)
    source_id: Mapped[str | None]
    data_sources: Mapped[list[str]] = mapped_column(server_default="{}")
    label_date: Mapped[date | None]
    image_url: Mapped[str | None]
    # A member's photo that a curator chose. It takes precedence over image_url.
    image_photo_key: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.key", ondelete="SET NULL", use_alter=True)
    )
    status: Mapped[ProductStatus]
    # Imports skip a curated product.
    is_curated: Mapped[bool] = mapped_column(server_default=false())
    # A discontinued product opens from lists and links, but is not searched for or suggested.
    is_discontinued: Mapped[bool] = mapped_column(server_default=false())
    updated_at: Mapped[Timestamp]

    # The label.
    name: Mapped[str]
    brand: Mapped[str]
    ingredients: Mapped[str]
    serving_size: Mapped[float | None]
    serving_unit: Mapped[ServingUnit]
    declared_allergens: Mapped[list[str]]
    declared_trace_allergens: Mapped[list[str]]
    diet_claims: Mapped[list[str]]

    # Validated values per 100 of serving_unit.
    energy_kcal: Mapped[float | None]
    fat_g: Mapped[float | None]
    sat_fat_g: Mapped[float | None]
    carbohydrate_g: Mapped[float | None]
    sugar_g: Mapped[float | None]
    sodium_mg: Mapped[float | None]
    cholesterol_mg: Mapped[float | None]
    protein_g: Mapped[float | None]
    fiber_g: Mapped[float | None]

    # Derived from the label.
    category: Mapped[str | None]
    category_group: Mapped[str]
    health_score: Mapped[int] = mapped_column(SmallInteger)
    benefit_tags: Mapped[list[str]]
    allergens: Mapped[list[str]]
    trace_allergens: Mapped[list[str]]
    has_allergen_data: Mapped[bool]
    additive_codes: Mapped[list[str]]
    diet_tags: Mapped[list[str]]
    conflict_mask: Mapped[int] = mapped_column(SmallInteger)
    duplicate_key: Mapped[UUID] = mapped_column(index=True)

    @property
    def per_100g(self) -> NutrientValues:
        return NutrientValues(*(getattr(self, field.name) for field in fields(NutrientValues)))


IS_PUBLISHED = Product.status == ProductStatus.PUBLISHED
# The products that search, alternatives and Discover may offer.
IS_LISTED = IS_PUBLISHED & ~Product.is_discontinued
