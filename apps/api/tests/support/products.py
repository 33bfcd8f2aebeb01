from dataclasses import replace

from shelflight.models.product import Product, ProductStatus
from shelflight.nutrition.benefits import derive_benefit_tags
from shelflight.nutrition.derivation import derive_product
from shelflight.nutrition.label import NutrientValues, ProductLabel
from shelflight.nutrition.traffic_lights import compute_health_score
from shelflight.products.columns import NUTRIENT_COLUMN_NAMES, build_product_columns
from shelflight.search.indexing import index_products

GREEN_VALUES = NutrientValues(fat_g=1, sugar_g=1, sodium_mg=10, cholesterol_mg=0)


def create_product(
    session,
    name="Corn Flakes",
    *,
    brand="Northmill",
    category="Cold cereal",
    ingredients="Corn, rice.",
    **overrides,
):
    """Store and index a published product whose four lights are green unless overridden.

    `overrides` are column values. Nutrient values bypass validation, so that a test can state
    only the numbers that matter to it.
    """
    amounts = {key: value for key, value in overrides.items() if key in NUTRIENT_COLUMN_NAMES}
    per_100g = replace(GREEN_VALUES, **amounts)
    label = ProductLabel(
        name=name, brand=brand, ingredients=ingredients, serving_size=40, assigned_category=category
    )
    derived = replace(
        derive_product(label),
        per_100g=per_100g,
        health_score=compute_health_score(per_100g),
        benefit_tags=derive_benefit_tags(per_100g, has_electrolyte_tag=False),
    )
    columns = build_product_columns(label, derived)
    product = Product(
        **columns | {"status": ProductStatus.PUBLISHED, "category": category} | overrides
    )
    session.add(product)
    session.flush()
    index_products(session, Product.id == product.id)
    return product
