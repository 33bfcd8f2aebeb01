from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.orm import Session, joinedload

from shelflight.models.review import Review, ReviewReport
from shelflight.reviews.queries import select_reviews
from shelflight.reviews.service import lock_review


def select_reported_reviews() -> Select[Review]:
    is_reported = Review.id.in_(select(ReviewReport.review_id))
    return select_reviews().options(joinedload(Review.product)).where(is_reported)


def hide_review(session: Session, review_id: UUID) -> None:
    review = lock_review(session, review_id)
    review.hidden = True
    _delete_reports(session, review)


def dismiss_reports(session: Session, review_id: UUID) -> None:
    _delete_reports(session, lock_review(session, review_id))


def _delete_reports(session: Session, review: Review) -> None:
    session.execute(delete(ReviewReport).where(ReviewReport.review_id == review.id))
