from shelflight.nutrition.categories.classification import classify_product
from shelflight.nutrition.categories.taxonomy import list_categories
from shelflight.nutrition.label import ProductLabel
from shelflight.search.terms import extract_terms


def find_food_categories(food_name: str) -> list[list[str]]:
    category = classify_product(ProductLabel(name=food_name))
    last = extract_terms(food_name)[-1:]
    group = [c.name for c in list_categories() if extract_terms(c.group) == last]
    return [names for names in ([category.name] if category else [], group) if names]
