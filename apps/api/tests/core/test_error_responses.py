from fastapi.testclient import TestClient

from shelflight.core.body_limits import MAX_JSON_BODY_BYTES
from tests.support.routes import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_route_has_the_error_shape(client):
    assert client.get("/aisles").json() == {
        "error": "not_found",
        "message": "We couldn’t find that.",
    }


def test_wrong_method_has_the_error_shape(client):
    assert get_error(client.put("/health")) == (405, "method_not_allowed")


def test_validation_message_names_the_field(client, member):
    response = client.patch("/me", json={"displayName": "M"}, headers=member.headers)

    assert response.json() == {
        "error": "invalid_input",
        "message": "Check 'displayName': String should have at least 2 characters.",
    }


def test_misspelled_field_is_refused(client, member):
    response = client.patch("/me", json={"defaultExclusion": ["soy"]}, headers=member.headers)

    assert get_error(response) == (422, "invalid_input")


def test_null_character_is_refused(client, member):
    response = client.patch("/me", json={"displayName": "Ma\0ya"}, headers=member.headers)

    assert get_error(response) == (422, "invalid_input")


def test_unpaired_surrogate_is_refused(client, member):
    content = b'{"displayName": "Maya \\ud83d"}'

    response = client.patch("/me", content=content, headers=member.headers | JSON_HEADERS)

    assert get_error(response) == (422, "invalid_input")


def test_malformed_json_is_refused(client):
    response = client.post("/auth/session", content="{", headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_input")


def test_deeply_nested_json_is_refused(client):
    response = client.post("/auth/session", content="[" * 60_000, headers=JSON_HEADERS)

    assert response.is_client_error


def test_oversized_body_is_413(client):
    response = client.post("/auth/session", json={"identityToken": "x" * MAX_JSON_BODY_BYTES})

    assert get_error(response) == (413, "content_too_large")


def test_oversized_body_without_a_declared_length_is_413(client):
    chunks = iter([b" " * MAX_JSON_BODY_BYTES, b"{}"])

    response = client.post("/auth/session", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "content_too_large")


def test_unexpected_exception_hides_its_details(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.json() == {
        "error": "internal_error",
        "message": "Something went wrong. Try again.",
    }
