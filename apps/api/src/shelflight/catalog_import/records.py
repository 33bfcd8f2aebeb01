"""The record that every reader produces and the loader consumes."""

from dataclasses import dataclass
from datetime import date

from pydantic import TypeAdapter

from shelflight.nutrition.enums import DataSource
from shelflight.nutrition.label import ProductLabel

# Names and categories become index entries, which PostgreSQL limits to about 2,700 bytes.
MAX_NAME_LENGTH = 600
MAX_INGREDIENTS_LENGTH = 20_000


@dataclass(frozen=True, slots=True, kw_only=True)
class ProductRecord:
    """One version of one product, with its text as the source spells it."""

    barcode: str
    label: ProductLabel
    data_sources: tuple[DataSource, ...] = ()
    source_id: str | None = None
    label_date: date | None = None
    # Orders the versions of a barcode that have the same label_date.
    revision: int = 0
    image_url: str | None = None
    is_discontinued: bool = False


_RECORD_ADAPTER = TypeAdapter(ProductRecord)


def serialize_record(record: ProductRecord) -> str:
    return _RECORD_ADAPTER.dump_json(record, exclude_defaults=True).decode()


def deserialize_record(text: str) -> ProductRecord:
    return _RECORD_ADAPTER.validate_json(text)


def has_oversized_text(label: ProductLabel) -> bool:
    name_length = max(map(len, (label.name, label.brand, *label.source_categories)))
    return name_length > MAX_NAME_LENGTH or len(label.ingredients) > MAX_INGREDIENTS_LENGTH
