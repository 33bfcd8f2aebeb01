"""Detection of questionable additives."""

from shelflight.nutrition.ingredients.list_structure import get_word
from shelflight.nutrition.ingredients.parser import parse_text
from shelflight.nutrition.ingredients.term_matcher import TermMatcher
from shelflight.nutrition.ingredients.term_tables import ADDITIVES, Additive

_ADDITIVES_BY_CODE = {additive.code: additive for additive in ADDITIVES}
_MATCHER = TermMatcher(ADDITIVES)


def detect_additive_codes(ingredients: str) -> list[str]:
    """Return the distinct codes of the additives in `ingredients`, in label order."""
    text = parse_text(ingredients)
    codes = [
        additive.code
        for start, _, additive in _MATCHER.find_matches(text)
        # "Vitamin E 250 mg" is not an E-number.
        if get_word(text.words, start - 1) != "vitamin"
    ]
    return list(dict.fromkeys(codes))


def get_additive(code: str) -> Additive:
    """Return the additive of a code from `detect_additive_codes`."""
    return _ADDITIVES_BY_CODE[code]
