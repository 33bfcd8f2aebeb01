from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from shelflight.core.dependencies import BaseUrl, DatabaseSession
from shelflight.core.pagination import PageNumber, fetch_page
from shelflight.core.schemas import Page
from shelflight.curation.reviews import service
from shelflight.reviews.schemas import ReviewWithProduct
from shelflight.reviews.serializers import build_review_with_product

router = APIRouter()


@router.get("/reviews")
def list_reported_reviews(
    session: DatabaseSession, base_url: BaseUrl, page: PageNumber = 1
) -> Page[ReviewWithProduct]:
    return fetch_page(
        session,
        service.select_reported_reviews(),
        page,
        lambda review: build_review_with_product(review, base_url),
    )


@router.post("/reviews/{review_id}/hide", status_code=HTTPStatus.NO_CONTENT)
def hide_review(review_id: UUID, session: DatabaseSession) -> None:
    service.hide_review(session, review_id)


@router.post("/reviews/{review_id}/dismiss", status_code=HTTPStatus.NO_CONTENT)
def dismiss_review_reports(review_id: UUID, session: DatabaseSession) -> None:
    service.dismiss_reports(session, review_id)
