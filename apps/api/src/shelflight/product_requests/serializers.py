from shelflight.models.product import ProductStatus
from shelflight.models.product_request import ProductRequest
from shelflight.product_requests.schemas import ProductRequestResponse


def build_request_response(request: ProductRequest) -> ProductRequestResponse:
    product = request.product
    return ProductRequestResponse(
        id=request.id,
        name=request.name,
        brand=request.brand,
        store=request.store,
        notes=request.notes,
        photo_keys=[photo.key for photo in request.photos],
        status=request.status,
        reject_reason=request.reject_reason,
        product_id=request.product_id,
        is_product_published=product is not None and product.status == ProductStatus.PUBLISHED,
        created_at=request.created_at,
    )
