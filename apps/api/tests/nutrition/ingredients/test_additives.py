import pytest

from shelflight.nutrition.ingredients.additives import detect_additive_codes, get_additive
from shelflight.nutrition.ingredients.term_tables import ADDITIVES


@pytest.mark.parametrize(
    "spelling",
    [
        "FD&C Red No. 40",
        "Red #40 Lake",
        "RED40",
        "red lake 40",
        "Allura Red AC",
        "E129",
        "E 129",
        "e-129",
        "INS 129",
        "colour (129)",
    ],
)
def test_additive_is_found_in_each_label_spelling(spelling):
    assert detect_additive_codes(f"Sugar, {spelling}, salt") == ["E129"]


@pytest.mark.parametrize(
    ("ingredients", "expected"),
    [("FD&C Yellow #5 & #6", "E102 E110"), ("Colours (102, 133)", "E102 E133")],
)
def test_shared_word_applies_to_each_listed_number(ingredients, expected):
    assert detect_additive_codes(ingredients) == expected.split()


@pytest.mark.parametrize(
    ("ingredients", "expected"), [("Indigo carmine", "E132"), ("Sodium aluminum phosphate", "E541")]
)
def test_longest_name_decides_the_additive(ingredients, expected):
    assert detect_additive_codes(ingredients) == expected.split()


@pytest.mark.parametrize(
    "ingredients",
    [
        "Pork, salt. No nitrites added.",
        "PORK, UNCURED BACON - NO NITRATES OR NITRITES ADDED, SALT",
        "Rice. No added MSG.",
        "Apricots (sulfite-free)",
        "Rice. Free from aspartame, BHA and BHT.",
    ],
)
def test_negated_additive_is_not_reported(ingredients):
    assert detect_additive_codes(ingredients) == []


@pytest.mark.parametrize(
    "ingredients",
    [
        "Thiamine mononitrate, thiamin mono nitrate",
        "Vitamin E 250 mg",
        "Ferrous sulfate, sodium bisulfate",
        "Isomaltulose, cellulose",
        "Peppers (red 40%, yellow 5%)",
        "Made with 120 g of fruit",
    ],
)
def test_look_alike_is_not_an_additive(ingredients):
    assert detect_additive_codes(ingredients) == []


def test_additive_after_a_negation_is_reported():
    assert detect_additive_codes("Pork, no MSG, sodium nitrite") == ["E249-E250"]


def test_codes_are_distinct_and_in_label_order():
    assert detect_additive_codes("Sucralose, tartrazine (E102), E955") == ["E955", "E102"]


def test_code_resolves_to_its_label_name():
    assert get_additive("E110").name == "Yellow 6"


def test_codes_are_unique():
    assert len({additive.code for additive in ADDITIVES}) == len(ADDITIVES)
