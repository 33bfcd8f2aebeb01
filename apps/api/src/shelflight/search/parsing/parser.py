"""Separation of a query's filter phrases from its keywords."""

from dataclasses import dataclass
from itertools import groupby

from shelflight.search.filters import merge_filters
from shelflight.search.parsing.lexicon import (
    LACTOSE_FREE_CLAIM,
    LACTOSE_FREE_FOODS,
    Keyword,
    Role,
)
from shelflight.search.parsing.negations import Negation, find_negations
from shelflight.search.parsing.segments import Segment, split_segments
from shelflight.search.schemas import SearchFilters
from shelflight.search.terms import extract_terms


@dataclass(frozen=True)
class ParsedQuery:
    text: str
    filters: SearchFilters
    keywords: list[Keyword]
    # `text` without its filter phrases.
    keyword_text: str
    # The normalized keywords without claims: "greek yogurt" for "Greek yogurt, fat free".
    food_name: str


def parse_query(text: str) -> ParsedQuery:
    segments = split_segments(text)
    negations = find_negations(segments)
    searchable = [item for item in _remove_filters(segments, negations) if item.is_searchable]
    food_name = " ".join(item.text for item in searchable if item.role is not Role.CLAIM)
    food_terms = extract_terms(food_name)
    claims = [item.definition.claim for item in searchable if item.role is Role.CLAIM]
    if food_terms[-1:] in LACTOSE_FREE_FOODS and any(map(_negates_lactose, negations)):
        negations = [negation for negation in negations if not _negates_lactose(negation)]
        claims.append(LACTOSE_FREE_CLAIM)
    return ParsedQuery(
        text=text,
        filters=_collect_filters(segments, negations),
        keywords=[*claims, *(((term,),) for term in food_terms)],
        keyword_text=_join_segments(text, segments, _remove_filters(segments, negations)),
        food_name=food_name,
    )


def _negates_lactose(negation: Negation) -> bool:
    return [item.text for item in negation.items] == ["lactose"]


def _remove_filters(segments: list[Segment], negations: list[Negation]) -> list[Segment]:
    negated = {item for negation in negations for item in (negation.marker, *negation.items)}
    return [item for item in segments if item.role is not Role.FILTER and item not in negated]


def _collect_filters(segments: list[Segment], negations: list[Negation]) -> SearchFilters:
    items = [item for item in segments if any(item in negation.items for negation in negations)]
    return merge_filters(
        *(item.definition.filters for item in segments if item.role is Role.FILTER),
        *(item.definition.filters for item in items),
        SearchFilters(omit=[item.text for item in items if item.role is Role.KEYWORD]),
    )


def _join_segments(text: str, segments: list[Segment], retained: list[Segment]) -> str:
    """Return the text of `retained` as typed, without words that only linked removed phrases."""
    if retained == segments:
        return text
    parts = []
    for is_retained, group in groupby(segments, key=lambda item: item in retained):
        searchable = [item for item in group if item.is_searchable]
        if is_retained and searchable:
            parts.append(text[searchable[0].start : searchable[-1].end])
    return " ".join(parts)
