"""The phrases of data/phrases.yaml, with the meaning of each."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from enum import Enum, auto
from itertools import product

from shelflight.nutrition.data_files import load_data_file
from shelflight.search.schemas import SearchFilters
from shelflight.search.terms import SEPARATOR, Terms, extract_terms, stem_phrase

# Alternative phrases, of which a product must contain one.
Keyword = tuple[Terms, ...]


class Role(Enum):
    KEYWORD = auto()
    CLAIM = auto()
    STOP_WORD = auto()
    FILTER = auto()
    SUBJECT = auto()
    PREFIX = auto()
    SUFFIX = auto()
    INFIX = auto()
    SUBJECT_PREFIX = auto()
    SUBJECT_SUFFIX = auto()
    CONJUNCTION = auto()
    COMMA = auto()


@dataclass(frozen=True)
class Definition:
    role: Role
    filters: SearchFilters = field(default_factory=SearchFilters)
    claim: Keyword = ()
    synonym: str = ""


@dataclass(frozen=True)
class _FilterRule:
    filters: SearchFilters
    patterns: list[str]


@dataclass(frozen=True)
class _PhraseTable:
    filter_phrases: list[_FilterRule]
    filter_endings: str
    subjects: list[_FilterRule]
    negations: dict[str, list[str]]
    compound_words: list[str]
    synonyms: dict[str, str]
    claims: list[list[str]]
    lactose_free: dict[str, list[str]]
    food_words: frozenset[str]
    compound_foods: list[str]
    conjunctions: list[str]
    stop_words: list[str]
    packaging_words: list[str]
    look_alikes: list[str]


def _expand_patterns(patterns: Iterable[str]) -> Iterator[str]:
    for pattern in patterns:
        yield from map(" ".join, product(*(part.split("|") for part in pattern.split())))


def _stem_patterns(patterns: Iterable[str]) -> frozenset[Terms]:
    return frozenset(map(stem_phrase, _expand_patterns(patterns)))


def _build_claim(patterns: Iterable[str]) -> Keyword:
    return tuple(map(extract_terms, _expand_patterns(patterns)))


def _list_closed_negations(patterns: Iterable[str]) -> list[str]:
    words = [phrase for phrase in _expand_patterns(patterns) if " " not in phrase]
    return [f"{word}free|{word}less|non{word}" for word in words]


def _iterate_definitions(table: _PhraseTable) -> Iterator[tuple[list[str], Definition]]:
    def add_endings(patterns: list[str]) -> list[str]:
        return [*patterns, *(f"{pattern} {table.filter_endings}" for pattern in patterns)]

    yield table.compound_words, Definition(Role.KEYWORD)
    yield table.stop_words, Definition(Role.STOP_WORD)
    yield table.conjunctions, Definition(Role.CONJUNCTION)
    yield [SEPARATOR], Definition(Role.COMMA)
    yield table.negations["prefixes"], Definition(Role.PREFIX)
    yield add_endings(table.negations["suffixes"]), Definition(Role.SUFFIX)
    yield table.negations["infixes"], Definition(Role.INFIX)
    yield table.negations["subject_prefixes"], Definition(Role.SUBJECT_PREFIX)
    yield table.negations["subject_suffixes"], Definition(Role.SUBJECT_SUFFIX)
    for pattern, synonym in table.synonyms.items():
        yield [pattern], Definition(Role.KEYWORD, synonym=synonym)
    for patterns in table.claims:
        yield patterns, Definition(Role.CLAIM, claim=_build_claim(patterns))
    for rule in table.filter_phrases:
        yield add_endings(rule.patterns), Definition(Role.FILTER, rule.filters)
    for rule in table.subjects:
        yield rule.patterns, Definition(Role.SUBJECT, rule.filters)
        yield _list_closed_negations(rule.patterns), Definition(Role.FILTER, rule.filters)


_TABLE = load_data_file(__package__, "phrases.yaml", _PhraseTable)

DEFINITIONS = [
    (_stem_patterns(patterns), definition) for patterns, definition in _iterate_definitions(_TABLE)
]
PHRASE_WORDS = frozenset(
    word
    for patterns, _ in _iterate_definitions(_TABLE)
    for phrase in _expand_patterns(patterns)
    for word in phrase.split()
)
FOOD_WORDS = _TABLE.food_words
COMPOUND_FOODS = _stem_patterns(_TABLE.compound_foods)
PACKAGING_WORDS = _stem_patterns(_TABLE.packaging_words)
LOOK_ALIKES = _stem_patterns(_TABLE.look_alikes)
LACTOSE_FREE_FOODS = _stem_patterns(_TABLE.lactose_free["foods"])
LACTOSE_FREE_CLAIM = _build_claim(_TABLE.lactose_free["claim"])
