"""Converts both nutrition schemas to the units of NutrientValues."""

import re

from shelflight.catalog_import.numbers import parse_optional_number
from shelflight.catalog_import.open_food_facts.schema import DumpProduct
from shelflight.nutrition.enums import ServingUnit
from shelflight.nutrition.label import NutrientValues
from shelflight.nutrition.validation.energy import KILOJOULES_PER_KCAL

MILLIGRAMS_PER_GRAM = 1000
SODIUM_MILLIGRAMS_PER_SALT_GRAM = 400

_MASS = re.compile(r"\d ?(?:k?g|grm)\b", re.IGNORECASE)
_VOLUME = re.compile(r"\d ?(?:[cdm]?l|mlt|fl\.? ?oz)\b", re.IGNORECASE)


def read_nutrients(product: DumpProduct) -> NutrientValues:
    amounts = _read_declared_amounts(product)

    def convert_amount(name: str, factor: float) -> float | None:
        return amounts[name] * factor if name in amounts else None

    kilojoule_name = "energy-kj" if "energy-kj" in amounts else "energy"
    # Sodium and salt are entered separately. Where they disagree, the higher cannot mislead.
    sodium_amounts = (
        convert_amount("sodium", MILLIGRAMS_PER_GRAM),
        convert_amount("salt", SODIUM_MILLIGRAMS_PER_SALT_GRAM),
    )
    return NutrientValues(
        energy_kcal=amounts.get(
            "energy-kcal", convert_amount(kilojoule_name, 1 / KILOJOULES_PER_KCAL)
        ),
        fat_g=amounts.get("fat"),
        sat_fat_g=amounts.get("saturated-fat"),
        carbohydrate_g=amounts.get("carbohydrates-total", amounts.get("carbohydrates")),
        sugar_g=amounts.get("sugars"),
        sodium_mg=max((amount for amount in sodium_amounts if amount is not None), default=None),
        cholesterol_mg=convert_amount("cholesterol", MILLIGRAMS_PER_GRAM),
        protein_g=amounts.get("proteins"),
        fiber_g=amounts.get("fiber"),
    )


def read_serving_unit(product: DumpProduct) -> ServingUnit:
    """Return the unit of the 100-unit basis. Old records say "100g" for drinks too."""
    aggregated_set = product.nutrition.aggregated_set
    if aggregated_set and aggregated_set.per == "100ml":
        return ServingUnit.MILLILITER
    for quantity in (f"1 {product.serving_quantity_unit}", product.serving_size, product.quantity):
        if _MASS.search(quantity):
            return ServingUnit.GRAM
        if _VOLUME.search(quantity):
            return ServingUnit.MILLILITER
    return ServingUnit.GRAM


def _read_declared_amounts(product: DumpProduct) -> dict[str, float]:
    """Return the label's amounts per 100 g or ml as sold, in grams, kJ or kcal."""
    aggregated_set = product.nutrition.aggregated_set
    if aggregated_set is None:
        return {
            key.removesuffix("_100g"): amount
            for key, value in product.nutriments.items()
            if key.endswith("_100g") and (amount := parse_optional_number(value)) is not None
        }
    if aggregated_set.preparation != "as_sold" or aggregated_set.per not in ("100g", "100ml"):
        return {}
    return {
        name: nutrient.value
        for name, nutrient in aggregated_set.nutrients.items()
        if nutrient.value is not None and nutrient.source != "estimate"
    }
