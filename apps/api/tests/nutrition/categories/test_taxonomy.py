import pytest

from shelflight.nutrition.categories.nouns import index_nouns
from shelflight.nutrition.categories.taxonomy import (
    CategoryGroup,
    get_category,
    list_categories,
    load_taxonomy,
)
from shelflight.nutrition.categories.terms import parse_terms
from tests.nutrition.categories.labels import classify_name


def test_get_category_returns_the_category_with_its_group():
    assert get_category("Ketchup").group is CategoryGroup.CONDIMENTS


def test_get_category_returns_none_for_unknown_name():
    assert get_category("Other Snacks") is None


def test_every_group_but_other_has_a_category():
    groups = {category.group for category in list_categories()}

    assert groups == set(CategoryGroup) - {CategoryGroup.OTHER}


def test_every_category_has_an_energy_range():
    for category in list_categories():
        assert 0 <= category.energy.minimum < category.energy.maximum, category.name


def test_rules_select_exactly_the_listed_categories():
    rule_categories = {
        rule.category for family in load_taxonomy().families for rule in family.rules
    }

    assert rule_categories == {category.name for category in list_categories()}


def test_every_category_name_works_as_a_source_category():
    for category in list_categories():
        assert classify_name("Original", category.name) == category.name


def test_every_source_noun_belongs_to_a_family():
    source_nouns = {noun for entry in load_taxonomy().sources for noun in entry.noun}

    assert source_nouns <= index_nouns().keys()


def test_no_source_is_listed_twice():
    names = [name.strip() for entry in load_taxonomy().sources for name in entry.names.split("|")]

    assert len(names) == len(set(names))


@pytest.mark.parametrize("text", ["extra virgin olive oil", "oil, , butter"])
def test_term_that_could_never_match_is_refused(text):
    with pytest.raises(ValueError, match="1 to 3 words"):
        parse_terms(text)
