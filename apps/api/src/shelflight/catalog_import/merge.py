"""Combines the records that several sources hold for one barcode."""

from collections.abc import Sequence
from dataclasses import replace
from functools import reduce

from shelflight.catalog_import.records import ProductRecord
from shelflight.nutrition.enums import DataSource
from shelflight.nutrition.ingredients.allergens import analyze_label_allergens
from shelflight.nutrition.label import NutrientValues, ProductLabel


def merge_records(records: Sequence[ProductRecord]) -> ProductRecord:
    """Return one record, in which USDA takes precedence, whatever the order of `records`."""
    usda_first = sorted(records, key=lambda record: DataSource.USDA not in record.data_sources)
    return reduce(_merge_record_pair, usda_first)


def _merge_record_pair(primary: ProductRecord, secondary: ProductRecord) -> ProductRecord:
    return replace(
        primary,
        label=_merge_labels(primary.label, secondary.label),
        data_sources=primary.data_sources + secondary.data_sources,
        image_url=primary.image_url or secondary.image_url,
    )


def _merge_labels(primary: ProductLabel, secondary: ProductLabel) -> ProductLabel:
    return replace(
        _merge_ingredients(_merge_nutrients(primary, secondary), secondary),
        name=primary.name or secondary.name,
        brand=primary.brand or secondary.brand,
        source_categories=primary.source_categories + secondary.source_categories,
        diet_claims=primary.diet_claims | secondary.diet_claims,
    )


def _merge_nutrients(primary: ProductLabel, secondary: ProductLabel) -> ProductLabel:
    """Take the whole nutrient table from one label: the two may describe different recipes."""
    if primary.per_100g != NutrientValues() or secondary.per_100g == NutrientValues():
        return primary
    return replace(
        primary,
        per_100g=secondary.per_100g,
        serving_size=secondary.serving_size,
        serving_unit=secondary.serving_unit,
    )


def _merge_ingredients(primary: ProductLabel, secondary: ProductLabel) -> ProductLabel:
    """Keep one ingredient list, and declare the allergens and traces of both labels."""
    first, second = analyze_label_allergens(primary), analyze_label_allergens(secondary)
    prefers_secondary = not primary.ingredients or (second.is_readable and not first.is_readable)
    kept, dropped = (secondary, first) if prefers_secondary else (primary, second)
    return replace(
        primary,
        ingredients=kept.ingredients,
        declared_allergens=kept.declared_allergens | dropped.allergens,
        declared_trace_allergens=kept.declared_trace_allergens | dropped.trace_allergens,
    )
