from dataclasses import dataclass

from shelflight.nutrition.enums import Nutrient
from shelflight.nutrition.label import NutrientValues
from shelflight.nutrition.traffic_lights import THRESHOLDS, get_nutrient_amounts


@dataclass(frozen=True)
class NutrientDifference:
    """A change per 100 g. A negative `difference` is an improvement.

    The percentage has the same sign, and is null when the original value is 0.
    """

    nutrient: Nutrient
    difference: float
    percent_change: int | None


def compare_nutrients(
    original: NutrientValues, alternative: NutrientValues
) -> list[NutrientDifference]:
    """List the known differences: improvements first, each group with its largest first."""
    original_amounts = get_nutrient_amounts(original)
    differences = []
    for nutrient, amount in get_nutrient_amounts(alternative).items():
        original_amount = original_amounts[nutrient]
        if amount is None or original_amount is None or amount == original_amount:
            continue
        differences.append(
            NutrientDifference(
                nutrient=nutrient,
                difference=round(amount - original_amount, 1),
                percent_change=_compute_percent_change(original_amount, amount),
            )
        )
    return sorted(differences, key=_get_sort_key)


def _compute_percent_change(original_amount: float, amount: float) -> int | None:
    if original_amount == 0:
        return None
    percent_change = round((amount - original_amount) / original_amount * 100)
    # -100 claims that the nutrient is absent, so rounding must not produce it.
    return max(percent_change, -99) if amount > 0 else percent_change


def _get_sort_key(change: NutrientDifference) -> tuple[bool, float]:
    # Dividing by the red threshold makes grams of sugar comparable with milligrams of sodium.
    relative_size = abs(change.difference) / THRESHOLDS[change.nutrient].amber_max
    return change.difference > 0, -relative_size
