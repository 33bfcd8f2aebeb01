"""Decides whether a text is a complete ingredient list in English."""

from shelflight.nutrition.ingredients.list_structure import (
    find_item_range,
    find_open_brackets,
    get_word,
)
from shelflight.nutrition.ingredients.parser import ParsedText, parse_text
from shelflight.nutrition.ingredients.spelling import ENGLISH_WORDS, FOOD_WORDS, FOREIGN_WORDS
from shelflight.nutrition.ingredients.words import COLON, COMMA, PERIOD, Words

_MAX_UNKNOWN_SHARE = 0.25
_MAX_FOREIGN_SHARE = 0.1
# Shorter words are units, initials and function words of any language.
_MIN_WORD_LENGTH = 3
# In words and delimiters: a single food with its brine or preservatives.
_MAX_SHORT_LIST_LENGTH = 20
_CONTINUATION_WORDS = frozenset({"and", "or", "of", "with", "contain", "than", "following"})


def is_readable_list(ingredients: str) -> bool:
    text = parse_text(ingredients)
    return (
        _has_food_word(text)
        and _is_english(text.words)
        and not _has_unknown_main_ingredient(text.words)
        and not _is_truncated(text.words)
        and not ingredients.rstrip().endswith(("...", "…"))
    )


def _has_food_word(text: ParsedText) -> bool:
    """Reject placeholders ("See package") and statements without a list ("May contain nuts")."""
    return any(
        word in FOOD_WORDS
        and _is_full_word(word)
        and index not in text.negated_indices
        and index not in text.precautionary_indices
        for index, word in enumerate(text.words)
    )


def _is_english(words: Words) -> bool:
    distinct_words = set(words)
    unknown_words = set(filter(_is_full_word, distinct_words - ENGLISH_WORDS))
    foreign_count = len(unknown_words & FOREIGN_WORDS)
    # One rare word does not make a short list unreadable: "Dried epazote".
    if len(unknown_words) <= 1 and not foreign_count:
        return True
    word_count = sum(map(_is_full_word, distinct_words))
    return (
        len(unknown_words) - 1 <= _MAX_UNKNOWN_SHARE * word_count
        and foreign_count <= _MAX_FOREIGN_SHARE * word_count
    )


def _has_unknown_main_ingredient(words: Words) -> bool:
    """Reject a short list that starts with an unknown food, such as a rare fish: "Tautog, salt"."""
    if len(words) > _MAX_SHORT_LIST_LENGTH:
        return False
    end = find_item_range(words, 0).stop
    full_words = set(filter(_is_full_word, words[:end]))
    return (
        get_word(words, end) == COMMA
        and full_words.isdisjoint(FOOD_WORDS)
        and not full_words <= ENGLISH_WORDS
    )


def _is_full_word(word: str) -> bool:
    return len(word) >= _MIN_WORD_LENGTH and word.isalpha()


def _is_truncated(words: Words) -> bool:
    if words[-1] == PERIOD:
        return False
    return (
        words[-1] in _CONTINUATION_WORDS
        # A colon after a complete list belongs to a heading such as "Allergy advice:".
        or (words[-1] == COLON and (PERIOD not in words or words[-2] in _CONTINUATION_WORDS))
        or bool(find_open_brackets(words, len(words)))
    )
