"""Turns records into rows of `products`. Worker processes run these functions."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field, replace

from shelflight.catalog_import.merge import merge_records
from shelflight.catalog_import.records import ProductRecord, deserialize_record
from shelflight.catalog_import.text.brands import format_brand
from shelflight.catalog_import.text.ingredients import format_ingredients
from shelflight.catalog_import.text.names import format_name
from shelflight.nutrition.derivation import derive_product
from shelflight.nutrition.label import ProductLabel
from shelflight.products.columns import build_product_columns


@dataclass(frozen=True)
class ProductBatch:
    rows: list[dict[str, object]] = field(default_factory=list)
    skipped_rows: Counter[str] = field(default_factory=Counter)
    rejected_values: Counter[str] = field(default_factory=Counter)


def derive_stored_records(record_groups: Iterable[Sequence[str]]) -> ProductBatch:
    """Derive one product from each group of serialized records that share a barcode."""
    return derive_records(
        merge_records([deserialize_record(text) for text in group]) for group in record_groups
    )


def derive_records(records: Iterable[ProductRecord]) -> ProductBatch:
    batch = ProductBatch()
    for record in records:
        label = _format_label(record.label)
        if not any(map(str.isalnum, label.name)):
            batch.skipped_rows["no product name"] += 1
            continue
        derived = derive_product(label)
        batch.rows.append(_build_source_columns(record) | build_product_columns(label, derived))
        batch.rejected_values.update(rejection.reason.value for rejection in derived.rejections)
    return batch


def _format_label(label: ProductLabel) -> ProductLabel:
    brand = format_brand(label.brand)
    return replace(
        label,
        name=format_name(label.name, brand),
        brand=brand,
        ingredients=format_ingredients(label.ingredients),
    )


def _build_source_columns(record: ProductRecord) -> dict[str, object]:
    return {
        "barcode": record.barcode,
        "source_id": record.source_id,
        "data_sources": [source.value for source in record.data_sources],
        "label_date": record.label_date,
        "image_url": record.image_url,
        "is_discontinued": record.is_discontinued,
    }
