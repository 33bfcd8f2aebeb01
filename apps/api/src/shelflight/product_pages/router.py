"""The public pages that shared links open."""

from http import HTTPStatus
from pathlib import Path
from typing import Annotated
from uuid import UUID

import fontpkg  # type: ignore[import-untyped]
from fastapi import APIRouter, Header, HTTPException
from fastapi.responses import FileResponse, HTMLResponse

from shelflight.core.dependencies import BaseUrl, DatabaseSession
from shelflight.product_pages.rendering import render_page
from shelflight.products.service import (
    ProductNotFoundError,
    get_published_product,
    load_product_details,
)

ASSET_CACHE_SECONDS = 24 * 60 * 60
ASSET_PATHS = {
    "font.ttf": fontpkg.path("Plus Jakarta Sans"),
    **{path.name: path for path in Path(__file__).with_name("assets").iterdir()},
}

router = APIRouter(prefix="/p", include_in_schema=False)


@router.get("/{product_id}")
def get_product_page(
    product_id: str,
    session: DatabaseSession,
    base_url: BaseUrl,
    accept: Annotated[str, Header()] = "",
) -> HTMLResponse:
    try:
        product = get_published_product(session, _parse_product_id(product_id))
    except ProductNotFoundError:
        if "text/html" not in accept:
            raise
        return render_page("not_found.html.jinja", HTTPStatus.NOT_FOUND)
    return render_page(
        "product.html.jinja",
        HTTPStatus.OK,
        product=load_product_details(session, product, base_url),
        default_image_url=f"{base_url}/p/assets/preview.png",
    )


@router.get("/assets/{file_name}")
def get_page_asset(file_name: str) -> FileResponse:
    if file_name not in ASSET_PATHS:
        raise HTTPException(HTTPStatus.NOT_FOUND)
    headers = {"Cache-Control": f"public, max-age={ASSET_CACHE_SECONDS}"}
    return FileResponse(ASSET_PATHS[file_name], headers=headers)


def _parse_product_id(text: str) -> UUID:
    """Parse the id here, so that a link that was cut short also gets the not-found page."""
    try:
        return UUID(text)
    except ValueError as error:
        raise ProductNotFoundError from error
