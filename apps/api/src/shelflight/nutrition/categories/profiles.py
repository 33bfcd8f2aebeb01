"""Comparison of a label's nutrient amounts with the ranges of a category."""

import math

from shelflight.nutrition.categories.taxonomy import Category
from shelflight.nutrition.label import NutrientValues
from shelflight.nutrition.validation.energy import resolve_energy

# Up to this multiple of a category's energy maximum is a rich recipe, not a wrong serving size.
MAX_ENERGY_RATIO = 1.3


def find_scale_factor(category: Category, values: NutrientValues) -> float | None:
    """Return the factor nearest to 1 that brings all known `values` into the ranges of `category`.

    A factor other than 1 suggests the right food with a wrong serving size. None means that the
    proportions are those of another food.
    """
    lowest_factor, highest_factor = 0.0, math.inf
    for amount_range, amount in (
        (category.energy, resolve_energy(values)),
        (category.fat, values.fat_g),
        (category.carbs, values.carbohydrate_g),
        (category.protein, values.protein_g),
        (category.sugar, values.sugar_g),
        (category.sodium, values.sodium_mg),
    ):
        if amount_range is None or amount is None:
            continue
        minimum, maximum = amount_range
        if amount > 0:
            lowest_factor = max(lowest_factor, minimum / amount)
            highest_factor = min(highest_factor, maximum / amount)
        elif minimum > 0:
            lowest_factor = math.inf
    if lowest_factor > highest_factor:
        return None
    return min(max(lowest_factor, 1), highest_factor)
