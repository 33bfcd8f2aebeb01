"""Builds the address of a product's front photo from either image schema."""

import re
from typing import Any

from shelflight.catalog_import.open_food_facts.schema import DumpProduct

IMAGE_BASE_URL = "https://images.openfoodfacts.org/images/products"
_IMAGE_NAME = re.compile(r"front_[a-z]{2,3}\.[0-9]+")


def build_image_url(product: DumpProduct) -> str | None:
    """Return the front photo in English, else in the product's language, else in any."""
    images = _list_front_images(product.images)
    code = re.sub("[^0-9]", "", product.code).lstrip("0").zfill(13)
    for language in ("en", product.lang, *sorted(images)):
        image_name = f"front_{language}.{_get_object(images, language).get('rev')}"
        if _IMAGE_NAME.fullmatch(image_name):
            directory = f"{code[:3]}/{code[3:6]}/{code[6:9]}/{code[9:]}"
            return f"{IMAGE_BASE_URL}/{directory}/{image_name}.400.jpg"
    return None


def _list_front_images(images: dict[str, Any]) -> dict[str, Any]:
    """Return `selected.front.<language>` or the older `front_<language>`, by language."""
    return _get_object(_get_object(images, "selected"), "front") or {
        key.removeprefix("front_"): image
        for key, image in images.items()
        if key.startswith("front_")
    }


def _get_object(parent: dict[str, Any], key: str) -> dict[str, Any]:
    value = parent.get(key)
    return value if isinstance(value, dict) else {}
