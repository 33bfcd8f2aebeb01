"""Streams the rows of one CSV file, skipping those that are malformed."""

import csv
from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from operator import itemgetter

from shelflight.catalog_import.errors import CatalogImportError
from shelflight.catalog_import.malformed_rows import MalformedRowTracker

Row = tuple[object, ...]


@dataclass(frozen=True, kw_only=True)
class CsvFormat:
    file_name: str
    required_columns: tuple[str, ...]
    optional_columns: tuple[str, ...] = ()
    # Takes the required and then the optional values. Returns None for a row that is not needed,
    # and raises ValueError for a malformed one.
    parse_row: Callable[..., Row | None]


class _LineSource:
    """Iterates over lines, and can repeat the last one."""

    def __init__(self, lines: Iterable[str]) -> None:
        self.lines = lines
        self.last_line = ""
        self.repeats_last_line = False

    def __iter__(self) -> Iterator[str]:
        for line in self.lines:
            self.last_line = line
            yield line
            if self.repeats_last_line:
                self.repeats_last_line = False
                yield line


def read_csv_rows(
    lines: Iterable[str], csv_format: CsvFormat, tracker: MalformedRowTracker
) -> Iterator[Row]:
    source = _LineSource(lines)
    reader = csv.reader(source, strict=True)
    header = _read_header(reader, csv_format)
    parse_fields = _create_field_parser(header, csv_format)
    while True:
        line_number = reader.line_num + 1
        try:
            row = parse_fields(next(reader))
        except StopIteration:
            break
        except (csv.Error, ValueError) as error:
            is_terminated = source.last_line.endswith(("\n", "\r"))
            tracker.add_row(line_number, str(error), is_terminated=is_terminated)
            # An unclosed quote is detected on the next row's line, which is then parsed again.
            source.repeats_last_line = (
                isinstance(error, csv.Error) and reader.line_num > line_number
            )
            continue
        if row is not None:
            yield row
    tracker.check_share(reader.line_num - 1)


def _read_header(reader: Iterator[list[str]], csv_format: CsvFormat) -> list[str]:
    try:
        header = [name.strip().lower() for name in next(reader, [])]
    except csv.Error:
        header = []
    if missing_columns := [name for name in csv_format.required_columns if name not in header]:
        raise CatalogImportError(
            f"The first line of {csv_format.file_name} lacks these comma-separated columns:"
            f" {', '.join(missing_columns)}."
        )
    return header


def _create_field_parser(
    header: Sequence[str], csv_format: CsvFormat
) -> Callable[[list[str]], Row | None]:
    field_count = len(header)
    names = csv_format.required_columns + csv_format.optional_columns
    # An absent optional column reads the empty field that parse_fields appends.
    select_values = itemgetter(*(header.index(name) if name in header else -1 for name in names))

    def parse_fields(fields: list[str]) -> Row | None:
        if len(fields) == field_count and any(fields):
            fields.append("")
            return csv_format.parse_row(*select_values(fields))
        if any(map(str.strip, fields)):
            raise ValueError(f"expected {field_count} fields, found {len(fields)}")
        return None

    return parse_fields
