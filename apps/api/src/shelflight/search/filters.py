from collections.abc import Iterable
from itertools import chain
from typing import TypeVar

from shelflight.search.schemas import SearchFilters

ValueT = TypeVar("ValueT")


def merge_filters(*filters: SearchFilters) -> SearchFilters:
    """Return filters that a product meets when it meets all of `filters`."""
    return SearchFilters(
        exclude=_merge_lists(item.exclude for item in filters),
        diet=_merge_lists(item.diet for item in filters),
        tags=_merge_lists(item.tags for item in filters),
        protein_min=max(_drop_unset(item.protein_min for item in filters), default=None),
        sugar_max=min(_drop_unset(item.sugar_max for item in filters), default=None),
        sodium_max=min(_drop_unset(item.sodium_max for item in filters), default=None),
        include=_merge_lists(item.include for item in filters),
        omit=_merge_lists(item.omit for item in filters),
    )


def _merge_lists(lists: Iterable[list[ValueT]]) -> list[ValueT]:
    return list(dict.fromkeys(chain.from_iterable(lists)))


def _drop_unset(limits: Iterable[float | None]) -> list[float]:
    return [limit for limit in limits if limit is not None]
