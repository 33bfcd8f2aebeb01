from sqlalchemy import select

from shelflight.models.product import Product

DUMP_RECORD = {
    "ingredients_text": "Potatoes, sunflower oil, whey, salt.",
    "allergens_tags": ["en:soybeans"],
    "traces_tags": ["en:sesame-seeds"],
    "labels_tags": ["en:organic"],
    "nutriments": {"fat_100g": 30, "sodium_100g": 0.9},
    "images": {"front_en": {"rev": 7}},
}
USDA_PRODUCT = {"ingredients": "POTATOES, PEANUT OIL, SALT. MAY CONTAIN WHEAT."}


def read_product_columns(session):
    columns = [column for column in Product.__table__.c if column.name not in ("id", "updated_at")]
    return session.execute(select(*columns)).one()._asdict()


def import_both(catalog, usda_product=USDA_PRODUCT, dump_record=DUMP_RECORD):
    catalog.import_usda(usda_product)
    catalog.import_dump(dump_record)
    return catalog.get_only_product()


def test_either_import_order_gives_the_same_product(catalog, session):
    with session.begin_nested() as savepoint:
        import_both(catalog)
        expected = read_product_columns(session)
        savepoint.rollback()

    catalog.import_dump(DUMP_RECORD)
    catalog.import_usda(USDA_PRODUCT)

    assert read_product_columns(session) == expected


def test_usda_nutrients_take_precedence(catalog):
    product = import_both(catalog)

    assert (product.fat_g, product.sodium_mg) == (34, 480)


def test_nutrients_come_from_open_food_facts_when_usda_has_none(catalog):
    product = import_both(catalog, usda_product={"nutrients": {}})

    assert (product.fat_g, product.sodium_mg) == (30, 900)


def test_allergens_are_the_union_of_both_lists_and_the_tags(catalog):
    assert import_both(catalog).allergens == ["dairy", "peanuts", "soy"]


def test_traces_are_the_union(catalog):
    assert import_both(catalog).trace_allergens == ["gluten", "sesame"]


def test_photo_is_added(catalog):
    assert import_both(catalog).image_url.endswith("front_en.7.400.jpg")


def test_label_is_added(catalog):
    assert "organic" in import_both(catalog).diet_tags


def test_both_sources_are_credited(catalog):
    assert import_both(catalog).data_sources == ["usda", "open_food_facts"]


def test_readable_ingredient_list_replaces_a_truncated_one(catalog):
    product = import_both(catalog, usda_product={"ingredients": "POTATOES, OIL (PEANUT OIL,"})

    assert product.ingredients == DUMP_RECORD["ingredients_text"]
    assert "peanuts" in product.allergens


def test_record_without_a_name_still_adds_its_traces(catalog):
    product = import_both(catalog, dump_record=DUMP_RECORD | {"product_name": ""})

    assert "sesame" in product.trace_allergens


def test_usda_ingredients_override_a_vegan_label(catalog):
    product = import_both(
        catalog, {"ingredients": "POTATOES, EGG, SALT."}, {"labels_tags": ["en:vegan"]}
    )

    assert "vegan" not in product.diet_tags


def test_repeat_usda_import_keeps_what_open_food_facts_added(catalog):
    import_both(catalog)

    assert catalog.import_usda(USDA_PRODUCT).unchanged_count == 1


def test_corrected_record_withdraws_its_allergen(catalog):
    import_both(catalog)

    catalog.import_dump(DUMP_RECORD | {"allergens_tags": []})

    assert "soy" not in catalog.get_only_product().allergens
