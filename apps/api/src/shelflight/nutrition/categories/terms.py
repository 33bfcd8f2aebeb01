"""The normal form of product names, shared with the terms that are matched against them."""

import re
from functools import lru_cache
from itertools import pairwise
from typing import Annotated

from anyascii import anyascii
from pydantic import BeforeValidator

from shelflight.nutrition.ingredients.words import normalize_word

MAX_TERM_WORD_COUNT = 3
SEPARATOR = ","

_TOKEN_PATTERN = re.compile(
    r"""
    (?:shell|tail|skin|head)[- ]on\b | (?:bone|boil|steam)[- ]in\b  # not prepositions
    | w/ | [a-z']+
    | [,;:(|] | \s-\s
    """,
    re.VERBOSE,
)
_IGNORED_WORDS = frozenset({"and", "n", "of", "the"})


@lru_cache(maxsize=50_000)
def _normalize_token(token: str) -> str:
    """Return the normal form of `token`, or an empty string for an ignored word."""
    word = "with" if token == "w/" else re.sub(r"'|\b[- ]\b", "", token)
    if not word or word in _IGNORED_WORDS:
        return ""
    if not word.isalpha():
        return SEPARATOR
    # "peaches" and "peach" share a form, as do "quiches" and "quiche".
    return re.sub(r"che$", "ch", normalize_word(word))


def split_words(text: str) -> list[str]:
    """Return the normalized words of `text`, with `SEPARATOR` for punctuation between phrases."""
    tokens = _TOKEN_PATTERN.findall(anyascii(text).lower())
    return list(filter(None, map(_normalize_token, tokens)))


def collect_terms(words: list[str]) -> set[str]:
    """Return every run of up to `MAX_TERM_WORD_COUNT` consecutive `words`."""
    triples = zip(words, words[1:], words[2:], strict=False)
    return {*words, *map(" ".join, pairwise(words)), *map(" ".join, triples)}


def parse_terms(text: str) -> frozenset[str]:
    """Parse the comma-separated terms of a data file."""
    phrases = [split_words(term) for term in text.split(",")]
    if not all(1 <= len(phrase) <= MAX_TERM_WORD_COUNT for phrase in phrases):
        raise ValueError(f"Each term needs 1 to {MAX_TERM_WORD_COUNT} words: {text!r}")
    return frozenset(map(" ".join, phrases))


Terms = Annotated[frozenset[str], BeforeValidator(parse_terms)]
