"""Readable brand names."""

import re
from functools import lru_cache

from shelflight.catalog_import.text.cleanup import clean_text
from shelflight.catalog_import.text.title_case import convert_to_title_case
from shelflight.catalog_import.text.words import WORD_LISTS

_SUFFIX = "|".join(suffix.replace(".", r"\.? ?") for suffix in WORD_LISTS.company_suffixes)
# The suffix is part of the name in "Peanut Butter & Co" and "Taste of USA".
_COMPANY_SUFFIX = re.compile(
    rf"(?<!\bof)(?<!\band)(?<!&)[ ,.]{{1,3}}\(?(?:{_SUFFIX})[.),]*$", re.IGNORECASE
)
_LEADING_ARTICLE = re.compile("^the ", re.IGNORECASE)


def is_brand_placeholder(brand: str) -> bool:
    return brand.strip().lower() in WORD_LISTS.brand_placeholders


@lru_cache(maxsize=10_000)
def format_brand(brand: str) -> str:
    """Return `brand` without its legal form, in title case unless its case is deliberate."""
    if is_brand_placeholder(brand):
        return ""
    text = remove_company_suffixes(clean_text(brand).strip("[], "))
    return (
        convert_to_title_case(text) if text.isupper() or text.islower() or text.istitle() else text
    )


def remove_company_suffixes(company: str) -> str:
    """Reduce "The Kroger Co." to "Kroger"."""
    name = company
    while suffix := _COMPANY_SUFFIX.search(name):
        name = name[: suffix.start()]
    return company if name == company else _LEADING_ARTICLE.sub("", name)
