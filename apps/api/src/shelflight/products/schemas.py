from datetime import date, datetime
from uuid import UUID

from shelflight.core.schemas import BaseSchema
from shelflight.models.product import ProductStatus
from shelflight.nutrition.benefits import BenefitNote
from shelflight.nutrition.categories.taxonomy import CategoryGroup
from shelflight.nutrition.enums import Allergen, Benefit, DataSource, Diet, ServingUnit
from shelflight.nutrition.traffic_lights import TrafficLight


class AdditiveResponse(BaseSchema):
    code: str
    name: str
    concern: str


class NutrientTable(BaseSchema):
    energy_kcal: float | None
    fat_g: float | None
    sat_fat_g: float | None
    carbohydrate_g: float | None
    sugar_g: float | None
    sodium_mg: float | None
    cholesterol_mg: float | None
    protein_g: float | None
    fiber_g: float | None


class IngredientSegment(BaseSchema):
    """A part of the ingredient text, with the allergens that it names."""

    text: str
    allergens: list[Allergen]


class ProductSummary(BaseSchema):
    id: UUID
    name: str
    brand: str
    category: str | None
    category_group: CategoryGroup
    image_url: str | None
    serving_unit: ServingUnit
    health_score: int
    traffic_lights: list[TrafficLight]
    benefit_tags: list[Benefit]
    allergens: list[Allergen]
    trace_allergens: list[Allergen]
    has_allergen_data: bool
    data_sources: list[DataSource]


class ProductResponse(ProductSummary):
    source_id: str | None
    barcode: str | None
    serving_size_g: float | None
    per_100g: NutrientTable
    per_serving: NutrientTable | None
    ingredients: str
    ingredient_segments: list[IngredientSegment]
    additives: list[AdditiveResponse]
    diet_tags: list[Diet]
    benefit_notes: list[BenefitNote]
    benefit_text: list[str]
    average_rating: float | None
    review_count: int
    share_url: str
    status: ProductStatus
    label_date: date | None
    updated_at: datetime


class CategoryResponse(BaseSchema):
    name: str
    group: CategoryGroup
