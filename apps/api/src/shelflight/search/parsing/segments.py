"""Division of a query into the phrases of the lexicon and single keywords."""

import re
from dataclasses import dataclass

from shelflight.nutrition.ingredients.phrase_matcher import PhraseMatcher
from shelflight.search.parsing.lexicon import DEFINITIONS, Definition, Role
from shelflight.search.terms import TOKEN_PATTERN, normalize_token, stem_word

_MATCHER = PhraseMatcher(DEFINITIONS)
_KEYWORD_DEFINITION = Definition(Role.KEYWORD)


@dataclass(frozen=True, eq=False)
class Segment:
    """The characters `start:end` of a query. `text` is their normalized form."""

    start: int
    end: int
    text: str
    definition: Definition

    @property
    def role(self) -> Role:
        return self.definition.role

    @property
    def is_allergen(self) -> bool:
        return self.role is Role.SUBJECT and bool(self.definition.filters.exclude)

    @property
    def is_connector(self) -> bool:
        return self.role in (Role.CONJUNCTION, Role.COMMA)

    @property
    def is_searchable(self) -> bool:
        return not self.is_connector and self.role is not Role.STOP_WORD


def split_segments(query: str) -> list[Segment]:
    tokens = [token for token in TOKEN_PATTERN.finditer(query) if normalize_token(token[1])]
    stems = tuple(stem_word(normalize_token(token[1])) for token in tokens)
    phrases = {start: (end, definition) for start, end, definition in _MATCHER.find_matches(stems)}
    segments = []
    start = 0
    while start < len(tokens):
        end, definition = phrases.get(start, (start + 1, _KEYWORD_DEFINITION))
        segments.append(_build_segment(tokens[start:end], definition))
        start = end
    return segments


def _build_segment(tokens: list[re.Match[str]], definition: Definition) -> Segment:
    text = definition.synonym or " ".join(normalize_token(token[1]) for token in tokens)
    return Segment(tokens[0].start(), tokens[-1].end(), text, definition)
