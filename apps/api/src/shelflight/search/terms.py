"""Conversion of text to search terms, for both products and queries.

Terms are stored in the search index: after changing this module or data/spellings.yaml, run
`npm run cli -- search reindex`.
"""

import re
from functools import lru_cache

from anyascii import anyascii

from shelflight.nutrition.data_files import load_data_file

Terms = tuple[str, ...]

SEPARATOR = ","
MAX_WORD_LENGTH = 40
TOKEN_CACHE_SIZE = 2**16
TOKEN_PATTERN = re.compile(
    r"""
    (?:[Nn][Oo]\.?\s?(?=\d))?  # "Red No. 40" is "Red 40"
    (
        [^\W\d_]+ (?:['’‘`\u00b4\u00ad\u200b\u0300-\u036f] [^\W\d_]*)*  # apostrophes and accents
        | \d+
        | [,;&+/]
        | (?<!\S) - (?=[^\W\d_])  # "cookies -nuts"
    )
    """,
    re.VERBOSE,
)

_WORDS_BY_SYMBOL = {",": SEPARATOR, ";": SEPARATOR, "&": "and", "+": "and", "/": "or", "-": "minus"}
_STANDARD_SPELLINGS = load_data_file(__package__, "spellings.yaml", dict[str, str])


def normalize_token(token: str) -> str:
    """Return `token` as a lowercase ASCII word without apostrophes."""
    if token in _WORDS_BY_SYMBOL:
        return _WORDS_BY_SYMBOL[token]
    return re.sub(r"[^a-z0-9]", "", anyascii(token).lower())[:MAX_WORD_LENGTH]


def stem_word(word: str) -> str:
    """Return the form that the singular, plural and possessive of `word` share.

    A general English stemmer is too coarse for ingredients: it equates "organic" with "organs"
    and "buttered" with "butter".
    """
    singular = re.sub(r"(?<=[^s])s$", "", word)
    return re.sub(r"(?<=[^aeou])y$", "i", re.sub(r"(?<=.)([ioxz]|ch|sh|ss)e$", r"\1", singular))


def stem_phrase(phrase: str) -> Terms:
    """Stem each word of a normalized, space-separated `phrase`."""
    return tuple(map(stem_word, phrase.split()))


_STANDARD_TERMS = {stem_word(word): stem_phrase(text) for word, text in _STANDARD_SPELLINGS.items()}


@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def convert_token(token: str) -> Terms:
    """Return the terms of `token`. A compound such as "almondmilk" has two."""
    stem = stem_word(normalize_token(token))
    return _STANDARD_TERMS.get(stem, (stem,)) if stem else ()


def extract_terms(text: str) -> Terms:
    """Return the terms of `text` in order, with SEPARATOR between the items of a list."""
    return tuple(term for token in TOKEN_PATTERN.findall(text) for term in convert_token(token))
