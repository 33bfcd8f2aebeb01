import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from shelflight.catalog_import.text.brands import format_brand
from shelflight.catalog_import.text.ingredients import format_ingredients
from shelflight.catalog_import.text.names import format_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("PORK RIBS IN BBQ SAUCE", "Pork Ribs in BBQ Sauce"),
        ("chicken soup with rice", "Chicken Soup with Rice"),
        ("FREEZE-DRIED JALAPEÑO", "Freeze-Dried Jalapeño"),
        ("MILK WITH VITAMIN A AND D3", "Milk with Vitamin A and D3"),
        ("SHEPHERD'S PIE", "Shepherd's Pie"),
        ("TOASTED O'S", "Toasted O's"),
        ("PB&J BITES", "PB&J Bites"),
        ("SPICY ToastChee Crackers", "Spicy ToastChee Crackers"),
    ],
)
def test_name_is_in_title_case(name, expected):
    assert format_name(name, "") == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("MARINARA SAUCE, MARINARA", "Marinara Sauce"),
        ("GRANOLA, CINNAMON, RAISIN, CINNAMON, RAISIN", "Granola, Cinnamon, Raisin"),
        ("SALT AND VINEGAR CHIPS, SALT & VINEGAR", "Salt and Vinegar Chips"),
        ("WHOLE MILK, CHOCOLATE", "Whole Milk, Chocolate"),
    ],
)
def test_flavor_appears_once(name, expected):
    assert format_name(name, "") == expected


@pytest.mark.parametrize(
    "name",
    [
        "Grape Soda 12 fl oz",
        "GRAPE SODA, 12 OZ, 6 COUNT",
        "Grape Soda, 15.8 oz Can (Pack of 12)",
        "Grape Soda Bottle, 1.25 Liters",
        "GRAPE SODA 1X4.500 OZ",
        "12OZ 6PK CANS GRAPE SODA",
        "Grape Soda - 330ml",
    ],
)
def test_pack_size_is_removed(name):
    assert format_name(name, "") == "Grape Soda"


@pytest.mark.parametrize(
    "name",
    ["2% Milk", "7 Grain Bread", "20g Protein Bar", "2 Pound Cakes", "1,000 Island Dressing"],
)
def test_number_that_describes_the_food_is_kept(name):
    assert format_name(name, "") == name


@pytest.mark.parametrize(
    ("name", "brand", "expected"),
    [
        ("NORTHMILL, RAISINS", "Northmill", "Raisins"),
        ("NORTHMILL, RYE BREAD", "Northmill Foods", "Rye Bread"),
        ("MARIES Creamy Ranch", "Marie's", "Creamy Ranch"),
        ("FIELD AND FERN BROWN RICE", "Field & Fern", "Brown Rice"),
        ("THE CEDAR TABLE COMPANY, HUMMUS", "Cedar Table", "Hummus"),
    ],
)
def test_leading_brand_is_removed(name, brand, expected):
    assert format_name(name, brand) == expected


@pytest.mark.parametrize("name", ["Fizz", "Fizz Zero", "Fizz with Lime", "Fizzy Lemon Drink"])
def test_brand_that_the_name_needs_is_kept(name):
    assert format_name(name, "Fizz") == name


def test_encoding_artifacts_are_removed():
    assert format_name('""BOLD""&#8482;_x000D_ MAC &#38; CHEESE', "") == '"Bold" Mac & Cheese'


@given(st.text("ABoz12 ,.-&()'", max_size=20), st.text("AB &", max_size=4))
def test_name_is_never_reduced_to_punctuation(name, brand):
    assert any(map(str.isalnum, format_name(name, brand))) == any(map(str.isalnum, name))


@pytest.mark.parametrize(
    ("brand", "expected"),
    [
        ("KELLOGG'S", "Kellogg's"),
        ("MCCORMICK", "McCormick"),
        ("H-E-B", "H-E-B"),
        ("M&M'S", "M&M's"),
        ("MRS. O'BRIEN'S", "Mrs. O'Brien's"),
        ("JTM Food Group", "JTM Food Group"),
    ],
)
def test_brand_is_in_title_case(brand, expected):
    assert format_brand(brand) == expected


@pytest.mark.parametrize(
    "brand", ["Northmill, Inc.", "NORTHMILL L.L.C.", "The Northmill Co.", "[[Northmill USA, Inc]]"]
)
def test_legal_form_is_removed_from_a_brand(brand):
    assert format_brand(brand) == "Northmill"


@pytest.mark.parametrize("brand", ["Peanut Butter & Co", "Taste of USA", "Costco"])
def test_suffix_that_belongs_to_the_brand_is_kept(brand):
    assert format_brand(brand) == brand


def test_placeholder_brand_is_empty():
    assert format_brand("NOT A BRANDED ITEM") == ""


@pytest.mark.parametrize(
    ("ingredients", "expected"),
    [
        ("INGREDIENTS: OATS, SALT. CONTAINS: WHEAT", "Oats, salt. Contains: wheat"),
        ("RICE, VITAMIN A, VITAMIN B12, E330", "Rice, vitamin A, vitamin B12, E330"),
        ("SUGAR, FD&C RED 40, BHT (A PRESERVATIVE)", "Sugar, FD&C red 40, BHT (a preservative)"),
        ("MILK, L. ACIDOPHILUS", "Milk, L. acidophilus"),
        ("*ORGANIC CORN", "*Organic corn"),
    ],
)
def test_upper_case_ingredients_are_in_sentence_case(ingredients, expected):
    assert format_ingredients(ingredients) == expected


def test_mixed_case_ingredients_keep_their_case():
    assert format_ingredients("Dijon Mustard, MILK, Salt") == "Dijon Mustard, MILK, Salt"


@given(st.text("ABEHT12 ,.&()'*", max_size=40))
def test_ingredient_words_are_never_changed(ingredients):
    formatted = format_ingredients(ingredients)

    assert re.findall(r"\w+", formatted.upper()) == re.findall(r"\w+", ingredients)


def test_decomposed_accent_does_not_start_a_word():
    assert format_name("JALAPEN\u0303O CHIPS", "") == "Jalapeño Chips"
