"""Access to the CSV files of a FoodData Central archive or its extracted directory."""

import zlib
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from io import FileIO
from pathlib import Path, PurePosixPath
from typing import IO
from zipfile import BadZipFile, ZipFile

from shelflight.catalog_import.errors import CatalogImportError


@dataclass(frozen=True)
class ArchiveMember:
    name: str
    byte_count: int
    open_file: Callable[[], IO[bytes]]


@contextmanager
def open_archive(path: Path) -> Iterator[list[ArchiveMember]]:
    """List the files in `path`. A damaged archive raises CatalogImportError, also when read."""
    if path.is_dir():
        yield [
            ArchiveMember(file.name, file.stat().st_size, partial(FileIO, file))
            for file in (*path.glob("*.csv"), *path.glob("*/*.csv"))
        ]
        return
    try:
        with ZipFile(path) as archive:
            yield [
                ArchiveMember(
                    PurePosixPath(info.filename).name, info.file_size, partial(archive.open, info)
                )
                for info in archive.infolist()
            ]
    except (BadZipFile, EOFError, zlib.error) as error:
        raise CatalogImportError(
            f"{path} is truncated, damaged or not a zip archive ({error})."
        ) from error


def find_member(members: list[ArchiveMember], name: str) -> ArchiveMember:
    matches = [member for member in members if member.name == name]
    if len(matches) != 1:
        raise CatalogImportError(
            f"Expected one {name}, found {len(matches)}."
            ' Pass one FoodData Central "Branded, CSV" archive or its extracted directory.'
        )
    return matches[0]
