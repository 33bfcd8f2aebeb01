import re

from biip import ParseError
from biip.upc import Upc

GTIN_LENGTH = 14
UPC_E_LENGTH = 8


def normalize_barcode(text: str) -> str | None:
    """Return the 14-digit form of a UPC-A, UPC-E, EAN or GTIN code, or None for other text.

    Spaces, hyphens and leading zeros are ignored. A code with a wrong check digit is accepted,
    because it still identifies one product in its source.
    """
    digits = re.sub(r"[\s-]", "", text).lstrip("0")
    if not re.fullmatch(r"[0-9]{1,14}", digits):
        return None
    return _expand_upc_e(digits).zfill(GTIN_LENGTH)


def _expand_upc_e(digits: str) -> str:
    """Return the UPC-A form of `digits` if they are a valid UPC-E code, otherwise `digits`."""
    if len(digits) > UPC_E_LENGTH:
        return digits
    try:
        return Upc.parse(digits.zfill(UPC_E_LENGTH)).as_upc_a()
    except ParseError:
        return digits
