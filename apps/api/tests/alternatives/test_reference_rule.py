"""Compares the SQL ranking with a plain Python statement of the rule."""

from hypothesis import given
from hypothesis import strategies as st

from shelflight.alternatives.queries import select_alternatives
from shelflight.alternatives.schemas import AlternativeFilters
from shelflight.models.product import ProductStatus
from tests.support.products import create_product

# Repeated entries weight the choices, so that most catalogs have qualifying products and ties.
FIELD_CHOICES = {
    "name": [f"Product {index}" for index in range(20)],
    "category": ["Cold cereal"] * 9 + ["Ketchup"],
    "status": [ProductStatus.PUBLISHED] * 9 + [ProductStatus.DRAFT],
    "ingredients": ["Corn.", "Rice.", "Corn, whey.", "Wheat.", "Corn. May contain peanuts.", ""],
    "fat_g": [0, 3, 3.1, 17.6] * 3 + [None],
    "sugar_g": [0, 5, 5.1, 22.6] * 3 + [None],
    "sodium_mg": [0, 120, 121, 601] * 3 + [None],
    "cholesterol_mg": [0, 20, 21, 61, None],
}
filters_strategy = st.builds(
    AlternativeFilters,
    exclude=st.lists(st.sampled_from(["dairy", "gluten", "peanuts"]), max_size=2),
    diet=st.sampled_from([[], [], ["vegan"]]),
)


def is_candidate(product, original, filters):
    needs_cholesterol = (original.cholesterol_mg or 0) > 20
    return (
        product.status == "published"
        and product.category == original.category
        and product.health_score < original.health_score
        and product.name != original.name
        and None not in (product.fat_g, product.sugar_g, product.sodium_mg)
        and (product.cholesterol_mg is not None or not needs_cholesterol)
        and (product.has_allergen_data or not filters.exclude)
        and set(filters.exclude).isdisjoint(product.allergens + product.trace_allergens)
        and set(filters.diet).issubset(product.diet_tags)
    )


def list_expected_alternatives(products, original, filters):
    candidates = [product for product in products if is_candidate(product, original, filters)]
    candidates.sort(key=lambda item: (item.health_score, item.sugar_g, item.sodium_mg, item.id))
    best_by_name = {}
    for product in candidates:
        best_by_name.setdefault(product.name, product)
    return list(best_by_name.values())[:10]


@given(random=st.randoms(use_true_random=True), filters=filters_strategy)
def test_query_agrees_with_the_rule(session_factory, random, filters):
    with session_factory() as session:
        products = [
            create_product(
                session, **{name: random.choice(values) for name, values in FIELD_CHOICES.items()}
            )
            for _ in range(30)
        ]

        for original in random.sample(products, 8):
            alternatives = session.scalars(select_alternatives(original, filters)).all()
            assert alternatives == list_expected_alternatives(products, original, filters)
