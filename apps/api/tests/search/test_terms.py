import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from shelflight.search.terms import extract_terms


@pytest.mark.parametrize(
    ("singular", "plural"),
    [
        ("oat", "oats"),
        ("cookie", "cookies"),
        ("berry", "berries"),
        ("tomato", "tomatoes"),
        ("peach", "peaches"),
        ("quiche", "quiches"),
        ("mix", "mixes"),
        ("cheese", "cheeses"),
        ("pie", "pies"),
        ("chili", "chilies"),
        ("turkey", "turkeys"),
        ("leaf", "leaves"),
    ],
)
def test_plural_has_the_term_of_its_singular(singular, plural):
    assert extract_terms(plural) == extract_terms(singular)


@pytest.mark.parametrize(
    ("typed", "printed"),
    [
        ("kelloggs", "Kellogg’s"),
        ("kellogg", "KELLOGG'S"),
        ("trader joes", "Trader Joe's"),
        ("jalapeno", "Jalapeño"),
        ("jalapen\u0303o", "Jalapeño"),
        ("half and half", "Half & Half"),
        ("red 40", "Red No. 40"),
        ("7 up", "7UP"),
        ("almond milk", "Almondmilk"),
        ("yoghurts", "Yogurt"),
    ],
)
def test_variants_of_a_word_have_the_same_terms(typed, printed):
    assert extract_terms(typed) == extract_terms(printed)


@pytest.mark.parametrize(
    ("first", "second"), [("organic", "organs"), ("pea", "pear"), ("cane", "can"), ("bass", "base")]
)
def test_different_words_have_different_terms(first, second):
    assert extract_terms(first) != extract_terms(second)


@given(st.text())
def test_terms_contain_no_tsquery_syntax(text):
    assert all(re.fullmatch(r"[a-z0-9]+|,", term) for term in extract_terms(text))
