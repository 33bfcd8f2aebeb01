from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shelflight.alternatives import service
from shelflight.alternatives.schemas import AlternativeFilters, AlternativesResponse
from shelflight.core.dependencies import BaseUrl, DatabaseSession
from shelflight.products.service import get_published_product

router = APIRouter(tags=["alternatives"])


@router.get("/products/{product_id}/alternatives")
def list_alternatives(
    product_id: UUID,
    filters: Annotated[AlternativeFilters, Query()],
    session: DatabaseSession,
    base_url: BaseUrl,
) -> AlternativesResponse:
    original = get_published_product(session, product_id)
    return service.find_alternatives(session, original, filters, base_url)
