"""Conversion of label text to normalized words."""

from shelflight.nutrition.ingredients.words import TOKEN_PATTERN, Words, normalize_word


def tokenize_text(text: str) -> Words:
    return tuple(normalize_word(token) for token in TOKEN_PATTERN.findall(text) if token)


def find_word_spans(text: str) -> list[tuple[int, int]]:
    return [match.span(1) for match in TOKEN_PATTERN.finditer(text) if match[1]]
