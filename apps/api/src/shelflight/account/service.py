from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from shelflight.account.schemas import UserUpdate
from shelflight.media.service import delete_private_photos
from shelflight.models.photo import Photo
from shelflight.models.product_request import ProductRequest, RequestStatus
from shelflight.models.user import User


def update_user(user: User, update: UserUpdate) -> None:
    if update.display_name is not None:
        user.display_name = update.display_name
    if update.default_exclusions is not None:
        user.default_exclusions = list(dict.fromkeys(map(str, update.default_exclusions)))


def delete_user(session: Session, user: User) -> Sequence[UUID]:
    """Delete `user` and return the keys of the photo files to remove after the commit.

    Foreign keys delete the sessions, list, reviews and reports, and detach decided requests.
    """
    photo_keys = delete_private_photos(session, Photo.user_id == user.id)
    session.execute(
        delete(ProductRequest).where(
            ProductRequest.user_id == user.id, ProductRequest.status == RequestStatus.PENDING
        )
    )
    session.execute(delete(User).where(User.id == user.id))
    return photo_keys
