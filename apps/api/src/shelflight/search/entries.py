"""Conversion of a product to its row of `search_entries`."""

import re
from collections.abc import Iterator
from enum import StrEnum
from itertools import count
from typing import NamedTuple
from uuid import UUID

from shelflight.nutrition.categories.taxonomy import CategoryGroup
from shelflight.search.terms import SEPARATOR, extract_terms

# Above the highest health score, so that every complete label ranks before an incomplete one.
INCOMPLETE_LABEL_PENALTY = 10
NAME_QUALIFIER_PATTERN = re.compile(r"[,;(]| (?:with|in|-) ", re.IGNORECASE)


class Weight(StrEnum):
    """The `tsvector` weight that marks the field in which a term occurs."""

    NAME = "A"
    BRAND_AND_CATEGORY = "B"
    BENEFITS = "C"
    INGREDIENTS = "D"


class IndexedProduct(NamedTuple):
    """The columns of `products` that an entry is built from."""

    id: UUID
    name: str
    brand: str
    category: str | None
    category_group: str
    ingredients: str
    benefit_tags: list[str]
    fat_g: float | None
    sugar_g: float | None
    sodium_mg: float | None
    protein_g: float | None
    health_score: int
    conflict_mask: int
    has_allergen_data: bool


def get_searchable_texts(product: IndexedProduct) -> dict[Weight, str]:
    group = "" if product.category_group == CategoryGroup.OTHER else product.category_group
    return {
        Weight.NAME: product.name,
        Weight.BRAND_AND_CATEGORY: f"{product.brand}, {product.category or ''}, {group}",
        Weight.BENEFITS: ", ".join(product.benefit_tags),
        Weight.INGREDIENTS: product.ingredients,
    }


def build_entry_columns(product: IndexedProduct) -> dict[str, object]:
    positions = count(1)
    vectors = {
        weight: _format_vector(text, weight.value, positions)
        for weight, text in get_searchable_texts(product).items()
    }
    return {
        "product_id": product.id,
        "protein_g": product.protein_g,
        "sugar_g": product.sugar_g,
        "sodium_mg": product.sodium_mg,
        "quality_rank": _compute_quality_rank(product),
        "conflict_mask": product.conflict_mask,
        "has_allergen_data": product.has_allergen_data,
        "benefit_tags": product.benefit_tags,
        "category": product.category or "",
        "head_noun": _find_head_noun(product.name),
        "title": f"{vectors[Weight.NAME]} {vectors[Weight.BRAND_AND_CATEGORY]}",
        "document": " ".join(vectors.values()),
    }


def _format_vector(text: str, weight: str, positions: Iterator[int]) -> str:
    """Return a `tsvector` literal. Each separator skips a position, so no phrase spans it."""
    terms = zip((*extract_terms(text), SEPARATOR), positions, strict=False)
    return " ".join([f"{term}:{position}{weight}" for term, position in terms if term != SEPARATOR])


def _compute_quality_rank(product: IndexedProduct) -> int:
    required_values = (product.fat_g, product.sugar_g, product.sodium_mg)
    is_complete = product.has_allergen_data and None not in required_values
    return product.health_score + (0 if is_complete else INCOMPLETE_LABEL_PENALTY)


def _find_head_noun(name: str) -> str:
    terms = extract_terms(NAME_QUALIFIER_PATTERN.split(name, maxsplit=1)[0])
    return terms[-1] if terms else ""
