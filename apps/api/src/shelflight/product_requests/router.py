from http import HTTPStatus

from fastapi import APIRouter, Depends

from shelflight.auth.dependencies import CurrentUser
from shelflight.auth.rate_limits import limit_writes
from shelflight.core.dependencies import DatabaseSession
from shelflight.core.schemas import ItemList
from shelflight.product_requests import service
from shelflight.product_requests.schemas import ProductRequestCreate, ProductRequestResponse
from shelflight.product_requests.serializers import build_request_response

router = APIRouter(tags=["product requests"], dependencies=[Depends(limit_writes)])


@router.post("/requests", status_code=HTTPStatus.CREATED)
def create_product_request(
    body: ProductRequestCreate, user: CurrentUser, session: DatabaseSession
) -> ProductRequestResponse:
    return build_request_response(service.submit_request(session, user, body))


@router.get("/requests/mine")
def list_own_product_requests(
    user: CurrentUser, session: DatabaseSession
) -> ItemList[ProductRequestResponse]:
    requests = service.list_own_requests(session, user)
    return ItemList(items=[build_request_response(request) for request in requests])
