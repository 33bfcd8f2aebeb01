"""Removes pack sizes, such as "12 fl oz can" and "(pack of 6)", from product names."""

import re

_NUMBER = r"(?:\d{1,5}(?:[.,]\d{1,4})?|\.\d{1,4})"
_NUTRIENT = r"(?:of\ )?(?:added\ |net\ |total\ |plant\ |trans\ )?(?:protein|sugar|carb|fiber|fat)"
# "20 g protein" describes the food, not the pack.
_GRAMS = rf"(?:gr?|grams?)(?!\.?\ {_NUTRIENT})"
_UNIT = (
    rf"(?:fl\.?[-\ ]?|fluid\ )?(?:on?z|ounces?)|lbs?|pounds?(?!\ cake)|kg|{_GRAMS}|ml|cl|l|ltr?"
    r"|lit(?:er|re)s?|gal(?:lon)?s?|qt|quarts?|pints?|ct|count|pk|packs?|pcs?|pieces?"
)
_CONTAINER = (
    r"(?:(?:aluminum|glass|paper|plastic|resealable|value)\ )?"
    r"(?:bag|bottle|box|canister|can|carton|case|jar|jug|package|pack|pouch|tray|tub)(?:e?s)?"
)
_PACK_SIZE = re.compile(
    rf"""
    (?:\b(?:bottle|can)s?,\ |\bnet\ w(?:eigh)?t\.?\ ?)?
    (?<![\d.\#])(?<!\b[a-z])                    # not the digits of "#10" or "V8"
    (?:{_NUMBER}\ ?[-/x]\ ?){{0,3}}             # the multiplier of "6 x 12 oz"
    {_NUMBER}[-\ ]?(?:{_UNIT})(?![a-z'])\.?
    (?:\ (?:{_CONTAINER}|each)\b)?
    | \b(?:pack|case|box)\ of\ \d+\b
    """,
    re.IGNORECASE | re.VERBOSE,
)
_DIGIT = re.compile(r"\d")
# Empty brackets, a detached period, and a comma before a bracket.
_LEFTOVER_PUNCTUATION = re.compile(r"[(\[][ ,/x-]*[)\]]| \.(?!\d)|,(?= +\()")


def remove_pack_sizes(name: str) -> str:
    if not _DIGIT.search(name):
        return name
    words = _LEFTOVER_PUNCTUATION.sub(" ", _PACK_SIZE.sub(" ", name)).split()
    return " ".join(words).replace("( ", "(").replace(" )", ")")
