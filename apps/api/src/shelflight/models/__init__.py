"""SQLAlchemy models. Importing the package registers every table, so foreign keys resolve."""

from shelflight.models import (
    photo,
    product,
    product_request,
    review,
    search_entry,
    search_word,
    shopping_list_item,
    source_record,
    user,
)

__all__ = [
    "photo",
    "product",
    "product_request",
    "review",
    "search_entry",
    "search_word",
    "shopping_list_item",
    "source_record",
    "user",
]
