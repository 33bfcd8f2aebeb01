"""The order of results, as a sequence of tiers."""

from collections.abc import Iterator
from dataclasses import dataclass

from sqlalchemy import ColumnElement, select, true

from shelflight.core.barcodes import normalize_barcode
from shelflight.models.product import Product
from shelflight.models.search_entry import SearchEntry
from shelflight.search.conditions import match_keywords
from shelflight.search.entries import Weight
from shelflight.search.food_categories import ends_with_compound_noun, find_food_categories
from shelflight.search.parsing.lexicon import PACKAGING_WORDS
from shelflight.search.parsing.parser import ParsedQuery
from shelflight.search.schemas import SearchFilters
from shelflight.search.terms import extract_terms


@dataclass(frozen=True)
class Tier:
    condition: ColumnElement[bool]
    # Within the tier, entries that meet an earlier one of these come first.
    preferences: tuple[ColumnElement[bool], ...] = ()


def iterate_tiers(query: ParsedQuery, filters: SearchFilters) -> Iterator[Tier]:
    """Yield the tiers, best first. Text without a searchable word, such as "?!", has none."""
    if not query.keyword_text:
        yield Tier(true())
    if barcode := normalize_barcode(query.keyword_text):
        yield Tier(SearchEntry.product_id.in_(select(Product.id).where(Product.barcode == barcode)))
    if query.keywords:
        yield from _iterate_food_tiers(query, filters)
        yield _build_title_tier(query)
        yield from _iterate_ingredient_tiers(query)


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
    """These tiers have no preferences, so that a scan in index order can stop at a full page."""
    keywords = query.keywords
    if ends_with_compound_noun(query.food_name):
        # Ice cream with soy lecithin and fudge sauce is no match for "soy sauce".
        keywords = [(extract_terms(query.food_name)[-2:],), *keywords]
    is_match = match_keywords(SearchEntry.document, keywords)
    if len(keywords) > 1:
        # For "turmeric crackers", crackers made with turmeric precede soups that contain both.
        yield Tier(is_match & match_keywords(SearchEntry.title, keywords[-1:]))
    yield Tier(is_match)
