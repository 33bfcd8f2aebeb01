from shelflight.nutrition.categories.taxonomy import get_category
from shelflight.nutrition.label import NutrientValues, ProductLabel
from shelflight.nutrition.validation.nutrients import validate_nutrients
from shelflight.nutrition.validation.rejections import FIELD_NAMES


def validate_label(category_name="", *, name="Original", **fields):
    """Validate a label whose `fields` mix nutrient amounts and other `ProductLabel` fields."""
    amounts = {field_name: fields.pop(field_name, None) for field_name in FIELD_NAMES}
    label = ProductLabel(name=name, per_100g=NutrientValues(**amounts), **fields)
    category = get_category(category_name)
    assert category or not category_name
    return validate_nutrients(label, category)


def get_reasons(nutrients):
    return {rejection.field_name: rejection.reason for rejection in nutrients.rejections}


def build_macronutrients(energy_kcal, fat_g, carbohydrate_g, protein_g):
    return {
        "energy_kcal": energy_kcal,
        "fat_g": fat_g,
        "carbohydrate_g": carbohydrate_g,
        "protein_g": protein_g,
    }
