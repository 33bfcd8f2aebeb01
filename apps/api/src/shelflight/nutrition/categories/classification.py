"""Selects the category of a product."""

from shelflight.nutrition.categories.taxonomy import (
    Category,
    CategoryGroup,
    get_category,
    list_categories,
)
from shelflight.nutrition.label import ProductLabel


def classify_product(label: ProductLabel) -> Category | None:
    """Return the category of `label`, or None when its name and sources identify none."""
    for name in (label.assigned_category, *label.source_categories):
        if name and (category := get_category(name)):
            return category
    for category in list_categories():
        if any(noun in label.name.lower() for noun in category.nouns):
            return category
    for name in label.source_categories:
        if name and ":" not in name and not name.startswith("Other"):
            return Category(name, CategoryGroup.OTHER)
    return None
