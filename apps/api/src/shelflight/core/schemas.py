from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")


def build_json_name(field_name: str) -> str:
    # to_camel capitalizes a letter that follows a digit, but the unit in "per100g" is lower case.
    return to_camel(field_name).replace("100G", "100g")


class BaseSchema(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=build_json_name,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(BaseSchema):
    """Client input. An unknown field is an error, so that a misspelled one is never ignored."""

    model_config = ConfigDict(
        extra="forbid", from_attributes=False, str_strip_whitespace=True, allow_inf_nan=False
    )

    @field_validator("*")
    @classmethod
    def reject_null_characters(cls, value: object) -> object:
        """Reject U+0000, which PostgreSQL cannot store or search for."""
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\0" in item for item in items):
            raise ValueError("Text should not contain a null character")
        return value


class ErrorResponse(BaseSchema):
    error: str
    message: str


class ItemList(BaseSchema, Generic[ItemT]):
    items: list[ItemT]


class Page(ItemList[ItemT], Generic[ItemT]):
    page: int
    has_next_page: bool
