"""Finds the nouns of a product name, most likely head noun first."""

from collections import defaultdict
from functools import cache
from typing import NamedTuple

from shelflight.nutrition.categories.taxonomy import Category, CategoryGroup, Family, load_taxonomy
from shelflight.nutrition.categories.terms import MAX_TERM_WORD_COUNT, SEPARATOR

_PHRASE_BOUNDARIES = frozenset({SEPARATOR, "with", "in", "for", "from", "on", "over", "by"})
# The word before one of these is a modifier: "cola flavored", "bacon wrapped".
_MODIFIER_SUFFIXES = frozenset(
    {
        "flavor",
        "flavored",
        "flavour",
        "flavoured",
        "free",
        "infused",
        "covered",
        "coated",
        "wrapped",
    }
)


class CategoryRule(NamedTuple):
    category: Category
    terms: frozenset[str]
    excluded_terms: frozenset[str]
    is_final: bool


class NounSense(NamedTuple):
    # The group that the noun usually denotes, although its rules can select others.
    group: CategoryGroup
    rules: list[CategoryRule]
    is_never_subordinate: bool


class Noun(NamedTuple):
    is_flavor: bool
    senses: list[NounSense]


class NameNouns(NamedTuple):
    """The nouns before and after the first preposition: "tuna" and "oil" in "tuna in oil"."""

    main: list[Noun]
    subordinate: list[Noun]


@cache
def index_nouns() -> dict[str, Noun]:
    senses_by_term: defaultdict[str, list[NounSense]] = defaultdict(list)
    all_nouns: set[str] = set()
    for family in load_taxonomy().families:
        rules = _compile_rules(family)
        nouns = family.nouns.union(*(rule.nouns for rule in family.rules))
        all_nouns |= nouns
        for term in nouns.union(family.flavors, *(rule.flavors for rule in family.rules)):
            sense = NounSense(_find_usual_group(term, rules), rules, family.never_subordinate)
            senses_by_term[term].append(sense)
    return {term: Noun(term not in all_nouns, senses) for term, senses in senses_by_term.items()}


def _compile_rules(family: Family) -> list[CategoryRule]:
    return [
        CategoryRule(
            category=load_taxonomy().categories[rule.category],
            terms=rule.nouns | rule.flavors | rule.keywords,
            excluded_terms=family.unless | rule.unless,
            is_final=rule.final,
        )
        for rule in family.rules
    ]


def _find_usual_group(term: str, rules: list[CategoryRule]) -> CategoryGroup:
    own_rules = [rule for rule in rules if term in rule.terms]
    default_rules = [rule for rule in rules if not rule.terms]
    return next((rule.category.group for rule in own_rules + default_rules), CategoryGroup.OTHER)


@cache
def _collect_last_words() -> frozenset[str]:
    return frozenset(term.split()[-1] for term in index_nouns())


def find_nouns(words: list[str]) -> NameNouns:
    """Return the nouns of each phrase of `words` in turn, from a phrase's last to its first."""
    nouns = NameNouns([], [])
    follows_preposition = False
    phrase_start = 0
    for index, word in enumerate([*words, SEPARATOR]):
        if word in _PHRASE_BOUNDARIES:
            for noun in _find_phrase_nouns(words[phrase_start:index]):
                is_subordinate = follows_preposition and not noun.senses[0].is_never_subordinate
                (nouns.subordinate if is_subordinate else nouns.main).append(noun)
            phrase_start = index + 1
            follows_preposition |= word != SEPARATOR
    return nouns


def _find_phrase_nouns(words: list[str]) -> list[Noun]:
    last_words = _collect_last_words()
    nouns = []
    unmatched_count = len(words)
    for end in range(len(words), 0, -1):
        if end > unmatched_count or words[end - 1] not in last_words:
            continue
        if end < len(words) and words[end] in _MODIFIER_SUFFIXES:
            continue
        for start in range(max(0, end - MAX_TERM_WORD_COUNT), end):
            if noun := index_nouns().get(" ".join(words[start:end])):
                nouns.append(noun)
                unmatched_count = start
                break
    return [noun for noun in nouns if noun.senses[0].rules]
