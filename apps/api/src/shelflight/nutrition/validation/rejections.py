"""The result of validation, and the reasons for which a nutrient value is stored as unknown."""

from collections.abc import Sequence
from dataclasses import dataclass, fields, replace
from enum import StrEnum
from operator import attrgetter

from shelflight.nutrition.label import NutrientValues

FIELD_NAMES = tuple(field.name for field in fields(NutrientValues))
get_amounts = attrgetter(*FIELD_NAMES)


class RejectionReason(StrEnum):
    IMPOSSIBLE_VALUE = "negative or physically impossible"
    EXCESS_TOTAL_WEIGHT = "nutrients weigh more than the food"
    SATURATED_FAT_ABOVE_FAT = "saturated fat above fat"
    SUGAR_ABOVE_CARBOHYDRATE = "sugar above carbohydrate"
    ENERGY_ABOVE_MACRONUTRIENTS = "energy far above the macronutrients"
    ENERGY_BELOW_MACRONUTRIENTS = "energy far below the macronutrients"
    ENERGY_OUTSIDE_CATEGORY_RANGE = "energy outside the category's range"
    BELOW_CATEGORY_FLOOR = "implausibly low for the category"
    CONTRADICTED_BY_INGREDIENTS = "zero contradicted by the ingredients"


@dataclass(frozen=True, slots=True)
class Rejection:
    field_name: str
    reason: RejectionReason


@dataclass(frozen=True, slots=True)
class ValidatedNutrients:
    values: NutrientValues
    rejections: tuple[Rejection, ...] = ()

    def reject_fields(
        self, field_names: Sequence[str], reason: RejectionReason
    ) -> "ValidatedNutrients":
        """Return a copy without the values of `field_names`. An unknown value is no rejection."""
        known_names = [name for name in field_names if getattr(self.values, name) is not None]
        return ValidatedNutrients(
            replace(self.values, **dict.fromkeys(known_names)),
            (*self.rejections, *(Rejection(name, reason) for name in known_names)),
        )
