"""Traffic lights and the health score, from values per 100 g or 100 ml."""

from dataclasses import dataclass

from shelflight.nutrition.enums import Nutrient, TrafficLightLevel
from shelflight.nutrition.label import NutrientValues


@dataclass(frozen=True)
class Thresholds:
    green_max: float
    amber_max: float


@dataclass(frozen=True)
class TrafficLight:
    nutrient: Nutrient
    level: TrafficLightLevel
    value: float | None


THRESHOLDS = {
    Nutrient.FAT: Thresholds(green_max=3, amber_max=17.5),
    Nutrient.SUGAR: Thresholds(green_max=5, amber_max=22.5),
    Nutrient.SODIUM: Thresholds(green_max=120, amber_max=600),
    Nutrient.CHOLESTEROL: Thresholds(green_max=20, amber_max=60),
}
NUTRIENT_UNITS = {
    Nutrient.FAT: "g",
    Nutrient.SUGAR: "g",
    Nutrient.SODIUM: "mg",
    Nutrient.CHOLESTEROL: "mg",
}
POINTS_BY_LEVEL = {
    TrafficLightLevel.RED: 2,
    TrafficLightLevel.AMBER: 1,
    TrafficLightLevel.GREEN: 0,
    TrafficLightLevel.UNKNOWN: 0,
}


def get_nutrient_amounts(values: NutrientValues) -> dict[Nutrient, float | None]:
    return {
        Nutrient.FAT: values.fat_g,
        Nutrient.SUGAR: values.sugar_g,
        Nutrient.SODIUM: values.sodium_mg,
        Nutrient.CHOLESTEROL: values.cholesterol_mg,
    }


def classify_level(nutrient: Nutrient, value: float | None) -> TrafficLightLevel:
    if value is None:
        return TrafficLightLevel.UNKNOWN
    if value <= THRESHOLDS[nutrient].green_max:
        return TrafficLightLevel.GREEN
    if value <= THRESHOLDS[nutrient].amber_max:
        return TrafficLightLevel.AMBER
    return TrafficLightLevel.RED


def derive_traffic_lights(per_100g: NutrientValues) -> list[TrafficLight]:
    return [
        TrafficLight(nutrient, classify_level(nutrient, value), value)
        for nutrient, value in get_nutrient_amounts(per_100g).items()
    ]


def compute_health_score(per_100g: NutrientValues) -> int:
    """Return the score from 0 (best) to 8 (worst)."""
    return sum(POINTS_BY_LEVEL[light.level] for light in derive_traffic_lights(per_100g))
