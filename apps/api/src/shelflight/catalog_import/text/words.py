"""The word lists that the text formatters use."""

from dataclasses import dataclass

from shelflight.nutrition.data_files import load_data_file


@dataclass(frozen=True)
class WordLists:
    fixed_spellings: list[str]
    title_spellings: list[str]
    minor_words: frozenset[str]
    company_suffixes: list[str]
    company_nouns: frozenset[str]
    brand_placeholders: frozenset[str]


WORD_LISTS = load_data_file(__package__, "words.yaml", WordLists)
