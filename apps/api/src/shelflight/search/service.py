from collections.abc import Iterable
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shelflight.core.pagination import PAGE_SIZE
from shelflight.models.product import IS_LISTED, Product
from shelflight.products.restrictions import build_restriction_condition
from shelflight.products.serializers import build_product_summary
from shelflight.search.conditions import build_filter_condition
from shelflight.search.filters import merge_filters
from shelflight.search.parsing.filter_spelling import correct_filter_spelling, replace_words
from shelflight.search.parsing.parser import ParsedQuery, parse_query
from shelflight.search.queries import Matches, fetch_matches
from shelflight.search.ranking import iterate_tiers
from shelflight.search.schemas import SearchFilters, SearchPage, SearchParameters
from shelflight.search.vocabulary import correct_word

# A shorter word is one edit from too many others: "no malt" must not become "no salt".
MIN_CORRECTABLE_OMISSION_LENGTH = 5


def search_products(session: Session, parameters: SearchParameters, base_url: str) -> SearchPage:
    query = _correct_omissions(session, parse_query(correct_filter_spelling(parameters.q)))
    matches = _find_matches(session, query, parameters)
    if matches.is_empty:
        corrected_query = _correct_words(session, query, query.food_name.split())
        if corrected_query != query:
            matches = _find_matches(session, corrected_query, parameters)
            query = query if matches.is_empty else corrected_query

    filters = merge_filters(parameters, query.filters)
    products = _load_products(session, matches.product_ids[:PAGE_SIZE], filters)
    return SearchPage(
        items=[build_product_summary(product, base_url) for product in products],
        page=parameters.page,
        has_next_page=len(matches.product_ids) > PAGE_SIZE,
        applied_filters=filters,
        corrected_query=None if query.text == parameters.q else query.text,
        keywords=query.keyword_text,
    )


def _find_matches(session: Session, query: ParsedQuery, parameters: SearchParameters) -> Matches:
    """Return the requested page and one more match, which shows that a next page exists."""
    filters = merge_filters(parameters, query.filters)
    return fetch_matches(
        session,
        iterate_tiers(query, filters),
        build_filter_condition(filters),
        offset=(parameters.page - 1) * PAGE_SIZE,
        limit=PAGE_SIZE + 1,
    )


def _correct_omissions(session: Session, query: ParsedQuery) -> ParsedQuery:
    """Correct negated ingredients before searching: "no aspertame" has matches, but wrong ones."""
    words = [word for word in query.filters.omit if len(word) >= MIN_CORRECTABLE_OMISSION_LENGTH]
    return _correct_words(session, query, words) if words else query


def _correct_words(session: Session, query: ParsedQuery, words: Iterable[str]) -> ParsedQuery:
    """Correct `words` against the catalog, without removing a filter or adding an exclusion."""
    corrections = {word: correct_word(session, word) for word in set(words)}
    corrected = parse_query(replace_words(query.text, corrections))
    if corrected.filters.exclude != query.filters.exclude:
        return query
    return replace(corrected, filters=merge_filters(query.filters, corrected.filters))


def _load_products(
    session: Session, product_ids: list[UUID], filters: SearchFilters
) -> list[Product]:
    # An import can commit after the ids were read, so exclusions are tested on these rows too.
    statement = select(Product).where(
        Product.id.in_(product_ids),
        IS_LISTED,
        build_restriction_condition(Product.conflict_mask, filters.exclude, filters.diet),
    )
    products = {product.id: product for product in session.scalars(statement)}
    return [products[product_id] for product_id in product_ids if product_id in products]
