from collections.abc import Callable
from typing import Annotated, TypeVar

from pydantic import Field
from sqlalchemy import Select
from sqlalchemy.orm import Session

from shelflight.core.schemas import ItemT, Page

PAGE_SIZE = 20
MAX_PAGE_NUMBER = 100_000

PageNumber = Annotated[int, Field(ge=1, le=MAX_PAGE_NUMBER)]
RowT = TypeVar("RowT")


def fetch_page(
    session: Session, statement: Select[RowT], page: int, build_item: Callable[[RowT], ItemT]
) -> Page[ItemT]:
    """Fetch one page of an ordered `statement`. One extra row shows whether a next page exists."""
    rows = session.scalars(statement.offset((page - 1) * PAGE_SIZE).limit(PAGE_SIZE + 1)).all()
    return Page(
        items=[build_item(row) for row in rows[:PAGE_SIZE]],
        page=page,
        has_next_page=len(rows) > PAGE_SIZE,
    )
