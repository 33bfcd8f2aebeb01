from datetime import datetime
from uuid import UUID

from pydantic import Field, field_validator

from shelflight.core.schemas import BaseSchema, RequestSchema
from shelflight.models.product_request import RequestStatus


class ProductRequestCreate(RequestSchema):
    name: str = Field(min_length=1, max_length=120)
    brand: str | None = Field(default=None, max_length=120)
    store: str | None = Field(default=None, max_length=120)
    notes: str | None = Field(default=None, max_length=500)
    photo_keys: list[UUID] = Field(min_length=1, max_length=3)

    @field_validator("photo_keys")
    @classmethod
    def reject_repeated_keys(cls, photo_keys: list[UUID]) -> list[UUID]:
        if len(set(photo_keys)) != len(photo_keys):
            raise ValueError("Each photo should appear once")
        return photo_keys


class ProductRequestResponse(BaseSchema):
    id: UUID
    name: str
    brand: str | None
    store: str | None
    notes: str
    photo_keys: list[UUID]
    status: RequestStatus
    reject_reason: str | None
    product_id: UUID | None = Field(description="The product that the approval created.")
    is_product_published: bool
    created_at: datetime
