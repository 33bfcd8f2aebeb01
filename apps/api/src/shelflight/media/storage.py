"""Photo files in the media directory."""

import os
from collections.abc import Iterable
from datetime import datetime
from pathlib import Path
from uuid import UUID

PARTIAL_FILE_SUFFIX = ".partial"


def get_photo_path(media_directory: Path, key: UUID) -> Path:
    return media_directory / f"{key}.jpg"


def write_photo_file(media_directory: Path, key: UUID, content: bytes) -> None:
    """Write the file atomically: after a crash it is either complete or absent."""
    media_directory.mkdir(parents=True, exist_ok=True)
    photo_path = get_photo_path(media_directory, key)
    partial_path = photo_path.with_suffix(PARTIAL_FILE_SUFFIX)
    with partial_path.open("wb") as partial_file:
        partial_file.write(content)
        partial_file.flush()
        os.fsync(partial_file.fileno())
    partial_path.replace(photo_path)


def delete_photo_files(media_directory: Path, keys: Iterable[UUID]) -> None:
    for key in keys:
        get_photo_path(media_directory, key).unlink(missing_ok=True)


def delete_partial_files(media_directory: Path, modified_before: datetime) -> None:
    """Delete the files of interrupted writes."""
    for partial_path in media_directory.glob(f"*{PARTIAL_FILE_SUFFIX}"):
        if partial_path.stat().st_mtime < modified_before.timestamp():
            partial_path.unlink()
