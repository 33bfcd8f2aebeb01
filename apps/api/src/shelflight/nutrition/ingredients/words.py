"""The normal form of words, shared by label text and term tables."""

import re
from itertools import product

from anyascii import anyascii

COMMA = ","
PERIOD = "."
COLON = ":"
OPENING_BRACKET = "("
CLOSING_BRACKET = ")"

Words = tuple[str, ...]

# The only group captures a token. The alternatives outside it consume text without meaning.
TOKEN_PATTERN = re.compile(
    r"""
    \s*(?:
        \(\s*\d+(?:[.,]\d+)?\s*%\s*\) | \d*[.,]?\d+\s*%  # percentage
        | </?[a-zA-Z][^<>]{0,80}> | &\#?\w{2,6};         # HTML tag or entity
        | ['’`][sS]\b                                    # possessive
        | \.(?=\s?\d)                                    # decimal point, or "No. 40"
        | ([^\W\d_]+(?:[\u0300-\u036f\u00ad\u200b]+[^\W\d_]*)* | \d+ | [][(){},;:.!&/*])
    )
    """,
    re.VERBOSE,
)
_CANONICAL_SYMBOLS = {
    "[": OPENING_BRACKET,
    "{": OPENING_BRACKET,
    "]": CLOSING_BRACKET,
    "}": CLOSING_BRACKET,
    ";": COMMA,
    "!": PERIOD,
    "&": "and",
}


def normalize_word(token: str) -> str:
    """Return `token` in lowercase ASCII, with a form that its singular and plural share."""
    word = anyascii(token).lower()
    if len(word) <= 3:
        return _CANONICAL_SYMBOLS.get(word, word)
    if word.endswith(("oes", "shes", "sses", "xes")):
        return word[:-2]
    if word.endswith("s") and not word.endswith(("ss", "us")):
        word = word[:-1]
    return word[:-2] + "y" if word.endswith("ie") and len(word) > 4 else word


def expand_pattern(pattern: str) -> list[Words]:
    """Expand a term table pattern into phrases: "red|blue 2" is "red 2" and "blue 2"."""
    alternatives = [part.split("|") for part in pattern.split()]
    return [tuple(map(normalize_word, phrase)) for phrase in product(*alternatives)]
