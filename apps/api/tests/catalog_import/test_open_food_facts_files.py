import gzip

import pytest

from shelflight.catalog_import.errors import CatalogImportError
from shelflight.catalog_import.open_food_facts.dump_lines import MAX_LINE_BYTES
from tests.catalog_import.source_files import BARCODE, OTHER_BARCODE, remove_last_bytes, write_dump


@pytest.fixture
def dump_path(tmp_path):
    return write_dump(tmp_path / "products.jsonl", {}, {"code": OTHER_BARCODE})


@pytest.fixture
def gzipped_path(dump_path):
    path = dump_path.with_suffix(".jsonl.gz")
    path.write_bytes(gzip.compress(dump_path.read_bytes()))
    return path


def test_gzipped_dump_is_imported(catalog, gzipped_path):
    assert catalog.import_dump_path(gzipped_path).imported_count == 2


def test_dump_without_a_final_newline_is_imported(catalog, dump_path):
    remove_last_bytes(dump_path, 1)

    assert catalog.import_dump_path(dump_path).imported_count == 2


@pytest.mark.parametrize("country", ["United Kingdom", "united-kingdom", "en:united-kingdom"])
def test_country_selects_the_products(catalog, country):
    catalog.import_dump(
        {}, {"code": OTHER_BARCODE, "countries_tags": ["en:united-kingdom"]}, country=country
    )

    assert catalog.get_only_product().barcode == OTHER_BARCODE


def test_country_without_products_is_named_in_the_error(catalog):
    with pytest.raises(CatalogImportError, match="not sold in Untied States: 1"):
        catalog.import_dump({}, country="Untied States")


@pytest.mark.parametrize(
    ("fields", "reason"),
    [
        ({"countries_tags": ["en:france"]}, "not sold in United States"),
        ({"product_type": "beauty"}, "not a food"),
        ({"code": "unknown"}, "no valid barcode"),
        ({"product_name": ""}, "no product name"),
        ({"obsolete": "on"}, "discontinued"),
        ({"allergens_tags": "en:milk"}, "malformed row in dump.jsonl"),
    ],
)
def test_unusable_record_is_skipped_and_counted(catalog, fields, reason):
    summary = catalog.import_dump({"code": OTHER_BARCODE} | fields, {})

    assert catalog.get_only_product().barcode == BARCODE
    assert summary.skipped_rows == {reason: 1}


@pytest.mark.parametrize("line", ['{"code": "1", "product_na', "[1, 2]", "null", "{oops}"])
def test_malformed_line_is_skipped_and_counted(catalog, line):
    summary = catalog.import_dump(line, {})

    assert summary.imported_count == 1
    assert summary.skipped_rows == {"malformed row in dump.jsonl": 1}


def test_truncated_gzip_file_is_refused(catalog, gzipped_path):
    remove_last_bytes(gzipped_path, 20)

    with pytest.raises(CatalogImportError, match="truncated"):
        catalog.import_dump_path(gzipped_path)


def test_truncated_text_file_is_refused(catalog, dump_path):
    remove_last_bytes(dump_path, 20)

    with pytest.raises(CatalogImportError, match="truncated: line 2"):
        catalog.import_dump_path(dump_path)


def test_file_in_another_format_is_refused(catalog):
    with pytest.raises(CatalogImportError, match="not in the expected format"):
        catalog.import_dump("code,product_name", "1,Chips")


def test_line_over_the_size_limit_is_refused(catalog):
    with pytest.raises(CatalogImportError, match="not a JSONL file"):
        catalog.import_dump("x" * MAX_LINE_BYTES)
