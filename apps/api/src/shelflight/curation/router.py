from fastapi import APIRouter, Depends

from shelflight.auth.dependencies import require_curator
from shelflight.auth.rate_limits import limit_writes
from shelflight.curation.products.router import router as products_router
from shelflight.curation.requests.router import router as requests_router
from shelflight.curation.reviews.router import router as reviews_router

router = APIRouter(
    prefix="/curator",
    tags=["curation"],
    dependencies=[Depends(require_curator), Depends(limit_writes)],
)
router.include_router(requests_router)
router.include_router(products_router)
router.include_router(reviews_router)
