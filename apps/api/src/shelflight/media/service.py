from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.orm import Session

from shelflight.core.errors import NotFoundError
from shelflight.media.images import sanitize_jpeg
from shelflight.media.storage import get_photo_path, write_photo_file
from shelflight.models.photo import Photo
from shelflight.models.product import IS_PUBLISHED, Product
from shelflight.models.user import User, UserRole

IS_PUBLIC = exists().where(Product.image_photo_key == Photo.key, IS_PUBLISHED)


@dataclass(frozen=True)
class PhotoFile:
    path: Path
    is_public: bool


def store_photo(session: Session, user: User, file: BinaryIO, media_directory: Path) -> Photo:
    content = sanitize_jpeg(file)
    photo = Photo(user_id=user.id)
    session.add(photo)
    session.flush()
    write_photo_file(media_directory, photo.key, content)
    return photo


def get_readable_photo(
    session: Session, user: User | None, key: UUID, media_directory: Path
) -> PhotoFile:
    """Return the photo's file. A photo that `user` may not read is reported as missing."""
    photo_path = get_photo_path(media_directory, key)
    row = session.execute(select(Photo.user_id, IS_PUBLIC).where(Photo.key == key)).first()
    if row is not None and photo_path.is_file():
        owner_id, is_public = row
        if is_public or (user and (user.id == owner_id or user.role == UserRole.CURATOR)):
            return PhotoFile(photo_path, is_public)
    raise NotFoundError("photo_not_found", "We couldn’t find that photo.")


def delete_private_photos(session: Session, condition: ColumnElement[bool]) -> Sequence[UUID]:
    """Delete the rows that match `condition`, except products' images, and return their keys."""
    return session.scalars(delete(Photo).where(condition, ~IS_PUBLIC).returning(Photo.key)).all()
