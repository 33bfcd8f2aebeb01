import re

import pytest

from tests.support.routes import get_error, list_routes

PUBLIC_ROUTE_PATTERN = re.compile(
    r"GET /(health|categories|discover|products|(p|media|products)/[^/]+(/alternatives|/reviews)?)"
    r"|(POST|DELETE) /auth/session"
)
PRIVATE_ROUTES = [
    route for route in list_routes() if not PUBLIC_ROUTE_PATTERN.fullmatch(" ".join(route))
]
CURATOR_ROUTES = [(method, path) for method, path in list_routes() if path.startswith("/curator")]


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_guest_gets_401_from_every_route_that_is_not_public(client, method, path):
    assert get_error(client.request(method, path)) == (401, "sign_in_required")


@pytest.mark.parametrize(("method", "path"), CURATOR_ROUTES)
def test_member_gets_403_from_every_curator_route(client, member, method, path):
    response = client.request(method, path, headers=member.headers)

    assert get_error(response) == (403, "curator_required")
