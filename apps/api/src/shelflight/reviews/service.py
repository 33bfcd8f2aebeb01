from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shelflight.core.errors import ConflictError, ForbiddenError, NotFoundError
from shelflight.models.review import Review, ReviewReport
from shelflight.models.user import User
from shelflight.products.service import get_published_product
from shelflight.reviews.queries import select_reviews
from shelflight.reviews.schemas import ReviewContent


def lock_review(session: Session, review_id: UUID) -> Review:
    statement = select_reviews().where(Review.id == review_id)
    review = session.scalar(statement.with_for_update(of=Review))
    if review is None:
        raise NotFoundError("review_not_found", "That review has been deleted.")
    return review


def find_own_review(session: Session, user: User, product_id: UUID) -> Review | None:
    return session.scalar(
        select_reviews().where(Review.product_id == product_id, Review.user_id == user.id)
    )


def create_review(session: Session, user: User, product_id: UUID, content: ReviewContent) -> Review:
    product = get_published_product(session, product_id)
    review_id = session.scalar(
        insert(Review)
        .values(product_id=product.id, user_id=user.id, rating=content.rating, text=content.text)
        .on_conflict_do_nothing()
        .returning(Review.id)
    )
    if review_id is None:
        raise ConflictError("review_exists", "You’ve already reviewed this product.")
    return lock_review(session, review_id)


def update_review(session: Session, user: User, review_id: UUID, content: ReviewContent) -> Review:
    review = _lock_own_review(session, user, review_id)
    review.rating = content.rating
    review.text = content.text
    review.updated_at = func.clock_timestamp()
    session.flush()
    return review


def delete_review(session: Session, user: User, review_id: UUID) -> None:
    session.delete(_lock_own_review(session, user, review_id))


def report_review(session: Session, user: User, review_id: UUID) -> None:
    review = lock_review(session, review_id)
    if review.user_id == user.id:
        raise ForbiddenError("own_review", "You can edit or delete your own review instead.")
    if not review.hidden:
        report = insert(ReviewReport).values(review_id=review.id, user_id=user.id)
        session.execute(report.on_conflict_do_nothing())


def _lock_own_review(session: Session, user: User, review_id: UUID) -> Review:
    review = lock_review(session, review_id)
    if review.user_id != user.id:
        raise ForbiddenError("not_review_author", "Only its author can change a review.")
    return review
