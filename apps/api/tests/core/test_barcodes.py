import pytest

from shelflight.core.barcodes import normalize_barcode


@pytest.mark.parametrize(
    "text",
    [
        "042100005264",
        "42100005264",
        "0042100005264",
        "00042100005264",
        "0 42100 00526 4",
        "0-42100-00526-4",
        "04252614",
        "4252614",
    ],
)
def test_every_form_of_a_code_normalizes_to_one_value(text):
    assert normalize_barcode(text) == "00042100005264"


def test_ean_8_is_padded_without_expansion():
    assert normalize_barcode("96385074") == "00000096385074"


def test_wrong_check_digit_is_kept():
    assert normalize_barcode("042100005265") == "00042100005265"


@pytest.mark.parametrize("text", ["", "0000", "oats", "4.21E+10", "1" * 15, "²³"])
def test_other_text_is_not_a_barcode(text):
    assert normalize_barcode(text) is None
