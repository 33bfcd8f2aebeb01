"""Conversion of label text to normalized words and delimiters."""

import re
from functools import lru_cache
from itertools import chain

from shelflight.nutrition.ingredients.spelling import correct_word
from shelflight.nutrition.ingredients.words import COMMA, Words, normalize_word

# The only group captures a token. The alternatives after it consume text that has no meaning.
_TOKEN_PATTERN = re.compile(
    r"""
    [ ]?(?:
        (
            [^\W\d_¹²³ªº¼-¾\u02b0-\u02ff\u2070-\u24ff]+                   # word, not superscripts
            (?:[\u0300-\u036f\u00ad\u200b-\u200d]+ [^\W\d_]*)*            # accent or invisible mark
            | \([\d., ]{1,8}%\s?\) | \d{1,3}(?:[.,]\d{1,4})?\s?%          # percentage
            | \d+(?:\.\d+)?                                               # number
            | [][(){},;:!/|•·●\uff0c\uff08\uff09\u3001]                   # punctuation
            | (?<!\b[Nn][Oo])\. | \.(?!\s?\d)                             # period, but not "No. 5"
            | &amp; | &(?!\#|nbsp;|quot;|[lg]t;)                          # ampersand
            | (?<=\s)[-–—+](?=\s)                                         # separating dash or plus
            | (?:(?<=\.)|(?<=\.\s))[*†‡^](?=\W{0,3}\w)                    # start of a footnote
        )
        | </?(?i:span|strong|em|[biup])\b[^<>]{0,80}> | &\#?\w{2,6};      # HTML tag or entity
        | ['’`][sS]\b                                                     # possessive
    )
    """,
    re.VERBOSE,
)


def tokenize_text(text: str) -> Words:
    tokens = _TOKEN_PATTERN.findall(_delimit_lines(text))
    return tuple(chain.from_iterable(map(_convert_token, tokens)))


def find_word_spans(text: str) -> list[tuple[int, int]]:
    """Return the offsets in `text` of each word of `tokenize_text(text)`.

    The parts of a run-together word all have the offsets of the whole word.
    """
    return [
        match.span(1)
        for match in _TOKEN_PATTERN.finditer(_delimit_lines(text))
        for _ in _convert_token(match[1] or "")
    ]


def _delimit_lines(text: str) -> str:
    """Treat a text without commas as one ingredient a line. The length does not change."""
    return text if COMMA in text else text.replace("\n", COMMA)


@lru_cache(maxsize=65_536)
def _convert_token(token: str) -> Words:
    return correct_word(normalize_word(token)) if token else ()
