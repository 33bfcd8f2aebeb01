"""Conversion of stored products to responses, with the values that are derived on read."""

from shelflight.models.product import Product
from shelflight.nutrition.benefits import build_benefit_notes
from shelflight.nutrition.ingredients.additives import get_additive
from shelflight.nutrition.ingredients.allergens import find_allergen_mentions
from shelflight.nutrition.servings import convert_to_per_serving
from shelflight.nutrition.traffic_lights import derive_traffic_lights
from shelflight.products.schemas import IngredientSegment, ProductResponse, ProductSummary


def build_product_summary(product: Product, base_url: str) -> ProductSummary:
    photo_key = product.image_photo_key
    return ProductSummary(
        id=product.id,
        name=product.name,
        brand=product.brand,
        category=product.category,
        category_group=product.category_group,
        image_url=f"{base_url}/media/{photo_key}" if photo_key else product.image_url,
        serving_unit=product.serving_unit,
        health_score=product.health_score,
        traffic_lights=derive_traffic_lights(product.per_100g),
        benefit_tags=product.benefit_tags,
        allergens=product.allergens,
        trace_allergens=product.trace_allergens,
        has_allergen_data=product.has_allergen_data,
        data_sources=product.data_sources,
    )


def build_product_response(
    product: Product, base_url: str, *, average_rating: float | None, review_count: int
) -> ProductResponse:
    per_100g = product.per_100g
    serving_size = product.serving_size
    benefit_notes = build_benefit_notes(per_100g, product.serving_unit, product.benefit_tags)
    return ProductResponse(
        **dict(build_product_summary(product, base_url)),
        source_id=product.source_id,
        barcode=product.barcode,
        serving_size_g=serving_size,
        per_100g=per_100g,
        per_serving=convert_to_per_serving(per_100g, serving_size) if serving_size else None,
        ingredients=product.ingredients,
        ingredient_segments=split_ingredients(product.ingredients),
        additives=[get_additive(code) for code in product.additive_codes],
        diet_tags=product.diet_tags,
        benefit_notes=benefit_notes,
        benefit_text=[f"{note.title}. {note.text}" for note in benefit_notes],
        average_rating=average_rating,
        review_count=review_count,
        share_url=f"{base_url}/p/{product.id}",
        status=product.status,
        label_date=product.label_date,
        updated_at=product.updated_at,
    )


def split_ingredients(ingredients: str) -> list[IngredientSegment]:
    """Split `ingredients` at its allergen mentions. The segments concatenate to the input."""
    segments = []
    offset = 0
    for mention in find_allergen_mentions(ingredients):
        preceding_text = ingredients[offset : mention.start]
        mention_text = ingredients[mention.start : mention.end]
        segments.append(IngredientSegment(text=preceding_text, allergens=[]))
        segments.append(IngredientSegment(text=mention_text, allergens=sorted(mention.allergens)))
        offset = mention.end
    segments.append(IngredientSegment(text=ingredients[offset:], allergens=[]))
    return [segment for segment in segments if segment.text]
