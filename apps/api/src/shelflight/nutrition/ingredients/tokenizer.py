"""Conversion of label text to normalized words and delimiters."""

import re
from functools import lru_cache
from itertools import chain

from shelflight.nutrition.ingredients.spelling import correct_word, restore_letters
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
_DIGIT_BEFORE_LETTER_PATTERN = re.compile(r"[0-9][A-Za-z]")
_ALPHANUMERIC_WORD_PATTERN = re.compile(r"(?<![A-Za-z0-9])[A-Za-z]*(?:[0-9]{1,2}[A-Za-z]+)+")


def tokenize_text(text: str) -> Words:
    tokens = _TOKEN_PATTERN.findall(_repair_text(text))
    return tuple(chain.from_iterable(map(_convert_token, tokens)))


def find_word_spans(text: str) -> list[tuple[int, int]]:
    """Return the offsets in `text` of each word of `tokenize_text(text)`.

    The parts of a run-together word all have the offsets of the whole word.
    """
    return [
        match.span(1)
        for match in _TOKEN_PATTERN.finditer(_repair_text(text))
        for _ in _convert_token(match[1] or "")
    ]


def _repair_text(text: str) -> str:
    """Restore missing commas and misread letters ("m1lk"). The length does not change."""
    if COMMA not in text:
        text = text.replace("\n", COMMA).replace("  ", f"{COMMA} ")
    # This search is much faster than the substitution, which few texts need.
    if _DIGIT_BEFORE_LETTER_PATTERN.search(text):
        text = _ALPHANUMERIC_WORD_PATTERN.sub(lambda match: restore_letters(match[0]), text)
    return text


@lru_cache(maxsize=65_536)
def _convert_token(token: str) -> Words:
    return correct_word(normalize_word(token)) if token else ()
