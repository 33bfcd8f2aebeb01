"""Title case for product names and brands."""

import re
from functools import lru_cache

from titlecase import titlecase

from shelflight.catalog_import.text.words import WORD_LISTS

_SPELLINGS = {
    spelling.lower(): spelling
    for spelling in WORD_LISTS.fixed_spellings + WORD_LISTS.title_spellings
}
_WORD = re.compile(r"\w{1,2}&\w\b(?:['’]\w+)?|\w+(?:['’]\w+)*")
# "o's", "pb", "cj's", "a&w", "b12" and "h2o".
_INITIALISM = re.compile(r"([a-z]|[b-df-hj-np-tv-xz]+|\w+&\w|[a-z]{1,2}\d+[a-z]?)(['’]s)?")
_PHRASE_BOUNDARIES = (":", ";", ".", "(", '"', " -")


def convert_to_title_case(text: str) -> str:
    """Return `text` in title case. A word in mixed case, such as "SpaghettiOs", is kept."""
    return _WORD.sub(_convert_word_in_context, text)


def _convert_word_in_context(match: re.Match[str]) -> str:
    lower_word = match[0].lower()
    if lower_word in WORD_LISTS.minor_words and _is_inside_phrase(match):
        return lower_word
    return _capitalize_word(match[0])


def _is_inside_phrase(match: re.Match[str]) -> bool:
    preceding_text = match.string[: match.start()].rstrip().lower()
    following_text = match.string[match.end() :].lstrip(" '’-/")
    if not preceding_text or preceding_text.endswith((*_PHRASE_BOUNDARIES, "vitamin", "grade")):
        return False
    return following_text[:1].isalnum()


@lru_cache(maxsize=50_000)
def _capitalize_word(word: str) -> str:
    lower_word = word.lower()
    if spelling := _SPELLINGS.get(lower_word):
        return spelling
    if initialism := _INITIALISM.fullmatch(lower_word):
        return initialism[1].upper() + (initialism[2] or "")
    if not (word.islower() or word.istitle() or word.removesuffix("'s").isupper()):
        return word
    capitalized: str = titlecase(lower_word)
    return capitalized[0].upper() + capitalized[1:]
