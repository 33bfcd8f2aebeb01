import pytest
from sqlalchemy import func, select

from shelflight.models.base import Base
from shelflight.models.product_request import ProductRequest
from shelflight.models.user import User
from tests.support.photos import upload_photo
from tests.support.requests import create_request, publish_request, reject_request
from tests.support.reviews import create_review, get_rating_summary, report_review
from tests.support.shopping_list import add_item


def delete_account(client, account):
    client.delete("/me", headers=account.headers).raise_for_status()


def count_rows_by_table(session, account):
    """Count the account's rows in every table that has a user_id column."""
    return {
        table.name: session.scalar(select(func.count()).where(table.c.user_id == account.id))
        for table in Base.metadata.tables.values()
        if "user_id" in table.c
    }


@pytest.fixture
def populated_accounts(client, member, other_member, product):
    """Gives both members a row in every table that has a user_id column."""
    for author, reporter in ((member, other_member), (other_member, member)):
        add_item(client, author, product.id)
        report_review(client, reporter, create_review(client, author, product.id))
        create_request(client, author)


def test_no_row_refers_to_the_deleted_account(client, session, member, populated_accounts):
    assert all(count_rows_by_table(session, member).values())

    delete_account(client, member)

    assert not any(count_rows_by_table(session, member).values())


def test_user_row_is_deleted(client, session, member, other_member):
    delete_account(client, member)

    assert session.scalars(select(User.id)).all() == [other_member.id]


def test_only_the_accounts_pending_requests_are_deleted(
    client, session, member, other_member, populated_accounts
):
    delete_account(client, member)

    assert session.scalars(select(ProductRequest.user_id)).all() == [other_member.id]


def test_rating_no_longer_counts_the_deleted_review(client, member, other_member, product):
    create_review(client, member, product.id, rating=1)
    create_review(client, other_member, product.id, rating=5)

    delete_account(client, member)

    assert get_rating_summary(client, product.id) == (5, 1)


def test_decided_request_is_detached(client, session, member, curator):
    reject_request(client, curator, create_request(client, member))

    delete_account(client, member)

    assert session.scalars(select(ProductRequest.user_id)).all() == [None]


def test_private_photo_files_are_deleted(client, settings, member):
    create_request(client, member)
    upload_photo(client, member)

    delete_account(client, member)

    assert list(settings.media_directory.iterdir()) == []


def test_published_product_keeps_its_image(client, member, curator):
    request = create_request(client, member)
    [photo_key] = request["photoKeys"]
    publish_request(client, curator, request, imagePhotoKey=photo_key)

    delete_account(client, member)

    assert client.get(f"/media/{photo_key}").status_code == 200
