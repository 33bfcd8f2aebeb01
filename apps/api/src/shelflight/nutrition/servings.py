"""Conversion between values per 100 g or ml and values per serving."""

from dataclasses import asdict

from shelflight.nutrition.label import NutrientValues


def convert_to_per_serving(per_100g: NutrientValues, serving_size: float) -> NutrientValues:
    """Return display values: grams to one decimal, milligrams and kilocalories to integers."""
    amounts = _scale_known_amounts(per_100g, serving_size / 100)
    return NutrientValues(
        **{name: round(amount, 1 if name.endswith("_g") else 0) for name, amount in amounts.items()}
    )


def convert_to_per_100g(per_serving: NutrientValues, serving_size: float) -> NutrientValues:
    """Return unrounded values, because validation rounds them."""
    return NutrientValues(**_scale_known_amounts(per_serving, 100 / serving_size))


def _scale_known_amounts(values: NutrientValues, factor: float) -> dict[str, float]:
    return {name: amount * factor for name, amount in asdict(values).items() if amount is not None}
