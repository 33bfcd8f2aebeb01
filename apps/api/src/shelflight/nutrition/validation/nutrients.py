"""Replaces implausible nutrient values with None and rounds the rest."""

import math
import re
from dataclasses import replace

from shelflight.nutrition.categories.taxonomy import Category
from shelflight.nutrition.label import NutrientValues, ProductLabel
from shelflight.nutrition.validation.consistency import check_consistency
from shelflight.nutrition.validation.plausibility import (
    check_energy_range,
    check_floors,
    check_sugar_share,
    check_zeros,
)
from shelflight.nutrition.validation.rejections import (
    FIELD_NAMES,
    Rejection,
    RejectionReason,
    ValidatedNutrients,
    get_amounts,
)

__all__ = ["Rejection", "RejectionReason", "ValidatedNutrients", "validate_nutrients"]

# Grams have one decimal. Milligrams and kcal are whole numbers.
_ROUNDING_SCALES = tuple(10 if name.endswith("_g") else 1 for name in FIELD_NAMES)

# Each group has the name of a field. The first alternative consumes other nutrients.
_NUTRIENT_NAME_PATTERN = re.compile(
    r"""
    \b(?:
        (?:trans|from|\w*unsaturated)\W*fat | fat\W*cal\w* | added\W*sugar | sugar\W*alcohol
        | (?P<sat_fat_g>sat(?:urated)?\W*fat) | (?P<fat_g>fat) | (?P<sodium_mg>sodium)
        | (?P<cholesterol_mg>cholest(?:erol)?) | (?P<carbohydrate_g>carb(?:ohydrate)?)
        | (?P<fiber_g>fiber|fibre) | (?P<sugar_g>sugar) | (?P<protein_g>protein)
    )s?\b
    """,
    re.IGNORECASE | re.VERBOSE,
)


def validate_nutrients(label: ProductLabel, category: Category | None) -> ValidatedNutrients:
    """Return the rounded `label.per_100g` without the values that fail validation."""
    if label.insignificant_nutrients:
        label = replace(label, per_100g=_fill_insignificant_values(label))
    nutrients = check_consistency(label)
    if category:
        nutrients = check_energy_range(nutrients, label, category)
        nutrients = check_floors(nutrients, label, category)
        nutrients = check_sugar_share(nutrients, category)
    nutrients = check_zeros(nutrients, label)
    return ValidatedNutrients(_round_values(nutrients.values), nutrients.rejections)


def _fill_insignificant_values(label: ProductLabel) -> NutrientValues:
    """Set to zero each unknown value that "Not a significant source of ..." names."""
    matches = _NUTRIENT_NAME_PATTERN.finditer(label.insignificant_nutrients)
    field_names = {match.lastgroup for match in matches if match.lastgroup}
    zeros = {name: 0.0 for name in field_names if getattr(label.per_100g, name) is None}
    return replace(label.per_100g, **zeros)


def _round_values(values: NutrientValues) -> NutrientValues:
    """Round halves up, as labels do: `round` would turn 120.5 mg of sodium into a green 120."""
    return NutrientValues(
        *[
            None if amount is None else math.floor(amount * scale + 0.5) / scale
            for amount, scale in zip(get_amounts(values), _ROUNDING_SCALES, strict=True)
        ]
    )
