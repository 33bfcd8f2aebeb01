from contextlib import closing
from http.client import HTTPConnection

from sqlalchemy import select

from shelflight.models.photo import Photo
from tests.support.photos import build_image
from tests.support.routes import get_error
from tests.support.server_process import wait_until


def read_log_after(server, path):
    wait_until(lambda: path in server.log_path.read_text())
    return server.log_path.read_text()


def test_production_refuses_test_logins(client):
    body = {"provider": "google", "identityToken": "dev-curator"}

    assert get_error(client.post("/auth/session", json=body)) == (401, "invalid_identity_token")


def test_production_sends_no_cors_headers(client):
    response = client.get("/health", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_log_holds_no_query_string(server, client):
    client.get("/products?q=sesame+free&exclude=sesame")

    assert "sesame" not in read_log_after(server, "GET /products")


def test_log_holds_no_session_token(server, client, member):
    token = member.headers["Authorization"].removeprefix("Bearer ")

    client.get("/me", headers=member.headers)

    assert token not in read_log_after(server, "GET /me")


def test_server_killed_during_an_upload_stores_nothing(server, client, session, member):
    files = {"file": build_image().ljust(3_000_000)}
    request = client.build_request("POST", "/uploads", files=files, headers=member.headers)
    with closing(HTTPConnection("127.0.0.1", server.port)) as connection:
        connection.request("POST", "/uploads", request.read()[:-1000], dict(request.headers))
        server.kill()
    server.start()

    assert (session.scalars(select(Photo)).all(), list(server.media_directory.glob("*"))) == (
        [],
        [],
    )
