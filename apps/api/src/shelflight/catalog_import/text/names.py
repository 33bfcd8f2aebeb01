"""Readable product names."""

import re

from shelflight.catalog_import.text.brands import remove_company_suffixes
from shelflight.catalog_import.text.cleanup import clean_text
from shelflight.catalog_import.text.pack_sizes import remove_pack_sizes
from shelflight.catalog_import.text.title_case import convert_to_title_case
from shelflight.catalog_import.text.words import WORD_LISTS

_SEGMENT_SEPARATOR = re.compile(r"(?<!\d),|,(?!\d)")
_SEGMENT_PADDING = " -–/;:|"
_NON_ALPHANUMERIC = re.compile(r"[\W_]+")
_CONNECTORS = frozenset({"&", "+", "and", "by", "in", "n", "of", "with"})


def format_name(name: str, brand: str) -> str:
    """Return `name` in title case, without pack sizes, a repeated flavor or a leading `brand`."""
    text = clean_text(name).replace("*", "")
    segments = _split_segments(remove_pack_sizes(text))
    if segments:
        text = ", ".join(_remove_repeated_segments(_remove_brand_prefix(segments, brand)))
    return convert_to_title_case(text)


def _split_segments(text: str) -> list[str]:
    segments = (segment.strip(_SEGMENT_PADDING) for segment in _SEGMENT_SEPARATOR.split(text))
    return [segment for segment in segments if _normalize_phrase(segment)]


def _remove_brand_prefix(segments: list[str], brand: str) -> list[str]:
    """Remove `brand` from the first segment, unless the name needs it, as "Snickers Bar" does."""
    if len(segments) > 1 and _is_company_name(segments[0], brand):
        return segments[1:]
    words = segments[0].split()
    remainder = " ".join(words[_count_brand_words(words, brand) :]).strip(_SEGMENT_PADDING)
    if not remainder:
        return segments[1:] or segments
    first_word, *other_words = remainder.lower().split()
    if not other_words or first_word.strip("'") in _CONNECTORS:
        return segments
    return [remainder, *segments[1:]]


def _is_company_name(segment: str, brand: str) -> bool:
    """Match "WEIS" with "Weis Markets", and "THE KROGER CO." with "Kroger"."""
    segment_words = _extract_words(remove_company_suffixes(segment))
    return segment_words ^ _extract_words(brand) <= WORD_LISTS.company_nouns


def _count_brand_words(words: list[str], brand: str) -> int:
    """Return the number of leading `words` that spell `brand`, or 0."""
    brand_key = _normalize_phrase(brand).removesuffix("s")
    prefix = ""
    for word_count, word in enumerate(words, start=1):
        prefix += _normalize_phrase(word)
        if prefix and prefix.removesuffix("s") == brand_key:
            return word_count
        if not brand_key.startswith(prefix):
            break
    return 0


def _remove_repeated_segments(segments: list[str]) -> list[str]:
    """Drop each segment whose words all occur in earlier segments."""
    kept_segments = segments[:1]
    seen_words = _extract_words(segments[0])
    for segment in segments[1:]:
        words = _extract_words(segment)
        if not words <= seen_words or segment.count("(") != segment.count(")"):
            kept_segments.append(segment)
            seen_words |= words
    return kept_segments


def _extract_words(segment: str) -> set[str]:
    words = _NON_ALPHANUMERIC.sub(" ", segment.lower()).split()
    return {word.removesuffix("s") for word in words if word not in _CONNECTORS}


def _normalize_phrase(text: str) -> str:
    return _NON_ALPHANUMERIC.sub("", text.lower().replace("&", "and"))
