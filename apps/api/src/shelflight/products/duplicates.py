import re
from hashlib import blake2b
from uuid import UUID

from anyascii import anyascii

PACK_SIZE_PATTERN = re.compile(
    r"\d[\d./x ]{0,12}-?"
    r"(fl\.? ?oz|oz|ounces?|lbs?|pounds?|kg|g|grams?|ml|l|liters?|gal|gallons?|ct|count|pk|pack)\b"
    r"|\b(family|party|value|king|fun|share|sharing|snack) (size|pack)\b"
)
IGNORED_WORDS = frozenset({"a", "and", "the", "with", "in", "of", "flavor", "flavored"})


def compute_duplicate_key(brand: str, name: str) -> UUID:
    """Return a key that the pack sizes of one product share.

    Case, accents, punctuation, plurals, word order and repeated words do not affect it.
    """
    text = anyascii(f"{brand}, {name}").lower().replace("'", "")
    words = set(re.findall(r"[a-z0-9]+", PACK_SIZE_PATTERN.sub(" ", text))) - IGNORED_WORDS
    normalized_text = " ".join(sorted({word.removesuffix("s") for word in words}))
    return UUID(bytes=blake2b(normalized_text.encode(), digest_size=16).digest())
