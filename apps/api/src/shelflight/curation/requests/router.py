from uuid import UUID

from fastapi import APIRouter

from shelflight.core.dependencies import DatabaseSession
from shelflight.core.pagination import PageNumber, fetch_page
from shelflight.core.schemas import Page
from shelflight.curation.requests import service
from shelflight.curation.requests.schemas import RequestRejection
from shelflight.product_requests.schemas import ProductRequestResponse
from shelflight.product_requests.serializers import build_request_response

router = APIRouter()


@router.get("/requests")
def list_pending_product_requests(
    session: DatabaseSession, page: PageNumber = 1
) -> Page[ProductRequestResponse]:
    return fetch_page(session, service.select_pending_requests(), page, build_request_response)


@router.post("/requests/{request_id}/approve")
def approve_product_request(request_id: UUID, session: DatabaseSession) -> ProductRequestResponse:
    return build_request_response(service.approve_request(session, request_id))


@router.post("/requests/{request_id}/reject")
def reject_product_request(
    request_id: UUID, body: RequestRejection, session: DatabaseSession
) -> ProductRequestResponse:
    return build_request_response(service.reject_request(session, request_id, body.reason))
