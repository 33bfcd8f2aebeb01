from sqlalchemy.orm import Session

from shelflight.alternatives.queries import select_alternatives, select_unfiltered_count
from shelflight.alternatives.schemas import (
    Alternative,
    AlternativeFilters,
    AlternativesResponse,
    EmptyReason,
)
from shelflight.models.product import Product
from shelflight.nutrition.comparison import compare_nutrients
from shelflight.products.serializers import build_product_summary


def find_alternatives(
    session: Session, original: Product, filters: AlternativeFilters, base_url: str
) -> AlternativesResponse:
    if original.category is None:
        return AlternativesResponse(items=[], empty_reason=EmptyReason.INSUFFICIENT_DATA)
    items = [
        Alternative(
            product=build_product_summary(product, base_url),
            nutrient_differences=compare_nutrients(original.per_100g, product.per_100g),
        )
        for product in session.scalars(select_alternatives(original, filters))
    ]
    return AlternativesResponse(items=items) if items else _explain_empty_result(session, original)


def _explain_empty_result(session: Session, original: Product) -> AlternativesResponse:
    excluded_product_count = session.scalars(select_unfiltered_count(original)).one()
    if excluded_product_count > 0:
        empty_reason = EmptyReason.FILTERED_OUT
    elif None in (original.fat_g, original.sugar_g, original.sodium_mg):
        empty_reason = EmptyReason.INSUFFICIENT_DATA
    else:
        empty_reason = EmptyReason.ALREADY_HEALTHIEST
    return AlternativesResponse(
        items=[], empty_reason=empty_reason, excluded_product_count=excluded_product_count
    )
