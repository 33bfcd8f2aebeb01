from uuid import UUID

from shelflight.core.schemas import BaseSchema


class UploadResponse(BaseSchema):
    key: UUID
