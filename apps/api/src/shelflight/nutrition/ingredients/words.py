"""The normal form of words, shared by label text and term tables."""

from itertools import product

from anyascii import anyascii

Words = tuple[str, ...]

COMMA = ","
SEMICOLON = ";"
PERIOD = "."
COLON = ":"
OPENING_BRACKET = "("
CLOSING_BRACKET = ")"
PERCENTAGE = "%"
DELIMITERS = frozenset({COMMA, SEMICOLON, PERIOD, COLON, OPENING_BRACKET, CLOSING_BRACKET})

_CANONICAL_SYMBOLS = {
    **dict.fromkeys("[{", OPENING_BRACKET),
    **dict.fromkeys("]}", CLOSING_BRACKET),
    # anyascii transliterates bullets to "*" and dashes to "-".
    **dict.fromkeys("*-|", COMMA),
    **dict.fromkeys("&+", "and"),
    "&amp;": "and",
    "!": PERIOD,
}


def normalize_word(token: str) -> str:
    """Return `token` in lowercase ASCII, in a form that its singular and plural share."""
    word = anyascii(token).lower()
    if PERCENTAGE in word:
        return PERCENTAGE
    return _CANONICAL_SYMBOLS.get(word) or _remove_inflection(word)


def _remove_inflection(word: str) -> str:
    if len(word) <= 3:
        return word
    if len(word) > 5 and word.endswith(("oes", "shes", "sses", "xes")):
        return word[:-2]
    if word.endswith("s") and not word.endswith(("ss", "us")):
        word = word[:-1]
    # "cookie(s)" and "anchovies" end alike, and so do "brioche(s)" and "peaches".
    if len(word) > 4 and word.endswith("ie"):
        return word[:-2] + "y"
    return word[:-1] if word.endswith("che") else word


def parse_patterns(text: str) -> frozenset[Words]:
    """Expand the patterns in `text`, which are separated by a comma and a space, into phrases.

    "|" separates alternative words and a final "?" makes a word optional: "red|blue no? 2" is
    "red 2", "red no 2", "blue 2" and "blue no 2".
    """
    return frozenset(
        tuple(normalize_word(word) for word in phrase if word)
        for pattern in text.split(", ")
        for phrase in product(*(part.replace("?", "|").split("|") for part in pattern.split()))
    )


def parse_words(text: str) -> frozenset[str]:
    """Normalize the words in `text`, which are separated by whitespace."""
    return frozenset(map(normalize_word, text.split()))
