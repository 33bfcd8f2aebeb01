from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import Session

from shelflight.core.errors import ConflictError, NotFoundError
from shelflight.curation.products.service import create_draft
from shelflight.models.product_request import ProductRequest, RequestStatus
from shelflight.nutrition.label import ProductLabel
from shelflight.product_requests.service import select_requests


def select_pending_requests() -> Select[ProductRequest]:
    """Select the undecided requests, oldest first."""
    return (
        select_requests()
        .where(ProductRequest.status == RequestStatus.PENDING)
        .order_by(ProductRequest.created_at, ProductRequest.id)
    )


def approve_request(session: Session, request_id: UUID) -> ProductRequest:
    request = _lock_pending_request(session, request_id)
    label = ProductLabel(name=request.name, brand=request.brand or "")
    request.product = create_draft(session, label)
    request.status = RequestStatus.APPROVED
    session.flush()
    return request


def reject_request(session: Session, request_id: UUID, reason: str) -> ProductRequest:
    request = _lock_pending_request(session, request_id)
    request.status = RequestStatus.REJECTED
    request.reject_reason = reason
    return request


def _lock_pending_request(session: Session, request_id: UUID) -> ProductRequest:
    statement = select_requests().where(ProductRequest.id == request_id)
    request = session.scalar(statement.with_for_update())
    if request is None:
        raise NotFoundError("request_not_found", "That request no longer exists.")
    if request.status != RequestStatus.PENDING:
        raise ConflictError("request_decided", f"That request was already {request.status}.")
    return request
