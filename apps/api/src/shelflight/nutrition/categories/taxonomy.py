"""The category taxonomy, loaded from data/categories.yaml."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cache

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


@dataclass(frozen=True, slots=True)
class Category:
    """A set of foods that replace one another in a basket."""

    name: str
    group: CategoryGroup
    energy_kcal: tuple[float, float] | None = None
    nouns: tuple[str, ...] = ()


@cache
def _index_categories() -> dict[str, Category]:
    categories = load_data_file(__package__, "categories.yaml", list[Category])
    return {category.name: category for category in categories}


def list_categories() -> list[Category]:
    return list(_index_categories().values())


def get_category(name: str) -> Category | None:
    return _index_categories().get(name)
