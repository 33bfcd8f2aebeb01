from pydantic import Field

from shelflight.auth.schemas import MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH
from shelflight.core.schemas import RequestSchema
from shelflight.nutrition.enums import Allergen


class UserUpdate(RequestSchema):
    display_name: str | None = Field(
        default=None, min_length=MIN_DISPLAY_NAME_LENGTH, max_length=MAX_DISPLAY_NAME_LENGTH
    )
    default_exclusions: list[Allergen] | None = None
