"""Derivation of diet tags."""

from shelflight.nutrition.enums import Allergen, Diet
from shelflight.nutrition.ingredients.additives import get_additive
from shelflight.nutrition.ingredients.allergens import (
    AllergenAnalysis,
    find_named_allergen_groups,
    find_possible_allergens,
)
from shelflight.nutrition.ingredients.parser import collect_claims, parse_text
from shelflight.nutrition.ingredients.product_names import find_named_groups
from shelflight.nutrition.ingredients.term_matcher import TermMatcher
from shelflight.nutrition.ingredients.term_tables import (
    DIET_GROUPS,
    PRODUCT_NAMES,
    Claim,
    DietGroup,
)
from shelflight.nutrition.label import ProductLabel

_INGREDIENT_MATCHER = TermMatcher(DIET_GROUPS)
_NAME_MATCHER = TermMatcher([*DIET_GROUPS, DietGroup(terms=PRODUCT_NAMES.ignored_terms)])

_INGREDIENT_BASED_DIETS = (Diet.NATURAL, Diet.VEGETARIAN, Diet.VEGAN)
_DIETS_BY_CLAIM = {
    Claim.ORGANIC: Diet.ORGANIC,
    Claim.VEGETARIAN: Diet.VEGETARIAN,
    Claim.VEGAN: Diet.VEGAN,
}
_CONFLICTS_BY_ALLERGEN = {
    Allergen.DAIRY: Diet.VEGAN,
    Allergen.EGG: Diet.VEGAN,
    Allergen.FISH: Diet.VEGETARIAN,
    Allergen.SHELLFISH: Diet.VEGETARIAN,
}


def derive_diet_tags(
    label: ProductLabel, analysis: AllergenAnalysis, additive_codes: list[str]
) -> list[Diet]:
    """Return the diets that the product fits, in the order of `Diet`."""
    claimed_diets = _collect_claimed_diets(label)
    tags = [Diet.ORGANIC] if Diet.ORGANIC in claimed_diets else []
    if not analysis.is_readable:
        return tags
    conflicts = _collect_allergen_conflicts(analysis.allergens)
    for code in additive_codes:
        conflicts |= get_additive(code).conflicting_diets
    for _, _, group in _INGREDIENT_MATCHER.find_matches(parse_text(label.ingredients)):
        conflicts |= group.conflicting_diets | (group.uncertain_diets - claimed_diets)
    if Diet.VEGETARIAN not in conflicts:
        conflicts |= _collect_uncertain_diets(label, analysis) - claimed_diets
    if Diet.VEGETARIAN in conflicts:
        conflicts.add(Diet.VEGAN)
    return tags + [diet for diet in _INGREDIENT_BASED_DIETS if diet not in conflicts]


def _collect_claimed_diets(label: ProductLabel) -> frozenset[Diet]:
    claims = collect_claims(label.name, label.brand)
    diets = label.diet_claims | {diet for claim, diet in _DIETS_BY_CLAIM.items() if claim in claims}
    return diets | {Diet.VEGETARIAN} if Diet.VEGAN in diets else diets


def _collect_allergen_conflicts(allergens: frozenset[Allergen]) -> set[Diet]:
    return {diet for allergen, diet in _CONFLICTS_BY_ALLERGEN.items() if allergen in allergens}


def _collect_uncertain_diets(label: ProductLabel, analysis: AllergenAnalysis) -> set[Diet]:
    """Return the diets put in doubt by a food that is in the name or in only some recipes."""
    diets = {
        diet
        for group in find_named_groups(label, _NAME_MATCHER)
        for diet in group.conflicting_diets
    }
    # Both kinds of food give traces, so a product without traces needs no second search.
    if analysis.trace_allergens:
        diets |= _collect_allergen_conflicts(find_possible_allergens(label.ingredients))
        for group in find_named_allergen_groups(label):
            diets |= _collect_allergen_conflicts(group.allergens)
    return diets
