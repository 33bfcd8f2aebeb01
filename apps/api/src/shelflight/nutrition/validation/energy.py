"""The energy that a label's macronutrients supply."""

import re

from shelflight.nutrition.label import NutrientValues, ProductLabel

KILOJOULES_PER_KCAL = 4.184
FAT_KCAL_PER_G = 9
_CARBOHYDRATE_KCAL_PER_G = 4
_PROTEIN_KCAL_PER_G = 4
_FIBER_KCAL_PER_G = 2

_ALCOHOL_PATTERN = re.compile(
    r"""
    (?<!non.)(?<!root.)(?<!ginger.)\b
    (alcohol(ic)? | ethanol | beer | ale | lager | stout | hard.(cider|seltzer) | wine | sherry
     | sake | vermouth | prosecco | champagne | liqueur | spirit | vodka | gin | rum | whiske?y
     | bourbon | brandy | tequila)s?\b
    """,
    re.IGNORECASE | re.VERBOSE,
)
# A spirit of 60% by volume.
_MAX_ALCOHOL_KCAL = 350
_MAX_ALCOHOLIC_DRINK_PROTEIN_G = 3.5


def estimate_energy(values: NutrientValues) -> float | None:
    """Return the kcal of fat, carbohydrate and protein, or None if one of them is unknown."""
    if values.fat_g is None or values.carbohydrate_g is None or values.protein_g is None:
        return None
    return _sum_energy(values.fat_g, values.carbohydrate_g, values.protein_g)


def resolve_energy(values: NutrientValues) -> float | None:
    """Return the stated kcal, or the estimate when none is stated."""
    return estimate_energy(values) if values.energy_kcal is None else values.energy_kcal


def estimate_minimum_energy(values: NutrientValues) -> float:
    """Count only sugar as carbohydrate, since polyols, allulose and fiber supply little energy."""
    return _sum_energy(values.fat_g or 0, values.sugar_g or 0, values.protein_g or 0)


def estimate_fiber_energy(values: NutrientValues) -> float:
    """Return the kcal of fiber, which European labels exclude from carbohydrate."""
    return (values.fiber_g or 0) * _FIBER_KCAL_PER_G


def is_explained_by_alcohol(excess_kcal: float, label: ProductLabel) -> bool:
    protein_g = label.per_100g.protein_g or 0
    if excess_kcal > _MAX_ALCOHOL_KCAL or protein_g > _MAX_ALCOHOLIC_DRINK_PROTEIN_G:
        return False
    text = ", ".join((label.name, label.ingredients, *label.source_categories))
    return _ALCOHOL_PATTERN.search(text) is not None


def _sum_energy(fat_g: float, carbohydrate_g: float, protein_g: float) -> float:
    return (
        fat_g * FAT_KCAL_PER_G
        + carbohydrate_g * _CARBOHYDRATE_KCAL_PER_G
        + protein_g * _PROTEIN_KCAL_PER_G
    )
