import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.products import create_product


@pytest.mark.parametrize(
    "text", ["fizz", "kelloggs", "soda", "drinks", "ginger", "heart", "Kellogg’s GINGER sodas"]
)
def test_keywords_match_every_searchable_field(session, search_names, text):
    create_product(session, "Fizz", brand="Kellogg's", category="Soda", ingredients="Water, ginger")
    create_product(session, "Corn Flakes", fat_g=20)

    assert search_names(text) == ["Fizz"]


def test_every_keyword_must_match(session, search_names):
    create_product(session, "Corn Flakes")

    assert search_names("corn pizza") == []


@pytest.mark.parametrize(
    "text", ["the corn flakes", "corn & flakes!", "corn 🌽 flakes", "(corn) | 'flakes':* \\"]
)
def test_punctuation_emoji_and_stop_words_do_not_change_the_result(session, search_names, text):
    create_product(session, "Corn Flakes")

    assert search_names(text) == ["Corn Flakes"]


@pytest.mark.parametrize("text", ["?!", "🌽", "the"])
def test_text_without_a_searchable_word_matches_nothing(session, search_names, text):
    create_product(session)

    assert search_names(text) == []


def test_empty_query_lists_every_product(session, search_names):
    create_product(session, "Corn Flakes")

    assert search_names("  ") == ["Corn Flakes"]


@given(text=st.text(st.characters(codec="utf-8", exclude_characters="\0,;"), max_size=200))
def test_any_text_is_valid_input(search_names, text):
    assert search_names(text, include=text, omit=text) == []


def test_lactose_free_milk_finds_only_milk_with_that_claim(session, search_names):
    create_product(session, "Lactose Free Milk", ingredients="Milk, lactase.")
    create_product(session, "Fat Free Milk", ingredients="Milk, lactose.")

    assert search_names("lactose free milk") == ["Lactose Free Milk"]


def test_everyday_name_finds_the_wording_of_labels(session, search_names):
    create_product(session, "Balsamic Vinaigrette", category="Vinaigrette")

    assert search_names("salad dressing") == ["Balsamic Vinaigrette"]


def test_claim_matches_its_other_wordings(session, search_names):
    create_product(session, "Jam, No Sugar Added")
    create_product(session, "Jam", ingredients="Sugar, plums, no added color.")

    assert search_names("no added sugar jam") == ["Jam, No Sugar Added"]


@pytest.mark.parametrize(
    "text",
    [
        "042100005264",
        "42100005264",
        "0042100005264",
        "00042100005264",
        "04252614",
        "0 42100 00526 4",
    ],
)
def test_barcode_is_found_in_any_usual_form(session, search_names, text):
    create_product(session, "Scanned", barcode="00042100005264")
    create_product(session, "Other", barcode="00042100005271")

    assert search_names(text) == ["Scanned"]


def test_barcode_search_applies_exclusions(session, search_names):
    create_product(session, barcode="00042100005264", ingredients="Wheat, salt.")

    assert search_names("042100005264", exclude="gluten") == []


def test_number_also_matches_as_a_keyword(session, search_names):
    create_product(session, "Corn Flakes", brand="365")

    assert search_names("365") == ["Corn Flakes"]
