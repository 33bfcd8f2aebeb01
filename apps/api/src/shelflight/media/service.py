from collections.abc import Sequence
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


def store_photo(session: Session, user: User, file: BinaryIO, media_directory: Path) -> Photo:
    content = sanitize_jpeg(file)
    photo = Photo(user_id=user.id)
    session.add(photo)
    session.flush()
    write_photo_file(media_directory, photo.key, content)
    return photo


def get_readable_photo_path(
    session: Session, user: User | None, key: UUID, media_directory: Path
) -> Path:
    """Return the photo's file. A photo that `user` may not read is reported as missing."""
    statement = select(Photo.key).where(Photo.key == key)
    if user is None:
        statement = statement.where(IS_PUBLIC)
    elif user.role != UserRole.CURATOR:
        statement = statement.where(IS_PUBLIC | (Photo.user_id == user.id))
    photo_path = get_photo_path(media_directory, key)
    if session.scalar(statement) is None or not photo_path.is_file():
        raise NotFoundError("photo_not_found", "We couldn’t find that photo.")
    return photo_path


def delete_private_photos(session: Session, condition: ColumnElement[bool]) -> Sequence[UUID]:
    """Delete the rows that match `condition`, except products' images, and return their keys."""
    return session.scalars(delete(Photo).where(condition, ~IS_PUBLIC).returning(Photo.key)).all()
