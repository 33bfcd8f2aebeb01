"""Decides whether a text is a complete ingredient list in English."""

from shelflight.nutrition.ingredients.list_structure import (
    find_item_range,
    find_open_brackets,
    get_word,
)
from shelflight.nutrition.ingredients.parser import ParsedText, parse_text
from shelflight.nutrition.ingredients.spelling import ENGLISH_WORDS, FOOD_WORDS, FOREIGN_WORDS
from shelflight.nutrition.ingredients.term_tables import STATEMENTS
from shelflight.nutrition.ingredients.words import COLON, COMMA, PERIOD, Words

_MAX_UNKNOWN_SHARE = 0.25
_MAX_FOREIGN_SHARE = 0.1
# Shorter words are units, initials and function words of any language.
_MIN_WORD_LENGTH = 3
# In words and delimiters: a single food with its brine or preservatives.
_MAX_SHORT_LIST_LENGTH = 20
_KNOWN_WORDS = ENGLISH_WORDS | FOREIGN_WORDS


def is_readable_list(ingredients: str) -> bool:
    text = parse_text(ingredients)
    return (
        _has_food_word(text)
        and _is_english(text.words)
        and not _has_unknown_main_ingredient(text.words)
        and not _has_illegible_precaution(text)
        and text.words[0] not in STATEMENTS.minor_ingredient_words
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


def _has_illegible_precaution(text: ParsedText) -> bool:
    """Reject an unknown word where a precaution names an allergen: "may contain nuts and ame"."""
    words = text.words
    return any(
        words[index].isalpha()
        and words[index] not in _KNOWN_WORDS
        and words[index - 1] in STATEMENTS.continuation_words
        and (words[index - 1] == "contain" or index - 1 in text.allergen_list_indices)
        for index in text.precautionary_indices
    )


def _is_full_word(word: str) -> bool:
    return len(word) >= _MIN_WORD_LENGTH and word.isalpha()


def _is_truncated(words: Words) -> bool:
    if words[-1] == PERIOD:
        return False
    # A final comma alone is no sign of a cut: many sources have it in place of the final period.
    last_word = words[-2] if words[-1] in (COMMA, COLON) else words[-1]
    # A colon after a complete list belongs to a heading such as "Allergy advice:".
    has_open_colon = words[-1] == COLON and PERIOD not in words
    has_open_bracket = bool(find_open_brackets(words, len(words)))
    return last_word in STATEMENTS.continuation_words or has_open_colon or has_open_bracket
