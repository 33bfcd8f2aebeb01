"""Derivation of diet tags."""

from shelflight.nutrition.enums import Diet
from shelflight.nutrition.ingredients.allergens import AllergenAnalysis
from shelflight.nutrition.label import ProductLabel


def derive_diet_tags(
    label: ProductLabel, analysis: AllergenAnalysis, additive_codes: list[str]
) -> list[Diet]:
    tags = set(label.diet_claims)
    if analysis.is_readable and not additive_codes:
        tags.add(Diet.NATURAL)
    return [diet for diet in Diet if diet in tags]
