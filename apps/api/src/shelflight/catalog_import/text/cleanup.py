"""Removes encoding artifacts from source text."""

import html
import re

# html.unescape alone also decodes entities that have no semicolon, as in "LIGHT&REGULAR".
_HTML_ENTITY = re.compile(r"&#?\w+;")
_REPEATED_QUOTES = re.compile(r'"{2,}')
_TRADEMARK_SIGN = re.compile("[®™©]")


def clean_text(text: str) -> str:
    """Decode HTML entities, drop trademark signs, and collapse whitespace and repeated quotes."""
    decoded = _HTML_ENTITY.sub(lambda match: html.unescape(match[0]), text)
    return " ".join(_REPEATED_QUOTES.sub('"', _TRADEMARK_SIGN.sub("", decoded)).split())
