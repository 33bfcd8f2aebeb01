"""Checks of a label's nutrient values against its category and its ingredients."""

import re
from dataclasses import dataclass
from functools import cache

from shelflight.nutrition.categories.profiles import MAX_ENERGY_RATIO
from shelflight.nutrition.categories.taxonomy import Category
from shelflight.nutrition.categories.terms import Terms, collect_terms, split_words
from shelflight.nutrition.data_files import load_data_file
from shelflight.nutrition.label import ProductLabel
from shelflight.nutrition.validation.energy import resolve_energy
from shelflight.nutrition.validation.rejections import (
    FIELD_NAMES,
    RejectionReason,
    ValidatedNutrients,
)

_LEADING_TEXT_LENGTH = 200
_SUGAR_MARGIN_G = 0.3
_INNERMOST_BRACKETS_PATTERN = re.compile(r"[(\[][^()\[\]]*(?:[)\]]|$)")
# "Contains 2% or less of" and "less than 2% of" end the leading ingredients.
_MINOR_INGREDIENTS_PATTERN = re.compile(r"\bless\b.*", re.IGNORECASE | re.DOTALL)


@dataclass(frozen=True, slots=True)
class _ZeroEvidence:
    negligible_amount: float
    leading_count: int
    rich_ingredients: Terms
    look_alikes: Terms = frozenset()
    name_terms: Terms = frozenset()


@dataclass(frozen=True, slots=True)
class _FloorEvidence:
    claims: Terms
    substitutes: Terms = frozenset()
    required_ingredients: Terms = frozenset()


@dataclass(frozen=True, slots=True)
class _Evidence:
    zeros: dict[str, _ZeroEvidence]
    floors: dict[str, _FloorEvidence]


@cache
def _load_evidence() -> _Evidence:
    return load_data_file(__package__, "nutrient_evidence.yaml", _Evidence)


def check_energy_range(
    nutrients: ValidatedNutrients, label: ProductLabel, category: Category
) -> ValidatedNutrients:
    """Reject a whole label that is stated per serving, as prepared, or for a wrong serving size."""
    energy_kcal = resolve_energy(nutrients.values)
    if category.energy is None or energy_kcal is None:
        return nutrients
    is_in_range = (
        category.energy.minimum <= energy_kcal <= category.energy.maximum * MAX_ENERGY_RATIO
    )
    if is_in_range and (
        energy_kcal >= category.energy_floor or _is_low_amount_explained("energy_kcal", label)
    ):
        return nutrients
    return nutrients.reject_fields(FIELD_NAMES, RejectionReason.ENERGY_OUTSIDE_CATEGORY_RANGE)


def check_floors(
    nutrients: ValidatedNutrients, label: ProductLabel, category: Category
) -> ValidatedNutrients:
    for field_name, amount, floor in (
        ("sugar_g", nutrients.values.sugar_g, category.sugar_floor),
        ("sodium_mg", nutrients.values.sodium_mg, category.sodium_floor),
    ):
        if (
            amount is not None
            and amount < floor
            and not _is_low_amount_explained(field_name, label)
        ):
            nutrients = nutrients.reject_fields([field_name], RejectionReason.BELOW_CATEGORY_FLOOR)
    return nutrients


def check_sugar_share(nutrients: ValidatedNutrients, category: Category) -> ValidatedNutrients:
    """Reject sugar that is too low for a food that is sweet by nature, such as fruit."""
    values = nutrients.values
    if values.sugar_g is None or values.carbohydrate_g is None:
        return nutrients
    min_sugar_g = category.sugar_share * (values.carbohydrate_g - (values.fiber_g or 0))
    if values.sugar_g + _SUGAR_MARGIN_G < min_sugar_g:
        return nutrients.reject_fields(["sugar_g"], RejectionReason.BELOW_CATEGORY_FLOOR)
    return nutrients


def check_zeros(nutrients: ValidatedNutrients, label: ProductLabel) -> ValidatedNutrients:
    evidence_by_field = {
        field_name: evidence
        for field_name, evidence in _load_evidence().zeros.items()
        if (amount := getattr(nutrients.values, field_name)) is not None
        and amount < evidence.negligible_amount
    }
    if not evidence_by_field:
        return nutrients
    leading_count = max(evidence.leading_count for evidence in evidence_by_field.values())
    endings = _collect_ingredient_endings(label.ingredients, leading_count)
    name_terms = collect_terms(split_words(label.name))
    field_names = [
        field_name
        for field_name, evidence in evidence_by_field.items()
        if _contradicts_zero(evidence, name_terms, endings)
    ]
    return nutrients.reject_fields(field_names, RejectionReason.CONTRADICTED_BY_INGREDIENTS)


def _contradicts_zero(
    evidence: _ZeroEvidence, name_terms: set[str], ingredient_endings: list[set[str]]
) -> bool:
    if name_terms & evidence.name_terms and not name_terms & evidence.look_alikes:
        return True
    return any(
        terms & evidence.rich_ingredients and not terms & evidence.look_alikes
        for terms in ingredient_endings[: evidence.leading_count]
    )


def _is_low_amount_explained(field_name: str, label: ProductLabel) -> bool:
    evidence = _load_evidence().floors[field_name]
    if evidence.claims & collect_terms(split_words(f"{label.brand}, {label.name}")):
        return True
    ingredient_terms = collect_terms(split_words(label.ingredients))
    if evidence.substitutes & ingredient_terms:
        return True
    if not evidence.required_ingredients or not ingredient_terms:
        return False
    name_terms = collect_terms(split_words(label.name))
    return evidence.required_ingredients.isdisjoint(ingredient_terms | name_terms)


def _collect_ingredient_endings(ingredients: str, count: int) -> list[set[str]]:
    """Return the last word and the last two words of each of the first `count` ingredients."""
    text = ingredients[:_LEADING_TEXT_LENGTH]
    while "(" in text or "[" in text:
        text = _INNERMOST_BRACKETS_PATTERN.sub("", text)
    names = _MINOR_INGREDIENTS_PATTERN.sub("", text).split(",")[:count]
    return [{" ".join(words[-1:]), " ".join(words[-2:])} for words in map(split_words, names)]
