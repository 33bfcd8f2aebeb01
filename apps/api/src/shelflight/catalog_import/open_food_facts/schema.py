"""The fields of a dump record that the import reads."""

from typing import Annotated, Any, TypeVar

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic_core import PydanticUseDefault

from shelflight.catalog_import.numbers import parse_optional_number, parse_serving_size

ValueT = TypeVar("ValueT")

# 9999-12-31, the last date that datetime can represent.
_MAX_TIMESTAMP = 253_402_214_400


def _use_default_when_empty(value: object) -> object:
    """The dump writes an absent value as null, "" or [], whatever the type of the field."""
    if not value:
        raise PydanticUseDefault
    return value


Defaulted = Annotated[ValueT, BeforeValidator(_use_default_when_empty)]
# PostgreSQL cannot store NUL.
Text = Annotated[str, AfterValidator(lambda text: text.replace("\x00", "").strip())]
Number = Annotated[float | None, BeforeValidator(parse_optional_number)]


class DumpModel(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)


class AggregatedNutrient(DumpModel):
    value: Number = None
    source: Defaulted[str] = ""


class AggregatedSet(DumpModel):
    per: Defaulted[str] = "100g"
    preparation: Defaulted[str] = "as_sold"
    nutrients: Defaulted[dict[str, AggregatedNutrient]] = {}


class Nutrition(DumpModel):
    aggregated_set: Defaulted[AggregatedSet | None] = None


class DumpProduct(DumpModel):
    code: Defaulted[Text] = ""
    lang: Defaulted[str] = "en"
    product_type: Defaulted[str] = "food"
    obsolete: Defaulted[bool] = False
    last_modified_t: Defaulted[int] = Field(default=0, ge=0, le=_MAX_TIMESTAMP)
    countries_tags: Defaulted[list[str]] = []

    product_name: Defaulted[Text] = ""
    product_name_en: Defaulted[Text] = ""
    brands: Defaulted[Text] = ""
    ingredients_text: Defaulted[Text] = ""
    ingredients_text_en: Defaulted[Text] = ""
    categories_tags: Defaulted[list[Text]] = []
    allergens_tags: Defaulted[list[str]] = []
    traces_tags: Defaulted[list[str]] = []
    labels_tags: Defaulted[list[str]] = []
    images: Defaulted[dict[str, Any]] = {}

    serving_quantity: Annotated[float | None, BeforeValidator(parse_serving_size)] = None
    serving_quantity_unit: Defaulted[str] = ""
    serving_size: Defaulted[str] = ""
    quantity: Defaulted[str] = ""
    # Nutrients are in `nutriments` up to schema 1002, and in `nutrition` from schema 1003.
    nutriments: Defaulted[dict[str, Any]] = {}
    nutrition: Defaulted[Nutrition] = Nutrition()
