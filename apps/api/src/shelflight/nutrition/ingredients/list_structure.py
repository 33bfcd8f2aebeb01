"""Navigation in a tokenized list. An item is the words between two delimiters."""

from itertools import groupby

from shelflight.nutrition.ingredients.words import (
    CLOSING_BRACKET,
    COLON,
    COMMA,
    DELIMITERS,
    OPENING_BRACKET,
    PERIOD,
    SEMICOLON,
    Words,
)


def get_word(words: Words, index: int) -> str:
    """Return `words[index]`, or a period if `index` is outside the text."""
    return words[index] if 0 <= index < len(words) else PERIOD


def find_item_range(words: Words, index: int, delimiters: frozenset[str] = DELIMITERS) -> range:
    """Return the indices of the item that contains the word at `index`."""
    start = end = index
    while start > 0 and words[start - 1] not in delimiters:
        start -= 1
    while end < len(words) and words[end] not in delimiters:
        end += 1
    return range(start, end)


def split_list(words: Words) -> list[Words]:
    """Return the runs of words between commas and semicolons."""
    runs = groupby(words, lambda word: word in (COMMA, SEMICOLON))
    return [tuple(run) for is_separator, run in runs if not is_separator]


def skip_words(words: Words, start: int, skipped_words: frozenset[str]) -> int:
    """Return the first index from `start` whose word is not in `skipped_words`."""
    while start < len(words) and words[start] in skipped_words:
        start += 1
    return start


def find_clause_end(words: Words, start: int) -> int:
    """Return the index at which the sentence, or the bracket that encloses `start`, ends."""
    depth = 0
    for index in range(start, len(words)):
        word = words[index]
        depth += (word == OPENING_BRACKET) - (word == CLOSING_BRACKET)
        if depth < 0 or word == PERIOD:
            return index
    return len(words)


def find_open_brackets(words: Words, end: int) -> list[int]:
    """Return the indices of the brackets that are still open at `end`, outermost first."""
    indices = []
    for index, word in enumerate(words[:end]):
        if word == OPENING_BRACKET:
            indices.append(index)
        elif word == CLOSING_BRACKET and indices:
            indices.pop()
    return indices


def get_sub_ingredients(words: Words, item_end: int) -> Words:
    """Return the words that a bracket or a colon at `item_end` introduces, if there is one."""
    if get_word(words, item_end) not in (OPENING_BRACKET, COLON):
        return ()
    return words[item_end + 1 : find_clause_end(words, item_end + 1)]
