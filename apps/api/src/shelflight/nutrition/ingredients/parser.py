"""Parsing of label text into words, claims and the scopes of statements."""

from dataclasses import dataclass
from functools import lru_cache

from shelflight.nutrition.ingredients.list_structure import find_clause_end, skip_words
from shelflight.nutrition.ingredients.negations import find_negated_range, is_inverted
from shelflight.nutrition.ingredients.phrase_matcher import PhraseMatcher
from shelflight.nutrition.ingredients.term_tables import STATEMENTS, Claim, MarkerKind
from shelflight.nutrition.ingredients.tokenizer import tokenize_text
from shelflight.nutrition.ingredients.words import COMMA, DELIMITERS, SEMICOLON, Words

_MARKER_MATCHER = PhraseMatcher((phrases, kind) for kind, phrases in STATEMENTS.markers.items())
_CLAIM_MATCHER = PhraseMatcher[Claim | None](
    [
        (STATEMENTS.ignored_claims, None),
        *((phrases, claim) for claim, phrases in STATEMENTS.claims.items()),
    ]
)
_STATEMENT_WORDS = STATEMENTS.allergen_list_words | DELIMITERS


@dataclass(frozen=True, slots=True)
class ParsedText:
    words: Words
    # The start index, end index and value of each claim.
    claims: list[tuple[int, int, Claim]]
    negated_indices: set[int]
    precautionary_indices: set[int]
    # The allergen names that directly follow "contains" or "may contain".
    allergen_list_indices: set[int]


# The allergen, additive and diet rules read the same texts of one label in succession.
@lru_cache(maxsize=16)
def parse_text(text: str) -> ParsedText:
    words = tokenize_text(text)
    parsed = ParsedText(words, _find_claims(words), set(), set(), set())
    for start, end, kind in _MARKER_MATCHER.find_matches(words):
        if kind in (MarkerKind.PRECAUTION, MarkerKind.DECLARATION):
            list_end = skip_words(words, end, STATEMENTS.allergen_list_words)
            parsed.allergen_list_indices.update(range(end, list_end))
        if kind is MarkerKind.PRECAUTION:
            parsed.precautionary_indices.update(range(end, _find_precaution_end(words, end)))
        elif kind in (MarkerKind.DECLARATION, MarkerKind.INGREDIENT_LIST):
            if start in parsed.precautionary_indices:
                parsed.precautionary_indices.difference_update(range(start, len(words)))
        elif kind is not MarkerKind.IGNORED:
            parsed.negated_indices.update(find_negated_range(words, start, end, kind))
    return parsed


def collect_claims(*texts: str) -> frozenset[Claim]:
    """Return the claims anywhere in `texts`, whichever ingredient they qualify."""
    return frozenset(claim for text in texts for _, _, claim in parse_text(text).claims)


def _find_claims(words: Words) -> list[tuple[int, int, Claim]]:
    return [
        (start, end, claim)
        for start, end, claim in _CLAIM_MATCHER.find_matches(words)
        if claim and not is_inverted(words, start, end)
    ]


def _find_precaution_end(words: Words, start: int) -> int:
    """End a precaution with its clause, or where ingredients resume: "nuts, wheat flour"."""
    clause_end = find_clause_end(words, start)
    for index in range(start, clause_end):
        next_words = words[index + 1 : index + 3]
        if words[index] in (COMMA, SEMICOLON) and not _STATEMENT_WORDS.issuperset(next_words):
            return index
    return clause_end
