"""Correction of misspelled filter phrases. It does not depend on the catalog's contents."""

from collections.abc import Mapping

from rapidfuzz.distance import OSA

from shelflight.search.parsing.lexicon import LOOK_ALIKES, PHRASE_WORDS
from shelflight.search.parsing.parser import parse_query
from shelflight.search.schemas import SearchFilters
from shelflight.search.terms import TOKEN_PATTERN, normalize_token, stem_word

MIN_CORRECTABLE_LENGTH = 3
MIN_LENGTH_FOR_TWO_EDITS = 7

_KNOWN_STEMS = frozenset(map(stem_word, PHRASE_WORDS)).union(*LOOK_ALIKES)


def correct_filter_spelling(text: str) -> str:
    """Return `text` with those corrections that complete a filter phrase: "glutten free"."""
    words = map(normalize_token, TOKEN_PATTERN.findall(text))
    corrections = {word: match for word in words if (match := _find_phrase_word(word))}
    if not corrections:
        return text
    expected_filters = _parse_named_filters(replace_words(text, corrections))
    for word in list(corrections):
        remaining = {key: value for key, value in corrections.items() if key != word}
        if _parse_named_filters(replace_words(text, remaining)) == expected_filters:
            corrections = remaining
    return replace_words(text, corrections)


def replace_words(text: str, replacements: Mapping[str, str]) -> str:
    """Replace the words of `text` whose normalized form is a key of `replacements`."""
    return TOKEN_PATTERN.sub(
        lambda token: replacements.get(normalize_token(token[1]), token[0]), text
    )


def get_max_edit_count(word: str) -> int:
    if len(word) < MIN_CORRECTABLE_LENGTH or not word.isalpha():
        return 0
    return 1 if len(word) < MIN_LENGTH_FOR_TWO_EDITS else 2


def _find_phrase_word(word: str) -> str | None:
    """Return the word of the lexicon that `word`, or its singular, is a misspelling of."""
    if stem_word(word) in _KNOWN_STEMS:
        return None
    matches = [
        (edit_count, candidate)
        for candidate in PHRASE_WORDS
        if candidate[:1] == word[:1]
        for form in (word, word.removesuffix("s"))
        if (edit_count := OSA.distance(form, candidate)) <= get_max_edit_count(word)
    ]
    return min(matches)[1] if matches else None


def _parse_named_filters(text: str) -> SearchFilters:
    """Return the filters of `text` without `omit`, which any word can become."""
    return parse_query(text).filters.model_copy(update={"omit": []})
