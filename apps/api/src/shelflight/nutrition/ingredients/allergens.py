"""Allergen detection in ingredient lists and product labels."""

from dataclasses import dataclass, replace

from shelflight.nutrition.enums import Allergen
from shelflight.nutrition.ingredients.list_structure import skip_words
from shelflight.nutrition.ingredients.parser import collect_claims, parse_text
from shelflight.nutrition.ingredients.product_names import find_named_groups, has_flavoring
from shelflight.nutrition.ingredients.readability import is_readable_list
from shelflight.nutrition.ingredients.term_matcher import TermMatcher
from shelflight.nutrition.ingredients.term_tables import (
    ALLERGEN_GROUPS,
    FOREIGN_ALLERGEN_GROUPS,
    PRODUCT_NAMES,
    SPELLING,
    AllergenGroup,
    Claim,
)
from shelflight.nutrition.ingredients.tokenizer import find_word_spans
from shelflight.nutrition.label import ProductLabel


@dataclass(frozen=True, slots=True)
class AllergenAnalysis:
    allergens: frozenset[Allergen]
    # Disjoint from `allergens`.
    trace_allergens: frozenset[Allergen]
    # If false, the product can contain allergens that are in neither set.
    is_readable: bool


@dataclass(frozen=True, slots=True)
class AllergenMention:
    """The allergens, contained or traces, that `ingredients[start:end]` names."""

    start: int
    end: int
    allergens: frozenset[Allergen]


def _add_split_stems(group: AllergenGroup) -> AllergenGroup:
    """Add the forms that a line break makes of the stems in `group`: "al- monds", "pea nuts"."""
    stems = [stem for stem in SPELLING.stems if (stem,) in group.terms]
    splits = {(stem[:index], stem[index:]) for stem in stems for index in range(1, len(stem))}
    return replace(group, terms=group.terms | splits)


_INGREDIENT_MATCHER = TermMatcher(
    [*map(_add_split_stems, ALLERGEN_GROUPS), *FOREIGN_ALLERGEN_GROUPS, *SPELLING.misspelled_terms]
)
_NAME_MATCHER = TermMatcher([*ALLERGEN_GROUPS, AllergenGroup(terms=PRODUCT_NAMES.ignored_terms)])


def detect_allergens(
    ingredients: str, product_claims: frozenset[Claim] = frozenset()
) -> AllergenAnalysis:
    """Analyze an ingredient list. A gluten-free claim in `product_claims` applies to its oats."""
    text = parse_text(ingredients)
    allergens: set[Allergen] = set()
    traces: set[Allergen] = set()
    for start, _, group in _INGREDIENT_MATCHER.find_matches(text, product_claims):
        (traces if start in text.precautionary_indices else allergens).update(group.allergens)
        traces.update(group.trace_allergens)
    return AllergenAnalysis(
        frozenset(allergens), frozenset(traces - allergens), is_readable_list(ingredients)
    )


def analyze_label_allergens(label: ProductLabel) -> AllergenAnalysis:
    """Combine the source's declarations, the ingredient list and the product's name.

    An allergen that only the name has is a trace. If neither a flavoring nor a different recipe
    can explain it, the list is incomplete, and therefore unreadable.
    """
    detected = detect_allergens(label.ingredients, collect_claims(label.name))
    allergens = detected.allergens | label.declared_allergens
    unconfirmed_groups = [
        group for group in find_named_allergen_groups(label) if group.allergens - allergens
    ]
    traces = detected.trace_allergens.union(
        label.declared_trace_allergens, *(group.allergens for group in unconfirmed_groups)
    )
    is_complete = all(_can_be_absent(group, label.ingredients) for group in unconfirmed_groups)
    return AllergenAnalysis(allergens, traces - allergens, detected.is_readable and is_complete)


def find_possible_allergens(ingredients: str) -> frozenset[Allergen]:
    """Return the allergens that only some recipes of an ingredient have, such as fish in kimchi."""
    text = parse_text(ingredients)
    return frozenset(
        allergen
        for start, _, group in _INGREDIENT_MATCHER.find_matches(text)
        if start not in text.precautionary_indices
        for allergen in group.trace_allergens
    )


def find_named_allergen_groups(label: ProductLabel) -> list[AllergenGroup]:
    return find_named_groups(label, _NAME_MATCHER)


def _can_be_absent(named_group: AllergenGroup, ingredients: str) -> bool:
    if named_group.is_composite:
        # A pesto can be made without nuts, but a pizza needs wheat or a substitute for it.
        return not named_group.bases
    return has_flavoring(ingredients)


def find_allergen_mentions(ingredients: str) -> list[AllergenMention]:
    """Return the phrases that `detect_allergens` reports, sorted and non-overlapping."""
    text = parse_text(ingredients)
    spans = find_word_spans(ingredients)
    mentions: list[AllergenMention] = []
    for start, end, group in _INGREDIENT_MATCHER.find_matches(text):
        allergens = group.allergens | group.trace_allergens
        if not allergens:
            continue
        phrase_end = skip_words(text.words, end, SPELLING.mention_suffixes)
        mention = AllergenMention(spans[start][0], spans[phrase_end - 1][1], allergens)
        if mentions and mention.start < mentions[-1].end:
            mention = _merge_mentions(mentions.pop(), mention)
        mentions.append(mention)
    return mentions


def _merge_mentions(first: AllergenMention, second: AllergenMention) -> AllergenMention:
    return AllergenMention(
        first.start, max(first.end, second.end), first.allergens | second.allergens
    )
