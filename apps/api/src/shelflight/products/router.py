from uuid import UUID

from fastapi import APIRouter

from shelflight.core.dependencies import BaseUrl, DatabaseSession
from shelflight.core.schemas import ItemList
from shelflight.nutrition.categories import taxonomy
from shelflight.products import service
from shelflight.products.schemas import CategoryResponse, ProductResponse

router = APIRouter(tags=["products"])


@router.get("/products/{product_id}")
def get_product(product_id: UUID, session: DatabaseSession, base_url: BaseUrl) -> ProductResponse:
    product = service.get_published_product(session, product_id)
    return service.load_product_details(session, product, base_url)


@router.get("/categories")
def list_categories() -> ItemList[CategoryResponse]:
    categories = sorted(taxonomy.list_categories(), key=lambda category: category.name)
    return ItemList(items=[CategoryResponse.model_validate(category) for category in categories])
