"""Enumerations shared by the rules, the database and the API."""

from enum import StrEnum


class Allergen(StrEnum):
    GLUTEN = "gluten"
    DAIRY = "dairy"
    PEANUTS = "peanuts"
    TREE_NUTS = "tree_nuts"
    SOY = "soy"
    EGG = "egg"
    FISH = "fish"
    SHELLFISH = "shellfish"
    SESAME = "sesame"


class Diet(StrEnum):
    ORGANIC = "organic"
    NATURAL = "natural"
    VEGETARIAN = "vegetarian"
    VEGAN = "vegan"


class Benefit(StrEnum):
    HEART_HEALTHY = "heart_healthy"
    DIGESTIVE_HEALTHY = "digestive_healthy"
    HIGH_PROTEIN = "high_protein"
    ELECTROLYTE = "electrolyte"


class Nutrient(StrEnum):
    """A nutrient that has a traffic light."""

    FAT = "fat"
    SUGAR = "sugar"
    SODIUM = "sodium"
    CHOLESTEROL = "cholesterol"


class TrafficLightLevel(StrEnum):
    GREEN = "green"
    AMBER = "amber"
    RED = "red"
    UNKNOWN = "unknown"


class ServingUnit(StrEnum):
    """The unit of the serving size, and of the 100-unit basis of the nutrient values."""

    GRAM = "g"
    MILLILITER = "ml"


class DataSource(StrEnum):
    USDA = "usda"
    OPEN_FOOD_FACTS = "open_food_facts"
