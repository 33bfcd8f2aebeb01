"""The scope of negations: "free from milk and egg", "no nitrites added", "gluten-free".

A scope that is too wide hides an allergen, so each rule ends it at the first doubt.
"""

from shelflight.nutrition.ingredients.list_structure import find_item_range, get_word, skip_words
from shelflight.nutrition.ingredients.phrase_matcher import PhraseMatcher
from shelflight.nutrition.ingredients.term_tables import (
    ADDITIVES,
    ALLERGEN_GROUPS,
    DIET_GROUPS,
    STATEMENTS,
    MarkerKind,
)
from shelflight.nutrition.ingredients.words import CLOSING_BRACKET, COMMA, PERIOD, Words

_DISJUNCTIONS = frozenset({"or", "nor", "/"})
_CONJUNCTIONS = _DISJUNCTIONS | {"and"}
_TERM_MATCHER = PhraseMatcher(
    [
        (STATEMENTS.negatable_terms, None),
        *((group.terms, None) for group in (*ALLERGEN_GROUPS, *ADDITIVES, *DIET_GROUPS)),
    ]
)


def find_negated_range(words: Words, start: int, end: int, kind: MarkerKind) -> range:
    """Return the indices that the negation marker `words[start:end]` negates."""
    if is_inverted(words, start, end):
        return range(0)
    if kind is MarkerKind.SUFFIX_NEGATION:
        return range(_find_suffix_scope_start(words, start), start)
    return range(end, _find_prefix_scope_end(words, start, end, kind))


def is_inverted(words: Words, start: int, end: int) -> bool:
    """Tell whether the item of `words[start:end]` denies that phrase: "not gluten free"."""
    item = find_item_range(words, start)
    context = words[item.start : start] + words[end : item.stop]
    return not STATEMENTS.inverting_words.isdisjoint(context)


def _find_suffix_scope_start(words: Words, marker_index: int) -> int:
    """Cover one word, or a whole sentence after the list, such as "Wheat, egg and dairy free."."""
    start = marker_index
    while get_word(words, start - 1) in STATEMENTS.allergen_list_words:
        start -= 1
    is_sentence = start > 0 and words[start - 1] == get_word(words, marker_index + 1) == PERIOD
    if is_sentence and not _CONJUNCTIONS.isdisjoint(words[start:marker_index]):
        return start
    return marker_index - 1


def _find_prefix_scope_end(words: Words, start: int, end: int, kind: MarkerKind) -> int:
    """Cover the terms listed after the marker.

    A comma can also start the next ingredient. The scope crosses one only outside an ingredient
    list, and only if a conjunction or, after a list negation, the end of the clause follows.
    """
    is_list_negation = kind is MarkerKind.LIST_NEGATION
    conjunctions = _CONJUNCTIONS if is_list_negation else _DISJUNCTIONS
    is_in_list = get_word(words, find_item_range(words, start).start - 1) == COMMA
    connectors = conjunctions if is_in_list else conjunctions | {COMMA}
    scope_end = term_end = _find_term_end(words, end) or end
    while term_end > end and (next_start := skip_words(words, term_end, connectors)) > term_end:
        next_end = _find_term_end(words, next_start)
        if next_end is None:
            break
        if not conjunctions.isdisjoint(words[term_end:next_start]):
            scope_end, connectors = next_end, conjunctions
        elif is_list_negation and get_word(words, next_end) in (PERIOD, CLOSING_BRACKET):
            scope_end = next_end
        term_end = next_end
    return scope_end


def _find_term_end(words: Words, start: int) -> int | None:
    """Return the end index of the term at `start`, after modifiers such as "added"."""
    term_start = skip_words(words, start, STATEMENTS.negation_modifiers)
    term_end = _TERM_MATCHER.find_phrase_end(words, term_start)
    return term_end if term_end > term_start else None
