"""The input of the nutrition rules: a product label as a source or a curator states it."""

from dataclasses import dataclass

from shelflight.nutrition.enums import Allergen, Diet, ServingUnit


@dataclass(frozen=True, slots=True)
class NutrientValues:
    """Nutrient amounts for one quantity of food. None means unknown."""

    energy_kcal: float | None = None
    fat_g: float | None = None
    sat_fat_g: float | None = None
    carbohydrate_g: float | None = None
    sugar_g: float | None = None
    sodium_mg: float | None = None
    cholesterol_mg: float | None = None
    protein_g: float | None = None
    fiber_g: float | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class ProductLabel:
    name: str
    brand: str = ""
    ingredients: str = ""
    per_100g: NutrientValues = NutrientValues()
    serving_size: float | None = None
    serving_unit: ServingUnit = ServingUnit.GRAM
    # The text of a "Not a significant source of ..." statement.
    insignificant_nutrients: str = ""
    # USDA category names and Open Food Facts category tags, most specific first.
    source_categories: tuple[str, ...] = ()
    # A category name chosen by a curator. It replaces classification.
    assigned_category: str | None = None
    declared_allergens: frozenset[Allergen] = frozenset()
    declared_trace_allergens: frozenset[Allergen] = frozenset()
    diet_claims: frozenset[Diet] = frozenset()
    has_electrolyte_tag: bool = False
