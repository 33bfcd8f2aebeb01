import pytest

from shelflight.nutrition.categories.classification import classify_product
from shelflight.nutrition.categories.taxonomy import Category, CategoryGroup
from shelflight.nutrition.label import ProductLabel
from tests.nutrition.categories.labels import classify_name


def test_assigned_category_outranks_name_and_source():
    label = ProductLabel(name="Cheddar", source_categories=("Cheese",), assigned_category="Ketchup")

    assert classify_product(label).name == "Ketchup"


def test_assigned_category_that_no_longer_exists_is_ignored():
    label = ProductLabel(name="Cheddar", assigned_category="Cheddars")

    assert classify_product(label).name == "Hard cheese"


def test_source_equal_to_a_category_name_selects_it():
    assert classify_name("Cookie Dough", "Protein bars") == "Protein bars"


def test_source_supplies_the_noun_that_a_name_lacks():
    assert classify_name("Lemon Zest", "Cookies & Biscuits") == "Cookies"


def test_source_outranks_a_flavor_of_another_group():
    assert classify_name("Orange", "Soda") == "Soda"


def test_source_selects_among_the_nouns_of_a_name():
    assert classify_name("Pizza Blend Cheese", "Cheese") == "Hard cheese"


def test_head_noun_corrects_a_misfiled_product():
    assert classify_name("Strawberry Greek Yogurt", "Cheese") == "Greek yogurt"


@pytest.mark.parametrize(
    ("name", "source_category", "expected"),
    [
        ("Cocoa Rice Crisps", "Cereal", "Cold cereal"),
        ("Strawberry Cheesecake", "Ice Cream & Frozen Yogurt", "Ice cream"),
        ("Tomato Ketchup", "en:potato-crisps", "Potato chips"),
    ],
)
def test_trusted_source_outranks_a_head_noun_of_another_group(name, source_category, expected):
    assert classify_name(name, source_category) == expected


def test_source_implies_keywords():
    assert classify_name("Sliced Peaches", "Canned Fruit") == "Canned fruit"


@pytest.mark.parametrize(
    "source_category", ["Fish - Unprepared/Unprocessed", "Fish  Unprepared/Unprocessed"]
)
def test_source_punctuation_is_ignored(source_category):
    assert classify_name("Skinless Portions", source_category) == "Fish fillets"


def test_qualified_source_is_read_as_its_base_entry():
    assert classify_name("Vanilla", "Ice Cream/Ice Novelties (Shelf Stable)") == "Ice cream"


def test_dry_mix_is_apart_even_under_the_source_of_the_prepared_food():
    assert classify_name("Ranch Dressing Mix", "Salad Dressing & Mayonnaise") == "Seasoning blends"


def test_most_specific_tag_selects_the_category():
    assert classify_name("The Original", "en:corn-chips", "en:crisps") == "Tortilla chips"


def test_words_of_broader_tags_are_not_keywords():
    tags = ("en:orange-juices", "en:juices-and-nectars", "en:fruit-based-beverages")

    assert classify_name("Smooth Orange Juice", *tags) == "Fruit juice and smoothies"


def test_tag_without_known_noun_yields_to_its_parent():
    assert (
        classify_name("Original", "fr:chips-ondulees", "en:ridged", "en:crisps") == "Potato chips"
    )


def test_unmatched_product_keeps_its_usda_category():
    label = ProductLabel(name="Blueberry Immune Support", source_categories=("Herbal Supplements",))

    assert classify_product(label) == Category("Herbal Supplements", CategoryGroup.OTHER)


@pytest.mark.parametrize(
    "source_category",
    [
        "Other Snacks",
        "Other Frozen Foods",
        "Ketchup, Mustard, BBQ & Cheese Sauce",
        "en:plant-based-foods-and-beverages",
        "en:groceries",
        "fr:epicerie",
        "",
    ],
)
def test_unmatched_product_of_a_catch_all_has_no_category(source_category):
    assert classify_name("House Special", source_category) is None
