from uuid import UUID

from fastapi import APIRouter

from shelflight.core.dependencies import BaseUrl, DatabaseSession
from shelflight.core.pagination import PageNumber, fetch_page
from shelflight.core.schemas import Page
from shelflight.curation.products import service
from shelflight.curation.products.schemas import EditableProduct, ProductPreview, ProductUpdate
from shelflight.curation.products.serializers import build_product_preview
from shelflight.products.schemas import ProductSummary
from shelflight.products.serializers import build_product_summary

router = APIRouter()


@router.get("/products")
def list_draft_products(
    session: DatabaseSession, base_url: BaseUrl, page: PageNumber = 1
) -> Page[ProductSummary]:
    return fetch_page(
        session, service.select_drafts(), page, lambda draft: build_product_summary(draft, base_url)
    )


@router.get("/products/{product_id}")
def get_editable_product(
    product_id: UUID, session: DatabaseSession, base_url: BaseUrl
) -> EditableProduct:
    product = service.get_product(session, product_id)
    return service.load_editable_product(session, product, base_url)


@router.patch("/products/{product_id}")
def update_product(
    product_id: UUID, update: ProductUpdate, session: DatabaseSession, base_url: BaseUrl
) -> EditableProduct:
    product = service.get_product(session, product_id, for_update=True)
    service.update_product(session, product, update)
    return service.load_editable_product(session, product, base_url)


@router.post("/products/{product_id}/preview")
def preview_product_update(
    product_id: UUID, update: ProductUpdate, session: DatabaseSession
) -> ProductPreview:
    """Derive the traffic lights and allergens of an update without saving it."""
    product = service.get_product(session, product_id)
    return build_product_preview(service.preview_update(product, update))


@router.post("/products/{product_id}/publish")
def publish_product(
    product_id: UUID, session: DatabaseSession, base_url: BaseUrl
) -> EditableProduct:
    product = service.get_product(session, product_id, for_update=True)
    service.publish_product(session, product)
    return service.load_editable_product(session, product, base_url)
