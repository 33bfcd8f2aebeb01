from dataclasses import replace

import pytest

from shelflight.nutrition.benefits import build_benefit_notes, derive_benefit_tags
from shelflight.nutrition.enums import Benefit, ServingUnit
from shelflight.nutrition.label import NutrientValues

HEART_HEALTHY_LIMITS = NutrientValues(fat_g=3, sodium_mg=600, cholesterol_mg=20)


def derive_tags(values):
    return derive_benefit_tags(values, has_electrolyte_tag=False)


def build_note(values, unit=ServingUnit.GRAM):
    [note] = build_benefit_notes(values, unit, derive_tags(values))
    return note


@pytest.mark.parametrize(
    ("values", "expected_tag"),
    [
        (HEART_HEALTHY_LIMITS, Benefit.HEART_HEALTHY),
        (NutrientValues(fiber_g=6), Benefit.DIGESTIVE_HEALTHY),
        (NutrientValues(protein_g=20), Benefit.HIGH_PROTEIN),
    ],
)
def test_value_at_the_limit_earns_the_tag(values, expected_tag):
    assert derive_tags(values) == [expected_tag]


@pytest.mark.parametrize(
    "values",
    [
        replace(HEART_HEALTHY_LIMITS, fat_g=3.1),
        replace(HEART_HEALTHY_LIMITS, sodium_mg=601),
        replace(HEART_HEALTHY_LIMITS, cholesterol_mg=21),
        NutrientValues(fiber_g=5.9),
        NutrientValues(protein_g=19.9),
    ],
)
def test_value_past_the_limit_earns_no_tag(values):
    assert derive_tags(values) == []


@pytest.mark.parametrize("field_name", ["fat_g", "sodium_mg", "cholesterol_mg"])
def test_unknown_value_is_not_heart_healthy(field_name):
    assert derive_tags(replace(HEART_HEALTHY_LIMITS, **{field_name: None})) == []


def test_benefit_note_names_every_red_light():
    note = build_note(NutrientValues(fiber_g=7, fat_g=20, sugar_g=25, sodium_mg=700))

    assert note.text == (
        "7 g of fiber per 100 g helps keep digestion regular. "
        "It is also high in fat, sugar and sodium."
    )


@pytest.mark.parametrize(
    ("values", "expected_title"),
    [
        (NutrientValues(fat_g=30, sugar_g=1, sodium_mg=700), "High in fat and sodium"),
        (NutrientValues(fat_g=1, sugar_g=10), "Moderate in sugar"),
        (NutrientValues(fat_g=1, sugar_g=1), "Low in fat and sugar"),
        (NutrientValues(), "Label incomplete"),
    ],
)
def test_product_without_a_tag_gets_a_note_on_its_worst_lights(values, expected_title):
    assert build_note(values).title == expected_title


def test_note_for_a_drink_is_per_100_ml():
    note = build_note(NutrientValues(sugar_g=10.6), ServingUnit.MILLILITER)

    assert "10.6 g of sugar per 100 ml" in note.text
