from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from shelflight.core.barcodes import normalize_barcode
from shelflight.core.schemas import BaseSchema, RequestSchema
from shelflight.nutrition.categories.taxonomy import get_category
from shelflight.nutrition.enums import Allergen, Benefit, ServingUnit
from shelflight.nutrition.traffic_lights import TrafficLight
from shelflight.products.schemas import ProductResponse

NutrientAmount = Annotated[float, Field(ge=0, le=100_000)]


class NutrientInput(RequestSchema):
    """A whole nutrition table. An omitted value is unknown."""

    energy_kcal: NutrientAmount | None = None
    fat_g: NutrientAmount | None = None
    sat_fat_g: NutrientAmount | None = None
    carbohydrate_g: NutrientAmount | None = None
    sugar_g: NutrientAmount | None = None
    sodium_mg: NutrientAmount | None = None
    cholesterol_mg: NutrientAmount | None = None
    protein_g: NutrientAmount | None = None
    fiber_g: NutrientAmount | None = None


class ProductUpdate(RequestSchema):
    """An omitted field is unchanged. Send at most one of `per100g` and `perServing`.

    Null clears `barcode`, `servingSizeG` and `imagePhotoKey`, and leaves other fields unchanged.
    """

    name: str | None = Field(default=None, min_length=1, max_length=500)
    brand: str | None = Field(default=None, max_length=200)
    category: str | None = None
    barcode: str | None = Field(default=None, max_length=32)
    ingredients: str | None = Field(default=None, max_length=10_000)
    serving_size_g: float | None = Field(default=None, ge=0.1, le=10_000)
    serving_unit: ServingUnit | None = None
    per_100g: NutrientInput | None = None
    per_serving: NutrientInput | None = None
    declared_allergens: list[Allergen] | None = None
    declared_trace_allergens: list[Allergen] | None = None
    has_electrolyte_tag: bool | None = None
    image_photo_key: UUID | None = None

    @field_validator("category")
    @classmethod
    def check_category(cls, category: str | None) -> str | None:
        if category is not None and get_category(category) is None:
            raise ValueError("Choose a category from the list")
        return category

    @field_validator("barcode")
    @classmethod
    def parse_barcode(cls, text: str | None) -> str | None:
        if not text:
            return None
        barcode = normalize_barcode(text)
        if barcode is None:
            raise ValueError("A barcode has only digits, up to 14")
        return barcode


class EditableProduct(ProductResponse):
    declared_allergens: list[Allergen]
    declared_trace_allergens: list[Allergen]
    image_photo_key: UUID | None
    photo_keys: list[UUID] = Field(description="The photos of the product's request, if any.")


class RejectedValue(BaseSchema):
    field: str = Field(description="A key of `per100g`.")
    message: str


class ProductPreview(BaseSchema):
    """What an update would derive. An update with rejected values cannot be saved."""

    health_score: int
    traffic_lights: list[TrafficLight]
    benefit_tags: list[Benefit]
    allergens: list[Allergen]
    trace_allergens: list[Allergen]
    has_allergen_data: bool
    rejected_values: list[RejectedValue]
