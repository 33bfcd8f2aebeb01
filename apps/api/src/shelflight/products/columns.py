"""Conversion between a label and the columns of `products`."""

from collections.abc import Iterable
from dataclasses import fields
from enum import StrEnum

from shelflight.models.product import Product
from shelflight.nutrition.categories.taxonomy import CategoryGroup, get_category
from shelflight.nutrition.derivation import DerivedProduct
from shelflight.nutrition.enums import Allergen, Benefit, Diet
from shelflight.nutrition.label import NutrientValues, ProductLabel
from shelflight.products.duplicates import compute_duplicate_key
from shelflight.products.restrictions import compute_conflict_mask

NUTRIENT_COLUMN_NAMES = [field.name for field in fields(NutrientValues)]


def build_product_columns(label: ProductLabel, derived: DerivedProduct) -> dict[str, object]:
    """Return the value of every label, nutrient and derived column, by column name."""
    category = derived.category
    analysis = derived.allergen_analysis
    return {
        "name": label.name,
        "brand": label.brand,
        "ingredients": label.ingredients,
        "serving_size": label.serving_size,
        "serving_unit": label.serving_unit.value,
        "declared_allergens": _sort_values(label.declared_allergens),
        "declared_trace_allergens": _sort_values(label.declared_trace_allergens),
        "diet_claims": _sort_values(label.diet_claims),
        **{name: getattr(derived.per_100g, name) for name in NUTRIENT_COLUMN_NAMES},
        "category": category.name if category else None,
        "category_group": (category.group if category else CategoryGroup.OTHER).value,
        "health_score": derived.health_score,
        "benefit_tags": [benefit.value for benefit in derived.benefit_tags],
        "allergens": _sort_values(analysis.allergens),
        "trace_allergens": _sort_values(analysis.trace_allergens),
        "has_allergen_data": analysis.is_readable,
        "additive_codes": derived.additive_codes,
        "diet_tags": [diet.value for diet in derived.diet_tags],
        "conflict_mask": compute_conflict_mask(analysis, derived.diet_tags),
        "duplicate_key": compute_duplicate_key(label.brand, label.name),
    }


def read_product_label(product: Product) -> ProductLabel:
    """Return a label that derives to the stored `product`."""
    category = get_category(product.category) if product.category else None
    return ProductLabel(
        name=product.name,
        brand=product.brand,
        ingredients=product.ingredients,
        per_100g=product.per_100g,
        serving_size=product.serving_size,
        serving_unit=product.serving_unit,
        source_categories=(product.category,) if product.category else (),
        assigned_category=category.name if category else None,
        declared_allergens=frozenset(map(Allergen, product.declared_allergens)),
        declared_trace_allergens=frozenset(map(Allergen, product.declared_trace_allergens)),
        diet_claims=frozenset(map(Diet, product.diet_claims)),
        has_electrolyte_tag=Benefit.ELECTROLYTE in product.benefit_tags,
    )


def _sort_values(members: Iterable[StrEnum]) -> list[str]:
    return sorted(member.value for member in members)
