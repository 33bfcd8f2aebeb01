"""Replaces implausible nutrient values with None and rounds the rest."""

import math
from dataclasses import asdict, dataclass
from enum import StrEnum

from shelflight.nutrition.categories.taxonomy import Category
from shelflight.nutrition.label import NutrientValues, ProductLabel


class RejectionReason(StrEnum):
    IMPOSSIBLE_VALUE = "negative or physically impossible"


@dataclass(frozen=True, slots=True)
class Rejection:
    field_name: str
    reason: RejectionReason


@dataclass(frozen=True, slots=True)
class ValidatedNutrients:
    values: NutrientValues
    rejections: tuple[Rejection, ...]


def validate_nutrients(label: ProductLabel, category: Category | None) -> ValidatedNutrients:
    """Return the rounded `label.per_100g` without the values that fail validation."""
    amounts = {}
    rejections = []
    for field_name, amount in asdict(label.per_100g).items():
        if amount is None:
            continue
        is_grams = field_name.endswith("_g")
        if not math.isfinite(amount) or amount < 0 or (is_grams and amount > 100):
            rejections.append(Rejection(field_name, RejectionReason.IMPOSSIBLE_VALUE))
        else:
            amounts[field_name] = round(amount, 1 if is_grams else 0)
    return ValidatedNutrients(NutrientValues(**amounts), tuple(rejections))
