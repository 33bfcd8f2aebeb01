"""Benefit tags, and the sentences that explain a label."""

from collections.abc import Collection
from dataclasses import dataclass

from shelflight.nutrition.enums import Benefit, Nutrient, ServingUnit, TrafficLightLevel
from shelflight.nutrition.label import NutrientValues
from shelflight.nutrition.traffic_lights import NUTRIENT_UNITS, TrafficLight, derive_traffic_lights

DIGESTIVE_HEALTHY_MIN_FIBER_G = 6
HIGH_PROTEIN_MIN_PROTEIN_G = 20

# The note of a product without a benefit tag describes the first of these levels that it has.
LEVEL_NOTE_TEXTS = {
    TrafficLightLevel.RED: ("High in", "It is best in small amounts."),
    TrafficLightLevel.AMBER: ("Moderate in", "That is neither high nor low."),
    TrafficLightLevel.GREEN: ("Low in", "That earns a green light."),
}


@dataclass(frozen=True)
class BenefitNote:
    """A plain explanation of the label. `benefit` is null when it explains no benefit tag."""

    benefit: Benefit | None
    title: str
    text: str


def derive_benefit_tags(per_100g: NutrientValues, *, has_electrolyte_tag: bool) -> list[Benefit]:
    levels = {light.nutrient: light.level for light in derive_traffic_lights(per_100g)}
    conditions = {
        Benefit.HEART_HEALTHY: (
            levels[Nutrient.FAT] == TrafficLightLevel.GREEN
            and levels[Nutrient.SODIUM] in (TrafficLightLevel.GREEN, TrafficLightLevel.AMBER)
            and levels[Nutrient.CHOLESTEROL] == TrafficLightLevel.GREEN
        ),
        Benefit.DIGESTIVE_HEALTHY: (per_100g.fiber_g or 0) >= DIGESTIVE_HEALTHY_MIN_FIBER_G,
        Benefit.HIGH_PROTEIN: (per_100g.protein_g or 0) >= HIGH_PROTEIN_MIN_PROTEIN_G,
        Benefit.ELECTROLYTE: has_electrolyte_tag,
    }
    return [benefit for benefit, is_met in conditions.items() if is_met]


def build_benefit_notes(
    per_100g: NutrientValues, unit: ServingUnit, benefit_tags: Collection[str]
) -> list[BenefitNote]:
    """Return a note for each of `benefit_tags`, or one note on the lights if there is no tag."""
    lights = derive_traffic_lights(per_100g)
    basis = f"per 100 {unit}"
    if not benefit_tags:
        return [_build_level_note(lights, basis)]
    red_nutrients = [light.nutrient for light in lights if light.level == TrafficLightLevel.RED]
    caveat = f" It is also high in {_join_words(red_nutrients)}." if red_nutrients else ""
    return [
        BenefitNote(
            benefit=benefit,
            title=benefit.replace("_", " ").capitalize(),
            text=_describe_benefit(benefit, per_100g, basis) + caveat,
        )
        for benefit in Benefit
        if benefit in benefit_tags
    ]


def _describe_benefit(benefit: Benefit, per_100g: NutrientValues, basis: str) -> str:
    match benefit:
        case Benefit.HEART_HEALTHY:
            return (
                f"With {per_100g.fat_g:g} g of fat {basis}, it is low in fat and cholesterol "
                "and not high in sodium."
            )
        case Benefit.DIGESTIVE_HEALTHY:
            return f"{per_100g.fiber_g:g} g of fiber {basis} helps keep digestion regular."
        case Benefit.HIGH_PROTEIN:
            return f"{per_100g.protein_g:g} g of protein {basis} helps maintain muscle."
        case Benefit.ELECTROLYTE:
            return "It helps replace the minerals you lose when you sweat."


def _build_level_note(lights: list[TrafficLight], basis: str) -> BenefitNote:
    for level, (title_prefix, advice) in LEVEL_NOTE_TEXTS.items():
        if matching_lights := [light for light in lights if light.level == level]:
            nutrients = _join_words([light.nutrient for light in matching_lights])
            amounts = _join_words([_describe_amount(light) for light in matching_lights])
            text = f"It has {amounts} {basis}. {advice}"
            return BenefitNote(None, f"{title_prefix} {nutrients}", text)
    return BenefitNote(
        None,
        "Label incomplete",
        "We have no reliable figures for fat, sugar, sodium or cholesterol. Check the pack.",
    )


def _describe_amount(light: TrafficLight) -> str:
    return f"{light.value:,g} {NUTRIENT_UNITS[light.nutrient]} of {light.nutrient}"


def _join_words(words: Collection[str]) -> str:
    *leading_words, last_word = words
    return f"{', '.join(leading_words)} and {last_word}" if leading_words else last_word
