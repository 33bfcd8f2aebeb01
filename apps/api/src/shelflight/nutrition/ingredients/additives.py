"""Detection of questionable additives."""

from shelflight.nutrition.ingredients.list_structure import get_word
from shelflight.nutrition.ingredients.parser import parse_text
from shelflight.nutrition.ingredients.term_matcher import TermMatcher
from shelflight.nutrition.ingredients.term_tables import ADDITIVES, Additive
from shelflight.nutrition.ingredients.words import COMMA, DELIMITERS, OPENING_BRACKET, Words

_ADDITIVES_BY_CODE = {additive.code: additive for additive in ADDITIVES}
_MATCHER = TermMatcher(ADDITIVES)


def detect_additive_codes(ingredients: str) -> list[str]:
    """Return the distinct codes of the additives in `ingredients`, in label order."""
    text = parse_text(ingredients)
    codes = [
        additive.code
        for start, _, additive in _MATCHER.find_matches(text)
        if not text.words[start].isdigit() or _is_additive_number(text.words, start)
    ]
    return list(dict.fromkeys(codes))


def _is_additive_number(words: Words, index: int) -> bool:
    """Accept "E 129", "INS 129" and "colours (102, 129)", but not "vitamin E 250 mg"."""
    previous_word = get_word(words, index - 1)
    if previous_word in ("e", "ins"):
        return get_word(words, index - 2) != "vitamin"
    return previous_word in (OPENING_BRACKET, COMMA) and get_word(words, index + 1) in DELIMITERS


def get_additive(code: str) -> Additive:
    """Return the additive of a code from `detect_additive_codes`."""
    return _ADDITIVES_BY_CODE[code]
