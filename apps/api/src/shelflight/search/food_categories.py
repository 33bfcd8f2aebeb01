"""The categories that hold the food that a query asks for."""

from dataclasses import dataclass

from shelflight.nutrition.categories.classification import classify_product
from shelflight.nutrition.categories.taxonomy import Category, CategoryGroup, list_categories
from shelflight.nutrition.enums import Allergen
from shelflight.nutrition.label import ProductLabel
from shelflight.search.schemas import SearchFilters
from shelflight.search.terms import extract_terms

_GROUPS_BY_TERMS = {extract_terms(group): group for group in CategoryGroup}
_CATEGORY_NAMES_BY_GROUP = {
    group: [category.name for category in list_categories() if category.group is group]
    for group in CategoryGroup
}


@dataclass(frozen=True)
class FoodCategories:
    names: list[str]
    # True for "pasta" in "Dry pasta". False for "pancakes" in "Pancakes and waffles", where only
    # its name shows that a product is the food.
    holds_only_food: bool


def find_food_categories(food_name: str, filters: SearchFilters) -> list[FoodCategories]:
    """Return the category that a product named `food_name` would get, and then its group."""
    terms = extract_terms(food_name)
    category = _classify_food(food_name, filters)
    if named_group := _GROUPS_BY_TERMS.get(terms) or _GROUPS_BY_TERMS.get(terms[-1:]):
        whole_group = FoodCategories(_CATEGORY_NAMES_BY_GROUP[named_group], holds_only_food=True)
        # "Milk" means "Dairy milk" before other milks, but no category stands for "drinks".
        if category and extract_terms(category.name)[-1:] == terms[-1:]:
            return [_describe_category(category), whole_group]
        if category is None or terms in _GROUPS_BY_TERMS:
            return [whole_group]
    if category is None:
        return []
    related_names = _CATEGORY_NAMES_BY_GROUP[category.group]
    return [_describe_category(category), FoodCategories(related_names, holds_only_food=False)]


def ends_with_compound_noun(food_name: str) -> bool:
    """Return whether the last two words name a food that neither names alone: "soy sauce"."""
    last_words = food_name.split()[-2:]
    category = _classify_words(last_words)
    return category is not None and all(_classify_words([word]) != category for word in last_words)


def _classify_food(food_name: str, filters: SearchFilters) -> Category | None:
    # With these words, "cheese" and "burgers" are classified as their plant-based substitutes.
    claims = [*filters.diet, "dairy free" if Allergen.DAIRY in filters.exclude else ""]
    return _classify_words([*claims, food_name])


def _classify_words(words: list[str]) -> Category | None:
    return classify_product(ProductLabel(name=" ".join(words)))


def _describe_category(category: Category) -> FoodCategories:
    return FoodCategories([category.name], holds_only_food=" and " not in category.name)
