from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from shelflight.auth.identity import VerifiedIdentity
from shelflight.auth.service import get_or_create_user
from shelflight.models.product import Product
from shelflight.models.user import User
from shelflight.nutrition.data_files import load_data_file
from shelflight.reviews.schemas import ReviewContent
from shelflight.reviews.service import create_review, report_review


@dataclass(frozen=True)
class SampleReview:
    author: str
    rating: int
    age_hours: int
    text: str
    is_reported: bool = False


def seed_reviews(session: Session, reporter: User) -> None:
    samples_by_product_name = load_data_file("dev", "reviews.yaml", dict[str, list[SampleReview]])
    for product_name, samples in samples_by_product_name.items():
        product = session.scalars(select(Product).where(Product.name == product_name)).one()
        for sample in samples:
            identity = VerifiedIdentity(f"sample:{sample.author}", sample.author)
            author = get_or_create_user(session, identity)
            content = ReviewContent(rating=sample.rating, text=sample.text)
            review = create_review(session, author, product.id, content)
            review.created_at = datetime.now(UTC) - timedelta(hours=sample.age_hours)
            review.updated_at = review.created_at
            if sample.is_reported:
                report_review(session, reporter, review.id)
