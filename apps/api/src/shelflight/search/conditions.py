"""SQL conditions on `search_entries` for keywords and filters."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, cast
from sqlalchemy.dialects.postgresql import TSQUERY

from shelflight.models.search_entry import SearchEntry
from shelflight.products.restrictions import build_restriction_condition
from shelflight.search.entries import Weight
from shelflight.search.parsing.lexicon import Keyword
from shelflight.search.schemas import SearchFilters
from shelflight.search.terms import extract_terms


def match_keywords(
    vector: SQLColumnExpression[str], keywords: Iterable[Keyword], weight: Weight | None = None
) -> ColumnElement[bool]:
    """Return the condition that `vector` has every keyword, in the field `weight` if given."""
    # Terms consist of letters and digits, so they cannot contain tsquery syntax.
    suffix = f":{weight}" if weight else ""
    alternatives = [
        " | ".join(" <-> ".join(term + suffix for term in phrase) for phrase in keyword)
        for keyword in keywords
    ]
    tsquery = " & ".join(f"({text})" for text in alternatives if text)
    return vector.bool_op("@@")(cast(tsquery, TSQUERY))


def build_filter_condition(filters: SearchFilters) -> ColumnElement[bool]:
    conditions = [
        build_restriction_condition(SearchEntry.conflict_mask, filters.exclude, filters.diet),
        *(_match_ingredient(ingredient) for ingredient in filters.include),
        *(~_match_ingredient(ingredient) for ingredient in filters.omit),
    ]
    if filters.omit:
        # A list that is missing or cut off may hide the ingredient.
        conditions.append(SearchEntry.has_allergen_data.is_(True))
    if filters.tags:
        conditions.append(SearchEntry.benefit_tags.contains([tag.value for tag in filters.tags]))
    if filters.protein_min is not None:
        conditions.append(SearchEntry.protein_g >= filters.protein_min)
    if filters.sugar_max is not None:
        conditions.append(SearchEntry.sugar_g <= filters.sugar_max)
    if filters.sodium_max is not None:
        conditions.append(SearchEntry.sodium_mg <= filters.sodium_max)
    return and_(*conditions)


def _match_ingredient(ingredient: str) -> ColumnElement[bool]:
    keyword = (extract_terms(ingredient),)
    return match_keywords(SearchEntry.document, [keyword], Weight.INGREDIENTS)
