"""The scope of a negation: "no nuts or eggs", "gluten, soy and dairy free"."""

from dataclasses import dataclass
from itertools import takewhile

from shelflight.search.parsing.lexicon import COMPOUND_FOODS, FOOD_WORDS, Role
from shelflight.search.parsing.segments import Segment
from shelflight.search.terms import stem_phrase

_ITEM_ROLES = (Role.SUBJECT, Role.KEYWORD)


@dataclass(frozen=True)
class Negation:
    """`marker` is a phrase such as "no" or "free", and `items` are the things that it negates."""

    marker: Segment
    items: list[Segment]


def find_negations(segments: list[Segment]) -> list[Negation]:
    negations = []
    for index, marker in enumerate(segments):
        items = _read_items(_select_scope(segments, index), segments)
        if items:
            negations.append(Negation(marker, items))
    return negations


def _select_scope(segments: list[Segment], marker_index: int) -> list[Segment]:
    """Return the segments on the side that the marker negates, nearest first."""
    preceding, following = segments[:marker_index][::-1], segments[marker_index + 1 :]
    match segments[marker_index].role:
        case Role.PREFIX:
            return following
        case Role.SUFFIX:
            return preceding
        case Role.SUBJECT_PREFIX if _starts_with_subject(following):
            return following
        case Role.SUBJECT_SUFFIX if _starts_with_subject(preceding):
            return preceding
        case Role.INFIX:
            is_suffix = _starts_with_subject(preceding) and not _starts_with_subject(following)
            return preceding if is_suffix else following
        case _:
            return []


def _starts_with_subject(scope: list[Segment]) -> bool:
    return bool(scope) and scope[0].role is Role.SUBJECT


def _read_items(scope: list[Segment], segments: list[Segment]) -> list[Segment]:
    """Return the items of the list at the start of `scope`."""
    scope = list(takewhile(lambda item: item.is_connector or item.role in _ITEM_ROLES, scope))
    if not scope or scope[0].is_connector:
        return []
    items = scope[:1]
    for candidate in [item for item in scope[1:] if not item.is_connector]:
        remainder = scope[scope.index(items[-1]) + 1 :]
        if not _continues_list(items[-1], candidate, remainder, segments):
            break
        items.append(candidate)
    return items


def _continues_list(
    previous: Segment, candidate: Segment, remainder: list[Segment], segments: list[Segment]
) -> bool:
    """Return whether `candidate`, the first word of `remainder`, is negated with `previous`."""
    has_connector = remainder[0].is_connector
    if has_connector and any(item.role is Role.CONJUNCTION for item in remainder):
        return True
    if candidate.role is not Role.SUBJECT or _starts_compound_food(previous, candidate, segments):
        return False
    if has_connector:
        return True
    # "Gluten sugar free cookies" has a list, and "no sugar almond cookies" has none.
    is_list = candidate.is_allergen and (previous.is_allergen or candidate.start < previous.start)
    return is_list and not _is_requested_food(previous, candidate, segments)


def _starts_compound_food(previous: Segment, subject: Segment, segments: list[Segment]) -> bool:
    phrase = takewhile(lambda item: item is not previous, segments[segments.index(subject) :])
    return stem_phrase(" ".join(item.text for item in phrase))[:2] in COMPOUND_FOODS


def _is_requested_food(previous: Segment, subject: Segment, segments: list[Segment]) -> bool:
    """Return whether `subject` is the food, as in "non dairy milk" and "brown eggs soy free"."""
    if subject.text not in FOOD_WORDS or previous.text in FOOD_WORDS:
        return False
    preceding = segments[: segments.index(subject)][::-1]
    modifiers = takewhile(lambda item: item.role in _ITEM_ROLES, preceding)
    words = {item for item in segments if item.role in _ITEM_ROLES}
    return subject.definition == previous.definition or words == {previous, subject, *modifiers}
