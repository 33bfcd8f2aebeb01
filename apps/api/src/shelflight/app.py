import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from sqlalchemy.orm import sessionmaker

from shelflight.account.router import router as account_router
from shelflight.alternatives.router import router as alternatives_router
from shelflight.auth.identity import IdentityVerifier
from shelflight.auth.rate_limits import create_rate_limiter
from shelflight.auth.router import router as auth_router
from shelflight.core.access_log import configure_access_log
from shelflight.core.body_limits import MAX_JSON_BODY_BYTES, BodyLimitResponseMiddleware
from shelflight.core.database import CONNECTION_POOL_SIZE, create_database_engine
from shelflight.core.error_handlers import register_error_handlers
from shelflight.core.schemas import ErrorResponse
from shelflight.core.settings import Settings
from shelflight.curation.router import router as curation_router
from shelflight.health.router import router as health_router
from shelflight.media.router import router as media_router
from shelflight.product_pages.router import router as product_pages_router
from shelflight.product_requests.router import router as product_requests_router
from shelflight.products.router import router as products_router
from shelflight.reviews.router import member_router as member_reviews_router
from shelflight.reviews.router import public_router as public_reviews_router
from shelflight.search.router import router as search_router
from shelflight.shopping_list.router import router as shopping_list_router

STATEMENT_TIMEOUT_SECONDS = 10
ROUTERS = (
    health_router,
    search_router,
    products_router,
    alternatives_router,
    product_pages_router,
    auth_router,
    account_router,
    public_reviews_router,
    member_reviews_router,
    shopping_list_router,
    media_router,
    product_requests_router,
    curation_router,
)


def create_app(settings: Settings, identity_verifier: IdentityVerifier) -> FastAPI:
    engine = create_database_engine(
        settings.database_url, statement_timeout_seconds=STATEMENT_TIMEOUT_SECONDS
    )

    @asynccontextmanager
    async def dispose_engine_on_shutdown(_: FastAPI) -> AsyncIterator[None]:
        yield
        engine.dispose()

    app = FastAPI(
        title="ShelfLight API",
        version=version("shelflight"),
        lifespan=dispose_engine_on_shutdown,
        generate_unique_id_function=build_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    app.state.settings = settings
    app.state.identity_verifier = identity_verifier
    app.state.session_factory = sessionmaker(engine)
    app.state.connection_semaphore = asyncio.Semaphore(CONNECTION_POOL_SIZE)
    app.state.rate_limiter = create_rate_limiter()

    configure_access_log()
    register_error_handlers(app)
    app.add_middleware(BodyLimitResponseMiddleware)
    for router in ROUTERS:
        # A limit set on the app itself would respond outside the middleware above.
        app.include_router(router, max_body_size=MAX_JSON_BODY_BYTES)
    return app


def build_operation_id(route: APIRoute) -> str:
    """Name each operation, and so each function of the generated client, after its handler."""
    return to_camel(route.name)
