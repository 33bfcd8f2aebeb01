"""Interprets USDA categories and Open Food Facts category tags."""

import re
from functools import cache, lru_cache
from typing import NamedTuple

from shelflight.nutrition.categories.nouns import Noun, find_nouns, index_nouns
from shelflight.nutrition.categories.taxonomy import (
    Category,
    CategoryGroup,
    SourceEntry,
    get_category,
    load_taxonomy,
)
from shelflight.nutrition.categories.terms import SEPARATOR, collect_terms, split_words

_ENGLISH_TAG_PREFIX = "en:"
_CATCH_ALL_WORDS = frozenset({"other", "miscellaneous", "variety"})


class SourceHints(NamedTuple):
    """What source categories say about a product."""

    groups: frozenset[CategoryGroup] = frozenset()
    nouns: tuple[Noun, ...] = ()
    keywords: frozenset[str] = frozenset()
    is_trusted: bool = False
    # The words of the most specific source name. Broader ones mislead: "juices-and-nectars".
    name_terms: frozenset[str] = frozenset()
    # The category that a source category names exactly.
    named_category: Category | None = None
    # The source category itself, for a product that no rule matches.
    fallback_category: Category | None = None


@lru_cache(maxsize=4_096)
def interpret_sources(source_names: tuple[str, ...]) -> SourceHints:
    """Combine the hints of `source_names`, which are ordered most specific first."""
    hints = SourceHints()
    for source_hints in map(_interpret_source, source_names):
        hints = SourceHints(
            hints.groups | source_hints.groups,
            hints.nouns + source_hints.nouns,
            hints.keywords | source_hints.keywords,
            hints.is_trusted or source_hints.is_trusted,
            hints.name_terms or source_hints.name_terms,
            hints.named_category or source_hints.named_category,
            hints.fallback_category or source_hints.fallback_category,
        )
    return hints


def _build_source_key(source_name: str) -> tuple[str, ...]:
    """Ignore punctuation, which differs between USDA releases."""
    return tuple(word for word in split_words(source_name) if word != SEPARATOR)


@cache
def _index_entries() -> dict[tuple[str, ...], SourceEntry]:
    return {
        _build_source_key(name): entry
        for entry in load_taxonomy().sources
        for name in entry.names.split("|")
    }


def _find_entry(source_name: str) -> SourceEntry | None:
    """Drop trailing qualifiers until an entry matches: "Cheese - Block" is read as "Cheese"."""
    ends = [match.start() for match in re.finditer(r" - |\(|$", source_name)]
    entries = (_index_entries().get(_build_source_key(source_name[:end])) for end in reversed(ends))
    return next(filter(None, entries), None)


@lru_cache(maxsize=16_384)
def _interpret_source(source_name: str) -> SourceHints:
    if entry := _find_entry(source_name):
        nouns = tuple(index_nouns()[term] for term in entry.noun)
        return SourceHints(entry.groups, nouns, entry.keywords, entry.trusted)
    if source_name.startswith(_ENGLISH_TAG_PREFIX):
        return _interpret_words(split_words(source_name.removeprefix(_ENGLISH_TAG_PREFIX)))
    if category := get_category(source_name):
        return SourceHints(named_category=category)
    words = split_words(source_name)
    is_foreign_tag = ":" in source_name
    if is_foreign_tag or not words or not _CATCH_ALL_WORDS.isdisjoint(words):
        return SourceHints()
    hints = _interpret_words(words)
    group = next(iter(hints.groups), CategoryGroup.OTHER)
    return hints._replace(groups=frozenset({group}), fallback_category=Category(source_name, group))


def _interpret_words(words: list[str]) -> SourceHints:
    head_noun = min(find_nouns(words).main, key=lambda noun: noun.is_flavor, default=None)
    if head_noun is None:
        return SourceHints()
    return SourceHints(
        groups=frozenset({head_noun.senses[0].group}),
        nouns=(head_noun,),
        is_trusted=not head_noun.is_flavor,
        name_terms=frozenset(collect_terms(words)),
    )
