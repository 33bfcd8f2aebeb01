"""Streams the lines of a dump file, gzipped or not."""

import codecs
import zlib
from collections.abc import Iterator
from gzip import BadGzipFile, GzipFile
from pathlib import Path

from rich.progress import Progress

from shelflight.catalog_import.errors import CatalogImportError

GZIP_SIGNATURE = b"\x1f\x8b"
MAX_LINE_BYTES = 16 * 1024 * 1024


def read_dump_lines(path: Path, progress: Progress) -> Iterator[bytes]:
    with progress.open(path, "rb", description="Reading the dump") as file:
        is_gzipped = file.read(len(GZIP_SIGNATURE)) == GZIP_SIGNATURE
        file.seek(0)
        stream = GzipFile(fileobj=file, mode="rb") if is_gzipped else file
        try:
            while line := stream.readline(MAX_LINE_BYTES):
                if len(line) == MAX_LINE_BYTES:
                    raise CatalogImportError(
                        f"{path.name} is not a JSONL file: a line exceeds {MAX_LINE_BYTES:,} bytes."
                    )
                yield line.removeprefix(codecs.BOM_UTF8)
        except (BadGzipFile, EOFError, zlib.error) as error:
            raise CatalogImportError(f"{path.name} is truncated or damaged ({error}).") from error
