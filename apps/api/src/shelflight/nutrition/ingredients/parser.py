"""Parsing of label text into words, claims and the scopes of statements."""

from dataclasses import dataclass
from functools import lru_cache

from shelflight.nutrition.ingredients.list_structure import find_clause_end, skip_words
from shelflight.nutrition.ingredients.negations import find_negated_range, is_inverted
from shelflight.nutrition.ingredients.phrase_matcher import PhraseMatcher
from shelflight.nutrition.ingredients.term_tables import STATEMENTS, Claim, MarkerKind
from shelflight.nutrition.ingredients.tokenizer import tokenize_text
from shelflight.nutrition.ingredients.words import COMMA, DELIMITERS, SEMICOLON, Words

# The start index, end index and kind of a phrase that starts a statement.
_Marker = tuple[int, int, MarkerKind]

_NEGATION_KINDS = (MarkerKind.LIST_NEGATION, MarkerKind.PREFIX_NEGATION, MarkerKind.SUFFIX_NEGATION)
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
    # The words after "free from" or "no", or before "free".
    negated_indices: set[int]
    # The words after "may contain" and similar phrases.
    precautionary_indices: set[int]
    # The allergen names that directly follow "contains" or "may contain".
    allergen_list_indices: set[int]


# The allergen, additive and diet rules read the same texts of one label in succession.
@lru_cache(maxsize=16)
def parse_text(text: str) -> ParsedText:
    words = tokenize_text(text)
    markers = _MARKER_MATCHER.find_matches(words)
    return ParsedText(
        words,
        claims=_find_claims(words),
        negated_indices=_find_negated_indices(words, markers),
        precautionary_indices=_find_precautionary_indices(words, markers),
        allergen_list_indices=_find_allergen_list_indices(words, markers),
    )


def collect_claims(*texts: str) -> frozenset[Claim]:
    """Return the claims anywhere in `texts`, whichever ingredient they qualify."""
    return frozenset(claim for text in texts for _, _, claim in parse_text(text).claims)


def _find_claims(words: Words) -> list[tuple[int, int, Claim]]:
    return [
        (start, end, claim)
        for start, end, claim in _CLAIM_MATCHER.find_matches(words)
        if claim and not is_inverted(words, start, end)
    ]


def _find_negated_indices(words: Words, markers: list[_Marker]) -> set[int]:
    indices: set[int] = set()
    for start, end, kind in markers:
        if kind in _NEGATION_KINDS:
            indices.update(find_negated_range(words, start, end, kind))
    return indices


def _find_allergen_list_indices(words: Words, markers: list[_Marker]) -> set[int]:
    indices: set[int] = set()
    for _, end, kind in markers:
        if kind in (MarkerKind.PRECAUTION, MarkerKind.DECLARATION):
            indices.update(range(end, skip_words(words, end, STATEMENTS.allergen_list_words)))
    return indices


def _find_precautionary_indices(words: Words, markers: list[_Marker]) -> set[int]:
    indices: set[int] = set()
    for start, end, kind in markers:
        if kind is MarkerKind.PRECAUTION:
            indices.update(range(end, _find_precaution_end(words, end)))
        elif kind in (MarkerKind.DECLARATION, MarkerKind.INGREDIENT_LIST) and start in indices:
            # The marker ends the precaution around it: "may contain egg and contains milk".
            indices.difference_update(range(start, len(words)))
    return indices


def _find_precaution_end(words: Words, start: int) -> int:
    """End a precaution with its clause, or where ingredients resume: "nuts, wheat flour"."""
    clause_end = find_clause_end(words, start)
    for index in range(start, clause_end):
        next_words = words[index + 1 : index + 3]
        if words[index] in (COMMA, SEMICOLON) and not _STATEMENT_WORDS.issuperset(next_words):
            return index
    return clause_end
