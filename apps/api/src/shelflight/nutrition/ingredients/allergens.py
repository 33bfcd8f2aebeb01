"""Allergen detection."""

from dataclasses import dataclass

from shelflight.nutrition.data_files import load_data_file
from shelflight.nutrition.enums import Allergen
from shelflight.nutrition.ingredients.phrase_matcher import PhraseMatcher
from shelflight.nutrition.ingredients.tokenizer import find_word_spans, tokenize_text
from shelflight.nutrition.ingredients.words import expand_pattern
from shelflight.nutrition.label import ProductLabel

_TERMS = load_data_file(__package__, "allergens.yaml", dict[Allergen, list[str]])
_MATCHER = PhraseMatcher(
    {
        phrase: allergen
        for allergen, patterns in _TERMS.items()
        for pattern in patterns
        for phrase in expand_pattern(pattern)
    }
)


@dataclass(frozen=True, slots=True)
class AllergenAnalysis:
    allergens: frozenset[Allergen]
    trace_allergens: frozenset[Allergen]
    is_readable: bool


@dataclass(frozen=True, slots=True)
class AllergenMention:
    start: int
    end: int
    allergens: frozenset[Allergen]


def detect_allergens(ingredients: str) -> AllergenAnalysis:
    words = tokenize_text(ingredients)
    allergens = frozenset(match.value for match in _MATCHER.find_matches(words))
    return AllergenAnalysis(allergens, frozenset(), bool(words))


def find_allergen_mentions(ingredients: str) -> list[AllergenMention]:
    spans = find_word_spans(ingredients)
    return [
        AllergenMention(spans[start][0], spans[end - 1][1], frozenset({allergen}))
        for start, end, allergen in _MATCHER.find_matches(tokenize_text(ingredients))
    ]


def analyze_label_allergens(label: ProductLabel) -> AllergenAnalysis:
    detected = detect_allergens(label.ingredients)
    allergens = detected.allergens | label.declared_allergens
    traces = label.declared_trace_allergens - allergens
    return AllergenAnalysis(allergens, traces, detected.is_readable)
