import math

import pytest

from tests.nutrition.categories.labels import classify_name


@pytest.mark.parametrize(
    ("name", "energy_kcal", "expected"),
    [
        ("Pinto Beans", 85, "Canned beans"),
        ("Pinto Beans", 340, "Dried beans and lentils"),
        ("Macaroni & Cheese", 160, "Pasta meals"),
        ("Macaroni & Cheese", 370, "Pasta and dinner mixes"),
        ("Lentil Soup", 60, "Vegetable and bean soup"),
        ("Lentil Soup", 350, "Soup mixes"),
    ],
)
def test_energy_tells_dry_food_from_prepared_food(name, energy_kcal, expected):
    assert classify_name(name, energy_kcal=energy_kcal) == expected


def test_macronutrients_stand_in_for_unknown_energy():
    assert classify_name("Lentil Soup", fat_g=2, carbohydrate_g=60, protein_g=22) == "Soup mixes"


def test_noun_with_mismatched_proportions_yields_to_the_next():
    amounts = {"energy_kcal": 350, "fat_g": 28, "carbohydrate_g": 0, "protein_g": 24}

    assert classify_name("Pizza Blend Cheese", **amounts) == "Hard cheese"


def test_label_with_mismatched_proportions_has_no_category():
    amounts = {"energy_kcal": 380, "fat_g": 0, "carbohydrate_g": 95, "protein_g": 0}

    assert classify_name("Circus Peanuts", **amounts) is None


def test_label_stated_per_serving_keeps_its_category():
    amounts = {"energy_kcal": 80, "fat_g": 6, "carbohydrate_g": 1, "protein_g": 6}

    assert classify_name("Whole Milk Mozzarella", **amounts) == "Mozzarella and fresh cheese"


def test_label_with_multiplied_amounts_keeps_its_category():
    assert classify_name("Cola", "Soda", energy_kcal=160) == "Soda"


def test_food_with_a_rich_accompaniment_is_not_the_plain_food():
    amounts = {"energy_kcal": 260, "fat_g": 22, "carbohydrate_g": 8, "protein_g": 7}

    assert (
        classify_name("Asparagus with Bacon", "Pre-Packaged Fruit & Vegetables", **amounts) is None
    )


def test_inconsistent_value_does_not_affect_the_category():
    amounts = {"energy_kcal": 603, "fat_g": 1.67, "carbohydrate_g": 20, "protein_g": 21}

    assert classify_name("Raw Almonds", **amounts) == "Almonds"


@pytest.mark.parametrize("energy_kcal", [math.nan, math.inf, -1])
def test_impossible_value_does_not_affect_the_category(energy_kcal):
    assert classify_name("Potato Chips", energy_kcal=energy_kcal) == "Potato chips"
