from sqlalchemy import update

from shelflight.catalog_import import loader
from shelflight.models.product import Product
from tests.catalog_import.source_files import OTHER_BARCODE, build_usda_products


def search_names(client, query):
    return [item["name"] for item in client.get("/products", params={"q": query}).json()["items"]]


def test_changed_product_keeps_its_id(catalog):
    catalog.import_usda({})
    product_id = catalog.get_only_product().id

    summary = catalog.import_usda({"fdc_id": 2, "description": "RIDGED POTATO CHIPS"})

    product = catalog.get_only_product()
    assert (product.id, product.name) == (product_id, "Ridged Potato Chips")
    assert (summary.imported_count, summary.updated_count, summary.unchanged_count) == (0, 1, 0)


def test_unchanged_product_is_not_rewritten(catalog):
    catalog.import_usda({})
    updated_at = catalog.get_only_product().updated_at

    summary = catalog.import_usda({})

    assert catalog.get_only_product().updated_at == updated_at
    assert (summary.imported_count, summary.updated_count, summary.unchanged_count) == (0, 0, 1)


def test_search_finds_an_updated_product_by_its_new_name(catalog, client):
    catalog.import_usda({})

    catalog.import_usda({"description": "RIDGED POTATO CHIPS"})

    assert search_names(client, "ridged") == ["Ridged Potato Chips"]


def test_unchanged_record_is_derived_with_the_current_rules(catalog, session):
    catalog.import_usda({"ingredients": "POTATOES, PEANUT OIL, SALT."})
    session.execute(update(Product).values(allergens=[]))

    catalog.import_usda({"ingredients": "POTATOES, PEANUT OIL, SALT."})

    assert catalog.get_only_product().allergens == ["peanuts"]


def test_older_release_does_not_replace_a_newer_label(catalog):
    catalog.import_usda({"ingredients": "POTATOES, PEANUT OIL, SALT."})

    catalog.import_usda({"publication_date": "2019-04-01"})

    assert catalog.get_only_product().allergens == ["peanuts"]


def test_curated_product_is_not_overwritten(catalog, session):
    catalog.import_usda({})
    session.execute(update(Product).values(name="Corrected Chips", is_curated=True))

    summary = catalog.import_usda({})

    assert catalog.get_only_product().name == "Corrected Chips"
    assert summary.skipped_rows == {"edited by a curator": 1}


def test_product_that_is_absent_from_the_file_is_kept(catalog):
    catalog.import_usda({})

    catalog.import_usda({"gtin_upc": OTHER_BARCODE})

    assert len(catalog.list_products()) == 2


def test_discontinued_product_leaves_search(catalog, client):
    catalog.import_usda({})

    catalog.import_usda({"discontinued_date": "2024-06-01"})

    assert search_names(client, "chips") == []


def test_discontinued_product_stays_on_shopping_lists(catalog, client, member):
    catalog.import_usda({})
    product_id = str(catalog.get_only_product().id)
    client.post("/list", json={"productId": product_id}, headers=member.headers)

    catalog.import_usda({"discontinued_date": "2024-06-01"})

    items = client.get("/list", headers=member.headers).json()["items"]
    assert [item["product"]["id"] for item in items] == [product_id]


def test_worker_processes_derive_the_same_rows(catalog, monkeypatch):
    products = build_usda_products(9)
    catalog.import_usda(*products)
    monkeypatch.setattr(loader, "DERIVATION_BATCH_SIZE", 1)

    assert catalog.import_usda(*products).unchanged_count == 9
