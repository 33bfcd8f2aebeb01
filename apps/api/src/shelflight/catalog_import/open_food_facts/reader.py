"""Reads an Open Food Facts JSONL dump."""

import re
from collections.abc import Iterator
from datetime import UTC, datetime
from pathlib import Path

from pydantic import ValidationError

from shelflight.catalog_import.context import ImportContext
from shelflight.catalog_import.malformed_rows import MalformedRowTracker
from shelflight.catalog_import.open_food_facts.dump_lines import read_dump_lines
from shelflight.catalog_import.open_food_facts.images import build_image_url
from shelflight.catalog_import.open_food_facts.nutrients import read_nutrients, read_serving_unit
from shelflight.catalog_import.open_food_facts.schema import DumpProduct
from shelflight.catalog_import.open_food_facts.tags import map_allergen_tags, map_label_tags
from shelflight.catalog_import.records import ProductRecord
from shelflight.core.barcodes import normalize_barcode
from shelflight.nutrition.enums import DataSource
from shelflight.nutrition.label import ProductLabel

# An underscore between two letters separates words; any other marks an allergen.
_WORD_SEPARATOR = re.compile(r"(?<=[^\W_])_+(?=[^\W_]{2})")
_ALLERGEN_MARKUP = re.compile(r"_|</?span\b[^<>]*>")


def read_open_food_facts_records(
    context: ImportContext, path: Path, country: str
) -> Iterator[ProductRecord]:
    """Yield the foods in the dump at `path` that are sold in `country`, an English name."""
    country_tag = "en:" + "-".join(country.lower().removeprefix("en:").split())
    for product in _parse_lines(context, path, country_tag):
        if product is None:
            context.count_skipped_rows(f"not sold in {country}")
        elif product.product_type != "food":
            context.count_skipped_rows("not a food")
        elif barcode := normalize_barcode(product.code):
            yield _build_record(product, barcode)
        else:
            context.count_skipped_rows("no valid barcode")


def _parse_lines(
    context: ImportContext, path: Path, country_tag: str
) -> Iterator[DumpProduct | None]:
    tracker = MalformedRowTracker(context, path.name)
    line_number = 0
    for line_number, line in enumerate(read_dump_lines(path, context.progress), start=1):
        if line.isspace():
            continue
        try:
            yield _parse_line(line, country_tag)
        except ValidationError as error:
            cause = error.errors()[0]["msg"]
            tracker.add_row(line_number, cause, is_terminated=line.endswith(b"\n"))
    tracker.check_share(line_number)


def _parse_line(line: bytes, country_tag: str) -> DumpProduct | None:
    """Return the product on `line`, or None when it lacks `country_tag`."""
    # Most records are of other countries, and a substring search is much faster than parsing.
    is_whole_record = line.endswith(b"}\n") and b'"countries_tags"' in line
    if is_whole_record and country_tag.encode() not in line:
        return None
    product = DumpProduct.model_validate_json(line)
    return product if country_tag in product.countries_tags else None


def _build_record(product: DumpProduct, barcode: str) -> ProductRecord:
    modified_at = product.last_modified_t
    return ProductRecord(
        barcode=barcode,
        label=_build_label(product),
        data_sources=(DataSource.OPEN_FOOD_FACTS,),
        source_id=product.code,
        label_date=datetime.fromtimestamp(modified_at, UTC).date() if modified_at else None,
        revision=modified_at,
        image_url=build_image_url(product),
        is_discontinued=product.obsolete,
    )


def _build_label(product: DumpProduct) -> ProductLabel:
    ingredients = product.ingredients_text_en or product.ingredients_text
    return ProductLabel(
        name=product.product_name_en or product.product_name,
        brand=product.brands.split(",")[0].strip(),
        ingredients=_ALLERGEN_MARKUP.sub("", _WORD_SEPARATOR.sub(" ", ingredients)),
        per_100g=read_nutrients(product),
        serving_size=product.serving_quantity,
        serving_unit=read_serving_unit(product),
        # The dump lists the most general category first. A tag without a language is free text.
        source_categories=tuple(tag for tag in reversed(product.categories_tags) if ":" in tag),
        declared_allergens=map_allergen_tags(product.allergens_tags),
        declared_trace_allergens=map_allergen_tags(product.traces_tags),
        diet_claims=map_label_tags(product.labels_tags),
    )
