"""The categories and the rules that select them, loaded from data/categories.yaml."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from typing import Annotated, Any, NamedTuple

from pydantic import BeforeValidator, ConfigDict, with_config

from shelflight.nutrition.categories.terms import Terms
from shelflight.nutrition.data_files import load_data_file


class CategoryGroup(StrEnum):
    """A searchable set of categories that share a placeholder illustration."""

    DRINKS = "Drinks"
    COFFEE_AND_TEA = "Coffee and tea"
    MILK = "Milk"
    DAIRY = "Dairy"
    CHEESE = "Cheese"
    EGGS = "Eggs"
    CEREAL = "Cereal"
    BARS = "Bars"
    BREAD = "Bread"
    CAKES_AND_PASTRIES = "Cakes and pastries"
    COOKIES = "Cookies"
    CRACKERS = "Crackers"
    SNACKS = "Snacks"
    NUTS_AND_SEEDS = "Nuts and seeds"
    CANDY = "Candy"
    CHOCOLATE = "Chocolate"
    FROZEN_DESSERTS = "Frozen desserts"
    DESSERTS = "Desserts"
    FRUIT = "Fruit"
    VEGETABLES = "Vegetables"
    BEANS = "Beans"
    PASTA = "Pasta"
    RICE_AND_GRAINS = "Rice and grains"
    SOUP = "Soup"
    MEALS = "Meals"
    PIZZA = "Pizza"
    SANDWICHES = "Sandwiches"
    SALADS = "Salads"
    MEAT = "Meat"
    POULTRY = "Poultry"
    SEAFOOD = "Seafood"
    PLANT_PROTEIN = "Plant protein"
    SAUCES = "Sauces"
    CONDIMENTS = "Condiments"
    DIPS = "Dips"
    PICKLES_AND_OLIVES = "Pickles and olives"
    SPREADS = "Spreads"
    OILS_AND_FATS = "Oils and fats"
    SWEETENERS = "Sweeteners"
    BAKING = "Baking"
    SEASONINGS = "Seasonings"
    BABY_FOOD = "Baby food"
    OTHER = "Other"


class AmountRange(NamedTuple):
    minimum: float
    maximum: float


@dataclass(frozen=True, slots=True)
class Category:
    """A set of foods that replace one another in a basket. The data file explains each field."""

    name: str
    group: CategoryGroup
    energy: AmountRange | None = None
    fat: AmountRange | None = None
    carbs: AmountRange | None = None
    protein: AmountRange | None = None
    sugar: AmountRange | None = None
    sodium: AmountRange | None = None
    energy_floor: float = 0
    sugar_floor: float = 0
    sodium_floor: float = 0
    sugar_share: float = 0


@dataclass(frozen=True, slots=True)
class Rule:
    category: str
    nouns: Terms = frozenset()
    flavors: Terms = frozenset()
    keywords: Terms = frozenset()
    unless: Terms = frozenset()
    final: bool = False


@dataclass(frozen=True, slots=True)
class Family:
    rules: tuple[Rule, ...]
    nouns: Terms = frozenset()
    flavors: Terms = frozenset()
    unless: Terms = frozenset()
    never_subordinate: bool = False


@dataclass(frozen=True, slots=True)
class SourceEntry:
    names: str
    groups: frozenset[CategoryGroup] = frozenset()
    noun: Terms = frozenset()
    keywords: Terms = frozenset()
    trusted: bool = False


def _flatten_groups(groups: dict[str, dict[str, dict[str, Any]]]) -> dict[str, dict[str, Any]]:
    return {
        name: {"name": name, "group": group, **fields}
        for group, fields_by_name in groups.items()
        for name, fields in fields_by_name.items()
    }


@with_config(ConfigDict(extra="forbid"))
@dataclass(frozen=True, slots=True)
class Taxonomy:
    categories: Annotated[dict[str, Category], BeforeValidator(_flatten_groups)]
    non_food_terms: Terms
    families: tuple[Family, ...]
    sources: tuple[SourceEntry, ...]


@cache
def load_taxonomy() -> Taxonomy:
    return load_data_file(__package__, "categories.yaml", Taxonomy)


def list_categories() -> list[Category]:
    return list(load_taxonomy().categories.values())


def get_category(name: str) -> Category | None:
    return load_taxonomy().categories.get(name)
