"""Detection of questionable additives."""

from dataclasses import dataclass

from shelflight.nutrition.data_files import load_data_file
from shelflight.nutrition.ingredients.phrase_matcher import PhraseMatcher
from shelflight.nutrition.ingredients.tokenizer import tokenize_text
from shelflight.nutrition.ingredients.words import expand_pattern


@dataclass(frozen=True, slots=True)
class Additive:
    code: str
    name: str
    concern: str
    terms: tuple[str, ...]


_ADDITIVES = {
    entry.code: entry for entry in load_data_file(__package__, "additives.yaml", list[Additive])
}
_MATCHER = PhraseMatcher(
    {
        phrase: code
        for code, additive in _ADDITIVES.items()
        for pattern in additive.terms
        for phrase in expand_pattern(pattern)
    }
)


def detect_additive_codes(ingredients: str) -> list[str]:
    matches = _MATCHER.find_matches(tokenize_text(ingredients))
    return list(dict.fromkeys(match.value for match in matches))


def get_additive(code: str) -> Additive:
    return _ADDITIVES[code]
