from shelflight.nutrition.categories.classification import classify_product
from shelflight.nutrition.label import NutrientValues, ProductLabel


def classify_name(name, *source_categories, brand="", **amounts):
    """Return the name of the category of a label, or None."""
    category = classify_product(
        ProductLabel(
            name=name,
            brand=brand,
            source_categories=source_categories,
            per_100g=NutrientValues(**amounts),
        )
    )
    return category and category.name
