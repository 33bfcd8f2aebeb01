"""Search for the terms of a table that their context does not cancel."""

from collections.abc import Iterable
from typing import Generic, TypeVar

from shelflight.nutrition.ingredients.list_structure import (
    find_item_range,
    find_open_brackets,
    get_sub_ingredients,
    get_word,
    split_list,
)
from shelflight.nutrition.ingredients.parser import ParsedText
from shelflight.nutrition.ingredients.phrase_matcher import PhraseMatcher
from shelflight.nutrition.ingredients.term_tables import STATEMENTS, Claim, TermGroup
from shelflight.nutrition.ingredients.words import DELIMITERS, OPENING_BRACKET, PERIOD, Words

GroupT = TypeVar("GroupT", bound=TermGroup)

# "Vegan chocolate and milk" is one item but two ingredients.
_INGREDIENT_DELIMITERS = DELIMITERS | {"and", "or", "with", "in", "on", "contain"}
# The words allowed between a term and its sub-ingredients: "cookie dough pieces 5% (...)". A later
# bracket belongs to another ingredient of a list that lacks commas.
_MAX_BRACKET_DISTANCE = 3
# A single item in brackets names a source or a flavor, not a recipe: "cake (banana)".
_MIN_RECIPE_ITEM_COUNT = 2


class TermMatcher(Generic[GroupT]):
    def __init__(self, groups: Iterable[GroupT]) -> None:
        self._phrase_matcher = PhraseMatcher((group.terms, group) for group in groups)

    def find_matches(
        self, text: ParsedText, product_claims: frozenset[Claim] = frozenset()
    ) -> list[tuple[int, int, GroupT]]:
        """Return (start, end, group) for each term of `text` that applies, in order."""
        return [
            (start, end, group)
            for start, end, group in self._phrase_matcher.find_matches(text.words)
            if not (
                end - 1 in text.negated_indices
                or (group.substitutes and _follows_substitute(text, start, group))
                or (group.is_composite and _has_sub_ingredients(text, end, group))
                or (text.claims and _has_cancelling_claim(text, start, group))
                or (group.inherits_claims and group.cancelling_claims & product_claims)
            )
        ]


def find_base_indices(words: Words, group: TermGroup) -> list[int]:
    """Return the indices of the bases of `group` in `words`: "corn", but not "corn syrup"."""
    return [
        index
        for index, word in enumerate(words)
        if word in group.bases and get_word(words, index + 1) not in STATEMENTS.non_base_words
    ]


def _follows_substitute(text: ParsedText, start: int, group: TermGroup) -> bool:
    # Allergen statements often lack commas: "Contains soy milk wheat".
    is_listed = start in text.allergen_list_indices
    return get_word(text.words, start - 1) in group.substitutes and not is_listed


def _find_sub_ingredients(text: ParsedText, term_end: int) -> Words:
    """Return the words of the list that follows a term, without its precautions."""
    item_end = find_item_range(text.words, term_end - 1, _INGREDIENT_DELIMITERS).stop
    if item_end - term_end > _MAX_BRACKET_DISTANCE:
        return ()
    words = get_sub_ingredients(text.words, item_end)
    if not text.precautionary_indices:
        return words
    indexed_words = enumerate(words, item_end + 1)
    return tuple(word for index, word in indexed_words if index not in text.precautionary_indices)


def _has_sub_ingredients(text: ParsedText, term_end: int, group: TermGroup) -> bool:
    sub_ingredients = _find_sub_ingredients(text, term_end)
    if not sub_ingredients:
        return False
    if group.bases:
        return _has_other_base(sub_ingredients, group)
    if group.substitutes:
        return not group.substitutes.isdisjoint(sub_ingredients)
    return _is_recipe(sub_ingredients)


def _has_other_base(sub_ingredients: Words, group: TermGroup) -> bool:
    """Accept "pasta (rice)", "bread (rice flour)" and "bread (rice, water)"."""
    return any(
        sub_ingredients[index] in group.substitutes
        or get_word(sub_ingredients, index + 1) in STATEMENTS.base_words
        or _is_recipe(sub_ingredients)
        for index in find_base_indices(sub_ingredients, group)
        # An addition does not replace the wheat: "flour (with soy)".
        if "with" not in (sub_ingredients[0], get_word(sub_ingredients, index - 1))
    )


def _is_recipe(words: Words) -> bool:
    """Tell whether `words` list ingredients, unlike the description "pasteurised, 20%"."""
    items = [
        item for item in split_list(words) if not STATEMENTS.descriptive_words.issuperset(item)
    ]
    return len(items) >= _MIN_RECIPE_ITEM_COUNT


def _has_cancelling_claim(text: ParsedText, term_index: int, group: TermGroup) -> bool:
    claims = [
        range(start, end) for start, end, claim in text.claims if claim in group.cancelling_claims
    ]
    return bool(claims) and (
        _has_direct_claim(text.words, term_index, claims)
        or (group.inherits_claims and _has_inherited_claim(text.words, term_index, claims))
    )


def _has_direct_claim(words: Words, index: int, claims: list[range]) -> bool:
    """Tell whether a claim qualifies the word at `index`: "vegan cheese", "cheese (vegan)"."""
    ingredient = find_item_range(words, index, _INGREDIENT_DELIMITERS)
    has_bracket = get_word(words, ingredient.stop) == OPENING_BRACKET
    return any(
        (claim.start >= ingredient.start and claim.stop <= index)
        or (has_bracket and claim.start == ingredient.stop + 1 and _ends_item(words, claim))
        for claim in claims
    )


def _has_inherited_claim(words: Words, index: int, claims: list[range]) -> bool:
    """Tell whether a claim is a sentence of its own, or qualifies the ingredient around `index`."""
    if any(
        get_word(words, claim.start - 1) == PERIOD and _ends_item(words, claim) for claim in claims
    ):
        return True
    brackets = find_open_brackets(words, index)
    return bool(brackets) and _has_direct_claim(words, brackets[-1], claims)


def _ends_item(words: Words, claim: range) -> bool:
    return get_word(words, claim.stop) in DELIMITERS
