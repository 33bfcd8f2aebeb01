from pydantic import Field

from shelflight.core.schemas import RequestSchema


class RequestRejection(RequestSchema):
    reason: str = Field(min_length=1, max_length=500)
