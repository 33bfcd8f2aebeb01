"""Maps allergen, trace and label tags to allergens and diets."""

from collections.abc import Iterable

from shelflight.nutrition.enums import Allergen, Diet
from shelflight.nutrition.ingredients.allergens import detect_allergens

_ALLERGENS_BY_TAG = {
    "en:gluten": Allergen.GLUTEN,
    "en:milk": Allergen.DAIRY,
    "en:peanuts": Allergen.PEANUTS,
    "en:nuts": Allergen.TREE_NUTS,
    "en:soybeans": Allergen.SOY,
    "en:eggs": Allergen.EGG,
    "en:fish": Allergen.FISH,
    "en:crustaceans": Allergen.SHELLFISH,
    "en:molluscs": Allergen.SHELLFISH,
    "en:sesame-seeds": Allergen.SESAME,
}
# A record also carries the ancestors of its tags: "en:usda-organic" comes with "en:organic".
_DIETS_BY_TAG = {
    "en:organic": Diet.ORGANIC,
    "en:vegetarian": Diet.VEGETARIAN,
    "en:vegan": Diet.VEGAN,
}


def map_allergen_tags(tags: Iterable[str]) -> frozenset[Allergen]:
    return frozenset(allergen for tag in tags for allergen in _map_allergen_tag(tag))


def map_label_tags(tags: Iterable[str]) -> frozenset[Diet]:
    return frozenset(_DIETS_BY_TAG[tag] for tag in tags if tag in _DIETS_BY_TAG)


def _map_allergen_tag(tag: str) -> frozenset[Allergen]:
    """Look up a taxonomy tag, and read any other tag as free text."""
    if tag in _ALLERGENS_BY_TAG:
        return frozenset({_ALLERGENS_BY_TAG[tag]})
    analysis = detect_allergens(tag.split(":", 1)[-1].replace("-", " "))
    return analysis.allergens | analysis.trace_allergens
