"""Paging through the ranking's tiers.

Each tier is one indexed query, and a later tier runs only if the page is not yet full. A search
for "salt" therefore never reads the many products that have salt only as an ingredient.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from shelflight.models.search_entry import SearchEntry
from shelflight.search.ranking import Tier


@dataclass(frozen=True)
class Matches:
    product_ids: list[UUID]
    # The number of matches before `product_ids`.
    skipped_count: int

    @property
    def is_empty(self) -> bool:
        return not self.product_ids and self.skipped_count == 0


def fetch_matches(
    session: Session, tiers: Iterable[Tier], condition: ColumnElement[bool], offset: int, limit: int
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
