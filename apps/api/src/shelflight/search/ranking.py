"""The order of results, as a sequence of tiers."""

from collections.abc import Iterator
from dataclasses import dataclass

from sqlalchemy import ColumnElement, func, select, true

from shelflight.core.barcodes import normalize_barcode
from shelflight.models.product import Product
from shelflight.models.search_entry import SearchEntry
from shelflight.nutrition.enums import Benefit
from shelflight.search.conditions import match_keywords
from shelflight.search.entries import INCOMPLETE_LABEL_PENALTY, Weight
from shelflight.search.food_categories import ends_with_compound_noun, find_food_categories
from shelflight.search.parsing.lexicon import PACKAGING_WORDS
from shelflight.search.parsing.parser import ParsedQuery
from shelflight.search.schemas import SearchFilters
from shelflight.search.terms import extract_terms

MIN_STAPLE_PROTEIN_G = 2
MAX_SCANNED_RANK = 1


@dataclass(frozen=True)
class Tier:
    condition: ColumnElement[bool]
    # Within the tier, entries that meet an earlier one of these come first.
    preferences: tuple[ColumnElement[bool], ...] = ()


def iterate_tiers(query: ParsedQuery, filters: SearchFilters) -> Iterator[Tier]:
    """Yield the tiers, best first. Text without a searchable word, such as "?!", has none."""
    if not query.keyword_text:
        yield from _iterate_filter_tiers(query, filters)
    if barcode := normalize_barcode(query.keyword_text):
        yield Tier(SearchEntry.product_id.in_(select(Product.id).where(Product.barcode == barcode)))
    if query.keywords:
        yield from _iterate_food_tiers(query, filters)
        yield _build_title_tier(query)
        yield from _iterate_ingredient_tiers(query)


def _iterate_filter_tiers(query: ParsedQuery, filters: SearchFilters) -> Iterator[Tier]:
    if filters.include:
        yield from _split_by_rank(true())
        return
    if Benefit.HEART_HEALTHY in query.filters.tags:
        # Diet soda and vinegar have this tag too, but are not what the phrase asks for.
        yield Tier(func.coalesce(SearchEntry.protein_g, 0) >= MIN_STAPLE_PROTEIN_G)
    yield Tier(true())


def _iterate_food_tiers(query: ParsedQuery, filters: SearchFilters) -> Iterator[Tier]:
    *modifiers, last_keyword = query.keywords
    required_modifiers = [keyword for keyword in modifiers if keyword[0] not in PACKAGING_WORDS]
    is_title_match = match_keywords(SearchEntry.title, [*required_modifiers, last_keyword])
    is_name_match = match_keywords(SearchEntry.title, query.keywords, Weight.NAME)
    for categories in find_food_categories(query.food_name, filters):
        is_food = SearchEntry.category.in_(categories.names) & is_title_match
        if not categories.holds_only_food:
            is_food &= match_keywords(SearchEntry.title, [last_keyword], Weight.NAME)
        yield Tier(is_food, (is_name_match,))


def _build_title_tier(query: ParsedQuery) -> Tier:
    is_name_match = match_keywords(SearchEntry.title, query.keywords, Weight.NAME)
    has_head_noun = SearchEntry.head_noun.in_(extract_terms(query.food_name)[-1:])
    return Tier(match_keywords(SearchEntry.title, query.keywords), (is_name_match, has_head_noun))


def _iterate_ingredient_tiers(query: ParsedQuery) -> Iterator[Tier]:
    keywords = query.keywords
    if ends_with_compound_noun(query.food_name):
        # Ice cream with soy lecithin and fudge sauce is no match for "soy sauce".
        keywords = [(extract_terms(query.food_name)[-2:],), *keywords]
    is_match = match_keywords(SearchEntry.document, keywords)
    if len(keywords) == 1:
        yield from _split_by_rank(is_match)
    else:
        # For "turmeric crackers", crackers made with turmeric precede soups that contain both.
        yield Tier(is_match, (match_keywords(SearchEntry.title, keywords[-1:]),))


def _split_by_rank(condition: ColumnElement[bool]) -> Iterator[Tier]:
    """Bound the cost of a tier that tests ingredients, without changing its order.

    PostgreSQL scans a tier without preferences in rank order and stops at a full page. That is
    fastest for a common ingredient, but reads every entry if the filters rule the ingredient out,
    as for wheat without gluten. Only the best ranks are therefore scanned that way.
    """
    yield Tier(condition & (SearchEntry.quality_rank <= MAX_SCANNED_RANK))
    yield Tier(condition, (SearchEntry.quality_rank < INCOMPLETE_LABEL_PENALTY,))
