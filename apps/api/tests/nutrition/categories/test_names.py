import pytest
from hypothesis import given
from hypothesis import strategies as st

from shelflight.nutrition.categories.taxonomy import get_category
from tests.nutrition.categories.labels import classify_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Extra Sharp Cheddar", "Hard cheese"),
        ("Tomato Ketchup", "Ketchup"),
        ("Hickory Liquid Smoke", "Extracts and colorings"),
        ("Roasted Cashews", "Cashews"),
        ("Sliced Water Chestnuts", "Other vegetables"),
        ("Unsweetened Almond Milk", "Plant-based milk"),
        ("Strawberry Greek Yogurt", "Greek yogurt"),
        ("White Cheddar Popcorn", "Popcorn"),
        ("Sour Gummi Worms", "Gummy and chewy candy"),
        ("Meatless Breakfast Sausages", "Meat substitutes"),
        ("Blueberry Teething Wafer Cookies", "Baby snacks and cereal"),
        ("Curly Mustard", "Broccoli and cooking greens"),
        ("Triticale Berries", "Quinoa and whole grains"),
        ("Squid Steaks", "Crab, clams and other shellfish"),
    ],
)
def test_name_alone_selects_category(name, expected):
    assert classify_name(name) == expected


@pytest.mark.parametrize("name", ["CBD Dark Chocolate", "Melatonin Gummies", "Cough Drops Candy"])
def test_drug_gets_no_category(name):
    assert classify_name(name) is None


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Peanut Butter Cookies", "Cookies"),
        ("Cookie Dough Ice Cream", "Ice cream"),
        ("Chocolate Milk", "Flavored milk and eggnog"),
        ("Milk Chocolate", "Milk and white chocolate"),
        ("Honey Mustard Dressing", "Creamy dressing"),
        ("Hot Dog Buns", "Buns and rolls"),
        ("Pizza Sauce", "Pasta sauce"),
        ("Cheddar & Sour Cream Potato Chips", "Potato chips"),
    ],
)
def test_last_noun_is_the_head(name, expected):
    assert classify_name(name) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Maryland Crab Cakes", "Breaded seafood and fish cakes"),
        ("Lightly Salted Rice Cakes", "Crispbread and rice cakes"),
        ("Vanilla Ice Cream Sandwiches", "Ice cream bars and sandwiches"),
        ("Root Beer", "Soda"),
        ("Jelly Beans", "Gummy and chewy candy"),
    ],
)
def test_compound_noun_outranks_its_last_word(name, expected):
    assert classify_name(name) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Tuna in Olive Oil", "Canned tuna"),
        ("Sliced Peaches in Juice", "Canned fruit"),
        ("Granola with Yogurt", "Granola and muesli"),
        ("Hummus w/ Pretzels", "Hummus"),
    ],
)
def test_noun_after_preposition_is_not_the_head(name, expected):
    assert classify_name(name) == expected


def test_dish_after_preposition_outranks_its_ingredients():
    assert classify_name("Chicken with Rice Soup") == "Meat and noodle soup"


def test_compound_modifier_is_not_a_preposition():
    assert classify_name("Garlic Butter Tail-On Shrimp") == "Shrimp"


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Ice Cream, Strawberry Cheesecake", "Ice cream"),
        ("Protein Bar - Cookie Dough", "Protein bars"),
        ("Potato Chips Sea Salt", "Potato chips"),
        ("Crisps Ketchup Flavour", "Potato chips"),
    ],
)
def test_trailing_flavor_is_not_the_head(name, expected):
    assert classify_name(name) == expected


def test_repeated_flavor_is_ignored():
    assert classify_name("PIZZA FLAVORED ALMONDS, PIZZA") == "Almonds"


def test_brand_prefix_is_ignored():
    assert classify_name("COOKIE CORNER, CASHEWS", brand="Cookie Corner") == "Cashews"


def test_brand_names_the_food_when_the_name_does_not():
    assert classify_name("Original, 12 fl oz", brand="Hilltop Cola") == "Soda"


def test_brand_names_the_food_when_the_nutrients_rule_out_the_flavor():
    assert classify_name("Cherry", brand="Hilltop Cola", energy_kcal=1) == "Soda"


@pytest.mark.parametrize("name", ["CRÈME FRAÎCHE", "creme fraiche", "Creme-Fraiches"])
def test_case_accents_and_plurals_are_ignored(name):
    assert classify_name(name) == "Sour cream"


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Yellow Cake Mix", "Cake and muffin mixes"),
        ("Onion Soup Mix", "Soup mixes"),
        ("Brown Gravy Mix", "Gravy and sauce mixes"),
        ("Lemonade Drink Mix", "Drink mixes"),
    ],
)
def test_dry_mix_is_apart_from_the_prepared_food(name, expected):
    assert classify_name(name) == expected


@pytest.mark.parametrize("name", ["", "Original", "12 x 8", ", , (", "with"])
def test_name_without_noun_has_no_category(name):
    assert classify_name(name) is None


@given(name=st.text(), brand=st.text())
def test_any_name_gives_a_known_category_or_none(name, brand):
    category_name = classify_name(name, brand=brand)

    assert category_name is None or get_category(category_name)
