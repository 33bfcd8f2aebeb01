"""Readable ingredient lists. Only case and spacing change, so the rules see the same words."""

import re

from shelflight.catalog_import.text.cleanup import clean_text
from shelflight.catalog_import.text.words import WORD_LISTS

_SPELLINGS = {spelling.lower(): spelling for spelling in WORD_LISTS.fixed_spellings}
_HEADING = re.compile(r"^ingredients? ?: ?", re.IGNORECASE)
_LOWER_CASE_WORD = re.compile("[a-z]{4}")
# A fixed spelling, or a single letter or a code, as in "vitamin c", "b12" and "e330".
_UPPER_CASE_TERM = re.compile(
    rf"(?<![\w'’])(?:{'|'.join(map(re.escape, _SPELLINGS))}|[b-eklq]\d*|(?<=vitamin )a"
    r"|(?<=vitamins )a|s(?=\.))\b"
)
# A period ends a sentence unless it follows an initial, as in "L. acidophilus".
_SENTENCE_START = re.compile(r"\.(?<!\b[A-Z]\.) [^\w(]*[a-z]")
_TEXT_START = re.compile(r"^\W*[^\W\d]")


def format_ingredients(ingredients: str) -> str:
    """Remove the heading of `ingredients`, and convert an upper-case list to sentence case."""
    text = _HEADING.sub("", clean_text(ingredients))
    if _LOWER_CASE_WORD.search(text):
        return text
    text = _UPPER_CASE_TERM.sub(_restore_case, text.lower())
    return _TEXT_START.sub(_restore_case, _SENTENCE_START.sub(_restore_case, text))


def _restore_case(match: re.Match[str]) -> str:
    return _SPELLINGS.get(match[0]) or match[0].upper()
