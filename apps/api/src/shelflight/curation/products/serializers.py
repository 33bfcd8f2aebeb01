from collections.abc import Sequence
from uuid import UUID

from shelflight.core.schemas import build_json_name
from shelflight.curation.products.schemas import EditableProduct, ProductPreview, RejectedValue
from shelflight.models.product import Product
from shelflight.nutrition.derivation import DerivedProduct
from shelflight.nutrition.traffic_lights import derive_traffic_lights
from shelflight.nutrition.validation.nutrients import Rejection
from shelflight.products.schemas import ProductResponse

NUTRIENT_LABELS = {
    "energy_kcal": "Energy",
    "fat_g": "Fat",
    "sat_fat_g": "Saturated fat",
    "carbohydrate_g": "Carbohydrate",
    "sugar_g": "Sugar",
    "sodium_mg": "Sodium",
    "cholesterol_mg": "Cholesterol",
    "protein_g": "Protein",
    "fiber_g": "Fiber",
}


def describe_rejection(rejection: Rejection) -> str:
    return f"{NUTRIENT_LABELS[rejection.field_name]} looks wrong: {rejection.reason}."


def build_editable_product(
    product: Product, details: ProductResponse, photo_keys: Sequence[UUID]
) -> EditableProduct:
    return EditableProduct(
        **dict(details),
        declared_allergens=product.declared_allergens,
        declared_trace_allergens=product.declared_trace_allergens,
        image_photo_key=product.image_photo_key,
        photo_keys=photo_keys,
    )


def build_product_preview(derived: DerivedProduct) -> ProductPreview:
    return ProductPreview(
        health_score=derived.health_score,
        traffic_lights=derive_traffic_lights(derived.per_100g),
        benefit_tags=derived.benefit_tags,
        allergens=sorted(derived.allergen_analysis.allergens),
        trace_allergens=sorted(derived.allergen_analysis.trace_allergens),
        has_allergen_data=derived.allergen_analysis.is_readable,
        rejected_values=[
            RejectedValue(
                field=build_json_name(rejection.field_name), message=describe_rejection(rejection)
            )
            for rejection in derived.rejections
        ],
    )
