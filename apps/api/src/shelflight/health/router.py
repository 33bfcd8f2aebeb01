from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from shelflight.core.dependencies import DatabaseSession
from shelflight.core.schemas import BaseSchema

router = APIRouter(tags=["health"])


class HealthResponse(BaseSchema):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> HealthResponse:
    """Report readiness. The response is 503 while PostgreSQL is unreachable."""
    session.execute(select(1))
    return HealthResponse(status="ok")
