from uuid import UUID

import pytest

from tests.support.products import create_product

# Without the rule under test, a product with this value would rank last.
HIGH_SCORE = {"fat_g": 30}


def test_name_precedes_brand_which_precedes_ingredients(session, search_names):
    create_product(session, "Flakes", ingredients="Corn, sorghum.")
    create_product(session, "Puffs", brand="Sorghum Mills", fat_g=10)
    create_product(session, "Sorghum Rings", **HIGH_SCORE)

    assert search_names("sorghum") == ["Sorghum Rings", "Puffs", "Flakes"]


@pytest.mark.parametrize(
    ("text", "food", "other_food"),
    [
        ("eggs", ("Large Eggs", "Eggs"), ("Egg Noodles", "Dry pasta")),
        ("eggs", ("Large Eggs", "Eggs"), ("Caramel Eggs", "Chocolate candy")),
        ("milk", ("Whole Milk", "Dairy milk"), ("Milk Chocolate", "Milk and white chocolate")),
        ("milk", ("Whole Milk", "Dairy milk"), ("Rice Milk", "Plant-based milk")),
        ("butter", ("Salted Butter", "Butter"), ("Peanut Butter", "Nut and seed butters")),
        ("pasta", ("Penne", "Dry pasta"), ("Basil Pasta Sauce", "Pasta sauce")),
        ("drinks", ("Seltzer", "Water"), ("Fizzy Drink Gummies", "Gummy and chewy candy")),
        ("canned tomatoes", ("Tomatoes", "Tomatoes"), ("Tuna in Tomato", "Canned tuna")),
    ],
)
def test_food_itself_precedes_foods_that_mention_it(session, search_names, text, food, other_food):
    create_product(session, food[0], category=food[1], **HIGH_SCORE)
    create_product(session, other_food[0], category=other_food[1])

    assert search_names(text) == [food[0], other_food[0]]


def test_head_noun_decides_between_products_without_a_category(session, search_names):
    create_product(session, "Yuzu Crunch", category=None)
    create_product(session, "Candied Yuzu, Sliced", category=None, **HIGH_SCORE)

    assert search_names("yuzu") == ["Candied Yuzu, Sliced", "Yuzu Crunch"]


def test_other_food_of_a_shared_category_is_not_the_food_itself(session, search_names):
    create_product(session, "Waffles", category="Pancakes and waffles")
    create_product(session, "Pancake Mix", category="Pancake and bread mixes", **HIGH_SCORE)

    assert search_names("pancakes") == ["Pancake Mix", "Waffles"]


def test_dairy_free_cheese_lists_substitutes_first(session, search_names):
    create_product(session, "Vegan Cheese Puffs", category="Puffed snacks")
    create_product(session, "Vegan Shreds", category="Plant-based cheese", **HIGH_SCORE)

    assert search_names("dairy free cheese") == ["Vegan Shreds", "Vegan Cheese Puffs"]


def test_compound_noun_does_not_match_separate_ingredients(session, search_names):
    create_product(session, "Crisps", ingredients="Rice, soy sauce.")
    create_product(session, "Sundae", ingredients="Soy lecithin, fudge sauce.")

    assert search_names("soy sauce") == ["Crisps"]


@pytest.mark.parametrize("missing_data", [{"sugar_g": None}, {"ingredients": ""}])
def test_complete_label_precedes_a_lower_score(session, search_names, missing_data):
    create_product(session, "Incomplete Flakes", **missing_data)
    create_product(session, "Complete Flakes", **HIGH_SCORE)

    assert search_names("flakes") == ["Complete Flakes", "Incomplete Flakes"]


def test_equal_matches_are_ordered_by_score_and_id(session, search_names):
    create_product(session, "Third Flakes", id=UUID(int=1), **HIGH_SCORE)
    create_product(session, "Second Flakes", id=UUID(int=3))
    create_product(session, "First Flakes", id=UUID(int=2))

    assert search_names("flakes") == ["First Flakes", "Second Flakes", "Third Flakes"]


def test_heart_healthy_lists_staples_before_diet_soda(session, search_names):
    create_product(session, "Diet Cola", protein_g=None)
    create_product(session, "Black Beans", protein_g=6, sodium_mg=200)

    assert search_names("heart healthy") == ["Black Beans", "Diet Cola"]


def test_ingredient_filter_keeps_the_order_of_completeness_and_score(session, search_names):
    create_product(session, "Incomplete", id=UUID(int=1), sugar_g=None)
    create_product(session, "Score 2", id=UUID(int=2), **HIGH_SCORE)
    create_product(session, "Score 0", id=UUID(int=3))

    assert search_names("", include="corn") == ["Score 0", "Score 2", "Incomplete"]
