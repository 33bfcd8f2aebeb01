from datetime import date

import pytest

IMAGE_DIRECTORY = "https://images.openfoodfacts.org/images/products/001/234/567/8905"


def test_product_records_its_origin(catalog):
    catalog.import_dump({"last_modified_t": 1_700_000_000})

    product = catalog.get_only_product()
    assert (product.data_sources, product.label_date) == (["open_food_facts"], date(2023, 11, 14))


def test_english_text_takes_precedence(catalog):
    catalog.import_dump(
        {
            "product_name": "Chips salées",
            "product_name_en": "Salted crisps",
            "ingredients_text": "Pommes de terre, sel.",
            "ingredients_text_en": "Potatoes, salt.",
        }
    )

    product = catalog.get_only_product()
    assert (product.name, product.ingredients) == ("Salted Crisps", "Potatoes, salt.")


def test_ingredients_in_another_language_give_no_allergen_data(catalog):
    catalog.import_dump({"lang": "fr", "ingredients_text": "Farine de blé, sucre, beurre, sel."})

    assert not catalog.get_only_product().has_allergen_data


def test_first_of_several_brands_is_used(catalog):
    catalog.import_dump({"brands": "Ember Ridge, Ridge Holdings"})

    assert catalog.get_only_product().brand == "Ember Ridge"


def test_allergen_markup_is_removed_from_ingredients(catalog):
    text = '_Wheat_flour, _egg_s, <span class="allergen">milk</span>.'
    catalog.import_dump({"ingredients_text": text})

    assert catalog.get_only_product().ingredients == "Wheat flour, eggs, milk."


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        (["en:milk", "en:soybeans"], ["dairy", "soy"]),
        (["en:molluscs"], ["shellfish"]),
        (["en:nuts"], ["tree_nuts"]),
        (["en:roasted-hazelnuts"], ["tree_nuts"]),
        (["en:mustard", "en:none"], []),
    ],
)
def test_allergen_tags_are_declared_allergens(catalog, tags, expected):
    catalog.import_dump({"allergens_tags": tags})

    assert catalog.get_only_product().allergens == expected


def test_trace_tags_are_trace_allergens(catalog):
    catalog.import_dump({"traces_tags": ["en:peanuts"]})

    product = catalog.get_only_product()
    assert (product.allergens, product.trace_allergens) == ([], ["peanuts"])


def test_organic_label_is_a_diet_tag(catalog):
    catalog.import_dump({"labels_tags": ["en:organic", "en:usda-organic"]})

    assert "organic" in catalog.get_only_product().diet_tags


@pytest.mark.parametrize(
    "fields", [{"ingredients_text": "Potatoes, egg, salt."}, {"allergens_tags": ["en:eggs"]}]
)
def test_vegan_label_on_a_product_with_egg_is_dropped(catalog, fields):
    catalog.import_dump({"labels_tags": ["en:vegan"]} | fields)

    assert "vegan" not in catalog.get_only_product().diet_tags


def test_category_tags_classify_a_product_whose_name_does_not(catalog):
    tags = ["en:snacks", "en:crisps", "en:potato-crisps", "en:potato-crisps-in-sunflower-oil"]
    catalog.import_dump({"product_name": "The Original", "categories_tags": tags})

    assert catalog.get_only_product().category == "Potato chips"


@pytest.mark.parametrize(
    ("images", "expected_file"),
    [
        ({"front_fr": {"rev": "3"}, "front_en": {"rev": "7"}}, "front_en.7.400.jpg"),
        ({"selected": {"front": {"en": {"rev": 12}}}}, "front_en.12.400.jpg"),
        ({"selected": {"front": {"es": {"rev": 4}}}}, "front_es.4.400.jpg"),
    ],
)
def test_image_address_is_built_from_either_schema(catalog, images, expected_file):
    catalog.import_dump({"code": "12345678905", "images": images})

    assert catalog.get_only_product().image_url == f"{IMAGE_DIRECTORY}/{expected_file}"


@pytest.mark.parametrize(
    "images",
    [{"nutrition_en": {"rev": 2}}, {"front_en": {}}, {"front_en": {"rev": "1/../2"}}],
)
def test_product_without_a_valid_front_photo_has_no_image(catalog, images):
    catalog.import_dump({"images": images})

    assert catalog.get_only_product().image_url is None


def test_empty_value_of_another_type_is_an_absent_field(catalog):
    fields = {"images": [], "brands": None, "nutriments": "", "serving_quantity": ""}

    assert catalog.import_dump(fields).imported_count == 1
