"""The ranking of healthier alternatives. Both queries read `ix_products_alternatives`."""

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    exists,
    func,
    select,
    tuple_,
)
from sqlalchemy.orm import aliased

from shelflight.alternatives.schemas import AlternativeFilters
from shelflight.models.product import Product, ProductStatus
from shelflight.nutrition.enums import Nutrient, TrafficLightLevel
from shelflight.nutrition.traffic_lights import classify_level
from shelflight.products.restrictions import build_restriction_condition

MAX_ALTERNATIVE_COUNT = 10

Candidate = aliased(Product, name="candidate")
Duplicate = aliased(Product, name="duplicate")


def select_alternatives(original: Product, filters: AlternativeFilters) -> Select[Product]:
    has_better_duplicate = exists().where(
        Duplicate.duplicate_key == Candidate.duplicate_key,
        _build_candidate_condition(Duplicate, original, filters),
        tuple_(*_get_ranking_columns(Duplicate)) < tuple_(*_get_ranking_columns(Candidate)),
    )
    # Selecting only ids keeps the scan of the category inside the index.
    top_ids = (
        select(Candidate.id)
        .where(_build_candidate_condition(Candidate, original, filters), ~has_better_duplicate)
        .order_by(*_get_ranking_columns(Candidate))
        .limit(MAX_ALTERNATIVE_COUNT)
    )
    return select(Product).where(Product.id.in_(top_ids)).order_by(*_get_ranking_columns(Product))


def select_unfiltered_count(original: Product) -> Select[int]:
    """Count the alternatives of `original` with no filters and no limit."""
    return select(func.count(Candidate.duplicate_key.distinct())).where(
        _build_candidate_condition(Candidate, original, AlternativeFilters())
    )


def _get_ranking_columns(product: type[Product]) -> tuple[SQLColumnExpression[object], ...]:
    return product.health_score, product.sugar_g, product.sodium_mg, product.id


def _build_candidate_condition(
    candidate: type[Product], original: Product, filters: AlternativeFilters
) -> ColumnElement[bool]:
    # An unknown value scores 0, so a candidate must not win by omitting one.
    required_values = [candidate.fat_g, candidate.sugar_g, candidate.sodium_mg]
    cholesterol_level = classify_level(Nutrient.CHOLESTEROL, original.cholesterol_mg)
    if cholesterol_level in (TrafficLightLevel.AMBER, TrafficLightLevel.RED):
        required_values.append(candidate.cholesterol_mg)
    return and_(
        candidate.status == ProductStatus.PUBLISHED,
        ~candidate.is_discontinued,
        candidate.category == original.category,
        candidate.health_score < original.health_score,
        candidate.duplicate_key != original.duplicate_key,
        build_restriction_condition(candidate.conflict_mask, filters.exclude, filters.diet),
        *(value.is_not(None) for value in required_values),
    )
