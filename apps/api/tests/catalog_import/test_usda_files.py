import codecs

import pytest

from shelflight.catalog_import.errors import CatalogImportError
from tests.catalog_import.source_files import (
    build_usda_products,
    remove_last_bytes,
    replace_bytes,
    write_usda_directory,
    write_zip_archive,
)

PRODUCT_COUNT = 12
FILE_NAMES = ["food.csv", "branded_food.csv", "food_nutrient.csv"]


@pytest.fixture
def directory(tmp_path):
    return write_usda_directory(tmp_path / "usda", *build_usda_products(PRODUCT_COUNT))


def test_zip_archive_is_imported(catalog, directory):
    assert catalog.import_usda_path(write_zip_archive(directory)).imported_count == PRODUCT_COUNT


def test_parent_of_the_extracted_directory_is_imported(catalog, directory):
    assert catalog.import_usda_path(directory.parent).imported_count == PRODUCT_COUNT


@pytest.mark.parametrize(
    "convert_content",
    [
        pytest.param(lambda content: codecs.BOM_UTF8 + content, id="byte order mark"),
        pytest.param(lambda content: content.replace(b"\r\n", b"\n \n"), id="blank lines"),
        pytest.param(lambda content: content.replace(b'"1008"', b"1008.0"), id="decimal id"),
        pytest.param(lambda content: content.rstrip(), id="no final newline"),
    ],
)
def test_resaved_files_lose_no_row(catalog, directory, convert_content):
    for path in directory.iterdir():
        path.write_bytes(convert_content(path.read_bytes()))

    summary = catalog.import_usda_path(directory)

    assert (summary.imported_count, summary.skipped_rows) == (PRODUCT_COUNT, {})


def test_unbranded_foods_are_ignored(catalog, directory):
    with (directory / "food.csv").open("a") as file:
        file.writelines(f"{900 + index},sr_legacy_food,Apple,2019-04-01\n" for index in range(20))

    assert catalog.import_usda_path(directory).skipped_rows == {}


@pytest.mark.parametrize(
    "line",
    [
        pytest.param(b'"99","branded_food"', id="missing fields"),
        pytest.param(b'"99","branded_food","CHIPS', id="unclosed quote"),
        pytest.param(b'"99","branded_food","CR\xc8ME","2024-04-01"', id="not UTF-8"),
        pytest.param(b'"99999999999999999999","branded_food","CHIPS",""', id="id out of range"),
    ],
)
def test_malformed_line_does_not_affect_the_next_row(catalog, directory, line):
    replace_bytes(directory / "food.csv", b'\n"2",', b"\n" + line + b'\r\n"2",')

    summary = catalog.import_usda_path(directory)

    assert summary.imported_count == PRODUCT_COUNT
    assert summary.skipped_rows == {"malformed row in food.csv": 1}


def test_file_that_is_not_an_archive_is_refused(catalog, directory):
    with pytest.raises(CatalogImportError, match="not a zip archive"):
        catalog.import_usda_path(directory / "food.csv")


def test_truncated_archive_is_refused(catalog, directory):
    archive_path = write_zip_archive(directory)
    remove_last_bytes(archive_path, 100)

    with pytest.raises(CatalogImportError, match="truncated"):
        catalog.import_usda_path(archive_path)


def test_archive_with_damaged_content_is_refused(catalog, directory):
    archive_path = write_zip_archive(directory)
    content = bytearray(archive_path.read_bytes())
    content[content.index(b"food_nutrient.csv") + 100] ^= 0xFF
    archive_path.write_bytes(content)

    with pytest.raises(CatalogImportError, match="damaged"):
        catalog.import_usda_path(archive_path)


@pytest.mark.parametrize("file_name", FILE_NAMES)
def test_missing_file_is_named(catalog, directory, file_name):
    (directory / file_name).unlink()

    with pytest.raises(CatalogImportError, match=f"Expected one {file_name}, found 0"):
        catalog.import_usda_path(directory)


def test_missing_column_is_named(catalog, directory):
    replace_bytes(directory / "branded_food.csv", b"gtin_upc", b"code")

    with pytest.raises(CatalogImportError, match="columns: gtin_upc"):
        catalog.import_usda_path(directory)


@pytest.mark.parametrize("file_name", FILE_NAMES)
def test_file_truncated_inside_a_row_is_refused(catalog, directory, file_name):
    remove_last_bytes(directory / file_name, 9)

    with pytest.raises(CatalogImportError, match=f"^{file_name} is truncated"):
        catalog.import_usda_path(directory)


@pytest.mark.parametrize("file_name", FILE_NAMES)
def test_file_truncated_between_rows_is_refused(catalog, directory, file_name):
    path = directory / file_name
    path.write_bytes(b"".join(path.read_bytes().splitlines(keepends=True)[:4]))

    with pytest.raises(CatalogImportError, match=f"^{file_name} is truncated"):
        catalog.import_usda_path(directory)


def test_file_with_many_malformed_rows_is_refused_with_the_first_cause(catalog, directory):
    replace_bytes(directory / "food.csv", b"2024-04-01", b"04/01/2024")

    with pytest.raises(CatalogImportError, match=r"line 2: .*04/01/2024"):
        catalog.import_usda_path(directory)


def test_archive_without_rows_is_refused(catalog):
    with pytest.raises(CatalogImportError, match="no product to import"):
        catalog.import_usda()
