from typing import Annotated

from fastapi import APIRouter, Query

from shelflight.core.dependencies import BaseUrl, DatabaseSession
from shelflight.search import service
from shelflight.search.schemas import SearchPage, SearchParameters

router = APIRouter(tags=["search"])


@router.get("/products")
def search_products(
    parameters: Annotated[SearchParameters, Query()], session: DatabaseSession, base_url: BaseUrl
) -> SearchPage:
    return service.search_products(session, parameters, base_url)
