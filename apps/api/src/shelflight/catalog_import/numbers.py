import math

MAX_SERVING_SIZE = 10_000


def parse_finite_number(text: str) -> float:
    """Parse `text` as a float. Raises ValueError for other text, "nan" and "inf" included."""
    number = float(text)
    if not math.isfinite(number):
        raise ValueError(f"not a finite number: {text!r}")
    return number


def parse_optional_number(value: object) -> float | None:
    """Return the number that `value` is or spells, otherwise None."""
    try:
        return parse_finite_number(str(value))
    except ValueError:
        return None


def parse_serving_size(value: object) -> float | None:
    serving_size = parse_optional_number(value)
    return round(serving_size, 2) if serving_size and 0 < serving_size <= MAX_SERVING_SIZE else None
