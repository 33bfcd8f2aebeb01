"""Application of a curator's update to a label."""

from dataclasses import asdict, replace
from typing import TypeVar

from shelflight.core.errors import InvalidInputError
from shelflight.curation.products.schemas import ProductUpdate
from shelflight.nutrition.label import NutrientValues, ProductLabel
from shelflight.nutrition.servings import convert_to_per_100g, convert_to_per_serving

ValueT = TypeVar("ValueT")


def apply_update(label: ProductLabel, update: ProductUpdate) -> ProductLabel:
    has_serving_size = "serving_size_g" in update.model_fields_set
    serving_size = update.serving_size_g if has_serving_size else label.serving_size
    return replace(
        label,
        name=_coalesce(update.name, label.name),
        brand=_coalesce(update.brand, label.brand),
        assigned_category=_coalesce(update.category, label.assigned_category),
        ingredients=_coalesce(update.ingredients, label.ingredients),
        serving_size=serving_size,
        serving_unit=_coalesce(update.serving_unit, label.serving_unit),
        per_100g=_compute_per_100g(label, update, serving_size),
        declared_allergens=frozenset(
            _coalesce(update.declared_allergens, list(label.declared_allergens))
        ),
        declared_trace_allergens=frozenset(
            _coalesce(update.declared_trace_allergens, list(label.declared_trace_allergens))
        ),
        has_electrolyte_tag=_coalesce(update.has_electrolyte_tag, label.has_electrolyte_tag),
    )


def _coalesce(new_value: ValueT | None, current_value: ValueT) -> ValueT:
    return current_value if new_value is None else new_value


def _compute_per_100g(
    label: ProductLabel, update: ProductUpdate, serving_size: float | None
) -> NutrientValues:
    if update.per_serving is None:
        return NutrientValues(**update.per_100g.model_dump()) if update.per_100g else label.per_100g
    if update.per_100g is not None:
        raise InvalidInputError(
            "ambiguous_nutrients", "Enter nutrients per serving or per 100 g, not both."
        )
    if serving_size is None:
        raise InvalidInputError(
            "serving_size_required", "Enter the serving size to use values per serving."
        )
    per_serving = NutrientValues(**update.per_serving.model_dump())
    unchanged_amounts = _find_unchanged_amounts(label.per_100g, per_serving, serving_size)
    return replace(convert_to_per_100g(per_serving, serving_size), **unchanged_amounts)


def _find_unchanged_amounts(
    stored_per_100g: NutrientValues, per_serving: NutrientValues, serving_size: float
) -> dict[str, float | None]:
    """Return the stored amounts that round to the same value as in `per_serving`.

    Converting those back would shift them: 3.1 g per 100 g is 0.1 g per 4 g, and then 2.5 g.
    """
    stored_per_serving = convert_to_per_serving(stored_per_100g, serving_size)
    return {
        name: amount
        for name, amount in asdict(stored_per_100g).items()
        if getattr(stored_per_serving, name) == getattr(per_serving, name)
    }
