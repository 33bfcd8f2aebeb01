"""Removes encoding artifacts from source text."""

import html
import re
import unicodedata

# html.unescape alone also decodes entities that have no semicolon, as in "LIGHT&REGULAR".
_HTML_ENTITY = re.compile(r"&#?\w+;")
_REPEATED_QUOTES = re.compile(r'"{2,}')
_SPREADSHEET_LINE_BREAK = "_x000D_"
# A sign directly before a word is kept, because it separates that word from the previous one.
_TRADEMARK_SIGN = re.compile(r"[®™©](?!\w)")


def clean_text(text: str) -> str:
    """Decode HTML entities, drop trademark signs, and collapse whitespace and repeated quotes."""
    decoded = _HTML_ENTITY.sub(
        lambda match: html.unescape(match[0]), unicodedata.normalize("NFC", text)
    )
    visible = _TRADEMARK_SIGN.sub("", decoded.replace(_SPREADSHEET_LINE_BREAK, " "))
    return " ".join(_REPEATED_QUOTES.sub('"', visible).split())
