from enum import StrEnum

from pydantic import Field

from shelflight.core.schemas import BaseSchema, RequestSchema
from shelflight.nutrition.comparison import NutrientDifference
from shelflight.nutrition.enums import Allergen, Diet
from shelflight.products.schemas import ProductSummary


class AlternativeFilters(RequestSchema):
    exclude: list[Allergen] = Field(default_factory=list)
    diet: list[Diet] = Field(default_factory=list)


class EmptyReason(StrEnum):
    ALREADY_HEALTHIEST = "already_healthiest"
    FILTERED_OUT = "filtered_out"
    INSUFFICIENT_DATA = "insufficient_data"


class Alternative(BaseSchema):
    product: ProductSummary
    nutrient_differences: list[NutrientDifference]


class AlternativesResponse(BaseSchema):
    """`emptyReason` and `excludedProductCount` are set only when `items` is empty."""

    items: list[Alternative]
    empty_reason: EmptyReason | None = None
    excluded_product_count: int = 0
