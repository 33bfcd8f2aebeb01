"""Distinguishes a file with a few malformed rows from a wrong or truncated file."""

from dataclasses import dataclass

from shelflight.catalog_import.context import ImportContext
from shelflight.catalog_import.errors import CatalogImportError

TOLERATED_ROW_COUNT = 5
TOLERATED_ROW_SHARE = 0.2
# The share is also checked at each multiple of this count, so a large wrong file fails early.
CHECK_INTERVAL = 1000


def exceeds_tolerance(defective_row_count: int, row_count: int) -> bool:
    return defective_row_count > max(TOLERATED_ROW_COUNT, row_count * TOLERATED_ROW_SHARE)


@dataclass
class MalformedRowTracker:
    context: ImportContext
    file_name: str
    malformed_count: int = 0
    first_error: str = ""

    def add_row(self, line_number: int, cause: str, *, is_terminated: bool) -> None:
        """Count a malformed row. One with no line terminator is the end of a truncated file."""
        if not is_terminated:
            raise CatalogImportError(
                f"{self.file_name} is truncated: line {line_number:,} is incomplete ({cause})."
            )
        self.malformed_count += 1
        self.first_error = self.first_error or f"line {line_number:,}: {cause}"
        self.context.count_skipped_rows(f"malformed row in {self.file_name}")
        if self.malformed_count % CHECK_INTERVAL == 0:
            self.check_share(line_number)

    def check_share(self, line_count: int) -> None:
        is_entirely_malformed = 0 < line_count == self.malformed_count
        if is_entirely_malformed or exceeds_tolerance(self.malformed_count, line_count):
            raise CatalogImportError(
                f"{self.file_name} is not in the expected format: {self.malformed_count:,} of"
                f" {line_count:,} lines are malformed. The first is {self.first_error}."
            )
