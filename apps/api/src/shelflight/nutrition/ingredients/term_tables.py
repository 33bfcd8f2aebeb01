"""The schemas and the contents of the data files."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated

from pydantic import BeforeValidator, ConfigDict, with_config

from shelflight.nutrition.data_files import load_data_file
from shelflight.nutrition.enums import Allergen, Diet
from shelflight.nutrition.ingredients.words import Words, parse_patterns, parse_words

Phrases = Annotated[frozenset[Words], BeforeValidator(parse_patterns)]
WordSet = Annotated[frozenset[str], BeforeValidator(parse_words)]


class Claim(StrEnum):
    GLUTEN_FREE = "gluten_free"
    DAIRY_FREE = "dairy_free"
    EGG_FREE = "egg_free"
    NUT_FREE = "nut_free"
    SOY_FREE = "soy_free"
    VEGAN = "vegan"
    VEGETARIAN = "vegetarian"
    ORGANIC = "organic"


class MarkerKind(StrEnum):
    PRECAUTION = "precaution"
    DECLARATION = "declaration"
    INGREDIENT_LIST = "ingredient_list"
    LIST_NEGATION = "list_negation"
    PREFIX_NEGATION = "prefix_negation"
    SUFFIX_NEGATION = "suffix_negation"
    IGNORED = "ignored"


@with_config(ConfigDict(extra="forbid"))
@dataclass(frozen=True, kw_only=True)
class TermGroup:
    """Terms with one meaning, and the contexts that cancel that meaning."""

    terms: Phrases
    # A source word directly before the term cancels it: "coconut milk".
    substitutes: WordSet = frozenset()
    # A claim on the term's ingredient cancels it: "egg-free mayonnaise".
    cancelling_claims: frozenset[Claim] = frozenset()
    # A claim on an enclosing ingredient or on the whole product cancels it too.
    inherits_claims: bool = False
    # The term stands for a usual recipe, so a list of its sub-ingredients cancels it. That list
    # must name one of the group's bases, or else one of its substitutes, if it has any.
    is_composite: bool = False
    # What the food can be made of instead: "bread (water, rice flour)".
    bases: WordSet = frozenset()


@dataclass(frozen=True, kw_only=True)
class AllergenGroup(TermGroup):
    allergens: frozenset[Allergen] = frozenset()
    trace_allergens: frozenset[Allergen] = frozenset()


@dataclass(frozen=True, kw_only=True)
class DietGroup(TermGroup):
    conflicting_diets: frozenset[Diet] = frozenset()
    # Diets that the term rules out unless the product claims them.
    uncertain_diets: frozenset[Diet] = frozenset()


@dataclass(frozen=True, kw_only=True)
class Additive(TermGroup):
    code: str
    name: str
    concern: str
    conflicting_diets: frozenset[Diet] = frozenset()


@dataclass(frozen=True)
class StatementTable:
    markers: dict[MarkerKind, Phrases]
    claims: dict[Claim, Phrases]
    ignored_claims: Phrases
    allergen_list_words: WordSet
    negatable_terms: Phrases
    negation_modifiers: WordSet
    inverting_words: WordSet
    non_base_words: WordSet
    base_words: WordSet
    descriptive_words: WordSet
    minor_ingredient_words: WordSet
    continuation_words: WordSet


@dataclass(frozen=True)
class ProductNameTable:
    ignored_terms: Phrases
    imitation_words: WordSet
    form_words: WordSet
    flavored_foods: WordSet
    flavoring_words: WordSet


@dataclass(frozen=True)
class SpellingTable:
    stems: WordSet
    corrected_short_terms: WordSet
    misspellings: dict[str, WordSet]
    misspelled_terms: list[AllergenGroup]
    mention_suffixes: WordSet


@dataclass(frozen=True)
class Vocabulary:
    food_words: WordSet
    other_words: WordSet
    foreign_words: WordSet


ALLERGEN_GROUPS = [
    *load_data_file(__package__, "allergens.yaml", list[AllergenGroup]),
    *load_data_file(__package__, "composite_foods.yaml", list[AllergenGroup]),
    *load_data_file(__package__, "possible_allergens.yaml", list[AllergenGroup]),
]
FOREIGN_ALLERGEN_GROUPS = load_data_file(__package__, "foreign_allergens.yaml", list[AllergenGroup])
ADDITIVES = [
    *load_data_file(__package__, "additives.yaml", list[Additive]),
    *load_data_file(__package__, "sweeteners.yaml", list[Additive]),
]
DIET_GROUPS = load_data_file(__package__, "diets.yaml", list[DietGroup])
STATEMENTS = load_data_file(__package__, "statements.yaml", StatementTable)
PRODUCT_NAMES = load_data_file(__package__, "product_names.yaml", ProductNameTable)
SPELLING = load_data_file(__package__, "spelling.yaml", SpellingTable)
VOCABULARY = load_data_file(__package__, "vocabulary.yaml", Vocabulary)
