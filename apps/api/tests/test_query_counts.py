"""Collections are loaded with a number of queries that does not depend on their length."""

import pytest
from sqlalchemy import event

from tests.support.accounts import create_account
from tests.support.products import create_product
from tests.support.requests import create_request
from tests.support.reviews import create_review, report_review
from tests.support.shopping_list import add_item


@pytest.mark.parametrize(
    "path",
    [
        "/products/{id}",
        "/products/{id}/alternatives",
        "/products/{id}/reviews",
        "/discover",
        "/list",
        "/requests/mine",
        "/curator/requests",
        "/curator/reviews",
    ],
)
def test_query_count_is_the_same_for_one_row_and_three(client, session, curator, path):
    original = create_product(session, sugar_g=25)
    statements = []
    event.listen(session.connection(), "after_execute", lambda *call: statements.append(call))
    query_counts = set()

    for index in range(3):
        author = create_account(session)
        product = create_product(session, f"Product {index}")
        add_item(client, curator, product.id)
        create_review(client, author, original.id)
        report_review(client, curator, create_review(client, author, product.id))
        create_request(client, curator)
        statements.clear()
        client.get(path.format(id=original.id), headers=curator.headers).raise_for_status()
        query_counts.add(len(statements))

    assert len(query_counts) == 1
