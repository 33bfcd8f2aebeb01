import pytest

from shelflight.search.parsing.parser import parse_query

ALLERGENS_BY_NAME = {
    "gluten": ["gluten"],
    "wheat": ["gluten"],
    "dairy": ["dairy"],
    "milk": ["dairy"],
    "lactose": ["dairy"],
    "peanut": ["peanuts"],
    "peanut butter": ["peanuts"],
    "tree nut": ["tree_nuts"],
    "almond": ["tree_nuts"],
    "nuts": ["peanuts", "tree_nuts"],
    "soy": ["soy"],
    "eggs": ["egg"],
    "fish": ["fish"],
    "shellfish": ["shellfish"],
    "seafood": ["fish", "shellfish"],
    "sesame": ["sesame"],
}


def summarize_query(text):
    query = parse_query(text)
    return query.keyword_text, query.filters.model_dump(mode="json", exclude_defaults=True)


@pytest.mark.parametrize(
    "template",
    [
        "{} free snacks",
        "{}-free snacks",
        "no {} snacks",
        "snacks without {}",
        "snacks w/o {}",
        "snacks with no {} in them",
        "snacks free from {}",
        "non-{} snacks",
        "{} allergy snacks",
        "snacks for kids allergic to {}",
        "snacks -{}",
    ],
)
def test_negation_excludes_each_allergen(template):
    for name, allergens in ALLERGENS_BY_NAME.items():
        assert summarize_query(template.format(name)) == ("snacks", {"exclude": allergens})


@pytest.mark.parametrize(
    ("text", "expected_filters"),
    [
        ("GF", {"exclude": ["gluten"]}),
        ("glutenfree", {"exclude": ["gluten"]}),
        ("foods for celiac disease", {"exclude": ["gluten"]}),
        ("nondairy", {"exclude": ["dairy"]}),
        ("eggless", {"exclude": ["egg"]}),
        ("no sugar", {"sugar_max": 0.5}),
        ("Sugar-Free!", {"sugar_max": 0.5}),
        ("low sodium diet", {"sodium_max": 120}),
        ("no salt", {"sodium_max": 120, "omit": ["salt"]}),
        ("no salt added", {"omit": ["salt"]}),
        ("organic, all natural", {"diet": ["organic", "natural"]}),
        ("meatless", {"diet": ["vegetarian"]}),
        ("plant-based", {"diet": ["vegan"]}),
        ("heart healthy", {"tags": ["heart_healthy"]}),
        ("high fiber", {"tags": ["digestive_healthy"]}),
        ("high protein", {"tags": ["high_protein"]}),
        ("electrolytes", {"tags": ["electrolyte"]}),
    ],
)
def test_phrase_becomes_a_filter(text, expected_filters):
    assert summarize_query(text) == ("", expected_filters)


@pytest.mark.parametrize(
    "text",
    [
        "gluten, egg and dairy free",
        "gluten, egg, and dairy-free",
        "gluten/egg/dairy free",
        "gluten egg dairy free",
        "gluten free egg free dairy free",
        "no gluten, eggs or milk",
        "no gluten, eggs, milk",
        "no gluten eggs milk",
        "no gluten no eggs & dairy free",
        "free from gluten, eggs and milk",
    ],
)
def test_negation_covers_a_whole_list(text):
    assert summarize_query(text) == ("", {"exclude": ["gluten", "egg", "dairy"]})


@pytest.mark.parametrize(
    ("text", "expected_keywords", "expected_filters"),
    [
        ("no sugar peanut butter", "peanut butter", {"sugar_max": 0.5}),
        ("no sugar almond cookies", "almond cookies", {"sugar_max": 0.5}),
        ("peanut butter, sugar free", "peanut butter", {"sugar_max": 0.5}),
        ("no gluten soy sauce", "soy sauce", {"exclude": ["gluten"]}),
        ("gluten free fish sticks", "fish sticks", {"exclude": ["gluten"]}),
        ("mac & cheese gluten free", "mac & cheese", {"exclude": ["gluten"]}),
        ("non dairy milk vanilla", "milk vanilla", {"exclude": ["dairy"]}),
        ("brown eggs soy free", "brown eggs", {"exclude": ["soy"]}),
    ],
)
def test_requested_food_is_not_negated(text, expected_keywords, expected_filters):
    assert summarize_query(text) == (expected_keywords, expected_filters)


@pytest.mark.parametrize(
    ("text", "expected_omissions"),
    [
        ("corn free soup", ["corn"]),
        ("soup without palm oil", ["palm oil"]),
        ("no onion, garlic or leek soup", ["onion", "garlic", "leek"]),
        ("no MSG, soup", ["msg"]),
    ],
)
def test_other_negated_ingredients_are_omitted(text, expected_omissions):
    assert summarize_query(text) == ("soup", {"omit": expected_omissions})


@pytest.mark.parametrize(
    "text",
    [
        "no added sugar jam",
        "no sugar added jam",
        "unsalted butter",
        "free range eggs",
        "eggs free range",
        "eggs, cage-free",
        "lactose free milk",
        "yogurt lactose-free",
        "fat free milk",
        "no-bake cookies",
        "non stick spray",
        "Coke Zero cherry",
        "spaghetti no. 9",
    ],
)
def test_wording_that_resembles_a_filter_stays_keywords(text):
    assert summarize_query(text) == (text, {})


def test_keywords_keep_their_typed_form():
    assert parse_query("Ben & Jerry’s dairy-free 2% crème").keyword_text == "Ben & Jerry’s 2% crème"
