import pytest

from shelflight.products.duplicates import compute_duplicate_key

REFERENCE_KEY = compute_duplicate_key("Bella's", "Jalapeño Potato Chips")


@pytest.mark.parametrize(
    ("brand", "name"),
    [
        ("BELLAS", "JALAPENO POTATO CHIPS"),
        ("Bella’s", "Potato Chips, Jalapeño"),
        ("Bella's", "Bella's Jalapeño Flavored Potato Chip"),
        ("Bella's", "Jalapeño Potato Chips 8.5 oz"),
        ("Bella's", "Jalapeño Potato Chips, 12-pack"),
        ("Bella's", "Jalapeño Potato Chips, Party Size"),
    ],
)
def test_spellings_and_pack_sizes_share_a_key(brand, name):
    assert compute_duplicate_key(brand, name) == REFERENCE_KEY


@pytest.mark.parametrize(
    ("brand", "name"),
    [("Northmill", "Jalapeño Potato Chips"), ("Bella's", "Baked Jalapeño Potato Chips")],
)
def test_another_brand_or_recipe_has_another_key(brand, name):
    assert compute_duplicate_key(brand, name) != REFERENCE_KEY
