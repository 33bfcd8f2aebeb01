from itertools import pairwise

from hypothesis import given, settings
from hypothesis import strategies as st

from shelflight.nutrition.ingredients.allergens import detect_allergens, find_allergen_mentions

FRAGMENTS = [
    *("milk", "soy", "sauce", "wheatflour", "nuts", "oats", "coconut", "crème", "œuf", "salt"),
    *("may contain", "contains", "no", "free", "free from", "gluten", "and", "5%", "<b>"),
    *" \n,.:;()[]_*&",
]
LABEL_TEXTS = st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=3), max_size=25).map(" ".join)
PROPERTY_SETTINGS = settings(derandomize=True, deadline=None, database=None)


def list_phrases(ingredients):
    return [
        ingredients[mention.start : mention.end] for mention in find_allergen_mentions(ingredients)
    ]


def test_mention_covers_the_whole_phrase():
    ingredients = "Wheat flour, sugar, soy lecithin, peanut butter, cheddar cheese."

    assert list_phrases(ingredients) == [
        "Wheat flour",
        "soy lecithin",
        "peanut butter",
        "cheddar cheese",
    ]


def test_offsets_refer_to_the_original_text():
    ingredients = "Cœur de bœuf tomatoes 12,5%, <b>Gruye\u0300re</b>, _egg_"

    assert list_phrases(ingredients) == ["Gruye\u0300re", "egg"]


def test_precautionary_statement_has_mentions():
    assert list_phrases("Rice. May contain tree nuts.") == ["tree nuts"]


def test_look_alike_and_negated_terms_have_no_mention():
    assert list_phrases("Coconut milk, nutmeg. Gluten free.") == []


def test_phrase_with_two_allergens_is_one_mention():
    [mention] = find_allergen_mentions("Rice, soy sauce")

    assert mention.allergens == {"soy", "gluten"}


@PROPERTY_SETTINGS
@given(LABEL_TEXTS)
def test_mentions_are_sorted_and_do_not_overlap(ingredients):
    mentions = find_allergen_mentions(ingredients)

    assert all(0 <= mention.start < mention.end <= len(ingredients) for mention in mentions)
    assert all(first.end <= second.start for first, second in pairwise(mentions))


@PROPERTY_SETTINGS
@given(LABEL_TEXTS)
def test_mentions_name_exactly_the_detected_allergens(ingredients):
    analysis = detect_allergens(ingredients)

    mentioned = set().union(*(mention.allergens for mention in find_allergen_mentions(ingredients)))

    assert mentioned == analysis.allergens | analysis.trace_allergens
