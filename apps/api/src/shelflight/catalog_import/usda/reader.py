"""Reads USDA FoodData Central Branded Foods. PostgreSQL joins its unsorted files."""

from collections.abc import Iterator
from pathlib import Path

from sqlalchemy import Executable, RowMapping, func, select

from shelflight.catalog_import.context import ImportContext
from shelflight.catalog_import.records import ProductRecord
from shelflight.catalog_import.staging import COPY_BATCH_SIZE
from shelflight.catalog_import.usda.file_staging import stage_archive
from shelflight.catalog_import.usda.formats import (
    BRANDED_FOODS,
    FOOD_NUTRIENTS,
    FOODS,
    NUTRIENT_IDS,
)
from shelflight.nutrition.enums import DataSource, ServingUnit
from shelflight.nutrition.label import NutrientValues, ProductLabel


def read_usda_records(context: ImportContext, path: Path) -> Iterator[ProductRecord]:
    """Yield every version of every product in the archive or directory at `path`."""
    product_count = stage_archive(context, path)
    rows = context.session.execute(_select_products().execution_options(yield_per=COPY_BATCH_SIZE))
    for row in context.progress.track(rows.mappings(), product_count, description="Joining files"):
        if row["barcode"] is None:
            context.count_skipped_rows("no valid barcode")
        else:
            yield _build_record(row)


def _select_products() -> Executable:
    nutrient = FOOD_NUTRIENTS.c
    amounts = (
        func.coalesce(
            *(func.max(nutrient.amount).filter(nutrient.nutrient_id == id_) for id_ in nutrient_ids)
        ).label(field_name)
        for field_name, nutrient_ids in NUTRIENT_IDS.items()
    )
    nutrients = select(nutrient.fdc_id, *amounts).group_by(nutrient.fdc_id).subquery()
    return (
        select(BRANDED_FOODS, FOODS.c.name, FOODS.c.publication_date)
        .add_columns(*(nutrients.c[field_name] for field_name in NUTRIENT_IDS))
        .join_from(BRANDED_FOODS, FOODS, FOODS.c.fdc_id == BRANDED_FOODS.c.fdc_id)
        .outerjoin(nutrients, nutrients.c.fdc_id == BRANDED_FOODS.c.fdc_id)
    )


def _build_record(row: RowMapping) -> ProductRecord:
    return ProductRecord(
        barcode=row["barcode"],
        data_sources=(DataSource.USDA,),
        source_id=str(row["fdc_id"]),
        label_date=row["publication_date"],
        revision=row["fdc_id"],
        is_discontinued=row["is_discontinued"],
        label=ProductLabel(
            name=row["name"],
            brand=row["brand"],
            ingredients=row["ingredients"],
            per_100g=NutrientValues(**{name: row[name] for name in NUTRIENT_IDS}),
            serving_size=row["serving_size"],
            serving_unit=ServingUnit.MILLILITER if row["is_liquid"] else ServingUnit.GRAM,
            insignificant_nutrients=row["insignificant_nutrients"],
            source_categories=(row["category"],) if row["category"] else (),
        ),
    )
