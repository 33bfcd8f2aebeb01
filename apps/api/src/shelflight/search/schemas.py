import re
from typing import Annotated

from pydantic import Field, field_validator

from shelflight.core.pagination import PageNumber
from shelflight.core.schemas import Page, RequestSchema
from shelflight.nutrition.enums import Allergen, Benefit, Diet
from shelflight.products.schemas import ProductSummary

MAX_QUERY_LENGTH = 200
MAX_INGREDIENT_COUNT = 20

QueryText = Annotated[str, Field(max_length=MAX_QUERY_LENGTH)]
NutrientLimit = Annotated[float, Field(ge=0)]


class SearchFilters(RequestSchema):
    """Conditions that every result meets. Nutrient limits are per 100 g or 100 ml."""

    exclude: list[Allergen] = Field(default_factory=list)
    diet: list[Diet] = Field(default_factory=list)
    tags: list[Benefit] = Field(default_factory=list)
    protein_min: NutrientLimit | None = None
    sugar_max: NutrientLimit | None = None
    sodium_max: NutrientLimit | None = None
    include: list[QueryText] = Field(default_factory=list)
    omit: list[QueryText] = Field(default_factory=list)


class SearchParameters(SearchFilters):
    q: QueryText = ""
    page: PageNumber = 1

    @field_validator("include", "omit")
    @classmethod
    def split_ingredient_lists(cls, values: list[str]) -> list[str]:
        parts = re.split(r"[,;]", ",".join(values))
        ingredients = [part.strip() for part in parts if part.strip()]
        if len(ingredients) > MAX_INGREDIENT_COUNT:
            raise ValueError(f"List at most {MAX_INGREDIENT_COUNT} ingredients")
        return ingredients


class SearchPage(Page[ProductSummary]):
    applied_filters: SearchFilters = Field(
        description="The filter parameters combined with the filters parsed from `q`."
    )
    corrected_query: str | None = Field(
        description="The text that was searched for instead of `q`, if its spelling was corrected."
    )
    keywords: str = Field(description="The text that was searched for, without filter phrases.")
