from itertools import count

import pytest
from hypothesis import given
from hypothesis import strategies as st

from shelflight.search.conditions import build_filter_condition
from shelflight.search.parsing.parser import parse_query
from shelflight.search.queries import fetch_matches
from shelflight.search.ranking import iterate_tiers
from shelflight.search.schemas import SearchFilters
from tests.support.products import create_product

WORD_LISTS = st.lists(st.sampled_from(["milk", "vanilla", "plain"]), min_size=1, unique=True)
PRODUCT_COLUMNS = st.fixed_dictionaries(
    {
        "id": st.uuids(),
        "name": WORD_LISTS.map(" ".join),
        "brand": st.sampled_from(["northmill", "plain", "milk"]),
        "category": st.sampled_from(["Dairy milk", "Coffee creamer", "Cookies"]),
        "ingredients": st.sampled_from(["milk, vanilla", "rice, sugar", ""]),
        "sugar_g": st.sampled_from([None, 1, 10, 30]),
    }
)
FILTERS = st.builds(
    SearchFilters, exclude=st.sampled_from([[], ["soy"]]), sugar_max=st.sampled_from([None, 10])
)


def rank_naively(products, keywords, filters):
    """State the documented filters and ranking, for keywords whose only food is "milk"."""
    ranked = []
    for product in products:
        title = f"{product.name} {product.brand} {product.category} {product.category_group}"
        in_name, in_title, in_any_field = (
            set(keywords) <= set(text.lower().replace(",", "").split())
            for text in (product.name, title, f"{title} {product.ingredients}")
        )
        if in_title and "milk" in keywords and product.category_group == "Milk":
            relevance = (0 if product.category == "Dairy milk" else 1, not in_name)
        elif in_title:
            relevance = (2, not in_name, not product.name.endswith(keywords[-1]))
        else:
            relevance = (3, keywords[-1] not in title.lower())
        is_complete = product.has_allergen_data and product.sugar_g is not None
        if in_any_field and meets_filters(product, filters):
            ranked.append((relevance, not is_complete, product.health_score, product.id))
    return [product_id for *_, product_id in sorted(ranked)]


def meets_filters(product, filters):
    if filters.exclude and not product.has_allergen_data:
        return False
    if filters.sugar_max is None:
        return True
    return product.sugar_g is not None and product.sugar_g <= filters.sugar_max


def fetch_all_pages(session, text, filters, page_size):
    product_ids = []
    for offset in count(step=page_size):
        tiers = iterate_tiers(parse_query(text), filters)
        matches = fetch_matches(session, tiers, build_filter_condition(filters), offset, page_size)
        product_ids += matches.product_ids
        if len(matches.product_ids) < page_size:
            break
    return product_ids


@given(
    catalog=st.lists(PRODUCT_COLUMNS, min_size=6, max_size=14),
    text=st.sampled_from(["milk", "plain milk", "vanilla", "plain vanilla"]),
    filters=FILTERS,
    page_size=st.integers(1, 5),
)
def test_pages_concatenate_to_the_naive_ranking(session, catalog, text, filters, page_size):
    session.rollback()
    products = [create_product(session, **columns) for columns in catalog]

    expected_ids = rank_naively(products, text.split(), filters)

    assert fetch_all_pages(session, text, filters, page_size) == expected_ids


@pytest.mark.parametrize(
    ("product_count", "page", "expected_item_count", "has_next_page"),
    [(20, 1, 20, False), (21, 1, 20, True), (21, 2, 1, False), (1, 100_000, 0, False)],
)
def test_page_holds_twenty_products(
    session, search_page, product_count, page, expected_item_count, has_next_page
):
    for _ in range(product_count):
        create_product(session)

    response = search_page("flakes", page=page)

    assert (len(response["items"]), response["hasNextPage"]) == (expected_item_count, has_next_page)
