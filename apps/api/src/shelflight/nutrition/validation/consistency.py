"""Checks of a label's nutrient values against physical limits and against one another."""

import math
from functools import lru_cache

from shelflight.nutrition.enums import ServingUnit
from shelflight.nutrition.label import ProductLabel
from shelflight.nutrition.validation.energy import (
    FAT_KCAL_PER_G,
    KILOJOULES_PER_KCAL,
    estimate_energy,
    estimate_fiber_energy,
    estimate_minimum_energy,
    is_explained_by_alcohol,
)
from shelflight.nutrition.validation.rejections import (
    FIELD_NAMES,
    RejectionReason,
    ValidatedNutrients,
    get_amounts,
)

# Pure fat has 900 kcal, salt 39,300 mg of sodium and brain 3,000 mg of cholesterol. The margins
# allow for rounding per serving.
_MAX_AMOUNTS = dict.fromkeys(FIELD_NAMES, 100) | {
    "energy_kcal": 950,
    "sodium_mg": 42_000,
    "cholesterol_mg": 3_200,
}
# 100 ml of syrup or honey weighs up to 145 g.
_MAX_DENSITIES = {ServingUnit.GRAM: 1.0, ServingUnit.MILLILITER: 1.45}
_TOTAL_WEIGHT_MARGIN_G = 10

# A label rounds to 1 g and 10 kcal per serving.
_GRAM_ROUNDING_ERROR = 0.5
_KCAL_ROUNDING_ERROR = 5 + _GRAM_ROUNDING_ERROR * FAT_KCAL_PER_G
_ENERGY_MARGIN_KCAL = 15
_ENERGY_MARGIN_RATIO = 0.2


# Classification and then validation check the same label.
@lru_cache(maxsize=1)
def check_consistency(label: ProductLabel) -> ValidatedNutrients:
    """Apply the checks that need neither the category nor the ingredients of `label`."""
    nutrients = ValidatedNutrients(label.per_100g)
    for check in (_check_limits, _check_total_weight, _check_components, _check_energy):
        nutrients = check(nutrients, label)
    return nutrients


def _count_servings(label: ProductLabel) -> float:
    """Return the servings in 100 g, which is the factor by which rounding errors grow."""
    return max(1, 100 / label.serving_size) if label.serving_size else 1


def _check_limits(nutrients: ValidatedNutrients, label: ProductLabel) -> ValidatedNutrients:
    density = _MAX_DENSITIES[label.serving_unit]
    # NaN fails the comparison too.
    field_names = [
        name
        for name, amount in zip(FIELD_NAMES, get_amounts(nutrients.values), strict=True)
        if amount is not None and not 0 <= amount <= _MAX_AMOUNTS[name] * density
    ]
    if not field_names:
        return nutrients
    return nutrients.reject_fields(field_names, RejectionReason.IMPOSSIBLE_VALUE)


def _check_total_weight(nutrients: ValidatedNutrients, label: ProductLabel) -> ValidatedNutrients:
    # One impossible macronutrient is a typing error, unless the energy is impossible too.
    is_energy_impossible = nutrients.values.energy_kcal != label.per_100g.energy_kcal
    values = label.per_100g if is_energy_impossible else nutrients.values
    total_g = (values.fat_g or 0) + (values.carbohydrate_g or 0) + (values.protein_g or 0)
    margin_g = _TOTAL_WEIGHT_MARGIN_G + 3 * _GRAM_ROUNDING_ERROR * _count_servings(label)
    if total_g > 100 * _MAX_DENSITIES[label.serving_unit] + margin_g:
        return nutrients.reject_fields(FIELD_NAMES, RejectionReason.EXCESS_TOTAL_WEIGHT)
    return nutrients


def _check_components(nutrients: ValidatedNutrients, label: ProductLabel) -> ValidatedNutrients:
    """Reject a component above its total. The total goes too, unless the energy confirms it."""
    values = nutrients.values
    for total_name, component_name, reason in (
        ("fat_g", "sat_fat_g", RejectionReason.SATURATED_FAT_ABOVE_FAT),
        ("carbohydrate_g", "sugar_g", RejectionReason.SUGAR_ABOVE_CARBOHYDRATE),
    ):
        total_g, component_g = getattr(values, total_name), getattr(values, component_name)
        if total_g is None or component_g is None:
            continue
        if component_g > total_g + _GRAM_ROUNDING_ERROR * _count_servings(label):
            is_confirmed = _is_near(values.energy_kcal, estimate_energy(values))
            field_names = [component_name] if is_confirmed else [total_name, component_name]
            nutrients = nutrients.reject_fields(field_names, reason)
    return nutrients


def _check_energy(nutrients: ValidatedNutrients, label: ProductLabel) -> ValidatedNutrients:
    values = nutrients.values
    stated_kcal = values.energy_kcal
    if stated_kcal is None:
        return nutrients
    rounding_kcal = _KCAL_ROUNDING_ERROR * _count_servings(label)
    margin_kcal = _ENERGY_MARGIN_KCAL + _ENERGY_MARGIN_RATIO * stated_kcal + rounding_kcal
    if stated_kcal + margin_kcal < estimate_minimum_energy(values):
        return nutrients.reject_fields(["energy_kcal"], RejectionReason.ENERGY_BELOW_MACRONUTRIENTS)
    estimated_kcal = estimate_energy(values)
    if estimated_kcal is None:
        return nutrients
    excess_kcal = stated_kcal - estimated_kcal - estimate_fiber_energy(values)
    if excess_kcal <= margin_kcal or is_explained_by_alcohol(excess_kcal, label):
        return nutrients
    field_names = _select_suspect_fields(stated_kcal, estimated_kcal)
    return nutrients.reject_fields(field_names, RejectionReason.ENERGY_ABOVE_MACRONUTRIENTS)


def _select_suspect_fields(stated_kcal: float, estimated_kcal: float) -> tuple[str, ...]:
    if _is_near(stated_kcal / KILOJOULES_PER_KCAL, estimated_kcal, tolerance=0.03):
        return ("energy_kcal",)
    if stated_kcal > 2 * estimated_kcal:
        # The other values may all be per serving.
        return FIELD_NAMES
    return ("energy_kcal", "fat_g", "sat_fat_g", "carbohydrate_g")


def _is_near(first: float | None, second: float | None, tolerance: float = 0.1) -> bool:
    return (
        first is not None and second is not None and math.isclose(first, second, rel_tol=tolerance)
    )
