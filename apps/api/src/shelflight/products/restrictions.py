"""Allergen exclusions and diet toggles, as search and alternatives apply them.

A product's `conflict_mask` has one bit set for each restriction that removes it, so a query tests
all restrictions with one AND on a column that fits in an index.
"""

from collections.abc import Collection, Iterable

from sqlalchemy import ColumnElement, SQLColumnExpression, true

from shelflight.nutrition.enums import Allergen, Diet
from shelflight.nutrition.ingredients.allergens import AllergenAnalysis

# These values are stored: give a new restriction an unused bit, and never renumber.
RESTRICTION_BITS: dict[Allergen | Diet, int] = {
    Allergen.GLUTEN: 1 << 0,
    Allergen.DAIRY: 1 << 1,
    Allergen.PEANUTS: 1 << 2,
    Allergen.TREE_NUTS: 1 << 3,
    Allergen.SOY: 1 << 4,
    Allergen.EGG: 1 << 5,
    Allergen.FISH: 1 << 6,
    Allergen.SHELLFISH: 1 << 7,
    Allergen.SESAME: 1 << 8,
    Diet.ORGANIC: 1 << 9,
    Diet.NATURAL: 1 << 10,
    Diet.VEGETARIAN: 1 << 11,
    Diet.VEGAN: 1 << 12,
}


def compute_conflict_mask(analysis: AllergenAnalysis, diet_tags: Collection[Diet]) -> int:
    """Return the mask of a product. An unreadable list conflicts with every exclusion."""
    possible_allergens = (
        analysis.allergens | analysis.trace_allergens if analysis.is_readable else set(Allergen)
    )
    unmet_diets = [diet for diet in Diet if diet not in diet_tags]
    return _build_mask([*possible_allergens, *unmet_diets])


def build_restriction_condition(
    conflict_mask: SQLColumnExpression[int], exclusions: Iterable[Allergen], diets: Iterable[Diet]
) -> ColumnElement[bool]:
    """Return the condition that a row has none of `exclusions` and suits all of `diets`."""
    mask = _build_mask([*exclusions, *diets])
    return conflict_mask.bitwise_and(mask) == 0 if mask else true()


def _build_mask(restrictions: Iterable[Allergen | Diet]) -> int:
    return sum(RESTRICTION_BITS[restriction] for restriction in set(restrictions))
