"""Selects the category of a product from its name, source categories and nutrients."""

from collections.abc import Iterable, Iterator
from itertools import islice
from typing import NamedTuple

from shelflight.nutrition.categories.nouns import CategoryRule, NameNouns, Noun, find_nouns
from shelflight.nutrition.categories.profiles import MAX_ENERGY_RATIO, find_scale_factor
from shelflight.nutrition.categories.sources import SourceHints, interpret_sources
from shelflight.nutrition.categories.taxonomy import (
    Category,
    CategoryGroup,
    get_category,
    load_taxonomy,
)
from shelflight.nutrition.categories.terms import SEPARATOR, collect_terms, split_words
from shelflight.nutrition.label import NutrientValues, ProductLabel
from shelflight.nutrition.validation.consistency import check_consistency

_ALL_GROUPS = frozenset(CategoryGroup)


class _Match(NamedTuple):
    category: Category
    scale_factor: float


class _Evidence(NamedTuple):
    terms: set[str]
    values: NutrientValues


def classify_product(label: ProductLabel) -> Category | None:
    """Return the category of `label`, or None when its name and sources identify none."""
    if label.assigned_category and (category := get_category(label.assigned_category)):
        return category
    sources = interpret_sources(label.source_categories)
    if sources.named_category:
        return sources.named_category
    words, nouns = _parse_name(label)
    terms = collect_terms(words)
    if terms & load_taxonomy().non_food_terms:
        return None
    terms.update(sources.keywords, sources.name_terms)
    evidence = _Evidence(terms, check_consistency(label).values)
    scaled_categories = []
    for match in _iterate_matches(nouns, sources, evidence):
        if match.scale_factor == 1:
            return match.category
        if match.scale_factor * MAX_ENERGY_RATIO >= 1 or _is_unambiguous(nouns, sources):
            scaled_categories.append(match.category)
    return scaled_categories[0] if scaled_categories else sources.fallback_category


def _parse_name(label: ProductLabel) -> tuple[list[str], NameNouns]:
    """Return the words that describe the food, and the candidate head nouns among them."""
    words = split_words(label.name)
    brand_words = split_words(label.brand)
    if words[: len(brand_words)] == brand_words:
        words = words[len(brand_words) :]
    words = _remove_repeated_flavor(words)
    nouns = find_nouns(words)
    if _exclude_flavors(nouns.main):
        return words, nouns
    # The brand can be the only description of the food, as in "Hilltop Cola, Cherry".
    brand_nouns = [noun for noun in find_nouns(brand_words).main if not (words and noun.is_flavor)]
    if nouns.main or nouns.subordinate:
        return words, NameNouns(nouns.main, nouns.subordinate + brand_nouns)
    return [*brand_words, SEPARATOR, *words], NameNouns(brand_nouns, [])


def _remove_repeated_flavor(words: list[str]) -> list[str]:
    for index, word in enumerate(words):
        if word == SEPARATOR and set(words[: index + 1]).issuperset(words[index:]):
            return words[:index]
    return words


def _is_unambiguous(nouns: NameNouns, sources: SourceHints) -> bool:
    """Return whether excess energy must be an error, unlike in "carrots with ranch dip"."""
    group_count = len({noun.senses[0].group for noun in nouns.main + nouns.subordinate})
    return group_count <= 1 and bool(sources.groups or _exclude_flavors(nouns.main))


def _iterate_matches(
    nouns: NameNouns, sources: SourceHints, evidence: _Evidence
) -> Iterator[_Match]:
    """Yield the match of each candidate head noun, most credible first."""
    groups = sources.groups or _ALL_GROUPS
    yield from _match_nouns(_exclude_flavors(nouns.main), groups, evidence)
    head_nouns = nouns.main[:1]
    if not sources.is_trusted:
        # Sources misfile products, so a head noun of another group counts if the nutrients fit.
        yield from _match_exactly(_exclude_flavors(head_nouns), evidence)
    # Only one flavor counts: "whole milk mozzarella" with a wrong serving size is not milk.
    flavors = (noun for noun in nouns.main or nouns.subordinate[:1] if noun.is_flavor)
    yield from islice(_match_nouns(flavors, groups, evidence), 1)
    yield from _match_nouns(_exclude_flavors(nouns.subordinate), groups, evidence)
    yield from _match_nouns(sources.nouns, _ALL_GROUPS, evidence)
    if sources.fallback_category is None:
        yield from _match_exactly(head_nouns or nouns.subordinate[:1], evidence)


def _exclude_flavors(nouns: list[Noun]) -> list[Noun]:
    return [noun for noun in nouns if not noun.is_flavor]


def _match_exactly(nouns: Iterable[Noun], evidence: _Evidence) -> Iterator[_Match]:
    return (
        match for match in _match_nouns(nouns, _ALL_GROUPS, evidence) if match.scale_factor == 1
    )


def _match_nouns(
    nouns: Iterable[Noun], groups: frozenset[CategoryGroup], evidence: _Evidence
) -> Iterator[_Match]:
    for noun in nouns:
        if match := _match_rules(_select_rules(noun, groups, evidence.terms), evidence.values):
            yield match


def _select_rules(
    noun: Noun, groups: frozenset[CategoryGroup], terms: set[str]
) -> Iterator[CategoryRule]:
    return (
        rule
        for sense in noun.senses
        for rule in sense.rules
        if not (rule.terms and rule.terms.isdisjoint(terms))
        and rule.excluded_terms.isdisjoint(terms)
        and (sense.group in groups or rule.category.group in groups or rule.is_final)
    )


def _match_rules(rules: Iterable[CategoryRule], values: NutrientValues) -> _Match | None:
    """Return the first of `rules` that `values` fit, or else the first that fits when scaled."""
    scaled_match = None
    for rule in rules:
        scale_factor = 1 if rule.is_final else find_scale_factor(rule.category, values)
        if scale_factor == 1:
            return _Match(rule.category, scale_factor)
        if scale_factor is not None and scaled_match is None:
            scaled_match = _Match(rule.category, scale_factor)
    return scaled_match
