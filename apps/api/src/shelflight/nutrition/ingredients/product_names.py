"""Search for the foods that a product's name says it contains."""

from shelflight.nutrition.ingredients.list_structure import find_item_range, get_word
from shelflight.nutrition.ingredients.parser import collect_claims, parse_text
from shelflight.nutrition.ingredients.term_matcher import GroupT, TermMatcher, find_base_indices
from shelflight.nutrition.ingredients.term_tables import PRODUCT_NAMES, STATEMENTS, TermGroup
from shelflight.nutrition.ingredients.words import DELIMITERS, Words
from shelflight.nutrition.label import ProductLabel

_NAME_DELIMITERS = DELIMITERS | {"with", "in", "on"}
# About the first three ingredients.
_LEADING_WORD_COUNT = 9


def find_named_groups(label: ProductLabel, matcher: TermMatcher[GroupT]) -> list[GroupT]:
    """Return the groups of the terms in `label.name` that the ingredient list should confirm."""
    name = parse_text(label.name)
    return [
        group
        for _, end, group in matcher.find_matches(name)
        if _is_content(name.words, end - 1, group)
        and not (group.cancelling_claims and _has_cancelling_claim(label, group))
        and not (group.bases and _has_substitute_base(label.ingredients, group))
    ]


def has_flavoring(ingredients: str) -> bool:
    """Tell whether `ingredients` has a flavoring, which can explain a food in the name."""
    return not PRODUCT_NAMES.flavoring_words.isdisjoint(parse_text(ingredients).words)


def _is_content(words: Words, index: int, group: TermGroup) -> bool:
    """Tell whether the term that ends at `index` is in the product, not its style or its use."""
    phrase = find_item_range(words, index, _NAME_DELIMITERS)
    following_words = [word for word in words[index + 1 : phrase.stop] if word.isalpha()]
    if "for" in words[phrase.start : index]:
        return False
    if not group.is_composite:
        return PRODUCT_NAMES.imitation_words.isdisjoint(following_words[:1])
    # A composite food must be the head noun: not "pasta sauce", and not "ice cream, carrot cake".
    is_head_noun = PRODUCT_NAMES.form_words.issuperset(following_words)
    return is_head_noun and PRODUCT_NAMES.flavored_foods.isdisjoint(words[: phrase.start])


def _has_cancelling_claim(label: ProductLabel, group: TermGroup) -> bool:
    claims = collect_claims(label.name, label.brand, label.ingredients)
    return not group.cancelling_claims.isdisjoint(claims)


def _has_substitute_base(ingredients: str, group: TermGroup) -> bool:
    """Tell whether the list explains a wheat food without wheat: "rice flour", "corn, oil"."""
    words = parse_text(ingredients).words
    return any(
        index < _LEADING_WORD_COUNT or get_word(words, index + 1) in STATEMENTS.base_words
        for index in find_base_indices(words, group)
    )
