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
# Characters that text recognition confuses, each mapped to one representative.
_CONFUSABLE_CHARACTERS = str.maketrans("1l0345q", "iioeasg")


def _collect_words(groups: Iterable[TermGroup]) -> frozenset[str]:
    return frozenset(word for group in groups for word in chain(group.substitutes, *group.terms))


def _fold_confusables(word: str) -> str:
    """Return a key that `word` shares with its scanning errors: "milk", "m1lk" and "rnilk"."""
    return word.replace("rn", "m").replace("vv", "w").translate(_CONFUSABLE_CHARACTERS)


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
_COMMON_TERMS_BY_FOLDED_FORM = {
    _fold_confusables(form): form
    for word in SPELLING.stems | SPELLING.corrected_short_terms | STATEMENTS.allergen_list_words
    for form in (word, f"{word}s")
    if word in _TERM_WORDS and len(word) >= _MIN_PART_LENGTH
}
_STEMS = sorted(SPELLING.stems)


def restore_letters(token: str) -> str:
    """Replace digits that were scanned for the letters of a term. The length does not change."""
    term = _COMMON_TERMS_BY_FOLDED_FORM.get(_fold_confusables(token.lower()), token)
    return term if len(term) == len(token) else token


def correct_word(word: str) -> Words:
    """Return the words that the normalized `word` stands for. Known words are unchanged."""
    if word in ENGLISH_WORDS or word in FOREIGN_WORDS:
        return (word,)
    if word in _CORRECTIONS:
        return (_CORRECTIONS[word],)
    if term := _COMMON_TERMS_BY_FOLDED_FORM.get(_fold_confusables(word)):
        return (normalize_word(term),)
    if _MIN_CORRECTION_LENGTH <= len(word) <= _MAX_CORRECTION_LENGTH:
        if term := _find_similar_term(word):
            return (term,)
        if parts := _split_compound(word, _MAX_PART_COUNT):
            return parts
    return _extract_stems(word)


def _extract_stems(word: str) -> Words:
    """Return the unknown `word` and the stems inside it.

    `word` is repeated after each stem, so that a stem and its neighbor cannot form a look-alike.
    """
    words = [word]
    for stem in _STEMS:
        if stem in word:
            words += [stem, word]
    return tuple(words)


def _find_similar_term(word: str) -> str | None:
    """Return the term word within one edit of `word`, if any. Allergen words take precedence."""
    forms = _TERM_WORDS_BY_FORM.keys() & list_single_edits(word)
    terms = [_TERM_WORDS_BY_FORM[form] for form in forms]
    return min(
        # An edit of the first letter usually gives an unrelated word: "custard" and "mustard".
        (term for term in terms if term[0] == word[0] or term in SPELLING.stems),
        key=lambda term: (term not in SPELLING.stems, term not in _ALLERGEN_WORDS, term),
        default=None,
    )


def list_single_edits(word: str) -> list[str]:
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
