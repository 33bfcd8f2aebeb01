"""Difficult ingredient statements with model-labelled results."""

import json
from pathlib import Path

import pytest

from shelflight.nutrition.ingredients.allergens import AllergenAnalysis, detect_allergens

CASES_PATH = Path(__file__).with_name("allergen-cases.jsonl")
CASES = [json.loads(line) for line in CASES_PATH.read_text(encoding="utf-8").splitlines()]


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["kind"])
def test_statement_has_the_labelled_allergens_and_traces(case):
    expected = AllergenAnalysis(
        frozenset(case["allergens"]), frozenset(case["traceAllergens"]), is_readable=True
    )

    assert detect_allergens(case["ingredients"]) == expected
