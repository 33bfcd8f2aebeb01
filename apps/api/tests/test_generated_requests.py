"""Valid and invalid requests, generated from the OpenAPI file."""

import pytest
import schemathesis
from hypothesis import settings
from limits import RateLimitItemPerMinute
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from shelflight.auth import rate_limits
from tests.support.requests import create_request
from tests.support.reviews import create_review
from tests.support.routes import OPENAPI_PATH
from tests.support.shopping_list import add_item

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture(autouse=True)
def raise_rate_limits(monkeypatch):
    for limit_name in ("WRITE_LIMIT", "UPLOAD_LIMIT"):
        monkeypatch.setattr(rate_limits, limit_name, RateLimitItemPerMinute(1_000_000))


@pytest.fixture
def existing_ids(client, curator, product):
    """Ids by path parameter, so that generated bodies get past the 404 of a random id."""
    request = create_request(client, curator)
    return {
        "product_id": str(product.id),
        "review_id": create_review(client, curator, product.id)["id"],
        "item_id": add_item(client, curator, product.id)["id"],
        "request_id": request["id"],
        "key": request["photoKeys"][0],
    }


def check_error_shape(_context, response, case):
    if response.status_code >= 400 and case.method != "HEAD":
        assert response.json().keys() == {"error", "message"}


@schema.parametrize()
@settings(max_examples=15)
def test_response_is_documented_and_never_5xx(case, app, curator, existing_ids):
    case.path_parameters = {name: existing_ids[name] for name in case.path_parameters}

    case.call_and_validate(
        app=app,
        headers=curator.headers,
        checks=[not_a_server_error, response_schema_conformance, check_error_shape],
    )
