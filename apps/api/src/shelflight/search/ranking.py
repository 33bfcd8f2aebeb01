"""The order of results, as a sequence of tiers.

Each tier is one indexed query, and a later tier runs only if the page is not yet full. A search
for "salt" therefore never reads the many products that have salt only as an ingredient.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.orm import Session

from shelflight.core.barcodes import normalize_barcode
from shelflight.models.product import Product
from shelflight.models.search_entry import SearchEntry
from shelflight.search.conditions import match_keywords
from shelflight.search.entries import Weight
from shelflight.search.food_categories import find_food_categories
from shelflight.search.parsing.parser import ParsedQuery


@dataclass(frozen=True)
class Tier:
    condition: ColumnElement[bool]
    # Within the tier, entries that meet an earlier one of these come first.
    preferences: tuple[ColumnElement[bool], ...] = ()


@dataclass(frozen=True)
class Matches:
    product_ids: list[UUID]
    # The number of matches before `product_ids`.
    skipped_count: int

    @property
    def is_empty(self) -> bool:
        return not self.product_ids and self.skipped_count == 0


def build_tiers(query: ParsedQuery) -> list[Tier]:
    if not query.keywords:
        # Text without a searchable word, such as "?!", matches nothing.
        return [] if query.keyword_text else [Tier(true())]
    tiers = []
    if barcode := normalize_barcode(query.keyword_text):
        product_ids = select(Product.id).where(Product.barcode == barcode)
        tiers.append(Tier(SearchEntry.product_id.in_(product_ids)))

    last_keyword = query.keywords[-1]
    is_title_match = match_keywords(SearchEntry.title, query.keywords)
    is_name_match = match_keywords(SearchEntry.title, query.keywords, Weight.NAME)
    has_head_noun = SearchEntry.head_noun == last_keyword[0][-1]
    for categories in find_food_categories(query.food_name):
        tiers.append(Tier(SearchEntry.category.in_(categories) & is_title_match, (is_name_match,)))
    tiers.append(Tier(is_title_match, (is_name_match, has_head_noun)))
    # For "turmeric crackers", crackers made with turmeric precede soups that contain both.
    has_food_in_title = match_keywords(SearchEntry.title, [last_keyword])
    tiers.append(Tier(match_keywords(SearchEntry.document, query.keywords), (has_food_in_title,)))
    return tiers


def fetch_matches(
    session: Session, tiers: list[Tier], condition: ColumnElement[bool], offset: int, limit: int
) -> Matches:
    """Return a slice of the entries that meet `condition`. Each is in the first tier it fits."""
    product_ids: list[UUID] = []
    skipped_count = 0
    for tier in tiers:
        tier_offset = offset - skipped_count
        members = select(SearchEntry.product_id).where(tier.condition, condition)
        preferences = [preference.desc() for preference in tier.preferences]
        ranked = members.order_by(*preferences, SearchEntry.quality_rank, SearchEntry.product_id)
        tier_ids = session.scalars(ranked.offset(tier_offset).limit(limit - len(product_ids))).all()
        product_ids += tier_ids
        if tier_ids:
            skipped_count = offset
        elif tier_offset > 0:
            skipped_count += session.scalars(
                select(func.count()).select_from(members.subquery())
            ).one()
        if len(product_ids) == limit:
            break
        condition &= ~tier.condition
    return Matches(product_ids, skipped_count)
