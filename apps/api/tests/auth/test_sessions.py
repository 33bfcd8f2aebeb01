from datetime import UTC, datetime

import pytest
from sqlalchemy import select, update

from shelflight.models.user import UserSession
from tests.support.routes import get_error


def post_session(client, identity_token="dev-member-new", **fields):
    body = {"provider": "apple", "identityToken": identity_token} | fields
    return client.post("/auth/session", json=body)


def sign_in(client):
    return {"Authorization": f"Bearer {post_session(client).json()['token']}"}


def expire_sessions(session):
    session.execute(update(UserSession).values(expires_at=datetime(2020, 1, 1, tzinfo=UTC)))


def test_token_identifies_a_new_member(client):
    assert client.get("/me", headers=sign_in(client)).json()["role"] == "member"


def test_second_sign_in_returns_the_account_unchanged(client):
    user = post_session(client, displayName="Maya").json()["user"]

    assert post_session(client, displayName="Other").json()["user"] == user


@pytest.mark.parametrize(
    ("provider_name", "expected_name"),
    [(" Maya ", "Maya"), (None, "Shopper"), ("M", "Shopper"), ("M" * 60, "M" * 40)],
)
def test_provider_name_becomes_a_valid_display_name(client, provider_name, expected_name):
    user = post_session(client, displayName=provider_name).json()["user"]

    assert user["displayName"] == expected_name


def test_refused_identity_token_has_the_sign_in_message(client):
    response = post_session(client, "forged")

    assert (response.status_code, response.json()["message"]) == (401, "Sign-in failed, try again")


def test_token_is_not_stored(client, session):
    token = post_session(client).json()["token"]

    assert token.encode() not in session.scalars(select(UserSession.token_hash)).one()


def test_expired_session_is_401(client, session, member):
    expire_sessions(session)

    assert get_error(client.get("/me", headers=member.headers)) == (401, "sign_in_required")


def test_public_read_ignores_an_expired_session(client, session, member, product):
    expire_sessions(session)

    assert client.get(f"/products/{product.id}", headers=member.headers).status_code == 200


def test_sign_out_revokes_the_token(client, member):
    client.delete("/auth/session", headers=member.headers)

    assert client.get("/me", headers=member.headers).status_code == 401


def test_sign_out_keeps_the_sessions_of_other_devices(client):
    phone_headers, tablet_headers = sign_in(client), sign_in(client)

    client.delete("/auth/session", headers=phone_headers)

    assert client.get("/me", headers=tablet_headers).status_code == 200
