"""Copies the archive's files into staging tables and checks that they belong together."""

from dataclasses import dataclass
from io import TextIOWrapper
from pathlib import Path
from typing import BinaryIO, cast

from sqlalchemy import Table, exists, func, select

from shelflight.catalog_import.context import ImportContext
from shelflight.catalog_import.errors import CatalogImportError
from shelflight.catalog_import.malformed_rows import MalformedRowTracker, exceeds_tolerance
from shelflight.catalog_import.staging import stage_rows
from shelflight.catalog_import.usda import formats
from shelflight.catalog_import.usda.archive import ArchiveMember, find_member, open_archive
from shelflight.catalog_import.usda.csv_rows import CsvFormat, read_csv_rows

_TABLES_BY_FORMAT = {
    formats.FOOD_FORMAT: formats.FOODS,
    formats.BRANDED_FOOD_FORMAT: formats.BRANDED_FOODS,
    formats.FOOD_NUTRIENT_FORMAT: formats.FOOD_NUTRIENTS,
}


@dataclass(frozen=True)
class _StagedFile:
    name: str
    table: Table
    row_count: int
    malformed_count: int


def stage_archive(context: ImportContext, path: Path) -> int:
    """Fill the staging tables from `path`, and return the row count of branded_food.csv."""
    with open_archive(path) as members:
        required_members = {
            csv_format: find_member(members, csv_format.file_name)
            for csv_format in _TABLES_BY_FORMAT
        }
        foods, branded_foods, food_nutrients = (
            _stage_file(context, member, csv_format)
            for csv_format, member in required_members.items()
        )
    for file, other_file in ((branded_foods, foods), (foods, branded_foods)):
        unmatched_count = _check_unmatched_rows(context, file, other_file)
        context.count_skipped_rows(f"no matching row in {other_file.name}", unmatched_count)
    _check_unmatched_rows(context, branded_foods, food_nutrients)
    return branded_foods.row_count


def _stage_file(
    context: ImportContext, member: ArchiveMember, csv_format: CsvFormat
) -> _StagedFile:
    table = _TABLES_BY_FORMAT[csv_format]
    tracker = MalformedRowTracker(context, member.name)
    with member.open_file() as file:
        tracked_file = context.progress.wrap_file(
            cast(BinaryIO, file), member.byte_count, description=f"Reading {member.name}"
        )
        lines = TextIOWrapper(tracked_file, "utf-8-sig", errors="surrogateescape", newline="")
        row_count = stage_rows(context.session, table, read_csv_rows(lines, csv_format, tracker))
    return _StagedFile(member.name, table, row_count, tracker.malformed_count)


def _check_unmatched_rows(
    context: ImportContext, file: _StagedFile, other_file: _StagedFile
) -> int:
    """Return how many rows of `file` have no row in `other_file`. Too many raise an error."""
    has_match = exists().where(other_file.table.c.fdc_id == file.table.c.fdc_id)
    statement = select(func.count()).select_from(file.table).where(~has_match)
    # A malformed row of other_file is already counted.
    unmatched_count = context.session.execute(statement).scalar_one() - other_file.malformed_count
    if exceeds_tolerance(unmatched_count, file.row_count):
        raise CatalogImportError(
            f"{other_file.name} is truncated or from another release: it lacks"
            f" {unmatched_count:,} of the {file.row_count:,} products in {file.name}."
        )
    return unmatched_count
