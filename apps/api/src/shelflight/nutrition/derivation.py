"""The one derivation that imports and curator edits share."""

from dataclasses import dataclass

from shelflight.nutrition.benefits import derive_benefit_tags
from shelflight.nutrition.categories.classification import classify_product
from shelflight.nutrition.categories.taxonomy import Category
from shelflight.nutrition.enums import Benefit, Diet
from shelflight.nutrition.ingredients.additives import detect_additive_codes
from shelflight.nutrition.ingredients.allergens import AllergenAnalysis, analyze_label_allergens
from shelflight.nutrition.ingredients.diets import derive_diet_tags
from shelflight.nutrition.label import NutrientValues, ProductLabel
from shelflight.nutrition.traffic_lights import compute_health_score
from shelflight.nutrition.validation.nutrients import Rejection, validate_nutrients


@dataclass(frozen=True, slots=True)
class DerivedProduct:
    category: Category | None
    per_100g: NutrientValues
    rejections: tuple[Rejection, ...]
    health_score: int
    benefit_tags: list[Benefit]
    allergen_analysis: AllergenAnalysis
    additive_codes: list[str]
    diet_tags: list[Diet]


def derive_product(label: ProductLabel) -> DerivedProduct:
    category = classify_product(label)
    nutrients = validate_nutrients(label, category)
    allergen_analysis = analyze_label_allergens(label)
    additive_codes = detect_additive_codes(label.ingredients)
    return DerivedProduct(
        category=category,
        per_100g=nutrients.values,
        rejections=nutrients.rejections,
        health_score=compute_health_score(nutrients.values),
        benefit_tags=derive_benefit_tags(
            nutrients.values, has_electrolyte_tag=label.has_electrolyte_tag
        ),
        allergen_analysis=allergen_analysis,
        additive_codes=additive_codes,
        diet_tags=derive_diet_tags(label, allergen_analysis, additive_codes),
    )
