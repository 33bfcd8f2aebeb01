from uuid import UUID

from sqlalchemy import Select, exists, select, tuple_
from sqlalchemy.orm import aliased, contains_eager, joinedload

from shelflight.models.product import IS_LISTED
from shelflight.models.review import Review

MIN_DISCOVER_RATING = 4


def select_reviews() -> Select[Review]:
    """Select reviews with their authors, newest first."""
    return (
        select(Review)
        .options(joinedload(Review.author))
        .order_by(Review.created_at.desc(), Review.id.desc())
    )


def select_visible_reviews(product_id: UUID) -> Select[Review]:
    return select_reviews().where(Review.product_id == product_id, ~Review.hidden)


def select_discover_reviews() -> Select[Review]:
    """Select each listed product's newest visible review that is rated 4 or higher."""
    newer = aliased(Review)
    has_newer_review = exists().where(
        newer.product_id == Review.product_id,
        newer.rating >= MIN_DISCOVER_RATING,
        ~newer.hidden,
        tuple_(newer.created_at, newer.id) > tuple_(Review.created_at, Review.id),
    )
    return (
        select_reviews()
        .join(Review.product)
        .options(contains_eager(Review.product))
        .where(Review.rating >= MIN_DISCOVER_RATING, ~Review.hidden, IS_LISTED, ~has_newer_review)
    )
