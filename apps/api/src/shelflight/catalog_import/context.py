from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field

from rich.progress import Progress
from sqlalchemy.orm import Session


@dataclass
class ImportSummary:
    imported_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    skipped_rows: Counter[str] = field(default_factory=Counter)
    rejected_values: Counter[str] = field(default_factory=Counter)


@dataclass(frozen=True)
class ImportContext:
    """The transaction, progress display and counters that the steps of one import share."""

    session: Session
    progress: Progress = field(default_factory=lambda: Progress(disable=True))
    summary: ImportSummary = field(default_factory=ImportSummary)

    def count_skipped_rows(self, reason: str, row_count: int = 1) -> None:
        if row_count > 0:
            self.summary.skipped_rows[reason] += row_count

    @contextmanager
    def show_step(self, description: str) -> Iterator[None]:
        """Show an indeterminate progress bar while the block runs."""
        task_id = self.progress.add_task(description, total=None)
        yield
        self.progress.update(task_id, total=1, completed=1)
