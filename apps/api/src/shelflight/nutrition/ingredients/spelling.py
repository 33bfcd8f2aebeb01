"""The known English words, and the correction of misspelled and run-together words."""

from collections.abc import Iterable
from itertools import chain
from string import ascii_lowercase

from shelflight.nutrition.ingredients.term_tables import (
    ADDITIVES,
    ALLERGEN_GROUPS,
    DIET_GROUPS,
    FOREIGN_ALLERGEN_GROUPS,
    PRODUCT_NAMES,
    SPELLING,
    STATEMENTS,
    VOCABULARY,
    TermGroup,
)
from shelflight.nutrition.ingredients.words import Words, normalize_word

# A shorter term is one edit away from too many other words, unless the spelling table lists it.
_MIN_CORRECTED_TERM_LENGTH = 8
_MIN_CORRECTION_LENGTH = 5
_MAX_CORRECTION_LENGTH = 40
_MIN_PART_LENGTH = 3
_MAX_PART_COUNT = 3


def _collect_words(groups: Iterable[TermGroup]) -> frozenset[str]:
    return frozenset(word for group in groups for word in chain(group.substitutes, *group.terms))


_ALLERGEN_WORDS = _collect_words(ALLERGEN_GROUPS)
_ADDITIVE_AND_DIET_WORDS = _collect_words([*ADDITIVES, *DIET_GROUPS])
_TERM_WORDS = _ALLERGEN_WORDS | _ADDITIVE_AND_DIET_WORDS

FOOD_WORDS = (VOCABULARY.food_words | _TERM_WORDS) - VOCABULARY.other_words
ENGLISH_WORDS = FOOD_WORDS.union(
    VOCABULARY.other_words,
    *chain(*STATEMENTS.markers.values(), *STATEMENTS.claims.values(), PRODUCT_NAMES.ignored_terms),
)
FOREIGN_WORDS = (VOCABULARY.foreign_words | _collect_words(FOREIGN_ALLERGEN_GROUPS)) - ENGLISH_WORDS

_CORRECTIONS = {
    variant: word for word, variants in SPELLING.misspellings.items() for variant in variants
}
_TERM_WORDS_BY_FORM = {
    form: word
    for word in sorted(_TERM_WORDS)
    if len(word) >= _MIN_CORRECTED_TERM_LENGTH or word in SPELLING.corrected_short_terms
    for form in (word, f"{word}s")
}
_STEMS = sorted(SPELLING.stems)


def correct_word(word: str) -> Words:
    """Return the words that the normalized `word` stands for. Known words are unchanged."""
    if word in ENGLISH_WORDS or word in FOREIGN_WORDS:
        return (word,)
    if word in _CORRECTIONS:
        return (_CORRECTIONS[word],)
    if _MIN_CORRECTION_LENGTH <= len(word) <= _MAX_CORRECTION_LENGTH:
        correction = _find_similar_term(word) or _split_compound(word, _MAX_PART_COUNT)
        if correction:
            return correction
    # The unknown word stays between its stems, so that they cannot qualify one another.
    return (word, *chain.from_iterable((stem, word) for stem in _STEMS if stem in word))


def _find_similar_term(word: str) -> Words:
    """Return the term word within one edit of `word`, if any. Allergen words take precedence."""
    forms = _TERM_WORDS_BY_FORM.keys() & _list_edits(word)
    candidates = sorted(
        (_TERM_WORDS_BY_FORM[form] for form in forms),
        key=lambda term: (term not in SPELLING.stems, term not in _ALLERGEN_WORDS, term),
    )
    # An edit of the first letter usually gives an unrelated word: "custard" and "mustard".
    return tuple(term for term in candidates if term[0] == word[0] or term in SPELLING.stems)[:1]


def _list_edits(word: str) -> list[str]:
    """List the results of one deletion, transposition, substitution or insertion in `word`."""
    edits = []
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits += [head + tail[1:], head + tail[1:2] + tail[:1] + tail[2:]]
        edits += [head + letter + rest for rest in (tail[1:], tail) for letter in ascii_lowercase]
    return edits


def _split_compound(word: str, max_part_count: int) -> Words:
    """Split `word` into known words, longest first part first. Return () if that is impossible."""
    if word in ENGLISH_WORDS:
        return (word,)
    if max_part_count > 1:
        for index in range(len(word) - _MIN_PART_LENGTH, _MIN_PART_LENGTH - 1, -1):
            head = normalize_word(word[:index])
            if head in ENGLISH_WORDS and (
                tail := _split_compound(word[index:], max_part_count - 1)
            ):
                return (head, *tail)
    return ()
